from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id


class OrganiserReminderRecord(Base):
    """The primary key allows one reminder per member and round."""

    __tablename__ = "organiser_reminders"

    member_id: Mapped[Id] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    gameweek: Mapped[int] = mapped_column(primary_key=True)


class GuestClaimRecord(Base):
    """A guest's claim link. It is spent once the member is no longer a guest."""

    __tablename__ = "guest_claims"

    member_id: Mapped[Id] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    # With the secret key, this yields the token again for a repeated request.
    nonce: Mapped[str]
    token_digest: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
