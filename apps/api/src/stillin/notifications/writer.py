"""Writes notification rows inside the transaction that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass

from stillin.db.bulk import insert_rows
from stillin.notifications.models import DETAILS_ADAPTER, NotificationRecord
from stillin.realtime.events import publish_notification_events
from stillin.rules.events import Details, NoticeType
from stillin.runtime import Context


@dataclass(frozen=True, slots=True)
class NewNotification:
    user_id: str
    game_id: str
    type: NoticeType
    details: Details


def write_notifications(context: Context, notifications: Sequence[NewNotification]) -> None:
    now = context.clock.now()
    rows = [
        {
            "user_id": notification.user_id,
            "game_id": notification.game_id,
            "type": notification.type,
            "details": DETAILS_ADAPTER.dump_python(notification.details, exclude_defaults=True),
            "created_at": now,
            "mail_due_at": now,
        }
        for notification in notifications
    ]
    insert_rows(context.db, NotificationRecord, rows)
    publish_notification_events(context.db, {each.user_id for each in notifications})
