"""Runs the rules on stored games. Callers hold the row lock of each game that they pass in."""

from collections.abc import Mapping, Sequence
from itertools import groupby

import structlog
from sqlalchemy import ColumnElement, Select, func, select, update

from stillin.batches import split_into_batches
from stillin.games.loading import StoredGame, load_games_to_advance, load_whole_games
from stillin.games.models import GameRecord
from stillin.games.saving import save_games
from stillin.rules.calendar import Calendar
from stillin.rules.enums import LIVE_STATES, GameState
from stillin.rules.progress import Change, advance_game, apply_change
from stillin.rules.state import Game
from stillin.runtime import Context
from stillin.seasons.service import get_calendar

logger = structlog.get_logger()

BATCH_SIZE = 50


def select_locked_games(*, skip_locked: bool = False) -> Select[GameRecord]:
    """Select games FOR NO KEY UPDATE in id order, the lock order of every multi-game writer."""
    return (
        select(GameRecord)
        .order_by(GameRecord.id)
        .with_for_update(key_share=True, skip_locked=skip_locked, of=GameRecord)
        .execution_options(populate_existing=True)
    )


def is_due(context: Context, record: StoredGame) -> bool:
    return record.due_at is not None and record.due_at <= context.clock.now()


def advance_locked_games(context: Context, records: Sequence[GameRecord]) -> None:
    """Advance those of `records` that are due. The records themselves are stale afterwards."""
    due = sorted((each for each in records if is_due(context, each)), key=_get_season_id)
    for season_id, season_records in groupby(due, key=_get_season_id):
        _advance_batch(context, list(season_records), get_calendar(context, season_id))


def change_game(context: Context, record: GameRecord, change: Change) -> Game:
    """Apply `change` to a locked game, run the rules again, and save the result."""
    return change_games(context, {record: change})[0]


def change_games(context: Context, changes: Mapping[GameRecord, Change]) -> list[Game]:
    """Like `change_game` for several games, with the same number of queries."""
    pairs = _preview_changes(context, changes)
    save_games(context, pairs)
    context.db.flush()
    context.db.expire_all()
    return [after for _, after in pairs]


def preview_change(context: Context, record: GameRecord, change: Change) -> tuple[Game, Game]:
    """Return the stored game and the game after `change`, without saving."""
    return _preview_changes(context, {record: change})[0]


def advance_season_games(context: Context, calendar: Calendar, include_finished: bool) -> None:
    """Lock a season's games and advance them under `calendar`, before an import replaces it."""
    condition = _match_season_games(calendar.season_id, include_finished)
    records = context.db.scalars(select_locked_games().where(condition)).all()
    due = [record for record in records if is_due(context, record)]
    for batch in split_into_batches(due, BATCH_SIZE):
        _advance_batch(context, batch, calendar)


def mark_games_due(context: Context, season_id: int, include_finished: bool) -> None:
    """Make a season's games due, after an import has changed its calendar."""
    context.db.execute(
        update(GameRecord)
        .where(_match_season_games(season_id, include_finished))
        .values(due_at=func.least(GameRecord.due_at, context.clock.now()))
        .execution_options(synchronize_session=False)
    )


def _preview_changes(
    context: Context, changes: Mapping[GameRecord, Change]
) -> list[tuple[Game, Game]]:
    context.db.flush()
    season_ids = {record.season_id for record in changes}
    calendars = {season_id: get_calendar(context, season_id) for season_id in season_ids}
    games = load_whole_games(context.db, list(changes))
    now = context.clock.now()
    pairs = []
    for before, (record, change) in zip(games, changes.items(), strict=True):
        calendar = calendars[record.season_id]
        advanced = advance_game(before, calendar, now)
        pairs.append((before, apply_change(advanced, calendar, now, change)))
    return pairs


def _advance_batch(context: Context, records: Sequence[GameRecord], calendar: Calendar) -> None:
    now = context.clock.now()
    changes = []
    for game in load_games_to_advance(context.db, records, calendar):
        try:
            changes.append((game, advance_game(game, calendar, now)))
        except Exception:
            # The game stays due and unchanged, and must not hold up other games or the import.
            logger.exception("game_advance_failed", game_id=game.id)
    save_games(context, changes)


def _match_season_games(season_id: int, include_finished: bool) -> ColumnElement[bool]:
    states = (*LIVE_STATES, GameState.FINISHED) if include_finished else LIVE_STATES
    # A finished game is due if an earlier import corrected a result, which can reopen it.
    is_affected = GameRecord.state.in_(states) | GameRecord.due_at.is_not(None)
    return (GameRecord.season_id == season_id) & is_affected


def _get_season_id(record: GameRecord) -> int:
    return record.season_id
