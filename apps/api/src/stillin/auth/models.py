from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id, generate_id


class SessionRecord(Base):
    __tablename__ = "sessions"

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class SignInCodeRecord(Base):
    """A one-time code. Only the newest row of an address is accepted."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_digest: Mapped[bytes] = mapped_column(index=True)
    code_digest: Mapped[bytes]
    expires_at: Mapped[datetime]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
