"""Applies new matches to a stored season, and keeps its games in step with the change."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import select

from stillin.feed.parser import FeedTeam
from stillin.feed.store import StoredSeason, save_gameweeks, save_matches, save_teams
from stillin.games.models import GameRecord
from stillin.realtime.events import GameEvent, publish_game_events
from stillin.rules.enums import GameState
from stillin.rules.schedule import Matches, update_calendar
from stillin.runtime import Context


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
    old = context.calendars.get_calendar(db, record.id, record.revision)
    new = replace(update_calendar(old, matches, context.clock.now()), is_superseded=is_superseded)

    save_teams(db, changed_teams)
    save_matches(db, season.matches, matches)
    save_gameweeks(db, old, new)
    record.revision, record.is_superseded = new.revision, is_superseded
    db.flush()
    _publish_change(context, record.id)
    return True


def _publish_change(context: Context, season_id: int) -> None:
    game_ids = context.db.scalars(
        select(GameRecord.id).where(
            GameRecord.season_id == season_id,
            GameRecord.state.in_((GameState.OPEN, GameState.ACTIVE)),
        )
    )
    publish_game_events(context.db, [(GameEvent.FIXTURE_CHANGED, each) for each in game_ids])
