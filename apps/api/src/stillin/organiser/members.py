"""The organiser's changes to one member: status, note, guests and the handover."""

from stillin.games.access import Access
from stillin.games.creation import DUPLICATE_WINDOW
from stillin.games.loading import load_game_without_picks
from stillin.games.models import MemberRecord
from stillin.members.service import get_member_list
from stillin.organiser.access import get_player, require_not_deleted
from stillin.organiser.actions import record_action
from stillin.organiser.rulings import apply_ruling, create_status_ruling
from stillin.organiser.schemas import MemberUpdate
from stillin.organiser.validation import require_field
from stillin.realtime.events import publish_member_removal
from stillin.rules.capacity import require_guests_allowed
from stillin.rules.enums import MemberStatus, Role
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction, Details, NoticeType
from stillin.runtime import Context


def save_member_update(
    context: Context, access: Access, member_id: str, update: MemberUpdate
) -> None:
    member = get_player(context, access, member_id)
    has_note = "organiser_note" in update.model_fields_set
    if update.status is not None or not has_note:
        status = MemberStatus(require_field(update.status, "status"))
        reason = require_field(update.reason, "reason")
        if apply_ruling(context, access, create_status_ruling(member, status, reason)):
            member.status_reason = reason
            _disconnect_without_access(context, member)
    note = update.organiser_note or None
    if has_note and note != member.organiser_note:
        require_not_deleted(member)
        member.organiser_note = note
        record_action(context, access, AuditAction.NOTE_EDITED, target_member_id=member.id)
    context.db.flush()


def create_guest(context: Context, access: Access, name: str) -> str:
    """Add a guest and return their member id. A repeated request returns the same guest."""
    now = context.clock.now()
    for member in get_member_list(context, access).items:
        has_same_name = member.display_name.casefold() == name.casefold()
        if member.is_guest and has_same_name and member.status is not MemberStatus.REMOVED:
            if now - member.joined_at < DUPLICATE_WINDOW:
                return member.id
            message = "Another guest has this displayName."
            raise RuleViolationError("guest_name_taken", message, "displayName")
    require_guests_allowed(load_game_without_picks(context.db, access.game), access.calendar)
    guest = MemberRecord(game_id=access.game.id, guest_name=name, joined_at=now)
    context.db.add(guest)
    context.db.flush()
    record_action(context, access, AuditAction.GUEST_ADDED, target_member_id=guest.id)
    return guest.id


def transfer_game(context: Context, access: Access, member_id: str) -> None:
    """Make another player the organiser. The caller stays a member, whether or not they play."""
    if member_id == access.member.id:
        return
    successor = get_player(context, access, member_id)
    if successor.user_id is None or successor.status is MemberStatus.REMOVED:
        message = "The new organiser must have an account and must not be removed."
        raise RuleViolationError("member_cannot_organise", message)
    access.member.role = Role.PLAYER
    # A unique index allows one organiser per game at any moment.
    context.db.flush()
    successor.role = Role.ORGANISER
    record_action(
        context,
        access,
        AuditAction.ORGANISER_CHANGED,
        Details(member_ids=(successor.id,)),
        target_member_id=successor.id,
        notice_type=NoticeType.ORGANISER_CHANGED,
    )
    _disconnect_without_access(context, access.member)


def _disconnect_without_access(context: Context, member: MemberRecord) -> None:
    if member.user_id is not None and not member.has_access:
        publish_member_removal(context.db, member.game_id, member.user_id)
