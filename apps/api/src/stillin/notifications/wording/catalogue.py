from collections.abc import Callable

from stillin.notifications.wording import games, picks, results
from stillin.notifications.wording.phrases import NoticeFacts, NoticeText
from stillin.rules.events import NoticeType

WORDING_BY_TYPE: dict[NoticeType, Callable[[NoticeFacts], NoticeText]] = {
    NoticeType.GAME_STARTED: games.describe_start,
    NoticeType.GAME_CANCELLED: games.describe_cancellation,
    NoticeType.GAME_FINISHED: games.describe_finish,
    NoticeType.GAME_REOPENED: games.describe_reopening,
    NoticeType.START_MOVED: games.describe_moved_start,
    NoticeType.GAME_EDITED: games.describe_edit,
    NoticeType.ORGANISER_CHANGED: games.describe_new_organiser,
    NoticeType.ANNOUNCEMENT: games.describe_announcement,
    NoticeType.REMATCH_INVITE: games.describe_rematch,
    NoticeType.LOCK_REMINDER: picks.describe_lock_reminder,
    NoticeType.ORGANISER_REMINDER: picks.describe_organiser_reminder,
    NoticeType.SCHEDULE_CHANGED: picks.describe_schedule_change,
    NoticeType.PICK_POSTPONED: picks.describe_postponed_pick,
    NoticeType.PICK_ASSIGNED: picks.describe_assigned_pick,
    NoticeType.PICK_CLEARED: picks.describe_cleared_pick,
    NoticeType.PICK_ENTERED: picks.describe_entered_pick,
    NoticeType.REPICK_NEEDED: picks.describe_repick,
    NoticeType.ROUND_RESULT: results.describe_round_result,
    NoticeType.ROUND_VOID: results.describe_void_round,
    NoticeType.RESULT_CORRECTED: results.describe_correction,
    NoticeType.CORRECTION_PENDING: results.describe_pending_correction,
    NoticeType.STATUS_CHANGED: results.describe_status_change,
    NoticeType.OUTCOME_OVERRIDDEN: results.describe_override,
}
