from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base


class JobHeartbeatRecord(Base):
    """When a job last completed without an error, in any worker."""

    __tablename__ = "job_heartbeats"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    completed_at: Mapped[datetime]
