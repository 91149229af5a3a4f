from datetime import timedelta

from stillin.rules.enums import FixtureStatus
from test.conftest import FIRST_KICKOFF


def test_first_import_stores_the_season(feed, import_calendar):
    calendar = import_calendar()

    assert [team.id for team in calendar.teams] == feed.team_ids
    assert [len(gameweek.fixtures) for gameweek in calendar.gameweeks.values()] == [3] * 10
    assert calendar.gameweeks[1].lock_at == FIRST_KICKOFF - timedelta(hours=1)


def test_unchanged_feed_keeps_the_revision(clock, import_calendar):
    before = import_calendar()
    clock.advance(timedelta(weeks=3))

    assert import_calendar() == before


def test_result_is_stored_at_the_next_revision(feed, import_calendar):
    before = import_calendar()
    feed.fixtures[0].finish(10, 2)

    after = import_calendar()

    fixture = after.gameweeks[1].fixtures[0]
    assert (fixture.status, fixture.home_goals, fixture.away_goals) == (
        FixtureStatus.FINISHED,
        10,
        2,
    )
    assert after.revision == before.revision + 1
