from sqlalchemy import select

from stillin.seasons.models import TeamRecord
from stillin.seasons.schemas import (
    FixtureList,
    FixtureQuery,
    GameweekList,
    SeasonQuery,
    TeamList,
    TeamView,
)
from stillin.seasons.service import find_season, get_season_calendar
from stillin.seasons.views import create_fixture_view, create_gameweek_view
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("seasons", __name__)


@blueprint.get("/teams")
@blueprint.input(SeasonQuery, location="query")
@blueprint.output_model(TeamList)
def list_teams(query_data: SeasonQuery) -> TeamList:
    context = get_context()
    season = find_season(context, query_data.season_id)
    teams = get_season_calendar(context, season).teams if season else ()
    records = {record.id: record for record in context.db.scalars(select(TeamRecord))}
    return TeamList(items=[TeamView.model_validate(records[team.id]) for team in teams])


@blueprint.get("/gameweeks")
@blueprint.input(SeasonQuery, location="query")
@blueprint.output_model(GameweekList)
def list_gameweeks(query_data: SeasonQuery) -> GameweekList:
    context = get_context()
    season = find_season(context, query_data.season_id)
    if season is None:
        return GameweekList(items=[])
    calendar, now = get_season_calendar(context, season), context.clock.now()
    items = [create_gameweek_view(each, calendar, now) for each in calendar.gameweeks.values()]
    return GameweekList(items=items, season_id=season.id, is_sample=season.is_sample)


@blueprint.get("/fixtures")
@blueprint.input(FixtureQuery, location="query")
@blueprint.output_model(FixtureList)
def list_fixtures(query_data: FixtureQuery) -> FixtureList:
    context = get_context()
    season = find_season(context, query_data.season_id)
    if season is None:
        return FixtureList(items=[])
    calendar, now = get_season_calendar(context, season), context.clock.now()
    return FixtureList(
        items=[
            create_fixture_view(fixture, calendar, now)
            for gameweek in calendar.gameweeks.values()
            if query_data.gameweek in (None, gameweek.number)
            for fixture in gameweek.fixtures
        ]
    )
