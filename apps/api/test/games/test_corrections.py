"""docs/rules.md, rule 5.6."""

from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from stillin.audit.models import AuditEntryRecord
from stillin.games.access import lock_access
from stillin.games.progress import change_game
from stillin.jobs.import_fixtures import import_fixtures
from stillin.rules.enums import MemberStatus, Outcome
from stillin.rules.organiser import apply_correction, override_outcome, set_member_status
from test.support.console_driver import ConsoleDriver
from test.support.season_driver import A, B, C, D, E, F


@pytest.fixture
def game(create_game, season):
    """Round 1 is settled: A beat F, so Dan is out, with a void pick for round 2."""
    game = create_game("Ann", "Bob", "Cat", "Dan")
    game.save_picks(1, Ann=A, Bob=B, Cat=C, Dan=F)
    season.lock(1)
    game.save_picks(2, Ann=D, Bob=D, Cat=D, Dan=D)
    season.play(1)
    return game


@pytest.fixture
def apply_action(runtime, game):
    def apply(action, **arguments):
        with runtime.begin() as context:
            access = lock_access(context, game.id, game.organiser.id)
            change_game(context, access.game, partial(action, **arguments))

    return apply


def reverse_result(season):
    season.set_result(1, F, 2, 1)
    season.run_job()


def test_5_6_correction_before_the_next_lock_settles_the_round_again(game, season, runtime):
    reverse_result(season)

    assert list(game.get_statuses().values()) == ["eliminated", "alive", "alive", "alive"]
    assert [game.find_pick(name, 2)["outcome"] for name in ("Ann", "Dan")] == ["void", "pending"]
    assert game.list_notice_types("Bob")[-1] == "resultCorrected"
    with runtime.begin() as context:
        entry = context.db.scalars(select(AuditEntryRecord)).one()
    details = entry.details
    assert (entry.action, details.goals_for, details.goals_against) == ("resultCorrected", 1, 2)


def test_5_6_correction_that_changes_no_outcome_tells_nobody(game, season):
    season.set_result(1, A, 3, 1)

    season.run_job()

    assert game.list_notice_types("Ann") == ["gameStarted", "roundResult"]


def test_5_6_override_is_kept(game, season, apply_action):
    member_id = game.get_member_ids()["Ann"]
    apply_action(override_outcome, member_id=member_id, gameweek=1, outcome=Outcome.WIN)

    reverse_result(season)

    assert set(game.get_statuses().values()) == {"alive"}


def test_5_6_status_change_is_kept(game, season, apply_action):
    member_id = game.get_member_ids()["Bob"]
    apply_action(set_member_status, member_id=member_id, status=MemberStatus.ELIMINATED)

    reverse_result(season)

    assert list(game.get_statuses().values()) == ["eliminated", "eliminated", "alive", "alive"]


def test_5_6_late_correction_waits_for_the_organiser(game, season, apply_action):
    statuses = game.get_statuses()
    season.lock(2)

    reverse_result(season)

    assert game.get_statuses() == statuses
    picks = game.get_round(1, "Bob")["picks"]
    assert [each["correctedOutcome"] for each in picks] == ["loss", None, None, "win"]
    assert game.list_notice_types("Bob")[-1] == "correctionPending"
    apply_action(apply_correction, gameweek=1)
    assert list(game.get_statuses().values()) == ["eliminated", "alive", "alive", "alive"]


@pytest.fixture
def late_correction(game, season):
    season.lock(2)
    reverse_result(season)


def list_pending_notices(game):
    """Return the bodies of Cat's notices of a pending correction, oldest first."""
    items = game.users["Cat"].get_json("/notifications")["items"]
    return [each["body"] for each in reversed(items) if each["type"] == "correctionPending"]


@pytest.mark.parametrize(
    ("team_id", "score"), [(F, (3, 1)), (B, (4, 1))], ids=["same fixture", "other fixture"]
)
def test_5_6_second_late_correction_that_changes_no_outcome_tells_nobody(
    game, season, late_correction, team_id, score
):
    season.set_result(1, team_id, *score)

    season.run_job()

    assert len(list_pending_notices(game)) == 1
    assert game.get_view()["pendingCorrectionGameweeks"] == [1]


def test_5_6_second_late_correction_of_a_fixture_without_pickers_tells_nobody(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=F, Cat=C)
    season.play(1)
    season.lock(2)
    reverse_result(season)
    season.set_result(1, B, 0, 1)

    season.run_job()

    assert len(list_pending_notices(game)) == 1


@pytest.mark.parametrize(
    ("team_id", "expected_score"), [(F, "Team A 1–1 Team F"), (B, "Team B 1–1 Team E")]
)
def test_5_6_second_late_correction_that_changes_an_outcome_gives_its_own_score(
    game, season, late_correction, team_id, expected_score
):
    season.set_result(1, team_id, 1, 1)

    season.run_job()

    _, second_body = list_pending_notices(game)
    assert expected_score in second_body


def withdraw_result(app, season, fixture):
    """Have the operator enter 1-0 for the fixture, run the job, and then clear that result."""
    team_ids = (fixture.home_team_id, fixture.away_team_id)
    names = [f"TM{chr(ord('A') + team_id - A)}" for team_id in team_ids]
    for arguments in (["correct", *names, "1-0"], ["clear", *names]):
        assert app.test_cli_runner().invoke(args=["feed", *arguments]).exit_code == 0
        season.run_job()


