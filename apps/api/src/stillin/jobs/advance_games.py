"""Starts, locks, settles and ends every game that is due, one transaction per batch."""

from stillin.games.models import GameRecord
from stillin.games.progress import BATCH_SIZE, advance_locked_games, select_locked_games
from stillin.runtime import Runtime


def advance_games(runtime: Runtime) -> None:
    last_id = ""
    while True:
        with runtime.begin() as context:
            records = context.db.scalars(
                select_locked_games(skip_locked=True)
                .where(GameRecord.due_at <= context.clock.now(), GameRecord.id > last_id)
                .limit(BATCH_SIZE)
            ).all()
            if not records:
                return
            last_id = records[-1].id
            advance_locked_games(context, records)
