from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base
from stillin.db.json_type import TypedJson
from stillin.forecast.model import Forecast
from stillin.insights.team_stats import TeamStats


class InsightsRecord(Base):
    """A season's cached TeamStats and forecasts. One row, so a reader never sees a mixture."""

    __tablename__ = "insights"

    season_id: Mapped[int] = mapped_column(
        ForeignKey("seasons.id", ondelete="CASCADE"), primary_key=True
    )
    # The season's revision that the row was computed from.
    season_revision: Mapped[int]
    fetched_at: Mapped[datetime]
    # The number of stored results, of this season and earlier ones.
    result_count: Mapped[int]
    # In order of position.
    team_stats: Mapped[tuple[TeamStats, ...]] = mapped_column(
        TypedJson(TypeAdapter(tuple[TeamStats, ...]))
    )
    # Keyed by fixture id. A finished fixture keeps its last forecast from before the result.
    forecasts: Mapped[dict[int, Forecast]] = mapped_column(
        TypedJson(TypeAdapter(dict[int, Forecast]))
    )
