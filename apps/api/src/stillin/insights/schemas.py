from datetime import date, datetime

from pydantic import Field

from stillin.rules.enums import FixtureStatus
from stillin.web.schemas import ResponseSchema


class MatchForecast(ResponseSchema):
    home_win_probability: float = Field(ge=0, le=1)
    draw_probability: float = Field(ge=0, le=1)
    away_win_probability: float = Field(ge=0, le=1)


class PastMatch(ResponseSchema):
    played_on: date = Field(description="The date in the United Kingdom.")
    home_team_id: int
    away_team_id: int
    home_goals: int
    away_goals: int


class ResultCounts(ResponseSchema):
    won: int
    drawn: int
    lost: int


class TeamStatistics(ResponseSchema):
    team_id: int
    position: int = Field(description="Teams that are level on everything are in name order.")
    played: int
    points: int
    goals_for: int
    goals_against: int
    goal_difference: int
    form: str = Field(description="Up to five of W, D and L from this season, oldest first.")
    recent_results: list[PastMatch] = Field(description="The matches of `form`, in its order.")
    home_record: str = Field(description="`home` as text, such as `8W 1D 1L`.")
    away_record: str
    overall: ResultCounts
    home: ResultCounts
    away: ResultCounts


class CachedInsights(ResponseSchema):
    season_id: int
    fetched_at: datetime = Field(description="When the job last computed the figures.")
    result_count: int = Field(description="The number of stored results behind the forecasts.")


class LeagueTable(CachedInsights):
    items: list[TeamStatistics] = Field(description="In order of position.")


class UpcomingFixture(ResponseSchema):
    id: int
    gameweek: int
    kickoff: datetime
    home_team_id: int
    away_team_id: int
    forecast: MatchForecast


class UpcomingFixtureList(CachedInsights):
    items: list[UpcomingFixture] = Field(description="In kickoff order.")


class InsightsFixture(ResponseSchema):
    id: int
    gameweek: int | None = Field(description="Null, like `kickoff`, while it awaits a date.")
    kickoff: datetime | None
    status: FixtureStatus
    home_team_id: int
    away_team_id: int
    home_goals: int | None
    away_goals: int | None


class HeadToHead(ResponseSchema):
    home_team_win_count: int = Field(description="Wins of this fixture's home team, at any ground.")
    draw_count: int
    away_team_win_count: int
    matches: list[PastMatch] = Field(description="Every other stored meeting, newest first.")


class FixtureInsights(CachedInsights):
    fixture: InsightsFixture
    home: TeamStatistics
    away: TeamStatistics
    head_to_head: HeadToHead
    forecast: MatchForecast | None = Field(
        description="Null if the match had already finished when it was first imported."
    )
