"""Assigns each notice type to the switch in Settings that governs its alert and its mail."""

from enum import StrEnum

from stillin.rules.events import NoticeType
from stillin.users.models import UserRecord


class NotificationCategory(StrEnum):
    LOCK_REMINDER = "lockReminder"
    RESULTS = "results"
    GAME_START = "gameStart"


TYPES_BY_CATEGORY = {
    NotificationCategory.LOCK_REMINDER: (
        NoticeType.LOCK_REMINDER,
        NoticeType.ORGANISER_REMINDER,
        NoticeType.SCHEDULE_CHANGED,
        NoticeType.PICK_POSTPONED,
        NoticeType.PICK_ASSIGNED,
        NoticeType.PICK_CLEARED,
        NoticeType.PICK_ENTERED,
        NoticeType.REPICK_NEEDED,
    ),
    NotificationCategory.RESULTS: (
        NoticeType.ROUND_RESULT,
        NoticeType.ROUND_VOID,
        NoticeType.RESULT_CORRECTED,
        NoticeType.CORRECTION_PENDING,
        NoticeType.STATUS_CHANGED,
        NoticeType.OUTCOME_OVERRIDDEN,
        NoticeType.GAME_FINISHED,
        NoticeType.GAME_REOPENED,
    ),
    NotificationCategory.GAME_START: (
        NoticeType.GAME_STARTED,
        NoticeType.GAME_CANCELLED,
        NoticeType.START_MOVED,
        NoticeType.GAME_EDITED,
        NoticeType.ORGANISER_CHANGED,
        NoticeType.ANNOUNCEMENT,
        NoticeType.REMATCH_INVITE,
    ),
}
CATEGORY_BY_TYPE = {
    notice_type: category
    for category, notice_types in TYPES_BY_CATEGORY.items()
    for notice_type in notice_types
}


def is_alert_allowed(user: UserRecord, notice_type: NoticeType) -> bool:
    return {
        NotificationCategory.LOCK_REMINDER: user.notify_lock_reminder,
        NotificationCategory.RESULTS: user.notify_results,
        NotificationCategory.GAME_START: user.notify_game_start,
    }[CATEGORY_BY_TYPE[notice_type]]
