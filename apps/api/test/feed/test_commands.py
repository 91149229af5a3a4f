from datetime import timedelta

import pytest

from stillin.rules.enums import FixtureStatus
from test.conftest import FIRST_KICKOFF


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["feed", *arguments])


@pytest.fixture
def match(feed, clock, import_calendar):
    """Team A v Team F in gameweek 1, imported three hours after its kickoff with no result."""
    clock.set_time(FIRST_KICKOFF + timedelta(hours=3))
    import_calendar()
    return feed.fixtures[0]


def get_result(calendar):
    fixture = calendar.gameweeks[1].fixtures[0]
    return fixture.status, fixture.home_goals, fixture.away_goals


def test_import_reports_whether_anything_changed(run_command):
    assert run_command("import").output == "Imported changes.\n"
    assert run_command("import").output == "No changes.\n"


def test_refused_import_fails_and_appears_in_the_status(feed, run_command):
    feed.fixtures.pop()

    assert run_command("import").exit_code == 1
    assert "Last error (1 in a row): Fixtures are missing" in run_command("status").output


def test_status_lists_overdue_undated_and_corrected_fixtures(match, clock, run_command):
    run_command("postpone", "TMB", "TME")
    clock.advance(timedelta(hours=1))

    assert run_command("status").output.splitlines()[3:] == [
        "Season: 2026-27",
        "Overdue: Team A v Team F, scheduled, gameweek 1, 2026-08-15 12:30 UTC",
        "Awaiting a date: Team B v Team E, postponed",
        "Corrected: Team B v Team E, postponed",
    ]


def test_corrected_result_survives_later_imports(match, run_command, import_calendar):
    match.finish(1, 1)
    import_calendar()

    result = run_command("correct", " team a", "tmf", "1–0")

    assert result.output.startswith("Team A 1-0 Team F, finished")
    calendar = import_calendar()
    assert get_result(calendar) == (FixtureStatus.FINISHED, 1, 0)
    assert calendar.gameweeks[1].corrected_revision == calendar.revision


def test_correction_unblocks_a_feed_with_no_score(match, run_command, import_calendar):
    match.is_finished = True
    run_command("correct", "TMA", "TMF", "2-0")

    assert get_result(import_calendar()) == (FixtureStatus.FINISHED, 2, 0)
    assert "still lists the fixture as finished" in run_command("clear", "TMA", "TMF").output


def test_postponement_unblocks_a_feed_whose_result_vanished(match, run_command, import_calendar):
    match.finish(1, 1)
    import_calendar()
    match.postpone()

    run_command("postpone", "TMA", "TMF")

    calendar = import_calendar()
    assert get_result(calendar) == (FixtureStatus.POSTPONED, None, None)
    assert calendar.gameweeks[1].corrected_revision == calendar.revision


def test_postponement_survives_a_result_in_the_same_gameweek(match, run_command, import_calendar):
    run_command("postpone", "TMA", "TMF")
    match.finish(1, 1)

    assert get_result(import_calendar()) == (FixtureStatus.POSTPONED, None, None)


def test_postponed_fixture_follows_the_feed_to_another_gameweek(
    match, run_command, import_calendar
):
    run_command("postpone", "TMA", "TMF")
    match.gameweek, match.kickoff = 5, FIRST_KICKOFF + timedelta(weeks=4, days=3)

    calendar = import_calendar()

    assert calendar.gameweeks[1].fixtures[0].is_postponed
    assert len(calendar.gameweeks[5].fixtures) == 4


def test_clear_restores_the_latest_feed_result(match, run_command, import_calendar, get_calendar):
    run_command("correct", "TMA", "TMF", "1-0")
    match.finish(3, 3)
    import_calendar()

    run_command("clear", "TMA", "TMF")

    assert get_result(get_calendar()) == (FixtureStatus.FINISHED, 3, 3)


def test_cleared_result_does_not_count_as_vanished(match, run_command, import_calendar):
    run_command("correct", "TMA", "TMF", "1-0")
    run_command("clear", "TMA", "TMF")

    assert get_result(import_calendar()) == (FixtureStatus.SCHEDULED, None, None)


def test_gameweek_selects_between_two_home_fixtures(match, feed, run_command, import_calendar):
    second = feed.get_fixture(6, match.home_team_id)
    second.home_team_id, second.away_team_id = match.home_team_id, match.away_team_id
    import_calendar()

    assert "Add --gameweek" in run_command("correct", "TMA", "TMF", "1-0").output
    assert run_command("correct", "TMA", "TMF", "1-0", "--gameweek", "1").exit_code == 0


@pytest.mark.parametrize(
    ("arguments", "cause"),
    [
        (["correct", "TMA", "TMF", "one-nil"], "such as 2-1"),
        (["correct", "TMF", "TMA", "1-0"], "has not kicked off"),
        (["postpone", "TMA", "Arsenal"], "Unknown team 'Arsenal'"),
        (["postpone", "TMA", "TMA"], "No fixture matches"),
        (["clear", "TMA", "TMF"], "has no correction"),
    ],
)
def test_invalid_command_changes_nothing(match, run_command, get_calendar, arguments, cause):
    result = run_command(*arguments)

    assert result.exit_code != 0
    assert cause in result.output
    assert get_calendar().revision == 1


def test_correction_needs_a_season(run_command):
    assert "No season has been imported" in run_command("postpone", "TMA", "TMF").output
