"""Rulings: the organiser's changes to the state of play, which can be previewed or applied."""

from dataclasses import dataclass, replace
from functools import partial

from stillin.games.access import Access
from stillin.games.models import MemberRecord
from stillin.games.progress import preview_change
from stillin.games.saving import save_games
from stillin.rules import organiser
from stillin.rules.calendar import Calendar
from stillin.rules.consequences import Consequence, compare_games
from stillin.rules.corrections import describe_correction
from stillin.rules.enums import MemberStatus, Outcome
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction, AuditEvent, Details, Notice, NoticeType
from stillin.rules.progress import Change
from stillin.rules.state import Game
from stillin.runtime import Context

NOTICE_TYPE_BY_ACTION = {
    AuditAction.STATUS_CHANGED: NoticeType.STATUS_CHANGED,
    AuditAction.OUTCOME_OVERRIDDEN: NoticeType.OUTCOME_OVERRIDDEN,
    AuditAction.RESULT_CORRECTED: NoticeType.RESULT_CORRECTED,
}


@dataclass(frozen=True)
class Ruling:
    action: AuditAction
    change: Change
    details: Details
    target: MemberRecord | None = None


def create_status_ruling(member: MemberRecord, status: MemberStatus, reason: str) -> Ruling:
    change = partial(organiser.set_member_status, member_id=member.id, status=status)
    return Ruling(AuditAction.STATUS_CHANGED, change, Details(status=status, text=reason), member)


def create_override_ruling(
    member: MemberRecord, gameweek: int, outcome: Outcome, team_id: int | None, reason: str
) -> Ruling:
    if outcome is Outcome.VOID and team_id is not None:
        raise RuleViolationError("invalid_input", "A bye cannot name a teamId.", "teamId")
    change = partial(
        organiser.override_outcome,
        member_id=member.id,
        gameweek=gameweek,
        outcome=outcome,
        team_id=team_id,
    )
    details = Details(gameweek=gameweek, outcome=outcome, team_id=team_id, text=reason)
    return Ruling(AuditAction.OUTCOME_OVERRIDDEN, change, details, member)


def create_correction_ruling(gameweek: int, reason: str | None) -> Ruling:
    change = partial(organiser.apply_correction, gameweek=gameweek)
    return Ruling(AuditAction.RESULT_CORRECTED, change, Details(gameweek=gameweek, text=reason))


def create_void_ruling(gameweek: int, reason: str) -> Ruling:
    change = partial(organiser.void_round, gameweek=gameweek)
    return Ruling(AuditAction.ROUND_VOIDED, change, Details(gameweek=gameweek, text=reason))


def create_shared_win_ruling(reason: str) -> Ruling:
    change = partial(organiser.share_win, reason=reason)
    return Ruling(AuditAction.WIN_SHARED, change, Details(text=reason))


def create_cancellation_ruling(reason: str) -> Ruling:
    change = partial(organiser.cancel_game, reason=reason)
    return Ruling(AuditAction.GAME_CANCELLED, change, Details(text=reason))


def apply_ruling(context: Context, access: Access, ruling: Ruling) -> bool:
    """Save `ruling` on the locked game. Return False, and write nothing, if it is a repeat."""
    before, after = preview_change(context, access.game, ruling.change)
    consequence = compare_games(before, after)
    if not consequence.has_changed:
        return False
    actor_id, target_id = access.member.id, ruling.target.id if ruling.target else None
    details = _complete_details(ruling, before, after, consequence, access.calendar)

    notices = [
        replace(each, details=replace(each.details, text=details.text))
        if each.type is NoticeType.ROUND_VOID and each.details.gameweek == details.gameweek
        else each
        for each in after.notices
    ]
    notice_type = NOTICE_TYPE_BY_ACTION.get(ruling.action)
    if notice_type and target_id != actor_id:
        notices.insert(0, Notice(notice_type, target_id, details))
    affects_actor = actor_id == target_id or actor_id in consequence.affected_ids
    event = AuditEvent(ruling.action, details, actor_id, target_id, affects_actor)

    save_games(context, [(before, replace(after, notices=tuple(notices)).with_audit_event(event))])
    context.db.flush()
    context.db.expire_all()
    return True


def _complete_details(
    ruling: Ruling, before: Game, after: Game, consequence: Consequence, calendar: Calendar
) -> Details:
    details = ruling.details
    if ruling.action is AuditAction.RESULT_CORRECTED and details.gameweek is not None:
        correction = describe_correction(before, after, calendar.gameweeks[details.gameweek])
        return replace(correction, text=details.text)
    details = replace(details, member_ids=consequence.winner_ids)
    if ruling.target is None:
        return details
    next_gameweek = calendar.gameweeks[after.pick_gameweek] if after.pick_gameweek else None
    return replace(
        details,
        status=details.status or after.get_member(ruling.target.id).status,
        bye_count=consequence.bye_count,
        deadline=next_gameweek.lock_at if next_gameweek else None,
    )
