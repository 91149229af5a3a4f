import pytest

from stillin.feed.store import find_current_season
from stillin.jobs.import_fixtures import import_fixtures
from stillin.seasons.calendars import load_calendar


@pytest.fixture
def get_calendar(runtime):
    """Return a function that loads the stored calendar of a season, by default the current one."""

    def get_calendar(season_id=None):
        with runtime.begin() as context:
            return load_calendar(context.db, season_id or find_current_season(context.db).id)

    return get_calendar


@pytest.fixture
def import_calendar(runtime, get_calendar):
    """Return a function that imports the feed, which must be accepted, and loads the calendar."""

    def import_calendar():
        assert import_fixtures(runtime).error is None
        return get_calendar()

    return import_calendar
