"""The console's overview, and reminders for those who have not picked."""

from collections.abc import Callable

from sqlalchemy import select

from stillin.db.bulk import insert_rows
from stillin.games.access import Access
from stillin.games.loading import load_game_without_picks
from stillin.games.models import MemberRecord
from stillin.members.schemas import MemberView
from stillin.members.service import get_member_list
from stillin.organiser.actions import record_action
from stillin.organiser.models import OrganiserReminderRecord
from stillin.organiser.rematch import find_rematch
from stillin.organiser.schemas import ConsoleView, PickProgress, UnpickedMember
from stillin.rules.capacity import require_guests_allowed
from stillin.rules.enums import GameState, MemberStatus, Role
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction, Details, NoticeType
from stillin.rules.organiser import find_voidable_round, share_win
from stillin.runtime import Context


def get_console_view(context: Context, access: Access) -> ConsoleView:
    game = load_game_without_picks(context.db, access.game)
    calendar, now = access.calendar, context.clock.now()
    members = get_member_list(context, access).items
    is_cancelled = game.state is GameState.CANCELLED
    rounds = () if is_cancelled else game.rounds
    voidable = find_voidable_round(game, calendar, now)
    return ConsoleView(
        can_edit=game.state is GameState.OPEN,
        can_change_status=not is_cancelled,
        can_cancel=game.is_live,
        can_play_again=not game.is_live and find_rematch(context, access.game) is None,
        guest_refusal=_find_refusal(lambda: require_guests_allowed(game, calendar)),
        shared_win_refusal=_find_refusal(lambda: share_win(game, calendar, now, reason=""))
        if game.is_live
        else "game_not_active",
        voidable_gameweek=voidable.gameweek if voidable else None,
        overridable_gameweeks=[each.gameweek for each in rounds if each.has_result],
        pending_correction_gameweeks=[
            each.gameweek for each in rounds if each.has_pending_correction
        ],
        handover_member_ids=[
            each.id
            for each in members
            if each.user_id and each.role is Role.PLAYER and each.status is not MemberStatus.REMOVED
        ],
        pick_progress=_get_pick_progress(context, access, members),
    )


def remind_unpicked_members(context: Context, access: Access) -> None:
    progress = _get_pick_progress(context, access, get_member_list(context, access).items)
    if progress is None:
        raise RuleViolationError("gameweek_not_open", "The game takes no picks now.")
    member_ids = [each.id for each in progress.unpicked_members if each.can_remind]
    if not member_ids:
        return
    rows = [{"member_id": each, "gameweek": progress.gameweek} for each in member_ids]
    insert_rows(context.db, OrganiserReminderRecord, rows)
    record_action(
        context,
        access,
        AuditAction.REMINDER_SENT,
        Details(
            gameweek=progress.gameweek, deadline=progress.lock_at, member_ids=tuple(member_ids)
        ),
        notice_type=NoticeType.ORGANISER_REMINDER,
        recipient_ids=member_ids,
    )


def _get_pick_progress(
    context: Context, access: Access, members: list[MemberView]
) -> PickProgress | None:
    number = access.game.pick_gameweek
    if number is None:
        return None
    reminded_ids = set(
        context.db.scalars(
            select(OrganiserReminderRecord.member_id)
            .join(MemberRecord)
            .where(MemberRecord.game_id == access.game.id)
            .where(OrganiserReminderRecord.gameweek == number)
        )
    )
    unpicked_members = [
        UnpickedMember(
            id=each.id,
            display_name=each.display_name,
            is_guest=each.is_guest,
            is_reminded=each.id in reminded_ids,
            can_remind=not each.is_guest and each.id not in {*reminded_ids, access.member.id},
        )
        for each in members
        if each.status is MemberStatus.ALIVE and not each.has_picked
    ]
    lock_at = access.calendar.gameweeks[number].lock_at
    return PickProgress(gameweek=number, lock_at=lock_at, unpicked_members=unpicked_members)


def _find_refusal(attempt: Callable[[], object]) -> str | None:
    try:
        attempt()
    except RuleViolationError as error:
        return error.code
    return None
