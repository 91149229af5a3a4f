"""How an import reaches the games of its season."""

import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import psycopg
from sqlalchemy import select, text

from stillin.games.models import GameRecord
from stillin.games.progress import select_locked_games
from stillin.jobs.import_fixtures import import_fixtures
from stillin.realtime.events import CHANNEL
from test.support.season_driver import A, B, F

HOUR = timedelta(hours=1)
IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def get_due_time(runtime):
    with runtime.begin() as context:
        return context.db.scalar(select(GameRecord.due_at))


def test_lock_that_passed_before_the_import_uses_the_old_fixtures(create_game, season, clock):
    game = create_game("Ann", "Bob", noPickRule="autoAssignFirstAvailable")
    clock.set_time(season.get_lock_time(1) + HOUR)

    season.postpone(1, A)

    assert game.find_pick("Ann", 1)["teamId"] == A


def test_postponement_makes_games_due(create_game, feed, clock, runtime):
    create_game("Ann", "Bob")
    feed.get_fixture(1, A).postpone()

    import_fixtures(runtime)

    assert get_due_time(runtime) == clock.now()


def test_live_score_is_published_and_makes_no_game_due(create_game, season, runtime, database_url):
    game = create_game("Ann", "Bob")
    season.lock(1)
    due_time = get_due_time(runtime)
    season.feed.get_fixture(1, A).score = (1, 0)

    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")
        import_fixtures(runtime)
        [message] = [
            json.loads(each.payload) for each in connection.notifies(timeout=10, stop_after=1)
        ]

    assert (message["event"], message["data"]) == ("fixture:changed", [{"gameId": game.id}])
    assert get_due_time(runtime) == due_time


def test_operator_correction_changes_the_winner_of_a_finished_game(app, create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=F)
    season.play(1, winners=[A])

    app.test_cli_runner().invoke(args=["feed", "correct", "TMA", "TMF", "0-1"])
    season.run_job()

    assert game.get_statuses() == {"Ann": "eliminated", "Bob": "winner"}


def test_lock_moved_into_the_past_follows_a_write_in_progress(
    create_game, feed, clock, runtime, get_calendar
):
    create_game("Ann", "Bob")
    feed.get_fixture(1, B).kickoff = clock.now()

    with ThreadPoolExecutor(1) as executor, runtime.begin() as writer:
        writer.db.execute(select_locked_games())
        pending_import = executor.submit(import_fixtures, runtime)
        while not writer.db.scalar(IS_BLOCKING):
            assert not pending_import.done()
        clock.advance(timedelta(seconds=5))

    assert get_calendar().gameweeks[1].lock_at == clock.now()
