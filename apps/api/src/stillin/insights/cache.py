"""Computes and loads each season's cached TeamStats and forecasts."""

from sqlalchemy import func, select

from stillin.forecast.model import SeasonModel
from stillin.history.results import load_results
from stillin.insights.models import InsightsRecord
from stillin.insights.team_stats import compute_table
from stillin.rules.enums import FixtureStatus
from stillin.runtime import Context
from stillin.seasons.league import LEAGUE_TIME_ZONE
from stillin.seasons.models import FixtureRecord, SeasonRecord
from stillin.seasons.service import get_season_calendar


def get_insights(context: Context, season_id: int) -> InsightsRecord:
    """Return the cached row. A new season's is computed here if the job has not yet run."""
    if record := context.db.get(InsightsRecord, season_id):
        return record
    refresh_insights(context)
    return context.db.get_one(InsightsRecord, season_id)


def refresh_insights(context: Context, *, include_current: bool = False) -> None:
    """Recompute the seasons that changed since their last computation.

    `include_current` also recomputes the rows whose revision is current, for new history.
    """
    # Serialises refreshes, so that one with older results cannot overwrite a newer one.
    context.db.execute(select(func.pg_advisory_xact_lock(func.hashtext("insights"))))
    query = select(SeasonRecord).outerjoin(InsightsRecord)
    if not include_current:
        query = query.where(InsightsRecord.season_revision.is_distinct_from(SeasonRecord.revision))
    for season in context.db.scalars(query).all():
        _refresh_season(context, season)


def _refresh_season(context: Context, season: SeasonRecord) -> None:
    db, now = context.db, context.clock.now()
    calendar = get_season_calendar(context, season)
    team_ids = [team.id for team in calendar.teams]
    results = load_results(db, season)
    model = SeasonModel(results, season.start_year, team_ids)
    ratings = model.fit_ratings(now.astimezone(LEAGUE_TIME_ZONE).date())
    unfinished_fixtures = db.execute(
        select(FixtureRecord.id, FixtureRecord.home_team_id, FixtureRecord.away_team_id).where(
            FixtureRecord.season_id == season.id, FixtureRecord.status != FixtureStatus.FINISHED
        )
    )
    forecasts = {
        fixture_id: ratings.predict_match(home_team_id, away_team_id)
        for fixture_id, home_team_id, away_team_id in unfinished_fixtures
    }
    previous = db.get(InsightsRecord, season.id)
    season_results = [each for each in results if each.season_start_year == season.start_year]
    db.merge(
        InsightsRecord(
            season_id=season.id,
            season_revision=season.revision,
            fetched_at=now,
            result_count=len(results),
            team_stats=compute_table(team_ids, season_results),
            forecasts=previous.forecasts | forecasts if previous else forecasts,
        )
    )