@pytest.fixture
def withdrawn_result(app, create_game, season):
    """The game whose round 1 settled on the operator's 1-0 for A, which they then cleared."""
    game = create_game("Ann", "Bob", "Cat", "Dan")
    game.save_picks(1, Ann=A, Bob=B, Cat=C, Dan=F)
    season.lock(1)
    season.set_result(1, B, 1, 0)
    season.set_result(1, C, 1, 0)
    season.feed.get_fixture(1, A).score = (0, 0)
    season.advance_to(season.get_lock_time(1) + timedelta(hours=12))
    withdraw_result(app, season, season.feed.get_fixture(1, A))
    return game


def test_5_6_live_score_does_not_replace_a_withdrawn_result(withdrawn_result):
    statuses = withdrawn_result.get_statuses()

    assert list(statuses.values()) == ["alive", "alive", "alive", "eliminated"]


def test_5_6_result_that_replaces_a_withdrawn_one_is_a_correction(withdrawn_result, season):
    reverse_result(season)

    statuses = withdrawn_result.get_statuses()
    assert list(statuses.values()) == ["eliminated", "alive", "alive", "alive"]


@pytest.mark.parametrize(("score", "expected_status"), [((0, 1), "eliminated"), ((1, 0), "alive")])
def test_5_6_member_who_returns_while_a_result_is_withdrawn_is_judged_on_the_next_one(
    app, create_game, season, score, expected_status
):
    game = create_game("Ann", "Bob", "Cat", "Dan")
    game.save_picks(1, Ann=A, Bob=A, Cat=A, Dan=F)
    season.lock(1)
    game.save_picks(2, Ann=C, Bob=C, Cat=C, Dan=D)
    season.lock(2)
    season.play(1)
    withheld = season.feed.get_fixture(2, D)
    for fixture in season.feed.list_fixtures(2):
        if fixture is not withheld:
            fixture.finish(1, 1)
    season.set_result(2, C, 1, 0)
    season.advance_to(season.get_lock_time(2) + timedelta(hours=12))
    withdraw_result(app, season, withheld)
    ConsoleDriver(game).override_outcome("Dan", 1, "win")

    season.set_result(2, D, *score)
    season.run_job()

    assert game.get_statuses()["Dan"] == expected_status
    assert game.find_pick("Dan", 2)["teamId"] == D


def test_5_6_correction_returns_a_life(create_game, season):
    game = create_game("Ann", "Bob", extraLives=1)
    game.save_picks(1, Ann=A, Bob=F)
    season.play(1)

    reverse_result(season)

    assert [member["livesLeft"] for member in game.get_members().values()] == [0, 1]


@pytest.mark.parametrize("does_job_run_between_imports", [True, False])
def test_5_6_reopened_game_does_not_depend_on_the_job(
    create_game, season, clock, runtime, does_job_run_between_imports
):
    game = create_game("Ann", "Bob", noPickRule="autoAssignFirstAvailable")
    game.save_picks(1, Ann=B, Bob=F)
    season.play(1)
    season.set_result(1, F, 2, 1)
    import_fixtures(runtime)
    if does_job_run_between_imports:
        season.run_job()
    clock.set_time(season.get_lock_time(2))

    season.postpone(2, A)

    pick = game.find_pick("Bob", 2)
    assert (pick["teamId"], pick["provisionalOutcome"]) == (A, "postponed")


def test_5_6_correction_keeps_a_shared_win_reopened(create_game, season):
    game = create_game("Ann", "Bob", "Cat", allOutRule="sharedWin")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)
    game.save_picks(2, Ann=E, Bob=F)
    season.play(2)
    path = f"{game.path}/members/{game.get_member_ids()['Cat']}"
    game.organiser.request_json("PATCH", path, {"status": "alive", "reason": "Agreed"})

    season.set_result(2, F, 1, 1)
    season.run_job()

    assert set(game.get_statuses().values()) == {"alive"}


def test_5_6_correction_that_skipped_a_member_is_offered_when_they_return(
    game, season, apply_action
):
    member_id = game.get_member_ids()["Bob"]
    apply_action(set_member_status, member_id=member_id, status=MemberStatus.REMOVED)
    season.set_result(1, B, 0, 1)
    season.run_job()

    apply_action(set_member_status, member_id=member_id, status=MemberStatus.ALIVE)

    assert game.get_statuses()["Bob"] == "alive"
    assert game.get_view()["pendingCorrectionGameweeks"] == [1]


def test_5_6_late_correction_is_withdrawn_when_its_only_picker_deletes_their_account(game, season):
    season.lock(2)
    season.set_result(1, B, 0, 1)
    season.run_job()

    game.users["Bob"].request_json("DELETE", "/me")

    assert game.get_view()["pendingCorrectionGameweeks"] == []


def test_5_6_cancelled_game_offers_no_correction(game, season):
    season.lock(2)
    reverse_result(season)

    game.organiser.request_json("POST", f"{game.path}/cancel", {"reason": "Agreed"})
    game.users["Cat"].request_json("DELETE", "/me")

    assert game.get_view()["pendingCorrectionGameweeks"] == []
