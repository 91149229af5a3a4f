from dataclasses import replace
from datetime import timedelta

import pytest

from dev.feed_builder import FeedBuilder
from stillin.jobs.update_forecasts import update_forecasts
from test.conftest import FIRST_KICKOFF
from test.support.history_files import (
    ARSENAL,
    CHELSEA,
    EVERTON,
    FULHAM,
    build_history,
    write_history,
)

BRENTFORD = 94


def build_feed(first_kickoff, team_ids):
    feed = FeedBuilder(first_kickoff, team_count=len(team_ids))
    replacements = dict(zip(feed.team_ids, team_ids, strict=True))
    feed.team_ids = team_ids
    for fixture in feed.fixtures:
        fixture.home_team_id = replacements[fixture.home_team_id]
        fixture.away_team_id = replacements[fixture.away_team_id]
    return feed


@pytest.fixture
def feed():
    return build_feed(FIRST_KICKOFF, [ARSENAL, CHELSEA, EVERTON, FULHAM])


@pytest.fixture
def run_import(app, tmp_path):
    return lambda: app.test_cli_runner().invoke(args=["history", "import", str(tmp_path)])


@pytest.fixture
def get_insights(season, runtime, create_user):
    """Return a function that gets the insights of the current season's Arsenal v Fulham."""

    def get():
        update_forecasts(runtime)
        user = create_user("Sam")
        fixture = user.get_json("/fixtures?gameweek=1")["items"][0]
        return user.get_json(f"/fixtures/{fixture['id']}/insights")

    return get


@pytest.fixture
def start_next_season(runtime, season):
    def start():
        first_kickoff = FIRST_KICKOFF + timedelta(weeks=52)
        runtime.fixture_source = build_feed(first_kickoff, [ARSENAL, CHELSEA, BRENTFORD, FULHAM])
        season.advance_to(first_kickoff - timedelta(weeks=1))

    return start


def test_imported_history_changes_the_forecast(tmp_path, run_import, get_insights):
    before = get_insights()["forecast"]
    write_history(tmp_path, 2025)

    assert run_import().output == "Seasons: 1. Results: 12. New or changed: 12.\n"
    assert get_insights()["forecast"]["homeWinProbability"] > before["homeWinProbability"]


def test_head_to_head_lists_meetings_newest_first(tmp_path, run_import, get_insights):
    write_history(tmp_path, 2024)
    write_history(tmp_path, 2025)
    run_import()

    head_to_head = get_insights()["headToHead"]

    dates = [match["playedOn"] for match in head_to_head.pop("matches")]
    assert dates == ["2025-09-10", "2025-08-20", "2024-09-10", "2024-08-20"]
    assert head_to_head == {"homeTeamWinCount": 4, "drawCount": 0, "awayTeamWinCount": 0}


def test_importing_twice_changes_nothing(tmp_path, run_import, get_insights, clock):
    write_history(tmp_path, 2025)
    run_import()
    before = get_insights()
    clock.set_time(clock.now() + timedelta(hours=1))

    assert "New or changed: 0." in run_import().output
    assert get_insights() == before


def test_a_corrected_file_replaces_the_result(tmp_path, run_import, get_insights):
    write_history(tmp_path, 2025)
    run_import()
    corrected = build_history(2025)
    corrected["matches"][0]["score"] = [0, 0]
    write_history(tmp_path, 2025, corrected)

    assert "New or changed: 1." in run_import().output
    assert get_insights()["headToHead"]["drawCount"] == 1


def test_one_refused_file_stops_the_whole_import(tmp_path, run_import, get_insights):
    write_history(tmp_path, 2024)
    (tmp_path / "2025.json").write_text("{")

    result = run_import()

    assert result.exit_code == 1
    assert "2025.json: Invalid JSON" in result.output
    assert get_insights()["resultCount"] == 0


def test_the_feed_alone_gives_the_current_season_its_results(tmp_path, run_import, get_insights):
    write_history(tmp_path, 2026)
    run_import()

    assert get_insights()["resultCount"] == 0


def test_a_match_in_both_sources_counts_once_with_the_feed_score(
    tmp_path, run_import, get_insights, season, start_next_season
):
    season.play(1, draws=[ARSENAL])
    write_history(tmp_path, 2026)
    run_import()
    start_next_season()

    insights = get_insights()

    assert insights["resultCount"] == 12
    assert insights["headToHead"]["drawCount"] == 1
    assert len(insights["headToHead"]["matches"]) == 2


@pytest.fixture
def sample_feed(feed):
    """Mark `feed` as the sample season. Request it before `season`, which imports it."""
    fetch_documents = feed.fetch_documents
    feed.fetch_documents = lambda: replace(fetch_documents(), is_sample=True)


def test_sample_results_do_not_count_in_a_real_season(
    sample_feed, season, get_insights, start_next_season
):
    season.play(1)
    assert get_insights()["resultCount"] == 2

    start_next_season()

    assert get_insights()["resultCount"] == 0
