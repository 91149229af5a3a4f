"""The queue of unsent mail: notification rows with a `mail_due_at`.

A sender leases rows by moving `mail_due_at` ahead and committing, so it holds no row lock or
connection while it waits for SMTP. The rows of a killed sender become due when the lease expires.
"""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, any_, bindparam, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from stillin.notifications.models import IS_URGENT, NotificationRecord
from stillin.runtime import Context

LEASE_DURATION = timedelta(minutes=5)
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
UPDATE_DUE_TIME = (
    update(NotificationRecord)
    .where(NotificationRecord.id == any_(bindparam("ids", type_=ARRAY(BigInteger))))
    .values(mail_due_at=bindparam("due_at"))
    .execution_options(synchronize_session=False)
)


def lease_due_mail(context: Context, limit: int) -> list[int]:
    """Lease up to `limit` due rows, and return their ids in the order to send them."""
    now = context.clock.now()
    select_due = (
        select(NotificationRecord.id)
        .where(NotificationRecord.mail_due_at <= now)
        .order_by(NotificationRecord.mail_due_at, NotificationRecord.id)
        .with_for_update(skip_locked=True)
    )
    urgent_ids = context.db.scalars(select_due.where(IS_URGENT).limit(limit)).all()
    other_ids = context.db.scalars(select_due.where(~IS_URGENT).limit(limit - len(urgent_ids)))
    notification_ids = [*urgent_ids, *other_ids]
    set_mail_due_time(context, notification_ids, now + LEASE_DURATION)
    return notification_ids


def set_mail_due_time(
    context: Context, notification_ids: Collection[int], due_at: datetime | None
) -> None:
    """Schedule the rows for `due_at`. None takes them out of the queue."""
    if notification_ids:
        context.db.execute(UPDATE_DUE_TIME, {"ids": list(notification_ids), "due_at": due_at})


def schedule_mail_retry(context: Context, notification_id: int) -> None:
    record = context.db.get(NotificationRecord, notification_id, with_for_update=True)
    if record is not None:
        max_factor = MAX_RETRY_DELAY // FIRST_RETRY_DELAY
        delay = FIRST_RETRY_DELAY * min(2**record.mail_failure_count, max_factor)
        record.mail_due_at = context.clock.now() + delay
        record.mail_failure_count += 1
