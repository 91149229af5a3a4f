from stillin.auth.guard import get_user_id
from stillin.games.creation import create_game_record
from stillin.games.schemas import GameInput, GameList, GameView
from stillin.games.views import get_game_view, list_game_views
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("games", __name__)


@blueprint.post("/games")
@blueprint.input(GameInput)
@blueprint.output_model(GameView, status_code=201)
def create_game(json_data: GameInput) -> GameView:
    context, user_id = get_context(), get_user_id()
    return get_game_view(context, user_id, create_game_record(context, user_id, json_data).id)


@blueprint.get("/games")
@blueprint.output_model(GameList)
def list_games() -> GameList:
    return GameList(items=list_game_views(get_context(), get_user_id()))


@blueprint.get("/games/<id:game_id>")
@blueprint.output_model(GameView)
def get_game(game_id: str) -> GameView:
    return get_game_view(get_context(), get_user_id(), game_id)
