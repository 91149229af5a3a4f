"""The organiser's actions against concurrent transactions."""

import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import text

from stillin.games.models import GameRecord
from stillin.games.progress import advance_locked_games, select_locked_games
from stillin.jobs.advance_games import advance_games
from stillin.jobs.import_fixtures import import_fixtures
from stillin.organiser.access import get_player, lock_organiser_access
from stillin.organiser.rulings import apply_ruling, create_override_ruling
from stillin.rules.enums import Outcome
from test.support.console_driver import REASON
from test.support.season_driver import A, C, F

TIMEOUT_SECONDS = 30
COUNT_BLOCKED = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until_blocked(runtime, transaction_count=1):
    end_time = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < end_time:
        with runtime.engine.connect() as connection:
            if connection.scalar(COUNT_BLOCKED) >= transaction_count:
                return
        time.sleep(0.01)
    pytest.fail(f"Fewer than {transaction_count} transactions waited for a lock.")


def lock_game(context, game):
    return context.db.scalars(select_locked_games().where(GameRecord.id == game.id)).one()


@pytest.fixture
def pool():
    with ThreadPoolExecutor() as executor:
        yield executor


@pytest.fixture
def second_round_results(game, season, clock, first_round):
    """The feed has gameweek 2's results, not yet imported: Ann wins, and Bob and Cat lose."""
    game.save_picks(2, Ann=C, Bob=F, Cat=F)
    season.lock(2)
    for fixture in season.feed.list_fixtures(2):
        fixture.finish(2, 1)
    clock.set_time(clock.now() + timedelta(days=1))


def assert_overridden_and_settled_once(game, console):
    """Dan's loss in gameweek 1 became a win, and gameweek 2 was his bye."""
    assert game.get_statuses() == {
        "Ann": "alive",
        "Bob": "eliminated",
        "Cat": "eliminated",
        "Dan": "alive",
    }
    view = game.get_view()
    assert (view["state"], view["winnerIds"], view["unsettledGameweeks"]) == ("active", [], [])
    bye = game.find_pick("Dan", 2)
    assert (bye["absence"], bye["verdict"]) == ("bye", "through")
    assert console.list_audit_details() == [
        "Ann changed Dan’s gameweek 1 result to a win. Dan is in, with 1 bye."
    ]
    assert game.list_notice_types("Bob").count("roundResult") == 2


def test_override_waits_for_a_settlement_in_progress(
    game, console, runtime, pool, second_round_results
):
    path = f"/rounds/1/overrides/{console.get_member_id('Dan')}"
    import_fixtures(runtime)

    with runtime.begin() as context:
        record = lock_game(context, game)
        assert record.due_at <= context.clock.now()
        advance_locked_games(context, [record])
        override = pool.submit(console.request, "PUT", path, {"outcome": "win", "reason": REASON})
        wait_until_blocked(runtime)

    assert override.result().status_code == 200
    assert_overridden_and_settled_once(game, console)
    assert game.list_notice_types("Bob")[-2:] == ["gameFinished", "gameReopened"]


def test_settlement_waits_for_an_override_in_progress(
    game, console, runtime, run_job, pool, second_round_results
):
    member_id = console.get_member_id("Dan")

    with runtime.begin() as context:
        access = lock_organiser_access(context, game.id, game.organiser.id)
        member = get_player(context, access, member_id)
        apply_ruling(context, access, create_override_ruling(member, 1, Outcome.WIN, None, REASON))
        job = pool.submit(run_job)
        wait_until_blocked(runtime)

    job.result()
    assert_overridden_and_settled_once(game, console)
    assert "gameFinished" not in game.list_notice_types("Bob")


def test_double_override_and_two_workers_act_once(
    game, console, runtime, pool, second_round_results
):
    path = f"/rounds/1/overrides/{console.get_member_id('Dan')}"
    body = {"outcome": "win", "reason": REASON}
    import_fixtures(runtime)

    with runtime.begin() as context:
        lock_game(context, game)
        overrides = [pool.submit(console.request, "PUT", path, body) for _ in range(2)]
        wait_until_blocked(runtime, 2)
    jobs = [pool.submit(advance_games, runtime) for _ in range(2)]

    assert [each.result().status_code for each in overrides] == [200, 200]
    assert [each.result() for each in jobs] == [None, None]
    assert_overridden_and_settled_once(game, console)


def test_one_of_two_concurrent_claims_succeeds(game, console, runtime, create_user, pool):
    console.add_guest("Grandad")
    path = f"/claims/{console.create_claim_link('Grandad')['token']}/accept"
    users = [create_user("George"), create_user("Eve")]

    with runtime.begin() as context:
        lock_game(context, game)
        claims = [pool.submit(user.request, "POST", path) for user in users]
        wait_until_blocked(runtime, 2)

    assert sorted(each.result().status_code for each in claims) == [200, 409]


def test_members_own_pick_wins_against_a_concurrent_entered_pick(game, console, runtime, pool):
    console.allow_picks("Bob")

    with runtime.begin() as context:
        lock_game(context, game)
        pool.submit(game.put_pick, "Bob", 1, A)
        pool.submit(console.enter_pick, "Bob", 1, C)
        wait_until_blocked(runtime, 2)
    pool.shutdown()

    assert game.find_pick("Bob", 1)["teamId"] == A
