from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ForeignKey, Identity, Index, column, text
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id
from stillin.db.expressions import inline_enum
from stillin.db.json_type import TypedJson
from stillin.rules.events import Details, NoticeType

DETAILS_ADAPTER = TypeAdapter(Details)
# These ask for a pick by a deadline, so they go ahead of any backlog of results.
URGENT_TYPES = (
    NoticeType.LOCK_REMINDER,
    NoticeType.ORGANISER_REMINDER,
    NoticeType.REPICK_NEEDED,
    NoticeType.PICK_CLEARED,
)
# A change to `URGENT_TYPES` needs a migration of the index on this, which Alembic cannot detect.
IS_URGENT = column("type").in_([inline_enum(each) for each in URGENT_TYPES])
IS_QUEUED = column("mail_due_at").is_not(None)


class NotificationRecord(Base):
    """A notice to one user. Its title and body are rendered from `details` when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index("ix_notifications_mail", "mail_due_at", "id", postgresql_where=IS_QUEUED),
        Index(
            "ix_notifications_urgent_mail",
            "mail_due_at",
            "id",
            postgresql_where=IS_QUEUED & IS_URGENT,
        ),
        # Account deletion redacts names from the free text of a game's notifications.
        Index("ix_notifications_free_text", "game_id", postgresql_where=text("details ? 'text'")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    game_id: Mapped[Id] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    type: Mapped[NoticeType]
    details: Mapped[Details] = mapped_column(TypedJson(DETAILS_ADAPTER))
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    # The time of the next delivery attempt. None once the mail is sent or dropped.
    mail_due_at: Mapped[datetime | None]
    mail_failure_count: Mapped[int] = mapped_column(server_default="0")


class LatestReminderRecord(Base):
    """The last lock reminder that a member was sent."""

    __tablename__ = "latest_reminders"

    member_id: Mapped[Id] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    gameweek: Mapped[int]
    lead_hours: Mapped[int]
    sent_at: Mapped[datetime]
