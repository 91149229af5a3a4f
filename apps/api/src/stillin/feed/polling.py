"""Decides when to poll the feed next."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from stillin.rules.enums import FixtureStatus
from stillin.rules.schedule import Match

MATCH_INTERVAL = timedelta(minutes=2)
IDLE_INTERVAL = timedelta(minutes=30)
# The window opens an hour before the lock, so that a late postponement is imported before it.
WINDOW_BEFORE_KICKOFF = timedelta(hours=2)
WINDOW_AFTER_KICKOFF = timedelta(hours=6)
MAX_BACKOFF_EXPONENT = 4


def get_poll_interval(matches: Iterable[Match], now: datetime) -> timedelta:
    """Return the delay after a successful import: short while an unfinished match is near."""
    delays = [
        match.kickoff - WINDOW_BEFORE_KICKOFF - now
        for match in matches
        if match.kickoff
        and match.status is not FixtureStatus.FINISHED
        and now < match.kickoff + WINDOW_AFTER_KICKOFF
    ]
    return max(MATCH_INTERVAL, min([IDLE_INTERVAL, *delays]))


def get_retry_interval(failure_count: int) -> timedelta:
    """Return the delay after `failure_count` consecutive failures, which doubles with each."""
    factor = 1 << min(failure_count - 1, MAX_BACKOFF_EXPONENT)
    return min(MATCH_INTERVAL * factor, IDLE_INTERVAL)
