"""The effect of a deleted account on a game (rules 7.1 and 7.3)."""

from dataclasses import replace
from datetime import datetime

from stillin.rules.calendar import Calendar
from stillin.rules.corrections import update_pending_corrections
from stillin.rules.ending import cancel_game, end_if_one_is_left, finish_game
from stillin.rules.enums import EndReason, GameState, MemberStatus
from stillin.rules.events import AuditAction, AuditEvent, Details, Notice, NoticeType
from stillin.rules.state import Game, Member


def remove_deleted_member(
    game: Game,
    calendar: Calendar,
    now: datetime,
    *,
    member_id: str,
    is_organiser: bool,
    successor_id: str | None,
) -> Game:
    """A `progress.Change`. `successor_id` is the member who takes over from an organiser."""
    game = game.map_members(
        lambda each: _withdraw_member(each, game) if each.id == member_id else each
    )
    game = update_pending_corrections(game, calendar).with_audit_event(
        AuditEvent(AuditAction.ACCOUNT_DELETED, Details(), target_member_id=member_id)
    )
    if successor_id is not None:
        return _record_handover(game, successor_id)
    if is_organiser and game.is_live:
        event = AuditEvent(AuditAction.GAME_CANCELLED, Details(end_reason=EndReason.NO_ORGANISER))
        return cancel_game(game, EndReason.NO_ORGANISER).with_audit_event(event)
    return game


def remove_deleted_winners(game: Game) -> Game:
    """Remove the former winners of a reopened game who have since deleted their accounts."""
    deleted_ids = {each.id for each in game.members if each.is_account_deleted and each.is_alive}
    if game.state is not GameState.ACTIVE or not deleted_ids:
        return game
    if deleted_ids.issuperset(game.list_member_ids(MemberStatus.ALIVE)):
        return finish_game(game, EndReason.LAST_STANDING)
    return end_if_one_is_left(
        game.map_members(
            lambda each: _withdraw_member(each, game) if each.id in deleted_ids else each
        )
    )


def _withdraw_member(member: Member, game: Game) -> Member:
    if member.is_alive and game.is_live:
        return replace(member, status=MemberStatus.REMOVED)
    if member.status is MemberStatus.ELIMINATED:
        # Keeps a corrected result or a void round from bringing back a member who cannot pick.
        return replace(member, is_out_by_organiser=True)
    return member


def _record_handover(game: Game, successor_id: str) -> Game:
    details = Details(member_ids=(successor_id,))
    game = game.with_audit_event(
        AuditEvent(AuditAction.ORGANISER_CHANGED, details, target_member_id=successor_id)
    )
    if not game.is_live:
        return game
    return game.with_notices(Notice(NoticeType.ORGANISER_CHANGED, None, details))
