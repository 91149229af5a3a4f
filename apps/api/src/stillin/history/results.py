"""Stores results from history files, and merges them with the feed's results on reading."""

from collections.abc import Collection, Iterable
from dataclasses import asdict, fields

from sqlalchemy import Date, Integer, and_, cast, func, or_, select, type_coerce
from sqlalchemy.orm import Session

from stillin.db.bulk import upsert_rows
from stillin.history.models import HistoryResultRecord
from stillin.rules.enums import FixtureStatus
from stillin.rules.results import MatchResult
from stillin.seasons.league import LEAGUE_TIME_ZONE
from stillin.seasons.models import FixtureRecord, SeasonRecord

SELECT_HISTORY = select(
    *(HistoryResultRecord.__table__.c[field.name] for field in fields(MatchResult))
)


def save_history_results(db: Session, results: Iterable[MatchResult]) -> int:
    """Write the results that are new or differ from the stored ones, and return their count."""
    changed = set(results) - {MatchResult(*row) for row in db.execute(SELECT_HISTORY)}
    upsert_rows(db, HistoryResultRecord, [asdict(result) for result in changed])
    return len(changed)


def load_results(
    db: Session, season: SeasonRecord, team_ids: Collection[int] | None = None
) -> list[MatchResult]:
    """Return the results of `season` and of all earlier real seasons, oldest first.

    A match that is in both sources counts once, with the feed's score. With `team_ids`, only
    matches between those teams are returned.
    """
    history_query = SELECT_HISTORY.where(HistoryResultRecord.season_start_year < season.start_year)
    is_earlier_real_season = and_(
        SeasonRecord.start_year < season.start_year, ~SeasonRecord.is_sample
    )
    feed_query = (
        select(
            SeasonRecord.start_year,
            cast(func.timezone(LEAGUE_TIME_ZONE.key, FixtureRecord.kickoff), Date),
            FixtureRecord.home_team_id,
            FixtureRecord.away_team_id,
            # A check constraint gives every finished fixture a score.
            type_coerce(FixtureRecord.home_goals, Integer),
            type_coerce(FixtureRecord.away_goals, Integer),
        )
        .join_from(FixtureRecord, SeasonRecord)
        .where(FixtureRecord.status == FixtureStatus.FINISHED)
        .where(or_(SeasonRecord.id == season.id, is_earlier_real_season))
        .order_by(FixtureRecord.kickoff, FixtureRecord.id)
    )
    if team_ids is not None:
        history_query = history_query.where(
            HistoryResultRecord.home_team_id.in_(team_ids),
            HistoryResultRecord.away_team_id.in_(team_ids),
        )
        feed_query = feed_query.where(
            FixtureRecord.home_team_id.in_(team_ids), FixtureRecord.away_team_id.in_(team_ids)
        )
    feed_results = [MatchResult(*row) for row in db.execute(feed_query)]
    feed_keys = {_get_match_key(result) for result in feed_results}
    history_results = (MatchResult(*row) for row in db.execute(history_query))
    merged = feed_results + [
        result for result in history_results if _get_match_key(result) not in feed_keys
    ]
    return sorted(merged, key=lambda result: result.played_on)


def _get_match_key(result: MatchResult) -> tuple[int, int, int]:
    return result.season_start_year, result.home_team_id, result.away_team_id
