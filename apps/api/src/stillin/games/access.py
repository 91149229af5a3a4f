"""Finds the caller's membership of a game, with the game advanced to the present."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select

from stillin.errors import ApiError
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import advance_locked_games, is_due
from stillin.rules.calendar import Calendar
from stillin.rules.enums import Role
from stillin.runtime import Context
from stillin.seasons.models import SeasonRecord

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
    access = _load_access(context, game_id, user_id, is_locking=False)
    return lock_access(context, game_id, user_id) if is_due(context, access.game) else access


def lock_access(context: Context, game_id: str, user_id: str) -> Access:
    """Like `get_access`, and hold the game's row lock until the transaction ends."""
    access = _load_access(context, game_id, user_id, is_locking=True)
    if not is_due(context, access.game):
        return access
    advance_locked_games(context, [access.game])
    return _load_access(context, game_id, user_id, is_locking=True)


def create_game_not_found_error() -> ApiError:
    return ApiError(404, "game_not_found", "The game does not exist or the user is not a member.")


def _load_access(context: Context, game_id: str, user_id: str, *, is_locking: bool) -> Access:
    statement = LOCK_ACCESS if is_locking else SELECT_ACCESS
    row = context.db.execute(statement, {"game_id": game_id, "user_id": user_id}).first()
    if row is None:
        raise create_game_not_found_error()
    game, member, season_revision = row
    if not member.has_access:
        raise ApiError(403, "member_removed", "The organiser removed the user from the game.")
    # After a wait for the lock, `season_revision` can be older than the game row.
    revision = max(season_revision, game.calendar_revision)
    return Access(
        game, member, context.calendars.get_calendar(context.db, game.season_id, revision)
    )
