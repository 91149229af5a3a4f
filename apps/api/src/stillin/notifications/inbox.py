"""Reads a user's notifications and marks them as read."""

import re

from sqlalchemy import ColumnElement, func, select, update

from stillin.errors import ApiError
from stillin.notifications.categories import CATEGORY_BY_TYPE, is_alert_allowed
from stillin.notifications.models import NotificationRecord
from stillin.notifications.rendering import load_notifications, load_renderer
from stillin.notifications.schemas import (
    NOTIFICATION_ID_PATTERN,
    Notification,
    NotificationPage,
    NotificationQuery,
    UnreadCount,
)
from stillin.runtime import Context
from stillin.users.models import UserRecord

IS_UNREAD = NotificationRecord.read_at.is_(None)


def load_page(context: Context, user: UserRecord, query: NotificationQuery) -> NotificationPage:
    conditions = [NotificationRecord.user_id == user.id]
    if query.cursor is not None:
        conditions.append(NotificationRecord.id < int(query.cursor))
    notifications = load_notifications(context.db, *conditions, limit=query.limit + 1)
    page = notifications[: query.limit]
    renderer = load_renderer(context.db, page)
    items = []
    for notification in page:
        text = renderer.render_text(notification, user.time_zone)
        items.append(
            Notification(
                id=str(notification.id),
                type=notification.type,
                title=text.title,
                body=text.body,
                game_id=notification.game_id,
                game_name=notification.game_name,
                gameweek=notification.details.gameweek,
                join_code=notification.rematch_join_code,
                created_at=notification.created_at,
                is_read=notification.read_at is not None,
                category=CATEGORY_BY_TYPE[notification.type],
                is_alert_allowed=is_alert_allowed(user, notification.type),
            )
        )
    return NotificationPage(
        items=items,
        next_cursor=items[-1].id if len(notifications) > query.limit else None,
        unread_count=_count_unread(context, user.id),
    )


def mark_read(context: Context, user_id: str, notification_id: str) -> UnreadCount:
    is_well_formed = re.fullmatch(NOTIFICATION_ID_PATTERN, notification_id)
    record = context.db.get(NotificationRecord, int(notification_id)) if is_well_formed else None
    if record is None or record.user_id != user_id:
        raise ApiError(404, "not_found", "The user has no notification with this id.")
    return _mark_matching_read(context, user_id, NotificationRecord.id == record.id)


def mark_read_up_to(context: Context, user_id: str, up_to_id: int) -> UnreadCount:
    return _mark_matching_read(context, user_id, NotificationRecord.id <= up_to_id)


def _mark_matching_read(
    context: Context, user_id: str, condition: ColumnElement[bool]
) -> UnreadCount:
    context.db.execute(
        update(NotificationRecord)
        .where(NotificationRecord.user_id == user_id, IS_UNREAD, condition)
        .values(read_at=context.clock.now())
    )
    return UnreadCount(unread_count=_count_unread(context, user_id))


def _count_unread(context: Context, user_id: str) -> int:
    statement = select(func.count()).where(NotificationRecord.user_id == user_id, IS_UNREAD)
    return context.db.execute(statement).scalar_one()
