from sqlalchemy import select

from stillin.errors import ApiError
from stillin.history.results import load_results
from stillin.insights.cache import get_insights
from stillin.insights.schemas import (
    FixtureInsights,
    HeadToHead,
    InsightsFixture,
    LeagueTable,
    MatchForecast,
    PastMatch,
    TeamStatistics,
    UpcomingFixture,
    UpcomingFixtureList,
)
from stillin.insights.team_stats import count_outcomes
from stillin.rules.enums import FixtureStatus
from stillin.runtime import Context
from stillin.seasons.models import FixtureRecord, SeasonRecord


def build_league_table(context: Context, season_id: int) -> LeagueTable:
    insights = get_insights(context, season_id)
    return LeagueTable(
        season_id=season_id,
        fetched_at=insights.fetched_at,
        result_count=insights.result_count,
        items=[TeamStatistics.model_validate(stats) for stats in insights.team_stats],
    )


def build_upcoming_fixtures(context: Context, season_id: int) -> UpcomingFixtureList:
    insights = get_insights(context, season_id)
    rows = context.db.execute(
        select(
            FixtureRecord.id,
            FixtureRecord.gameweek,
            FixtureRecord.kickoff,
            FixtureRecord.home_team_id,
            FixtureRecord.away_team_id,
        )
        .where(FixtureRecord.season_id == season_id)
        .where(FixtureRecord.status == FixtureStatus.SCHEDULED)
        .order_by(FixtureRecord.kickoff, FixtureRecord.id)
    )
    return UpcomingFixtureList(
        season_id=season_id,
        fetched_at=insights.fetched_at,
        result_count=insights.result_count,
        items=[
            UpcomingFixture.model_validate({**row, "forecast": forecast})
            for row in rows.mappings()
            if (forecast := insights.forecasts.get(row.id))
        ],
    )


def build_fixture_insights(context: Context, fixture_id: int) -> FixtureInsights:
    fixture = context.db.get(FixtureRecord, fixture_id)
    if fixture is None:
        raise ApiError(404, "fixture_not_found", f"No fixture has id {fixture_id}.")
    insights = get_insights(context, fixture.season_id)
    stats_by_team_id = {stats.team_id: stats for stats in insights.team_stats}
    forecast = insights.forecasts.get(fixture_id)
    return FixtureInsights(
        season_id=fixture.season_id,
        fetched_at=insights.fetched_at,
        result_count=insights.result_count,
        fixture=InsightsFixture.model_validate(fixture),
        home=TeamStatistics.model_validate(stats_by_team_id[fixture.home_team_id]),
        away=TeamStatistics.model_validate(stats_by_team_id[fixture.away_team_id]),
        head_to_head=_build_head_to_head(context, fixture),
        forecast=MatchForecast.model_validate(forecast) if forecast else None,
    )


def _build_head_to_head(context: Context, fixture: FixtureRecord) -> HeadToHead:
    season = context.db.get_one(SeasonRecord, fixture.season_id)
    results = load_results(context.db, season, (fixture.home_team_id, fixture.away_team_id))
    meetings = [
        result
        for result in reversed(results)
        if (result.season_start_year, result.home_team_id)
        != (season.start_year, fixture.home_team_id)
    ]
    counts = count_outcomes(fixture.home_team_id, meetings)
    return HeadToHead(
        home_team_win_count=counts.won,
        draw_count=counts.drawn,
        away_team_win_count=counts.lost,
        matches=[PastMatch.model_validate(result) for result in meetings],
    )
