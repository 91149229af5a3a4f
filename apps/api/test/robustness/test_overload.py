import json
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from sqlalchemy import create_engine, exc

from stillin.db.engine import parse_database_url
from stillin.db.pool import FairQueuePool
from test.support.api_user import get_refusal
from test.support.database_dump import count_rows
from test.support.processes import wait_until
from test.support.season_driver import A


@pytest.fixture
def create_single_connection_engine(database_url):
    engines = []

    def create(**options):
        url = parse_database_url(database_url)
        engines.append(
            create_engine(url, poolclass=FairQueuePool, pool_size=1, max_overflow=0, **options)
        )
        return engines[-1]

    yield create
    engines[0].dispose()


def test_new_caller_does_not_overtake_those_waiting_for_a_connection(
    create_single_connection_engine,
):
    engine, served = create_single_connection_engine(), []

    def use_connection(index):
        with engine.connect():
            served.append(index)

    with ThreadPoolExecutor(3) as executor:
        with engine.connect():
            for index in range(3):
                executor.submit(use_connection, index)
                wait_until(lambda index=index: len(engine.pool.waiters) > index)
        use_connection(3)

    assert served == [0, 1, 2, 3]


def test_pool_works_after_its_waiters_time_out(create_single_connection_engine):
    engine = create_single_connection_engine(pool_timeout=0.05)

    with engine.connect(), ThreadPoolExecutor(3) as executor:
        futures = [executor.submit(engine.connect) for _ in range(3)]
        assert {type(each.exception()) for each in futures} == {exc.TimeoutError}

    with engine.connect() as connection:
        assert not connection.closed


def test_round_stays_locked_after_the_late_pick_that_locked_it(game, season, clock, runtime):
    clock.set_time(season.get_lock_time(1))

    assert get_refusal(game.put_pick("Ann", 1, A)) == (409, "pick_locked")
    assert count_rows(runtime, "rounds") == 1


def test_no_connection_is_held_while_a_body_arrives(app, game, runtime):
    connection_counts = []

    class Upload(BytesIO):
        def readinto(self, buffer):
            connection_counts.append(runtime.engine.pool.checkedout())
            return super().readinto(buffer)

    response = app.test_client().put(
        f"/api/v1/games/{game.id}/picks/1",
        headers={"Authorization": f"Bearer {game.users['Ann'].token}"},
        input_stream=Upload(json.dumps({"teamId": A}).encode()),
    )

    assert (response.status_code, set(connection_counts)) == (200, {0})
