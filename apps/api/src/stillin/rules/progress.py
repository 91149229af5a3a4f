"""Moves a game through time.

The calendar is constant between two imports, and every game is advanced before an import is
applied. Each step runs as of the instant when it fell due, so the result does not depend on when
or how often `advance_game` is called.
"""

from collections.abc import Callable
from dataclasses import replace
from datetime import datetime

from stillin.rules.calendar import Calendar
from stillin.rules.corrections import handle_corrections
from stillin.rules.departure import remove_deleted_winners
from stillin.rules.ending import end_if_one_is_left, finish_game, get_season_end_time
from stillin.rules.enums import EndReason, GameState
from stillin.rules.locking import find_next_gameweek, lock_gameweek, void_unplayable_rounds
from stillin.rules.notices import list_notices
from stillin.rules.participation import reconcile_picks
from stillin.rules.repicks import list_window_close_times, update_repick_windows
from stillin.rules.settlement import settle_due_rounds
from stillin.rules.starting import update_open_game
from stillin.rules.state import Game

Change = Callable[[Game, Calendar, datetime], Game]


def advance_game(game: Game, calendar: Calendar, now: datetime) -> Game:
    while game.due_at is not None and game.due_at <= now:
        game = apply_change(game, calendar, game.due_at, handle_corrections)
    return game


def apply_change(before: Game, calendar: Calendar, now: datetime, change: Change) -> Game:
    """Apply `change`, then every rule that is due at `now`, and add the resulting notices."""
    game = change(before, calendar, now)
    if game.state is GameState.OPEN:
        game = update_open_game(game, calendar, now)
    game = _resolve_rounds(game, calendar, now)
    while game.state is GameState.ACTIVE:
        gameweek = find_next_gameweek(game, calendar)
        if gameweek is None or now < calendar.get_close_time(gameweek):
            break
        game = _resolve_rounds(lock_gameweek(game, calendar, gameweek, now), calendar, now)

    unlocked = calendar.find_unlocked_gameweek(now, game.next_gameweek)
    game = replace(
        game,
        pick_gameweek=unlocked.number if unlocked and game.is_live else None,
        calendar_revision=calendar.revision,
        due_at=_find_due_time(game, calendar),
    )
    # `change` may already have reported what the comparison finds.
    own_notices = game.notices[len(before.notices) :]
    notices = list_notices(before, game, calendar)
    return game.with_notices(*(notice for notice in notices if notice not in own_notices))


def _resolve_rounds(game: Game, calendar: Calendar, now: datetime) -> Game:
    game = end_if_one_is_left(void_unplayable_rounds(game, calendar, now))
    game = reconcile_picks(game, calendar)
    game = settle_due_rounds(update_repick_windows(game, calendar, now), calendar, now)
    if game.state is GameState.ACTIVE:
        season_end_time = get_season_end_time(game, calendar)
        if season_end_time is not None and season_end_time <= now:
            game = finish_game(game, EndReason.SEASON_END)
    # After the end rules, so that a revision which leaves the game finished keeps its winners.
    game = remove_deleted_winners(game)
    # A repick that was just assigned can make a later pick illegal.
    return reconcile_picks(game, calendar)


def _find_due_time(game: Game, calendar: Calendar) -> datetime | None:
    if game.state is GameState.OPEN:
        return game.join_deadline
    if game.state is not GameState.ACTIVE:
        return None
    times = [
        time
        for current in game.list_unsettled_rounds()
        for time in list_window_close_times(game, current.gameweek)
    ]
    if gameweek := find_next_gameweek(game, calendar):
        times.append(calendar.get_close_time(gameweek))
    if season_end_time := get_season_end_time(game, calendar):
        times.append(season_end_time)
    return min(times, default=None)
