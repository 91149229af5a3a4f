"""Finds the caller's membership of a game, with the game advanced to the present."""

from dataclasses import dataclass

from sqlalchemy import Select, bindparam, select

from stillin.errors import ApiError
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import advance_locked_games, is_due
from stillin.rules.calendar import Calendar
from stillin.rules.enums import Role
from stillin.runtime import Context
from stillin.seasons.models import SeasonRecord

AccessStatement = Select[GameRecord, MemberRecord, int]

SELECT_ACCESS = (
    select(GameRecord, MemberRecord, SeasonRecord.revision)
    .select_from(GameRecord)
    .join(MemberRecord, MemberRecord.game_id == GameRecord.id)
    .join(SeasonRecord, SeasonRecord.id == GameRecord.season_id)
    .where(GameRecord.id == bindparam("game_id"), MemberRecord.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
# The member is locked too, as PostgreSQL re-reads only locked rows after waiting for a lock.
LOCK_ACCESS = SELECT_ACCESS.with_for_update(key_share=True, of=[GameRecord, MemberRecord])


@dataclass(frozen=True)
class Access:
    game: GameRecord
    member: MemberRecord
    calendar: Calendar

    @property
    def is_organiser(self) -> bool:
        return self.member.role is Role.ORGANISER


def get_access(context: Context, game_id: str, user_id: str) -> Access:
    """Return access for reading. Raise 404 for a stranger and 403 for a removed member."""
    return _load_current_access(context, SELECT_ACCESS, game_id, user_id)


def lock_access(context: Context, game_id: str, user_id: str) -> Access:
    """Like `get_access`, and hold the game's row lock until the transaction ends."""
    return _load_current_access(context, LOCK_ACCESS, game_id, user_id)


def require_playing(is_playing: bool) -> None:
    if not is_playing:
        raise ApiError(403, "not_playing", "The member does not play in this game.")


def create_game_not_found_error() -> ApiError:
    return ApiError(404, "game_not_found", "The game does not exist or the user is not a member.")


def _load_current_access(
    context: Context, statement: AccessStatement, game_id: str, user_id: str
) -> Access:
    access = _load_access(context, statement, game_id, user_id)
    if not is_due(context, access.game):
        return access
    advance_locked_games(context, [_load_access(context, LOCK_ACCESS, game_id, user_id).game])
    return _load_access(context, statement, game_id, user_id)


def _load_access(
    context: Context, statement: AccessStatement, game_id: str, user_id: str
) -> Access:
    row = context.db.execute(statement, {"game_id": game_id, "user_id": user_id}).first()
    if row is None:
        raise create_game_not_found_error()
    game, member, season_revision = row
    if not member.has_access:
        raise ApiError(403, "member_removed", "The organiser removed the user from the game.")
    # After a wait for the lock, `season_revision` can be older than the game row.
    revision = max(season_revision, game.calendar_revision)
    calendar = context.calendars.get_calendar(context.db, game.season_id, revision)
    return Access(game, member, calendar)
