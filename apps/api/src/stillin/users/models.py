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
    notify_lock_reminder: Mapped[bool] = mapped_column(server_default="true")
    notify_results: Mapped[bool] = mapped_column(server_default="true")
    notify_game_start: Mapped[bool] = mapped_column(server_default="true")
    notify_by_email: Mapped[bool] = mapped_column(server_default="true")
    # The IANA time zone that times in notifications are written in.
    time_zone: Mapped[str] = mapped_column(server_default="Europe/London")
