"""Turns notifications into e-mails."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import datetime
from email.message import EmailMessage

from sqlalchemy import select

from stillin.games.models import MemberRecord
from stillin.mail.compose import compose_message
from stillin.notifications.categories import is_alert_allowed
from stillin.notifications.models import URGENT_TYPES, NotificationRecord
from stillin.notifications.reminders import select_members_without_pick
from stillin.notifications.rendering import StoredNotification, load_notifications, load_renderer
from stillin.notifications.unsubscribe import create_unsubscribe_url
from stillin.notifications.wording.phrases import NoticeText
from stillin.rules.events import NoticeType
from stillin.runtime import Context
from stillin.users.models import UserRecord

# The lock time by (user id, game id, gameweek), for each pick that is still to be made.
OpenPickLocks = Mapping[tuple[str, str, int | None], datetime]


def compose_messages(context: Context, notification_ids: Sequence[int]) -> dict[int, EmailMessage]:
    """Return messages by notification id, leaving out those that are switched off or obsolete."""
    db = context.db
    notifications = load_notifications(db, NotificationRecord.id.in_(notification_ids))
    user_ids = {notification.user_id for notification in notifications}
    recipients = db.scalars(
        select(UserRecord).where(UserRecord.id.in_(user_ids), UserRecord.notify_by_email)
    )
    users = {user.id: user for user in recipients}
    now = context.clock.now()
    open_picks = db.execute(
        select_members_without_pick(now).where(MemberRecord.user_id.in_(user_ids))
    )
    locks = {(each.user_id, each.game_id, each.number): each.lock_at for each in open_picks}
    renderer = load_renderer(db, notifications)

    messages = {}
    for notification in notifications:
        user = users.get(notification.user_id)
        current = _refresh_deadline(notification, locks, now)
        if user and current and is_alert_allowed(user, current.type):
            text = renderer.render_text(current, user.time_zone)
            messages[current.id] = _compose_message(context, user, current, text)
    return messages


def _refresh_deadline(
    notification: StoredNotification, locks: OpenPickLocks, now: datetime
) -> StoredNotification | None:
    """Return `notification` with its current deadline, or None if the pick is no longer needed."""
    details = notification.details
    if notification.type is NoticeType.REPICK_NEEDED:
        return notification if details.deadline and details.deadline > now else None
    if notification.type not in URGENT_TYPES:
        return notification
    lock_at = locks.get((notification.user_id, notification.game_id, details.gameweek))
    return replace(notification, details=replace(details, deadline=lock_at)) if lock_at else None


def _compose_message(
    context: Context, user: UserRecord, notification: StoredNotification, text: NoticeText
) -> EmailMessage:
    settings = context.settings
    action_label, action_path = _get_action(notification)
    return compose_message(
        settings,
        context.clock.now(),
        recipient=user.email,
        subject=f"{notification.game_name}: {text.title}",
        template="notifications/templates/notification",
        values={
            "game_name": notification.game_name,
            "title": text.title,
            "body": text.body,
            "action_label": action_label,
            "action_url": f"{settings.public_url}{action_path}",
        },
        unsubscribe_url=create_unsubscribe_url(settings, user.id),
    )


def _get_action(notification: StoredNotification) -> tuple[str, str]:
    """Return the label and the path of the message's button."""
    if notification.rematch_join_code:
        return "Join the new game", f"/join/{notification.rematch_join_code}"
    label = "Make pick" if notification.type in URGENT_TYPES else "Open the game"
    return label, f"/games/{notification.game_id}"
