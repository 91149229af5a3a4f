from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base
from stillin.db.json_type import TypedJson
from stillin.rules.enums import FixtureStatus
from stillin.rules.schedule import Match

MATCH_JSON = TypedJson(TypeAdapter(Match))


class FeedStateRecord(Base):
    """The importer's state. The lock on its one row serialises all writes to seasons."""

    __tablename__ = "feed_state"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_attempt_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    # The cause of the last attempt's failure. None after a success.
    last_error: Mapped[str | None]
    # Consecutive failed attempts.
    failure_count: Mapped[int]
    next_attempt_at: Mapped[datetime | None]


class CorrectionRecord(Base):
    """The operator's result or postponement for one fixture, which overrides the feed."""

    __tablename__ = "fixture_corrections"

    fixture_id: Mapped[int] = mapped_column(ForeignKey("fixtures.id"), primary_key=True)
    # The gameweek that the correction applies to.
    gameweek: Mapped[int]
    corrected_match: Mapped[Match] = mapped_column(MATCH_JSON)
    # The feed's latest version, which is restored when the correction is cleared.
    feed_match: Mapped[Match] = mapped_column(MATCH_JSON)

    def get_effective_match(self) -> Match:
        """A result always applies. A postponement yields to a date in another gameweek."""
        is_postponement = self.corrected_match.status is FixtureStatus.POSTPONED
        if is_postponement and self.feed_match.gameweek != self.gameweek:
            return self.feed_match
        return self.corrected_match
