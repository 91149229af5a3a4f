from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import date, timedelta
from threading import Barrier
from types import SimpleNamespace

from dev.feed_builder import FeedBuilder
from seed.sample_season import generate_sample_season
from stillin.jobs.import_fixtures import import_fixtures
from stillin.rules.enums import FixtureStatus
from test.conftest import FIRST_KICKOFF

YEAR = timedelta(weeks=52)


def create_feed(first_kickoff, first_code):
    """Return a six-team feed whose first team is replaced by the club with `first_code`."""
    feed = FeedBuilder(first_kickoff, team_count=6)
    old_code, feed.team_ids[0] = feed.team_ids[0], first_code
    for fixture in feed.fixtures:
        if fixture.home_team_id == old_code:
            fixture.home_team_id = first_code
        if fixture.away_team_id == old_code:
            fixture.away_team_id = first_code
    return feed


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


def test_stored_calendar_keeps_every_mark(feed, clock, import_calendar):
    import_calendar()
    moved, postponed = feed.fixtures[:2]
    moved.kickoff += timedelta(hours=1)
    postponed.postpone()
    clock.advance(timedelta(days=1))

    calendar = import_calendar()

    gameweek = calendar.gameweeks[1]
    assert (gameweek.lock_at, gameweek.lock_revision) == (FIRST_KICKOFF, 2)
    assert gameweek.previous_lock_at == FIRST_KICKOFF - timedelta(hours=1)
    assert [each.previous_kickoff for each in gameweek.fixtures] == [FIRST_KICKOFF, None, None]
    assert [each.rescheduled_revision for each in gameweek.fixtures] == [2, 2, 0]
    assert (gameweek.fixtures[1].is_postponed, calendar.has_undated_fixture) == (True, True)


def test_abandoned_match_keeps_no_score(feed, import_calendar):
    feed.fixtures[0].score = (1, 1)
    assert import_calendar().gameweeks[1].fixtures[0].status is FixtureStatus.LIVE
    feed.fixtures[0].postpone()

    fixture = import_calendar().gameweeks[1].fixtures[0]

    assert (fixture.status, fixture.home_goals) == (FixtureStatus.POSTPONED, None)


def test_home_and_away_can_swap(feed, import_calendar):
    before = import_calendar().gameweeks[1].fixtures[0]
    feed.fixtures[0].home_team_id = before.away_team_id
    feed.fixtures[0].away_team_id = before.home_team_id

    after = import_calendar().gameweeks[1].fixtures[0]

    assert (after.id, after.home_team_id) == (before.id, before.away_team_id)


def test_known_club_has_its_bundled_name_and_the_feed_short_name(runtime, import_calendar):
    runtime.fixture_source = create_feed(FIRST_KICKOFF, first_code=6)

    teams = import_calendar().teams

    assert [(team.name, team.short_name) for team in teams[-2:]] == [
        ("Team F", "TMF"),
        ("Tottenham", "TMA"),
    ]


def test_whitespace_in_a_team_name_is_normalised(feed, import_calendar):
    documents = feed.fetch_documents()
    teams_json = documents.teams_json.replace(b"Team A", rb" Team\u00a0\tA")
    feed.fetch_documents = lambda: replace(documents, teams_json=teams_json)

    assert import_calendar().teams[0].name == "Team A"


def test_season_that_runs_into_july_is_the_same_season(feed, import_calendar):
    before = import_calendar()
    for fixture in feed.fixtures[9:]:
        fixture.kickoff += timedelta(weeks=20)
    for fixture in feed.fixtures[24:]:
        fixture.gameweek += 37
        fixture.kickoff += timedelta(weeks=20)

    after = import_calendar()

    assert after.season_id == before.season_id
    assert after.gameweeks[47].lock_at.date() == date(2027, 7, 24)


def test_later_season_supersedes_the_current_one(runtime, clock, import_calendar, get_calendar):
    old = import_calendar()
    clock.advance(YEAR)
    runtime.fixture_source = create_feed(FIRST_KICKOFF + YEAR, first_code=2000)

    new = import_calendar()

    assert (new.season_id != old.season_id, new.teams[0].id) == (True, 2000)
    assert get_calendar(old.season_id) == replace(old, is_superseded=True, revision=2)


def test_earlier_season_is_refused(runtime, import_calendar):
    import_calendar()
    runtime.fixture_source = create_feed(FIRST_KICKOFF - YEAR, first_code=2000)

    assert "earlier season: 2025-26, not 2026-27" in import_fixtures(runtime).error


def test_later_season_is_refused_while_a_kickoff_is_ahead(runtime, import_calendar, get_calendar):
    before = import_calendar()
    runtime.fixture_source = create_feed(FIRST_KICKOFF + YEAR, first_code=2000)

    assert "2027-28 is too early" in import_fixtures(runtime).error
    assert get_calendar() == before


def test_refused_later_season_leaves_the_current_one(runtime, clock, import_calendar, get_calendar):
    before = import_calendar()
    clock.advance(YEAR)
    runtime.fixture_source = create_feed(FIRST_KICKOFF + YEAR, first_code=2000)
    runtime.fixture_source.fixtures[0].is_finished = True

    assert "finished with no score" in import_fixtures(runtime).error
    assert get_calendar() == before


def test_sample_season_cannot_replace_a_real_one(runtime, import_calendar, get_calendar):
    real = import_calendar()
    sample_documents = generate_sample_season(FIRST_KICKOFF + YEAR)
    runtime.fixture_source = SimpleNamespace(fetch_documents=lambda: sample_documents)

    assert "sample season cannot replace" in import_fixtures(runtime).error
    assert get_calendar() == real


def test_real_season_replaces_the_sample(runtime, feed, import_calendar):
    sample_documents = generate_sample_season(FIRST_KICKOFF + YEAR)
    runtime.fixture_source = SimpleNamespace(fetch_documents=lambda: sample_documents)
    assert len(import_calendar().teams) == 20

    runtime.fixture_source = feed

    assert len(import_calendar().teams) == len(feed.team_ids)


def test_concurrent_imports_apply_a_change_once(runtime, feed, get_calendar):
    barrier, documents = Barrier(3, timeout=10), feed.fetch_documents()

    def fetch_together():
        barrier.wait()
        return documents

    feed.fetch_documents = fetch_together
    with ThreadPoolExecutor(3) as executor:
        results = list(executor.map(import_fixtures, [runtime] * 3))

    assert sorted(result.is_changed for result in results) == [False, False, True]
    assert get_calendar().revision == 1
