from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id
from stillin.db.json_type import TypedJson
from stillin.rules.events import AuditAction, Details


class AuditEntryRecord(Base):
    """Stores `rules.events.AuditEvent`. Its sentence is rendered when it is read."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "game_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    game_id: Mapped[Id] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    action: Mapped[AuditAction]
    details: Mapped[Details] = mapped_column(TypedJson(TypeAdapter(Details)))
    # Not foreign keys: an entry outlives a member who leaves an open game.
    actor_member_id: Mapped[Id | None]
    target_member_id: Mapped[Id | None]
    affects_actor: Mapped[bool]
    at: Mapped[datetime]
