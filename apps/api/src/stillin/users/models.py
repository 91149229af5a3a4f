from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id, generate_id


class UserRecord(Base):
    __tablename__ = "users"

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id)
    # Lower case, without outer spaces.
    email: Mapped[str] = mapped_column(unique=True)
    # None until the user completes the name step.
    display_name: Mapped[str | None]
    created_at: Mapped[datetime]
    share_usage: Mapped[bool] = mapped_column(server_default="false")
    push_token: Mapped[str | None]
