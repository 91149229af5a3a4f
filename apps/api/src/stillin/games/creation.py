import secrets
from datetime import timedelta

from sqlalchemy import exists, select

from stillin.games.models import GameRecord, MemberRecord
from stillin.games.schemas import GameInput
from stillin.rules.enums import LIVE_STATES, GameState, Role
from stillin.rules.errors import RuleViolationError
from stillin.rules.join_codes import JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH
from stillin.rules.starting import choose_first_gameweek
from stillin.runtime import Context
from stillin.seasons.service import SELECT_CURRENT_SEASON, get_season_calendar
from stillin.users.models import UserRecord

MAX_LIVE_GAMES_PER_ORGANISER = 50
# An identical request within this time is a double tap or a retry, and gets the same game.
DUPLICATE_WINDOW = timedelta(minutes=10)


def create_game_record(
    context: Context, user_id: str, game_input: GameInput, *, is_deduplicated: bool = True
) -> GameRecord:
    db = context.db
    # The share lock keeps an import from changing the calendar without making the new game due.
    season = db.scalar(
        SELECT_CURRENT_SEASON.with_for_update(read=True).execution_options(populate_existing=True)
    )
    if season is None:
        raise RuleViolationError("no_gameweek_ahead", "No season has been imported.")
    calendar, now = get_season_calendar(context, season), context.clock.now()
    number = choose_first_gameweek(
        calendar, now, game_input.join_deadline, game_input.start_gameweek
    )
    values = game_input.model_dump(exclude={"start_gameweek", "is_organiser_playing"})
    values["earliest_gameweek"] = number

    live_games = _lock_organised_games(context, user_id)
    for game, is_playing in live_games:
        is_identical = all(getattr(game, name) == value for name, value in values.items())
        is_recent = is_deduplicated and now - game.created_at < DUPLICATE_WINDOW
        if is_identical and is_recent and is_playing == game_input.is_organiser_playing:
            return game
    if len(live_games) >= MAX_LIVE_GAMES_PER_ORGANISER:
        message = f"A user can organise at most {MAX_LIVE_GAMES_PER_ORGANISER} games at a time."
        raise RuleViolationError("too_many_games", message)

    game = GameRecord(
        **values,
        season_id=season.id,
        join_code=generate_join_code(context),
        created_at=now,
        state=GameState.OPEN,
        start_gameweek=number,
        next_gameweek=number,
        pick_gameweek=number,
        calendar_revision=calendar.revision,
        due_at=game_input.join_deadline,
    )
    db.add(game)
    db.flush()
    db.add(
        MemberRecord(
            game_id=game.id,
            user_id=user_id,
            role=Role.ORGANISER,
            is_playing=game_input.is_organiser_playing,
            joined_at=now,
        )
    )
    db.flush()
    return game


def generate_join_code(context: Context) -> str:
    while True:
        code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not context.db.scalar(select(exists().where(GameRecord.join_code == code))):
            return code


def _lock_organised_games(context: Context, user_id: str) -> list[tuple[GameRecord, bool]]:
    """Serialise this user's creations, and return their live games with `is_playing`."""
    context.db.execute(
        select(UserRecord.id).where(UserRecord.id == user_id).with_for_update(key_share=True)
    )
    rows = context.db.execute(
        select(GameRecord, MemberRecord.is_playing)
        .join(MemberRecord, MemberRecord.game_id == GameRecord.id)
        .where(MemberRecord.user_id == user_id, MemberRecord.role == Role.ORGANISER)
        .where(GameRecord.state.in_(LIVE_STATES))
    )
    return [(game, is_playing) for game, is_playing in rows]
