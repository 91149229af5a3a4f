"""Session tokens: a JWT that names a session row, so that deleting the row ends the session."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update

from stillin.auth.models import SessionRecord
from stillin.games.models import GameRecord
from stillin.realtime.events import publish_session_end, publish_user_disconnect
from stillin.runtime import Context
from stillin.settings import Settings
from stillin.users.models import UserRecord

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is written at most this often, so that most reads write nothing.
LAST_USED_RESOLUTION = timedelta(hours=1)
JWT_ALGORITHM = "HS256"

SELECT_SESSION = select(SessionRecord.last_used_at, SessionRecord.user_id).where(
    SessionRecord.id == bindparam("session_id")
)
SELECT_SESSION_AND_USER = SELECT_SESSION.add_columns(UserRecord).join(
    UserRecord, UserRecord.id == SessionRecord.user_id
)
SELECT_SESSION_AND_LOCK_GAME = SELECT_SESSION.add_columns(
    select(GameRecord.id)
    .where(GameRecord.id == bindparam("game_id"))
    .with_for_update(key_share=True)
    .scalar_subquery()
)


@dataclass(frozen=True)
class Identity:
    session_id: str
    user_id: str
    # None unless it was read with the session.
    user: UserRecord | None


def create_session_token(context: Context, user_id: str) -> str:
    now = context.clock.now()
    session = SessionRecord(user_id=user_id, created_at=now, last_used_at=now)
    context.db.add(session)
    context.db.flush()
    return encode_session_token(context.settings, session.id)


def encode_session_token(settings: Settings, session_id: str) -> str:
    return jwt.encode({"sid": session_id}, _load_key(settings.secret_key), JWT_ALGORITHM)


def authenticate_token(
    context: Context, token: str, *, include_user: bool = False, game_id_to_lock: str | None = None
) -> Identity | None:
    """Return who `token` belongs to, or None if it is invalid or its session has ended."""
    try:
        claims = jwt.decode(
            token,
            _load_key(context.settings.secret_key),
            [JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError:
        return None
    session_id = claims["sid"]
    parameters = {"session_id": session_id, "game_id": game_id_to_lock}
    if game_id_to_lock is not None:
        row = context.db.connection().execute(SELECT_SESSION_AND_LOCK_GAME, parameters).first()
    elif include_user:
        row = context.db.execute(SELECT_SESSION_AND_USER, parameters).first()
    else:
        row = context.db.connection().execute(SELECT_SESSION, parameters).first()
    if row is None:
        return None
    last_used_at, user_id = row[0], row[1]
    now = context.clock.now()
    if now - last_used_at >= SESSION_IDLE_TIMEOUT:
        return None
    if now - last_used_at >= LAST_USED_RESOLUTION:
        _record_use(context, session_id, now)
    return Identity(session_id, user_id, getattr(row, "UserRecord", None))


def end_session(context: Context, identity: Identity) -> None:
    context.db.execute(delete(SessionRecord).where(SessionRecord.id == identity.session_id))
    context.db.execute(
        update(UserRecord).where(UserRecord.id == identity.user_id).values(push_token=None)
    )
    publish_session_end(context.db, identity.session_id)


def end_user_sessions(context: Context, user_id: str) -> None:
    context.db.execute(delete(SessionRecord).where(SessionRecord.user_id == user_id))
    publish_user_disconnect(context.db, user_id)


def prune_sessions(context: Context) -> None:
    cutoff = context.clock.now() - SESSION_IDLE_TIMEOUT
    context.db.execute(delete(SessionRecord).where(SessionRecord.last_used_at <= cutoff))


def _record_use(context: Context, session_id: str, now: datetime) -> None:
    # Another transaction holds the row only to update or delete it. Waiting for it while holding a
    # game's lock could deadlock.
    unlocked_ids = (
        select(SessionRecord.id).filter_by(id=session_id).with_for_update(skip_locked=True)
    )
    context.db.execute(
        update(SessionRecord).where(SessionRecord.id.in_(unlocked_ids)).values(last_used_at=now)
    )


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), JWT_ALGORITHM)
