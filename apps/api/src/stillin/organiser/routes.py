"""The console's routes that concern the game as a whole."""

import io

from apiflask import FileSchema
from flask import Response, send_file

from stillin.auth.guard import get_user_id
from stillin.games.access import get_access
from stillin.games.schemas import GameView
from stillin.games.views import get_game_view
from stillin.organiser import console, editing, export, member_routes, rematch, ruling_routes
from stillin.organiser.access import get_organiser_access, lock_organiser_access
from stillin.organiser.members import transfer_game
from stillin.organiser.recap import get_recap_view
from stillin.organiser.schemas import (
    AnnouncementInput,
    ConsoleView,
    GameUpdate,
    HandoverInput,
    JoinCodeReset,
    RecapView,
    RematchInput,
    RematchView,
)
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("organiser", __name__)
blueprint.register_blueprint(member_routes.blueprint)
blueprint.register_blueprint(ruling_routes.blueprint)


@blueprint.get("/games/<id:game_id>/console")
@blueprint.output_model(ConsoleView)
def get_console(game_id: str) -> ConsoleView:
    context = get_context()
    return console.get_console_view(context, get_organiser_access(context, game_id, get_user_id()))


@blueprint.post("/games/<id:game_id>/reminders")
@blueprint.output_model(ConsoleView)
def send_reminders(game_id: str) -> ConsoleView:
    """Remind every member who has not picked and has not been reminded this round."""
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    console.remind_unpicked_members(context, access)
    return console.get_console_view(context, access)


@blueprint.patch("/games/<id:game_id>")
@blueprint.input(GameUpdate)
@blueprint.output_model(GameView)
def update_game(game_id: str, json_data: GameUpdate) -> GameView:
    context, user_id = get_context(), get_user_id()
    editing.save_game_update(context, lock_organiser_access(context, game_id, user_id), json_data)
    return get_game_view(context, user_id, game_id)


@blueprint.post("/games/<id:game_id>/join-code/reset")
@blueprint.input(JoinCodeReset)
@blueprint.output_model(GameView)
def reset_join_code(game_id: str, json_data: JoinCodeReset) -> GameView:
    context, user_id = get_context(), get_user_id()
    access = lock_organiser_access(context, game_id, user_id)
    editing.replace_join_code(context, access, json_data.join_code)
    return get_game_view(context, user_id, game_id)


@blueprint.put("/games/<id:game_id>/announcement")
@blueprint.input(AnnouncementInput)
@blueprint.output_model(GameView)
def put_announcement(game_id: str, json_data: AnnouncementInput) -> GameView:
    return _save_announcement(game_id, json_data.text)


@blueprint.delete("/games/<id:game_id>/announcement")
@blueprint.output_model(GameView)
def delete_announcement(game_id: str) -> GameView:
    return _save_announcement(game_id, None)


@blueprint.put("/games/<id:game_id>/organiser")
@blueprint.input(HandoverInput)
@blueprint.output_model(GameView)
def hand_over_game(game_id: str, json_data: HandoverInput) -> GameView:
    context, user_id = get_context(), get_user_id()
    transfer_game(context, lock_organiser_access(context, game_id, user_id), json_data.member_id)
    return get_game_view(context, user_id, game_id)


@blueprint.get("/games/<id:game_id>/rematch")
@blueprint.output_model(RematchView)
def get_rematch(game_id: str) -> RematchView:
    context, user_id = get_context(), get_user_id()
    return rematch.get_rematch_view(context, get_access(context, game_id, user_id), user_id)


@blueprint.post("/games/<id:game_id>/rematch")
@blueprint.input(RematchInput)
@blueprint.output_model(GameView, status_code=201)
def create_rematch(game_id: str, json_data: RematchInput) -> GameView:
    """Play again. The reply is the new game."""
    context, user_id = get_context(), get_user_id()
    rematch_id = rematch.create_rematch_game(context, game_id, user_id, json_data)
    return get_game_view(context, user_id, rematch_id)


@blueprint.post("/games/<id:game_id>/rematch/accept")
@blueprint.output_model(GameView)
def accept_rematch(game_id: str) -> GameView:
    """Join the rematch of a game that the caller was in. The reply is the new game."""
    context, user_id = get_context(), get_user_id()
    rematch_id = rematch.join_rematch_game(context, get_access(context, game_id, user_id), user_id)
    return get_game_view(context, user_id, rematch_id)


@blueprint.get("/games/<id:game_id>/rounds/<int:gameweek>/recap")
@blueprint.output_model(RecapView)
def get_recap(game_id: str, gameweek: int) -> RecapView:
    context = get_context()
    return get_recap_view(context, get_access(context, game_id, get_user_id()), gameweek)


@blueprint.get("/games/<id:game_id>/export")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_game(game_id: str) -> Response:
    context = get_context()
    # The lock keeps the member list and the picks, which are separate queries, consistent.
    access = lock_organiser_access(context, game_id, get_user_id())
    return send_file(
        io.BytesIO(export.generate_csv(context, access)),
        mimetype="text/csv",
        as_attachment=True,
        download_name=export.get_file_name(access.game.name),
    )


def _save_announcement(game_id: str, text: str | None) -> GameView:
    context, user_id = get_context(), get_user_id()
    editing.save_announcement(context, lock_organiser_access(context, game_id, user_id), text)
    return get_game_view(context, user_id, game_id)
