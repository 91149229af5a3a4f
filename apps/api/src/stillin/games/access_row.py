"""`get_access` for the busiest reads: one statement with the read's own columns, and no ORM."""

from sqlalchemy import Executable

from stillin.games.access import SELECT_ACCESS, create_game_not_found_error, get_access
from stillin.games.loading import GAME_COLUMNS, GameRow
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import is_due
from stillin.rules.calendar import Calendar
from stillin.runtime import Context
from stillin.seasons.models import SeasonRecord

SELECT_ACCESS_ROW = SELECT_ACCESS.with_only_columns(
    *GAME_COLUMNS, GameRecord.season_id, SeasonRecord.revision, MemberRecord.id.label("member_id")
).where(MemberRecord.has_access)


def load_access_row(
    context: Context, statement: Executable, game_id: str, user_id: str, gameweek: int
) -> tuple[GameRow, Calendar]:
    """Run `statement`, which adds columns to `SELECT_ACCESS_ROW`. Raise as `get_access` does."""
    connection = context.db.connection()
    parameters = {"game_id": game_id, "user_id": user_id, "gameweek": gameweek}
    row = connection.execute(statement, parameters).first()
    if row is None or is_due(context, row):
        # Raises the reason for the missing row, or advances the game.
        get_access(context, game_id, user_id)
        row = connection.execute(statement, parameters).first()
    if row is None:
        raise create_game_not_found_error()
    return row, context.calendars.get_calendar(context.db, row.season_id, row.revision)
