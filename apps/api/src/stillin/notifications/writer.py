"""Writes notification rows inside the transaction that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic_core import to_json
from sqlalchemy import text

from stillin.notifications.models import DETAILS_ADAPTER
from stillin.realtime.events import publish_notification_events
from stillin.rules.events import Details, NoticeType
from stillin.runtime import Context

# Many rows have the same details, so each distinct value is sent and parsed once.
INSERT_NOTIFICATIONS = text("""
    INSERT INTO notifications (user_id, game_id, type, details, created_at, mail_due_at)
    SELECT item ->> 0, item ->> 1, item ->> 2,
        CAST(:details AS jsonb) -> CAST(item -> 3 AS integer), :now, :now
    FROM jsonb_array_elements(CAST(:items AS jsonb)) AS item
""")


@dataclass(frozen=True, slots=True)
class NewNotification:
    user_id: str
    game_id: str
    type: NoticeType
    details: Details


def write_notifications(context: Context, notifications: Sequence[NewNotification]) -> None:
    if not notifications:
        return
    indexes: dict[Details, int] = {}
    items = [
        (each.user_id, each.game_id, str(each.type), indexes.setdefault(each.details, len(indexes)))
        for each in notifications
    ]
    details = [DETAILS_ADAPTER.dump_python(each, exclude_defaults=True) for each in indexes]
    parameters = {
        "items": to_json(items).decode(),
        "details": to_json(details).decode(),
        "now": context.clock.now(),
    }
    context.db.execute(INSERT_NOTIFICATIONS, parameters)
    publish_notification_events(context.db, {each.user_id for each in notifications})
