from stillin.auth.guard import get_user_id
from stillin.games.access import get_access, lock_access
from stillin.members.schemas import MemberList
from stillin.members.service import get_member_list, leave_open_game
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("members", __name__)


@blueprint.get("/games/<id:game_id>/members")
@blueprint.output_model(MemberList)
def list_members(game_id: str) -> MemberList:
    context = get_context()
    return get_member_list(context, get_access(context, game_id, get_user_id()))


@blueprint.delete("/games/<id:game_id>/membership")
@blueprint.output({}, status_code=204)
def leave_game(game_id: str) -> None:
    context, user_id = get_context(), get_user_id()
    leave_open_game(context, lock_access(context, game_id, user_id), user_id)
