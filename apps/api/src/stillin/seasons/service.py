from sqlalchemy import select

from stillin.errors import ApiError
from stillin.rules.calendar import Calendar
from stillin.runtime import Context
from stillin.seasons.models import SeasonRecord

SELECT_CURRENT_SEASON = select(SeasonRecord).where(~SeasonRecord.is_superseded)


def find_season(context: Context, season_id: int | None) -> SeasonRecord | None:
    """Return season `season_id`, or by default the current one, which is None before any import."""
    if season_id is None:
        return context.db.scalar(SELECT_CURRENT_SEASON)
    season = context.db.get(SeasonRecord, season_id)
    if season is None:
        raise ApiError(404, "season_not_found", f"No season has seasonId {season_id}.")
    return season


def get_season_calendar(context: Context, season: SeasonRecord) -> Calendar:
    return context.calendars.get_calendar(context.db, season.id, season.revision)


def get_calendar(context: Context, season_id: int) -> Calendar:
    """Return the calendar at the revision that is committed now."""
    statement = select(SeasonRecord.revision).where(SeasonRecord.id == season_id)
    revision = context.db.execute(statement).scalar_one()
    return context.calendars.get_calendar(context.db, season_id, revision)
