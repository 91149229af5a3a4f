from stillin.errors import ApiError
from stillin.insights.schemas import FixtureInsights, LeagueTable, UpcomingFixtureList
from stillin.insights.service import (
    build_fixture_insights,
    build_league_table,
    build_upcoming_fixtures,
)
from stillin.seasons.schemas import SeasonQuery
from stillin.seasons.service import find_season
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("insights", __name__)


@blueprint.get("/table")
@blueprint.input(SeasonQuery, location="query")
@blueprint.output_model(LeagueTable)
def get_league_table(query_data: SeasonQuery) -> LeagueTable:
    """Get the league table, with each team's form and home and away records."""
    return build_league_table(get_context(), _get_season_id(query_data))


@blueprint.get("/fixtures/upcoming")
@blueprint.input(SeasonQuery, location="query")
@blueprint.output_model(UpcomingFixtureList)
def list_upcoming_fixtures(query_data: SeasonQuery) -> UpcomingFixtureList:
    """List the season's dated fixtures that have not started, with their forecasts."""
    return build_upcoming_fixtures(get_context(), _get_season_id(query_data))


@blueprint.get("/fixtures/<int:fixture_id>/insights")
@blueprint.output_model(FixtureInsights)
def get_fixture_insights(fixture_id: int) -> FixtureInsights:
    """Get both teams' statistics, their earlier meetings and the forecast."""
    return build_fixture_insights(get_context(), fixture_id)


def _get_season_id(query: SeasonQuery) -> int:
    season = find_season(get_context(), query.season_id)
    if season is None:
        raise ApiError(409, "insights_not_ready", "No season has been imported.")
    return season.id
