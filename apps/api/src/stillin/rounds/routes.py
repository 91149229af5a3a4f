from stillin.auth.guard import get_user_id
from stillin.games.access import get_access
from stillin.rounds.detail import get_round_view
from stillin.rounds.history import get_round_list
from stillin.rounds.schemas import RoundList, RoundView
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("rounds", __name__)


@blueprint.get("/games/<id:game_id>/rounds")
@blueprint.output_model(RoundList)
def list_rounds(game_id: str) -> RoundList:
    context = get_context()
    return get_round_list(context, get_access(context, game_id, get_user_id()))


@blueprint.get("/games/<id:game_id>/rounds/<int:gameweek>")
@blueprint.output_model(RoundView)
def get_round(game_id: str, gameweek: int) -> RoundView:
    return get_round_view(get_context(), game_id, get_user_id(), gameweek)
