from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base


class RateLimitHitRecord(Base):
    """One occurrence that counts against a limit until `expires_at`."""

    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "counter_digest", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # An HMAC of the limit's name and its subject: an e-mail address, IP address or user id.
    counter_digest: Mapped[bytes]
    expires_at: Mapped[datetime]
