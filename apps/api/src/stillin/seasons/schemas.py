from datetime import datetime

from pydantic import Field

from stillin.rules.enums import FixtureStatus
from stillin.seasons.models import Shirt
from stillin.web.schemas import QueryInteger, RequestSchema, ResponseSchema


class SeasonQuery(RequestSchema):
    season_id: QueryInteger | None = Field(None, description="Defaults to the current season.")


class FixtureQuery(SeasonQuery):
    gameweek: QueryInteger | None = None


class TeamView(ResponseSchema):
    id: int
    name: str
    short_name: str
    shirt: Shirt | None


class TeamList(ResponseSchema):
    items: list[TeamView]


class GameweekView(ResponseSchema):
    number: int
    lock_at: datetime
    previous_lock_at: datetime | None
    first_kickoff: datetime | None = Field(description="Null with no playable fixture.")
    settled: bool
    is_locked: bool
    is_void: bool
    is_overdue: bool


class GameweekList(ResponseSchema):
    items: list[GameweekView]
    season_id: int | None = None
    is_sample: bool = False


class NewDate(ResponseSchema):
    gameweek: int
    kickoff: datetime


class FixtureView(ResponseSchema):
    id: int
    gameweek: int
    kickoff: datetime = Field(description="For a postponed fixture, the kickoff that it lost.")
    previous_kickoff: datetime | None
    home_team_id: int
    away_team_id: int
    status: FixtureStatus
    home_goals: int | None
    away_goals: int | None
    updated_at: datetime
    is_overdue: bool = Field(description="The match should be over, but has no final result.")
    moved_to: NewDate | None = Field(description="Where a postponed fixture is now played.")


class FixtureList(ResponseSchema):
    items: list[FixtureView]
