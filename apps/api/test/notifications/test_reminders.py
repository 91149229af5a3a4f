from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from stillin.jobs.send_reminders import send_reminders
from test.support.season_driver import A, B, F


@pytest.fixture
def remind(season, runtime):
    """Return a function that runs the jobs at a number of hours before a gameweek's lock."""

    def run_before_lock(hours, gameweek=1):
        season.advance_to(season.get_lock_time(gameweek) - timedelta(hours=hours))
        send_reminders(runtime)

    return run_before_lock


def count_reminders(game):
    return {name: game.list_notice_types(name).count("lockReminder") for name in game.users}


def move_lock(season, hours):
    for fixture in season.feed.list_fixtures(1):
        fixture.kickoff += timedelta(hours=hours)
    season.run_job()


def test_each_reminder_is_sent_once_to_those_without_a_pick(game, remind):
    game.save_picks(1, Ann=A)
    counts = []

    for hours in (24.1, 24, 23, 2.1, 2, 1, 0):
        remind(hours)
        counts.append(count_reminders(game)["Bob"])

    assert counts == [0, 1, 1, 1, 2, 2, 2]
    assert count_reminders(game)["Ann"] == 0


def test_pick_stops_the_second_reminder(game, remind):
    remind(24)
    game.save_picks(1, Ann=A)
    remind(2)

    assert count_reminders(game) == {"Ann": 1, "Bob": 2}


def test_only_the_nearer_reminder_is_sent_if_both_are_due(game, remind):
    remind(1.5)
    remind(1)

    assert count_reminders(game) == {"Ann": 1, "Bob": 1}


def test_open_game_is_reminded(create_game, season, remind):
    join_deadline = season.get_lock_time(1) - timedelta(hours=1)
    game = create_game("Ann", joinDeadline=join_deadline.isoformat())

    remind(24)

    assert game.list_notice_types("Ann") == ["lockReminder"]


def test_cancelled_game_is_not_reminded(create_game, remind):
    game = create_game("Ann")

    remind(2)

    assert game.list_notice_types("Ann") == ["gameCancelled"]


def test_only_alive_players_are_reminded_in_a_later_round(create_game, season, remind):
    game = create_game("Org", "Ann", "Bob", "Cat", isOrganiserPlaying=False)
    remind(2)
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)

    remind(24, gameweek=2)

    assert count_reminders(game) == {"Org": 0, "Ann": 2, "Bob": 2, "Cat": 1}


@pytest.mark.parametrize(("moved_hours", "expected_count"), [(2.5, 1), (48, 2)])
def test_reminder_is_repeated_only_if_the_lock_moves_far(
    game, season, remind, moved_hours, expected_count
):
    remind(24)
    move_lock(season, moved_hours)
    remind(24)

    assert count_reminders(game)["Bob"] == expected_count


def test_lock_that_moves_earlier_brings_the_reminder_forward(game, season, runtime, remind):
    remind(6)
    move_lock(season, -5)
    send_reminders(runtime)

    assert count_reminders(game)["Bob"] == 2


def test_concurrent_workers_send_each_reminder_once(create_game, season, runtime):
    games = [create_game("Ann", "Bob") for _ in range(4)]
    season.advance_to(season.get_lock_time(1) - timedelta(hours=2))

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_reminders, [runtime] * 4))

    assert [count_reminders(game) for game in games] == [{"Ann": 1, "Bob": 1}] * 4
