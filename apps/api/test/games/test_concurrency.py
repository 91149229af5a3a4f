"""Real concurrent transactions, each on its own connection."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest

from stillin.games import progress
from stillin.games.models import MemberRecord
from stillin.jobs.advance_games import advance_games
from stillin.jobs.import_fixtures import import_fixtures
from test.support.api_user import get_refusal
from test.support.database_dump import dump_tables
from test.support.race import TIMEOUT_SECONDS, hold_game_lock
from test.support.season_driver import A, B, C, F

SECOND = timedelta(seconds=1)


@pytest.fixture
def add_guests(runtime, clock):
    def add(game, count):
        with runtime.begin() as context:
            context.db.add_all(
                MemberRecord(game_id=game.id, guest_name=f"Guest {index}", joined_at=clock.now())
                for index in range(count)
            )

    return add


def accept_invite(user, game):
    return user.request("POST", f"/invites/{game.join_code}/accept")


@pytest.mark.parametrize(("is_organiser_playing", "guest_count"), [(True, 98), (False, 99)])
def test_101st_join_is_refused(
    create_game, create_user, add_guests, is_organiser_playing, guest_count
):
    game = create_game("Ann", isOrganiserPlaying=is_organiser_playing)
    add_guests(game, guest_count)

    assert accept_invite(create_user("Bob"), game).json["playerCount"] == 100
    assert get_refusal(accept_invite(create_user("Cat"), game)) == (409, "game_full")


def test_one_of_two_joins_becomes_the_100th_player(create_game, create_user, add_guests, runtime):
    game = create_game("Ann")
    add_guests(game, 98)

    with hold_game_lock(runtime, game.id) as enqueue:
        first = enqueue(accept_invite, create_user("Bob"), game)
        second = enqueue(accept_invite, create_user("Cat"), game)

    assert first.result().status_code == 200
    assert get_refusal(second.result()) == (409, "game_full")
    assert game.get_view()["playerCount"] == 100


def test_join_that_waits_past_the_deadline_is_refused(create_game, create_user, runtime, clock):
    game = create_game("Ann")
    clock.set_time(game.deadline - SECOND)

    with hold_game_lock(runtime, game.id) as enqueue:
        join = enqueue(accept_invite, create_user("Bob"), game)
        clock.advance(SECOND)

    assert get_refusal(join.result()) == (409, "deadline_passed")
    assert game.get_view()["state"] == "cancelled"


def test_pick_that_waits_past_the_lock_is_refused(create_game, season, runtime, clock):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    season.advance_to(season.get_lock_time(1) - SECOND)

    with hold_game_lock(runtime, game.id) as enqueue:
        pick = enqueue(game.put_pick, "Ann", 1, B)
        clock.advance(SECOND)

    assert get_refusal(pick.result()) == (409, "pick_locked")
    assert game.find_pick("Ann", 1)["teamId"] == A


def test_pick_that_commits_after_the_lock_is_not_overwritten(
    create_game, season, runtime, clock, monkeypatch
):
    game = create_game("Ann", "Bob", noPickRule="autoAssignFirstAvailable")
    season.advance_to(season.get_lock_time(1) - SECOND)

    def save_while_the_job_runs(context, changes):
        progress.save_games(context, changes)
        clock.advance(SECOND)
        advance_games(runtime)

    monkeypatch.setattr("stillin.picks.service.save_games", save_while_the_job_runs)
    game.save_picks(1, Ann=C)
    advance_games(runtime)

    picks = game.get_round(1)["picks"]
    assert [(each["teamId"], each["source"]) for each in picks] == [(C, "user"), (A, "auto")]


def test_pick_ahead_of_an_import_is_told_of_the_postponement(create_game, feed, runtime):
    game = create_game("Ann", "Bob")
    feed.get_fixture(1, B).postpone()

    with hold_game_lock(runtime, game.id) as enqueue:
        pick = enqueue(game.put_pick, "Ann", 1, B)
        imported = enqueue(import_fixtures, runtime)
    advance_games(runtime)

    assert (pick.result().status_code, imported.result().is_changed) == (200, True)
    assert game.list_notice_types("Ann") == ["pickPostponed"]


def test_pick_behind_an_import_sees_the_postponement(create_game, feed, runtime):
    game = create_game("Ann", "Bob")
    feed.get_fixture(1, B).postpone()

    with hold_game_lock(runtime, game.id) as enqueue:
        enqueue(import_fixtures, runtime)
        pick = enqueue(game.put_pick, "Ann", 1, B)

    assert get_refusal(pick.result()) == (409, "team_unavailable")


def test_pick_behind_an_import_that_locks_the_gameweek_is_refused(
    create_game, season, feed, runtime, clock
):
    game = create_game("Ann", "Bob")
    season.advance_to(game.deadline + SECOND)
    feed.get_fixture(1, B).kickoff = clock.now()

    with hold_game_lock(runtime, game.id) as enqueue:
        enqueue(import_fixtures, runtime)
        pick = enqueue(game.put_pick, "Ann", 1, A)

    assert get_refusal(pick.result()) == (409, "pick_locked")


def test_import_that_waits_past_the_lock_does_not_move_it(
    create_game, season, feed, runtime, clock
):
    game = create_game("Ann", "Bob")
    season.advance_to(season.get_lock_time(1) - SECOND)
    feed.get_fixture(1, A).postpone()

    with hold_game_lock(runtime, game.id) as enqueue:
        enqueue(import_fixtures, runtime)
        clock.advance(SECOND)

    view = game.get_round(1)
    assert (view["state"], view["lockAt"]) == ("locked", "2026-08-15T11:30:00Z")


def test_two_job_passes_at_once_and_a_third_settle_once(create_game, season, feed, runtime):
    game = create_game("Ann", "Bob", extraLives=2)
    game.save_picks(1, Ann=A, Bob=F)
    season.lock(1)
    for fixture in feed.list_fixtures(1):
        fixture.finish(1, 0)
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)

    def run_pass():
        barrier.wait()
        import_fixtures(runtime)
        barrier.wait()
        advance_games(runtime)

    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(run_pass), executor.submit(run_pass)]:
            future.result()
    tables = dump_tables(runtime)
    season.run_job()

    assert dump_tables(runtime) == tables
    assert game.list_notice_types("Bob") == ["gameStarted", "roundResult"]
    assert game.get_members()["Bob"]["livesLeft"] == 1


def test_game_that_fails_to_advance_does_not_hold_up_another(
    create_game, season, monkeypatch, advance_failures
):
    failing_game, game = create_game("Ann", "Bob"), create_game("Cat", "Dan")
    advance_game = progress.advance_game

    def advance_or_fail(state, calendar, now):
        if state.id == failing_game.id:
            raise RuntimeError("Injected failure")
        return advance_game(state, calendar, now)

    monkeypatch.setattr(progress, "advance_game", advance_or_fail)
    season.advance_to(game.deadline)

    assert game.list_notice_types("Cat") == ["gameStarted"]
    assert failing_game.list_notice_types("Ann") == []
    assert str(advance_failures.pop()) == "Injected failure"
