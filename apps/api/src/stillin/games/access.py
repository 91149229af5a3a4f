"""Finds the caller's membership of a game, with the game advanced to the present."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVarTuple

from sqlalchemy import Select, bindparam, select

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

Extras = TypeVarTuple("Extras")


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
    return get_access_with(context, SELECT_ACCESS, {"game_id": game_id, "user_id": user_id})[0]


def get_access_with(
    context: Context,
    statement: Select[GameRecord, MemberRecord, int, *Extras],
    parameters: Mapping[str, object],
) -> tuple[Access, tuple[*Extras]]:
    """Like `get_access`, and return the columns that `statement` adds to `SELECT_ACCESS`."""
    access, extras = _load_access(context, statement, parameters)
    if not is_due(context, access.game):
        return access, extras
    locked_access, _ = _load_access(context, LOCK_ACCESS, parameters)
    advance_locked_games(context, [locked_access.game])
    return _load_access(context, statement, parameters)


def lock_access(context: Context, game_id: str, user_id: str) -> Access:
    """Like `get_access`, and hold the game's row lock until the transaction ends."""
    return get_access_with(context, LOCK_ACCESS, {"game_id": game_id, "user_id": user_id})[0]


def require_playing(access: Access) -> None:
    if not access.member.is_playing:
        raise ApiError(403, "not_playing", "The member does not play in this game.")


def create_game_not_found_error() -> ApiError:
    return ApiError(404, "game_not_found", "The game does not exist or the user is not a member.")


def _load_access(
    context: Context,
    statement: Select[GameRecord, MemberRecord, int, *Extras],
    parameters: Mapping[str, object],
) -> tuple[Access, tuple[*Extras]]:
    row = context.db.execute(statement, parameters).first()
    if row is None:
        raise create_game_not_found_error()
    game, member, season_revision = row[:3]
    if not member.has_access:
        raise ApiError(403, "member_removed", "The organiser removed the user from the game.")
    # After a wait for the lock, `season_revision` can be older than the game row.
    revision = max(season_revision, game.calendar_revision)
    calendar = context.calendars.get_calendar(context.db, game.season_id, revision)
    return Access(game, member, calendar), row[3:]
