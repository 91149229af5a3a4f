"""Deletes expired codes, sessions and rate-limit hits, and old usage events and notifications."""

from datetime import timedelta

from sqlalchemy import delete, select

from stillin.auth.sessions import prune_sessions
from stillin.auth.sign_in import prune_sign_in_codes
from stillin.notifications.models import NotificationRecord
from stillin.rate_limits.limiter import prune_rate_limit_hits
from stillin.runtime import Context, Runtime
from stillin.usage.service import prune_usage_events

NOTIFICATION_RETENTION = timedelta(days=120)


def prune_expired_rows(runtime: Runtime) -> None:
    for prune in (
        prune_sign_in_codes,
        prune_sessions,
        prune_rate_limit_hits,
        prune_usage_events,
        _prune_notifications,
    ):
        with runtime.begin() as context:
            prune(context)


def _prune_notifications(context: Context) -> None:
    old_ids = (
        select(NotificationRecord.id)
        .where(NotificationRecord.created_at <= context.clock.now() - NOTIFICATION_RETENTION)
        .with_for_update(skip_locked=True)
    )
    context.db.execute(delete(NotificationRecord).where(NotificationRecord.id.in_(old_ids)))
