"""The importer's state: when it last ran, how that ended and when it runs next."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stillin.feed.models import FeedStateRecord
from stillin.feed.polling import IDLE_INTERVAL, MATCH_INTERVAL, get_retry_interval

STATE_ID = 1
STALE_AFTER = 4 * IDLE_INTERVAL
# How long other workers leave a claimed import alone. It exceeds the fetch timeout.
CLAIM_DURATION = MATCH_INTERVAL


@dataclass(frozen=True)
class FeedStatus:
    last_attempt_at: datetime | None = None
    last_success_at: datetime | None = None
    last_error: str | None = None
    failure_count: int = 0
    next_attempt_at: datetime | None = None

    def is_due(self, now: datetime) -> bool:
        return self.next_attempt_at is None or self.next_attempt_at <= now

    def is_stale(self, now: datetime) -> bool:
        return self.last_success_at is None or now - self.last_success_at > STALE_AFTER


def get_feed_status(db: Session) -> FeedStatus:
    row = db.execute(
        select(
            FeedStateRecord.last_attempt_at,
            FeedStateRecord.last_success_at,
            FeedStateRecord.last_error,
            FeedStateRecord.failure_count,
            FeedStateRecord.next_attempt_at,
        )
    ).first()
    return FeedStatus(*row) if row else FeedStatus()


def lock_feed_state(db: Session) -> FeedStateRecord:
    """Wait for any other import or correction to commit, and block later ones."""
    db.execute(
        insert(FeedStateRecord).values(id=STATE_ID, failure_count=0).on_conflict_do_nothing()
    )
    return db.get_one(FeedStateRecord, STATE_ID, with_for_update=True)


def claim_import(db: Session, now: datetime) -> bool:
    """Return True to exactly one of the workers that find an import due at `now`."""
    if not get_feed_status(db).is_due(now):
        return False
    state = lock_feed_state(db)
    if not get_feed_status(db).is_due(now):
        return False
    state.next_attempt_at = now + CLAIM_DURATION
    return True


def record_success(state: FeedStateRecord, now: datetime, poll_interval: timedelta) -> None:
    state.last_attempt_at = state.last_success_at = now
    state.last_error, state.failure_count = None, 0
    state.next_attempt_at = now + poll_interval


def record_failure(state: FeedStateRecord, now: datetime, error: str) -> None:
    state.last_attempt_at, state.last_error = now, error
    state.failure_count += 1
    state.next_attempt_at = now + get_retry_interval(state.failure_count)
