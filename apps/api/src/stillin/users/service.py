from sqlalchemy import select

from stillin.auth.guard import create_unauthenticated_error
from stillin.runtime import Context
from stillin.usage.service import delete_usage_events
from stillin.users.models import UserRecord
from stillin.users.schemas import UserUpdate


def get_or_create_user(context: Context, email: str) -> UserRecord:
    """Return the user with `email`. The caller must hold a lock on that address."""
    user = context.db.scalar(select(UserRecord).where(UserRecord.email == email))
    if user is None:
        user = UserRecord(email=email, created_at=context.clock.now())
        context.db.add(user)
        context.db.flush()
    return user


def lock_user(context: Context, user_id: str) -> UserRecord:
    """Lock and reload the user's row. Rows that refer to it can still be inserted."""
    user = context.db.get(
        UserRecord, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise create_unauthenticated_error()
    return user


def update_user(context: Context, user_id: str, update: UserUpdate) -> UserRecord:
    user = lock_user(context, user_id)
    was_sharing_usage = user.share_usage
    for column_name, value in update.model_dump(exclude_unset=True).items():
        setattr(user, column_name, value)
    if was_sharing_usage and not user.share_usage:
        delete_usage_events(context, user_id)
    return user
