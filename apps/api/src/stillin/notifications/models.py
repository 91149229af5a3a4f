from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id
from stillin.db.json_type import TypedJson
from stillin.rules.events import Details, NoticeType

DETAILS_ADAPTER = TypeAdapter(Details)


class NotificationRecord(Base):
    """A notice to one user. Its title and body are rendered from `details` when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    game_id: Mapped[Id] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    type: Mapped[NoticeType]
    details: Mapped[Details] = mapped_column(TypedJson(DETAILS_ADAPTER))
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
