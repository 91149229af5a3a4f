"""Routes that concern one member: status, note, entered picks, guests and claims."""

from stillin.auth.guard import get_user_id
from stillin.games.access import lock_access
from stillin.games.schemas import GameView
from stillin.games.views import get_game_view
from stillin.members.schemas import MemberView
from stillin.members.service import get_member_view
from stillin.organiser import claims, members, picks
from stillin.organiser.access import get_organiser_access, lock_organiser_access
from stillin.organiser.schemas import (
    ClaimLinkView,
    ClaimView,
    GuestInput,
    MemberPickList,
    MemberUpdate,
    OrganiserPicksInput,
)
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

MEMBER_PATH = "/games/<id:game_id>/members/<id:member_id>"

blueprint = JsonBlueprint("managed_members", __name__)


@blueprint.patch(MEMBER_PATH)
@blueprint.input(MemberUpdate)
@blueprint.output_model(MemberView)
def update_member(game_id: str, member_id: str, json_data: MemberUpdate) -> MemberView:
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    members.save_member_update(context, access, member_id, json_data)
    return get_member_view(context, access, member_id)


@blueprint.post("/games/<id:game_id>/guests")
@blueprint.input(GuestInput)
@blueprint.output_model(MemberView, status_code=201)
def add_guest(game_id: str, json_data: GuestInput) -> MemberView:
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    member_id = members.create_guest(context, access, json_data.display_name)
    return get_member_view(context, access, member_id)


@blueprint.get(f"{MEMBER_PATH}/picks")
@blueprint.output_model(MemberPickList)
def list_member_picks(game_id: str, member_id: str) -> MemberPickList:
    context = get_context()
    access = get_organiser_access(context, game_id, get_user_id())
    return picks.list_visible_picks(context, access, member_id)


@blueprint.get(f"{MEMBER_PATH}/picks/<int:gameweek>/options")
@blueprint.output_model(TeamOptionList)
def list_member_pick_options(game_id: str, member_id: str, gameweek: int) -> TeamOptionList:
    context = get_context()
    access = get_organiser_access(context, game_id, get_user_id())
    return picks.list_member_options(context, access, member_id, gameweek)


@blueprint.put(f"{MEMBER_PATH}/picks/<int:gameweek>")
@blueprint.input(PickInput)
@blueprint.output_model(OwnPickView)
def put_member_pick(
    game_id: str, member_id: str, gameweek: int, json_data: PickInput
) -> OwnPickView:
    """Enter a pick or a repick for a guest, or for a member who allows it and has not picked."""
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    return picks.save_member_pick(context, access, member_id, gameweek, json_data)


@blueprint.put("/games/<id:game_id>/membership/organiser-picks")
@blueprint.input(OrganiserPicksInput)
@blueprint.output_model(GameView)
def put_organiser_picks(game_id: str, json_data: OrganiserPicksInput) -> GameView:
    """Set whether the organiser may enter the caller's picks."""
    context, user_id = get_context(), get_user_id()
    access = lock_access(context, game_id, user_id)
    picks.save_pick_permission(context, access, json_data.is_allowed)
    return get_game_view(context, user_id, game_id)


@blueprint.post(f"{MEMBER_PATH}/claim-link")
@blueprint.output_model(ClaimLinkView)
def create_claim_link(game_id: str, member_id: str) -> ClaimLinkView:
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    return claims.issue_claim_link(context, access, member_id)


@blueprint.delete(f"{MEMBER_PATH}/claim-link")
@blueprint.output({}, status_code=204)
def revoke_claim_link(game_id: str, member_id: str) -> None:
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    claims.delete_claim_link(context, access, member_id)


@blueprint.get("/claims/<token>")
@blueprint.output_model(ClaimView)
def get_claim(token: str) -> ClaimView:
    return claims.get_claim_view(get_context(), token, get_user_id())


@blueprint.post("/claims/<token>/accept")
@blueprint.output_model(GameView)
def accept_claim(token: str) -> GameView:
    context, user_id = get_context(), get_user_id()
    return get_game_view(context, user_id, claims.claim_entry(context, token, user_id))
