"""Access checks for the organiser's routes."""

from stillin.errors import ApiError
from stillin.games.access import Access, get_access, lock_access
from stillin.games.models import MemberRecord
from stillin.rules.errors import RuleViolationError
from stillin.runtime import Context


def get_organiser_access(context: Context, game_id: str, user_id: str) -> Access:
    return _require_organiser(get_access(context, game_id, user_id))


def lock_organiser_access(context: Context, game_id: str, user_id: str) -> Access:
    return _require_organiser(lock_access(context, game_id, user_id))


def get_player(context: Context, access: Access, member_id: str) -> MemberRecord:
    """Return a playing member of the game, or raise 404."""
    member = context.db.get(MemberRecord, member_id)
    if member is None or member.game_id != access.game.id or not member.is_playing:
        raise ApiError(404, "member_not_found", f"The game has no player with id {member_id}.")
    return member


def require_not_deleted(member: MemberRecord) -> None:
    if member.user_id is None and member.guest_name is None:
        raise RuleViolationError("account_deleted", "The member has deleted their account.")


def _require_organiser(access: Access) -> Access:
    if not access.is_organiser:
        raise ApiError(403, "organiser_only", "Only the game's organiser can do this.")
    return access
