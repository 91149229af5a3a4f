from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id


class UsageKind(StrEnum):
    SCREEN = "screen"
    ACTION = "action"


class UsageEventRecord(Base):
    """A screen view or an action. The primary key makes a repeated upload add nothing."""

    __tablename__ = "usage_events"

    user_id: Mapped[Id] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # By the phone's clock, which may be wrong. Limits and reports use `received_at`.
    occurred_at: Mapped[datetime] = mapped_column(primary_key=True)
    kind: Mapped[UsageKind] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(index=True)
