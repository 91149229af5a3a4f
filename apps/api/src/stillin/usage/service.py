from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from stillin.runtime import Context
from stillin.usage.models import UsageEventRecord, UsageKind
from stillin.usage.schemas import UsageEvent
from stillin.users.models import UserRecord

MAX_EVENTS_PER_USER_PER_DAY = 500
RETENTION_DAYS = 90


@dataclass(frozen=True)
class UsageTotal:
    kind: UsageKind
    name: str
    event_count: int
    user_count: int


def store_usage_events(context: Context, user: UserRecord, events: Sequence[UsageEvent]) -> None:
    """Store `events` up to the daily limit, if the locked `user` shares usage data."""
    if not user.share_usage:
        return
    now = context.clock.now()
    stored_count = context.db.execute(
        select(func.count()).where(
            UsageEventRecord.user_id == user.id,
            UsageEventRecord.received_at > now - timedelta(days=1),
        )
    ).scalar_one()
    remaining_count = MAX_EVENTS_PER_USER_PER_DAY - stored_count
    if remaining_count > 0:
        rows = [
            {**event.model_dump(), "user_id": user.id, "received_at": now}
            for event in events[:remaining_count]
        ]
        context.db.execute(insert(UsageEventRecord).values(rows).on_conflict_do_nothing())


def summarise_usage(context: Context, day_count: int) -> list[UsageTotal]:
    """Return the totals of the last `day_count` days, the most frequent first."""
    event_count = func.count()
    rows = context.db.execute(
        select(
            UsageEventRecord.kind,
            UsageEventRecord.name,
            event_count,
            func.count(UsageEventRecord.user_id.distinct()),
        )
        .where(UsageEventRecord.received_at > context.clock.now() - timedelta(days=day_count))
        .group_by(UsageEventRecord.kind, UsageEventRecord.name)
        .order_by(event_count.desc(), UsageEventRecord.kind, UsageEventRecord.name)
    )
    return [UsageTotal(*row) for row in rows]


def delete_usage_events(context: Context, user_id: str) -> None:
    context.db.execute(delete(UsageEventRecord).where(UsageEventRecord.user_id == user_id))


def prune_usage_events(context: Context) -> None:
    cutoff = context.clock.now() - timedelta(days=RETENTION_DAYS)
    context.db.execute(delete(UsageEventRecord).where(UsageEventRecord.received_at <= cutoff))
