"""Saves an organiser's action with its audit entry and notices, in the caller's transaction."""

from collections.abc import Sequence
from datetime import datetime

from stillin.games.access import Access
from stillin.games.progress import change_game
from stillin.rules.calendar import Calendar
from stillin.rules.enums import MemberStatus
from stillin.rules.events import AuditAction, AuditEvent, Details, Notice, NoticeType
from stillin.rules.state import Game
from stillin.runtime import Context

NO_DETAILS = Details()


def record_action(
    context: Context,
    access: Access,
    action: AuditAction,
    details: Details = NO_DETAILS,
    *,
    target_member_id: str | None = None,
    notice_type: NoticeType | None = None,
    recipient_ids: Sequence[str] | None = None,
) -> None:
    """Log `action`, and run the rules on the records that the caller changed.

    A notice of `notice_type` goes to `recipient_ids`, by default to every other player.
    """
    actor_id = access.member.id

    def add_events(game: Game, _calendar: Calendar, _now: datetime) -> Game:
        game = game.with_audit_event(AuditEvent(action, details, actor_id, target_member_id))
        if notice_type is None:
            return game
        player_ids = [each.id for each in game.members if each.status is not MemberStatus.REMOVED]
        member_ids = player_ids if recipient_ids is None else recipient_ids
        return game.with_notices(
            *(Notice(notice_type, each, details) for each in member_ids if each != actor_id)
        )

    change_game(context, access.game, add_events)
