"""Runs real concurrent transactions in a known order."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from stillin.games.models import GameRecord
from stillin.games.progress import select_locked_games

TIMEOUT_SECONDS = 30
COUNT_BLOCKED = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0"
)


def wait_until_blocked(runtime, transaction_count):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with runtime.engine.connect() as connection:
            if connection.scalar(COUNT_BLOCKED) >= transaction_count:
                return
        time.sleep(0.01)
    raise TimeoutError(f"Fewer than {transaction_count} transactions are waiting for a lock.")


@contextmanager
def hold_game_lock(runtime, game_id):
    """Yield a function that starts a call and returns its future once it waits for the game.

    The calls get the lock in that order when the block ends.
    """
    futures = []
    with ThreadPoolExecutor(max_workers=8) as executor, runtime.begin() as context:
        context.db.execute(select_locked_games().where(GameRecord.id == game_id))

        def enqueue(function, *args):
            futures.append(executor.submit(function, *args))
            wait_until_blocked(runtime, len(futures))
            return futures[-1]

        yield enqueue
