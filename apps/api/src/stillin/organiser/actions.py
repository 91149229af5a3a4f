"""Saves an organiser's action with its audit entry and notices, in the caller's transaction."""

from collections.abc import Sequence

from sqlalchemy import select

from stillin.games.access import Access
from stillin.games.loading import build_game
from stillin.games.models import MemberRecord
from stillin.games.saving import save_games
from stillin.rules.enums import MemberStatus
from stillin.rules.events import AuditAction, AuditEvent, Details, Notice, NoticeType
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
    """Log `action`, which changed the locked game's records but not the state of play.

    A notice of `notice_type` goes to `recipient_ids`, by default to every other member who is not
    removed.
    """
    actor_id = access.member.id
    before = build_game(access.game, members=[], rounds=[])
    after = before.with_audit_event(AuditEvent(action, details, actor_id, target_member_id))
    if notice_type is not None:
        member_ids = (
            _list_member_ids(context, before.id) if recipient_ids is None else recipient_ids
        )
        after = after.with_notices(
            *(Notice(notice_type, each, details) for each in member_ids if each != actor_id)
        )
    save_games(context, [(before, after)])


def _list_member_ids(context: Context, game_id: str) -> Sequence[str]:
    return context.db.scalars(
        select(MemberRecord.id)
        .where(MemberRecord.game_id == game_id, MemberRecord.status != MemberStatus.REMOVED)
        .order_by(MemberRecord.join_sequence)
    ).all()
