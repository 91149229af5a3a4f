"""Routes for rulings on rounds and on the game's end, and for previewing any ruling."""

from stillin.auth.guard import get_user_id
from stillin.games.schemas import GameView
from stillin.games.views import get_game_view
from stillin.organiser import rulings
from stillin.organiser.access import get_player, lock_organiser_access
from stillin.organiser.previews import get_consequence_view
from stillin.organiser.schemas import (
    ConsequenceView,
    CorrectionInput,
    OverrideInput,
    ReasonInput,
    RulingPreviewInput,
)
from stillin.rules.enums import Outcome
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("rulings", __name__)


@blueprint.post("/games/<id:game_id>/preview")
@blueprint.input(RulingPreviewInput)
@blueprint.output_model(ConsequenceView)
def preview_ruling(game_id: str, json_data: RulingPreviewInput) -> ConsequenceView:
    """Return what a ruling would do, or why it would be refused. Nothing is saved."""
    context = get_context()
    access = lock_organiser_access(context, game_id, get_user_id())
    return get_consequence_view(context, access, json_data)


@blueprint.put("/games/<id:game_id>/rounds/<int:gameweek>/overrides/<id:member_id>")
@blueprint.input(OverrideInput)
@blueprint.output_model(GameView)
def override_outcome(
    game_id: str, gameweek: int, member_id: str, json_data: OverrideInput
) -> GameView:
    context, user_id = get_context(), get_user_id()
    access = lock_organiser_access(context, game_id, user_id)
    member, outcome = get_player(context, access, member_id), Outcome(json_data.outcome)
    ruling = rulings.create_override_ruling(
        member, gameweek, outcome, json_data.team_id, json_data.reason
    )
    rulings.apply_ruling(context, access, ruling)
    return get_game_view(context, user_id, game_id)


@blueprint.post("/games/<id:game_id>/rounds/<int:gameweek>/correction")
@blueprint.input(CorrectionInput)
@blueprint.output_model(GameView)
def apply_correction(game_id: str, gameweek: int, json_data: CorrectionInput) -> GameView:
    return _apply_to_game(game_id, rulings.create_correction_ruling(gameweek, json_data.reason))


@blueprint.post("/games/<id:game_id>/rounds/<int:gameweek>/void")
@blueprint.input(ReasonInput)
@blueprint.output_model(GameView)
def void_round(game_id: str, gameweek: int, json_data: ReasonInput) -> GameView:
    return _apply_to_game(game_id, rulings.create_void_ruling(gameweek, json_data.reason))


@blueprint.post("/games/<id:game_id>/shared-win")
@blueprint.input(ReasonInput)
@blueprint.output_model(GameView)
def share_win(game_id: str, json_data: ReasonInput) -> GameView:
    return _apply_to_game(game_id, rulings.create_shared_win_ruling(json_data.reason))


@blueprint.post("/games/<id:game_id>/cancel")
@blueprint.input(ReasonInput)
@blueprint.output_model(GameView)
def cancel_game(game_id: str, json_data: ReasonInput) -> GameView:
    return _apply_to_game(game_id, rulings.create_cancellation_ruling(json_data.reason))


def _apply_to_game(game_id: str, ruling: rulings.Ruling) -> GameView:
    context, user_id = get_context(), get_user_id()
    rulings.apply_ruling(context, lock_organiser_access(context, game_id, user_id), ruling)
    return get_game_view(context, user_id, game_id)
