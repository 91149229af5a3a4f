from stillin.auth.guard import get_user_id
from stillin.games.schemas import GameView
from stillin.games.views import get_game_view
from stillin.invites.schemas import InviteView
from stillin.invites.service import find_invited_game, get_invite_view, join_game
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("invites", __name__)


@blueprint.get("/invites/<text:code>")
@blueprint.output_model(InviteView)
def get_invite(code: str) -> InviteView:
    """Preview an invite. `code` can also be a URL-encoded link or invite message."""
    context, user_id = get_context(), get_user_id()
    return get_invite_view(context, user_id, find_invited_game(context, user_id, code))


@blueprint.post("/invites/<text:code>/accept")
@blueprint.output_model(GameView)
def accept_invite(code: str) -> GameView:
    context, user_id = get_context(), get_user_id()
    game_id = find_invited_game(context, user_id, code).id
    join_game(context, user_id, game_id)
    return get_game_view(context, user_id, game_id)
