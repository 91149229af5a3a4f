from stillin.auth.guard import get_user_id, lock_game
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.picks.service import list_own_options, save_own_pick
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("picks", __name__)


@blueprint.put("/games/<id:game_id>/picks/<int:gameweek>")
@lock_game
@blueprint.input(PickInput)
@blueprint.output_model(OwnPickView)
def put_pick(game_id: str, gameweek: int, json_data: PickInput) -> OwnPickView:
    return save_own_pick(get_context(), game_id, get_user_id(), gameweek, json_data)


@blueprint.get("/games/<id:game_id>/picks/<int:gameweek>/options")
@blueprint.output_model(TeamOptionList)
def list_pick_options(game_id: str, gameweek: int) -> TeamOptionList:
    return list_own_options(get_context(), game_id, get_user_id(), gameweek)
