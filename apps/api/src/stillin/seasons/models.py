from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base
from stillin.db.json_type import TypedJson
from stillin.rules.enums import FixtureStatus

FINISHED_HAS_SCORE = "status <> 'finished' OR (home_goals IS NOT NULL AND away_goals IS NOT NULL)"


class ShirtPattern(StrEnum):
    PLAIN = "plain"
    STRIPES = "stripes"
    HOOPS = "hoops"
    HALVES = "halves"
    SLEEVES = "sleeves"


class Shirt(BaseModel):
    """A club's pattern and its colours as `#RRGGBB`."""

    pattern: ShirtPattern
    primary: str
    secondary: str
    trim: str


class TeamRecord(Base):
    __tablename__ = "teams"

    # The feed's `code`, which identifies a club across seasons.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    short_name: Mapped[str]
    shirt: Mapped[Shirt | None] = mapped_column(TypedJson(TypeAdapter(Shirt)))


class SeasonRecord(Base):
    __tablename__ = "seasons"
    __table_args__ = (UniqueConstraint("start_year", "is_sample"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    start_year: Mapped[int]
    is_sample: Mapped[bool]
    # Exactly one season is not superseded: the one that the feed describes.
    is_superseded: Mapped[bool] = mapped_column(server_default="false")
    revision: Mapped[int]


class FixtureRecord(Base):
    """A match as the feed last described it, whichever gameweeks have listed it."""

    __tablename__ = "fixtures"
    __table_args__ = (
        UniqueConstraint("season_id", "feed_id"),
        CheckConstraint(FINISHED_HAS_SCORE, name="finished_has_score"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    season_id: Mapped[int] = mapped_column(ForeignKey("seasons.id"))
    feed_id: Mapped[int]
    home_team_id: Mapped[int] = mapped_column(ForeignKey("teams.id"))
    away_team_id: Mapped[int] = mapped_column(ForeignKey("teams.id"))
    # Both None while the match awaits a date.
    gameweek: Mapped[int | None]
    kickoff: Mapped[datetime | None]
    status: Mapped[FixtureStatus]
    home_goals: Mapped[int | None]
    away_goals: Mapped[int | None]


class GameweekRecord(Base):
    """Stores `rules.calendar.Gameweek`."""

    __tablename__ = "gameweeks"

    season_id: Mapped[int] = mapped_column(ForeignKey("seasons.id"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    lock_at: Mapped[datetime]
    previous_lock_at: Mapped[datetime | None]
    lock_revision: Mapped[int]
    corrected_revision: Mapped[int]


class ListingRecord(Base):
    """A match as one gameweek lists it. Stores `rules.calendar.Fixture`."""

    __tablename__ = "listings"
    __table_args__ = (
        ForeignKeyConstraint(
            ["season_id", "gameweek"], ["gameweeks.season_id", "gameweeks.number"]
        ),
        CheckConstraint(FINISHED_HAS_SCORE, name="finished_has_score"),
    )

    season_id: Mapped[int] = mapped_column(primary_key=True)
    gameweek: Mapped[int] = mapped_column(primary_key=True)
    fixture_id: Mapped[int] = mapped_column(ForeignKey("fixtures.id"), primary_key=True)
    kickoff: Mapped[datetime]
    status: Mapped[FixtureStatus]
    updated_at: Mapped[datetime]
    home_goals: Mapped[int | None]
    away_goals: Mapped[int | None]
    previous_kickoff: Mapped[datetime | None]
    rescheduled_revision: Mapped[int]
    is_late_return: Mapped[bool]
    outcome_revision: Mapped[int] = mapped_column(server_default="0")
