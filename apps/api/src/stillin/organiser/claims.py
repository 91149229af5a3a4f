"""Single-use links that give a guest's entry, with its history, to a user."""

import secrets
from datetime import timedelta

from sqlalchemy import select, true

from stillin.auth.digests import compute_digest
from stillin.errors import ApiError
from stillin.games.access import Access, lock_access
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import select_locked_games
from stillin.games.queries import ORGANISER
from stillin.organiser.access import get_player
from stillin.organiser.actions import record_action
from stillin.organiser.models import GuestClaimRecord
from stillin.organiser.schemas import ClaimLinkView, ClaimRefusal, ClaimView
from stillin.rules.enums import MemberStatus
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction
from stillin.runtime import Context

CLAIM_LIFETIME = timedelta(days=14)
TOKEN_BYTE_COUNT = 16


def issue_claim_link(context: Context, access: Access, member_id: str) -> ClaimLinkView:
    """Return the guest's link. It is the same one until it expires or is revoked."""
    guest, now = _get_guest(context, access, member_id), context.clock.now()
    if guest.status is MemberStatus.REMOVED:
        raise RuleViolationError(ClaimRefusal.MEMBER_REMOVED, "The guest has been removed.")
    claim = context.db.get(GuestClaimRecord, guest.id)
    if claim is None or claim.expires_at <= now:
        nonce = secrets.token_hex()
        claim = context.db.merge(
            GuestClaimRecord(
                member_id=guest.id,
                nonce=nonce,
                token_digest=_compute_token_digest(context, _derive_token(context, nonce)),
                expires_at=now + CLAIM_LIFETIME,
            )
        )
        record_action(context, access, AuditAction.GUEST_INVITED, target_member_id=guest.id)
    token = _derive_token(context, claim.nonce)
    url = f"{context.settings.public_url}/claim/{token}"
    return ClaimLinkView(token=token, url=url, expires_at=claim.expires_at)


def delete_claim_link(context: Context, access: Access, member_id: str) -> None:
    claim = context.db.get(GuestClaimRecord, _get_guest(context, access, member_id).id)
    if claim is not None:
        context.db.delete(claim)
        record_action(context, access, AuditAction.GUEST_INVITE_REVOKED, target_member_id=member_id)


def get_claim_view(context: Context, token: str, user_id: str | None) -> ClaimView:
    """Describe a link to `user_id`, which is None for a visitor who is not signed in."""
    claim, member = _get_claim(context, token)
    game_name, organiser_name = context.db.execute(
        select(GameRecord.name, ORGANISER.c.name)
        .select_from(GameRecord)
        .join(ORGANISER, true())
        .where(GameRecord.id == member.game_id)
    ).one()
    own_status = _find_own_status(context, member.game_id, user_id)
    return ClaimView(
        game_name=game_name,
        organiser_name=organiser_name,
        guest_name=member.guest_name,
        refusal=_find_refusal(context, claim, member, own_status),
        game_id=member.game_id if own_status else None,
    )


def claim_entry(context: Context, token: str, user_id: str) -> str:
    """Give the entry to `user_id`, and return the game's id."""
    game_id = _get_claim(context, token)[1].game_id
    context.db.execute(select_locked_games().where(GameRecord.id == game_id))
    # The link can have been used or revoked during the wait for the lock.
    claim, member = _get_claim(context, token)
    if member.user_id == user_id:
        return game_id
    own_status = _find_own_status(context, game_id, user_id)
    if refusal := _find_refusal(context, claim, member, own_status):
        raise RuleViolationError(refusal, f"The user cannot claim the entry: {refusal}.")
    member.user_id, member.guest_name = user_id, None
    record_action(context, lock_access(context, game_id, user_id), AuditAction.GUEST_CLAIMED)
    return game_id


def _find_refusal(
    context: Context, claim: GuestClaimRecord, member: MemberRecord, own_status: MemberStatus | None
) -> ClaimRefusal | None:
    if member.guest_name is None:
        return ClaimRefusal.CLAIM_USED
    if claim.expires_at <= context.clock.now():
        return ClaimRefusal.CLAIM_EXPIRED
    if MemberStatus.REMOVED in (member.status, own_status):
        return ClaimRefusal.MEMBER_REMOVED
    return ClaimRefusal.ALREADY_MEMBER if own_status else None


def _find_own_status(context: Context, game_id: str, user_id: str | None) -> MemberStatus | None:
    if user_id is None:
        return None
    return context.db.scalar(
        select(MemberRecord.status).where(
            MemberRecord.game_id == game_id, MemberRecord.user_id == user_id
        )
    )


def _get_claim(context: Context, token: str) -> tuple[GuestClaimRecord, MemberRecord]:
    row = context.db.execute(
        select(GuestClaimRecord, MemberRecord)
        .join(MemberRecord, MemberRecord.id == GuestClaimRecord.member_id)
        .where(GuestClaimRecord.token_digest == _compute_token_digest(context, token))
        .execution_options(populate_existing=True)
    ).first()
    if row is None:
        raise ApiError(404, "unknown_claim", "No claim link has this token.")
    claim, member = row
    return claim, member


def _get_guest(context: Context, access: Access, member_id: str) -> MemberRecord:
    member = get_player(context, access, member_id)
    if member.guest_name is None:
        raise RuleViolationError("member_not_guest", f"Member {member_id} is not a guest.")
    return member


def _derive_token(context: Context, nonce: str) -> str:
    digest = compute_digest(context.settings, "guest_claim_token", nonce)
    return digest[:TOKEN_BYTE_COUNT].hex()


def _compute_token_digest(context: Context, token: str) -> bytes:
    return compute_digest(context.settings, "guest_claim_lookup", token)
