from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base


class HistoryResultRecord(Base):
    """Stores `rules.results.MatchResult` for a match from a history file.

    The team ids have no foreign key, because a past club need not have appeared in the feed.
    """

    __tablename__ = "history_results"

    season_start_year: Mapped[int] = mapped_column(primary_key=True)
    home_team_id: Mapped[int] = mapped_column(primary_key=True)
    away_team_id: Mapped[int] = mapped_column(primary_key=True)
    played_on: Mapped[date]
    home_goals: Mapped[int]
    away_goals: Mapped[int]
