"""Applies new matches to a stored season, and keeps its games in step with the change."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from sqlalchemy import select

from stillin.feed.parser import FeedTeam
from stillin.feed.store import StoredSeason, save_gameweeks, save_matches, save_teams
from stillin.games.models import GameRecord
from stillin.games.progress import advance_season_games, mark_games_due
from stillin.realtime.events import GameEvent, publish_game_events
from stillin.rules.calendar import Calendar
from stillin.rules.enums import LIVE_STATES
from stillin.rules.schedule import (
    Matches,
    has_corrected_result,
    is_relevant_to_games,
    update_calendar,
)
from stillin.runtime import Context
from stillin.seasons.service import get_season_calendar


@dataclass(frozen=True)
class _FrozenClock:
    time: datetime

    def now(self) -> datetime:
        return self.time


def update_season(
    context: Context,
    season: StoredSeason,
    matches: Matches,
    *,
    changed_teams: Sequence[FeedTeam] = (),
    is_superseded: bool = False,
) -> bool:
    """Write the next revision of the locked `season`. Return False if nothing changes."""
    db, record = context.db, season.record
    if matches == season.matches and not changed_teams and is_superseded == record.is_superseded:
        return False
    # This transaction has not changed the season yet, so its calendar is safe to cache.
    old = get_season_calendar(context, record)
    base = replace(old, is_superseded=is_superseded)
    new = update_calendar(base, matches, context.clock.now())
    # Team names set the order of automatic assignment.
    if changed_teams or is_relevant_to_games(old, new):
        now = _prepare_games(context, old, include_finished=has_corrected_result(new))
        new = update_calendar(base, matches, now)

    save_teams(db, changed_teams)
    save_matches(db, season.matches, matches)
    save_gameweeks(db, old, new)
    record.revision, record.is_superseded = new.revision, is_superseded
    db.flush()
    _publish_change(context, record.id)
    return True


def _prepare_games(context: Context, old: Calendar, *, include_finished: bool) -> datetime:
    """Lock the season's games and return the instant from which the next calendar applies.

    The games advance under `old` to exactly that instant, and are due again from it.
    """
    # A pick can be accepted until its game is locked, so the instant is read after this call.
    advance_season_games(context, old, include_finished)
    now = context.clock.now()
    frozen_context = replace(context, clock=_FrozenClock(now))
    advance_season_games(frozen_context, old, include_finished)
    mark_games_due(frozen_context, old.season_id, include_finished)
    return now


def _publish_change(context: Context, season_id: int) -> None:
    game_ids = context.db.scalars(
        select(GameRecord.id).where(
            GameRecord.season_id == season_id,
            GameRecord.state.in_(LIVE_STATES),
        )
    )
    publish_game_events(context.db, [(GameEvent.FIXTURE_CHANGED, each) for each in game_ids])
