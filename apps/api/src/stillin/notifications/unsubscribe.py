"""Signed links that turn a user's notification mail off without a session."""

import hmac

from sqlalchemy import update

from stillin.auth.digests import compute_digest
from stillin.runtime import Context
from stillin.settings import Settings
from stillin.users.models import UserRecord

SIGNATURE_BYTES = 16


def create_unsubscribe_url(settings: Settings, user_id: str) -> str:
    return f"{settings.public_url}/unsubscribe/{_create_token(settings, user_id)}"


def verify_unsubscribe_token(settings: Settings, token: str) -> str | None:
    """Return the id of the user that `token` was signed for, or None if it is invalid."""
    user_id, _, _signature = token.partition("-")
    is_valid = hmac.compare_digest(token.encode(), _create_token(settings, user_id).encode())
    return user_id if is_valid else None


def disable_mail(context: Context, user_id: str) -> None:
    statement = update(UserRecord).where(UserRecord.id == user_id).values(notify_by_email=False)
    context.db.execute(statement)


def _create_token(settings: Settings, user_id: str) -> str:
    signature = compute_digest(settings, "unsubscribe", user_id)[:SIGNATURE_BYTES]
    return f"{user_id}-{signature.hex()}"
