from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id, generate_id


class SessionRecord(Base):
    __tablename__ = "sessions"

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
