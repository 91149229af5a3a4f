from sqlalchemy import select, true

from stillin.errors import ApiError
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import select_locked_games
from stillin.games.queries import MEMBER_COUNTS, ORGANISER
from stillin.games.schemas import GameBasics
from stillin.invites.schemas import InviteView
from stillin.rate_limits.join_codes import check_join_code_guesses, record_join_code_miss
from stillin.realtime.events import GameEvent, publish_game_events
from stillin.rules.errors import RuleViolationError
from stillin.rules.join_codes import parse_join_code
from stillin.rules.starting import find_join_refusal
from stillin.runtime import Context


def find_invited_game(context: Context, user_id: str, text: str) -> GameRecord:
    """Return the game whose code is in `text`, or raise 404 and count the miss."""
    check_join_code_guesses(context, user_id)
    code = parse_join_code(text)
    game = context.db.scalar(select(GameRecord).where(GameRecord.join_code == code))
    if game is None:
        record_join_code_miss(context, user_id)
        raise ApiError(404, "unknown_code", "No game has this join code.")
    return game


def get_invite_view(context: Context, user_id: str, game: GameRecord) -> InviteView:
    own_status = select(MemberRecord.status).where(
        MemberRecord.game_id == game.id, MemberRecord.user_id == user_id
    )
    player_count, organiser_name, status = context.db.execute(
        select(MEMBER_COUNTS.c.player_count, ORGANISER.c.name, own_status.scalar_subquery())
        .select_from(GameRecord)
        .join(MEMBER_COUNTS, true())
        .join(ORGANISER, true())
        .where(GameRecord.id == game.id)
    ).one()
    has_deadline_passed = context.clock.now() >= game.join_deadline
    computed = {
        "organiser_name": organiser_name,
        "player_count": player_count,
        "join_code": game.join_code,
        "refusal": find_join_refusal(game.state, has_deadline_passed, player_count, status),
        "game_id": game.id if status else None,
    }
    stored = {name: getattr(game, name) for name in GameBasics.model_fields.keys() - computed}
    return InviteView.model_validate(stored | computed)


def join_game(context: Context, user_id: str, game_id: str) -> None:
    """Add the user as a player. The capacity and deadline checks hold the game's row lock."""
    game = context.db.scalars(select_locked_games().where(GameRecord.id == game_id)).one()
    refusal = get_invite_view(context, user_id, game).refusal
    if refusal is not None:
        raise RuleViolationError(refusal.value, f"The user cannot join: {refusal}.")
    context.db.add(MemberRecord(game_id=game.id, user_id=user_id, joined_at=context.clock.now()))
    context.db.flush()
    publish_game_events(context.db, [(GameEvent.GAME_STATE, game.id)])
