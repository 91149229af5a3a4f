"""Reads and writes the rows that an import changes."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, fields

from sqlalchemy import select
from sqlalchemy.orm import Session

from stillin.db.bulk import insert_rows, update_rows, upsert_rows
from stillin.feed.models import CorrectionRecord
from stillin.feed.parser import Feed, FeedTeam
from stillin.rules.calendar import Calendar
from stillin.rules.schedule import Match, Matches
from stillin.seasons.models import (
    FixtureRecord,
    GameweekRecord,
    ListingRecord,
    SeasonRecord,
    TeamRecord,
)
from stillin.seasons.service import SELECT_CURRENT_SEASON

MATCH_COLUMNS = [getattr(FixtureRecord, field.name) for field in fields(Match)]


@dataclass(frozen=True)
class StoredSeason:
    record: SeasonRecord
    # Keyed by fixture id, with the operator's corrections applied.
    matches: Matches
    # Maps the feed's fixture `id` to the fixture id.
    fixture_ids: Mapping[int, int]


def find_current_season(db: Session) -> SeasonRecord | None:
    return db.scalar(SELECT_CURRENT_SEASON)


def lock_season(db: Session, record: SeasonRecord) -> StoredSeason:
    """Lock `record` FOR NO KEY UPDATE and load its matches."""
    db.refresh(record, with_for_update={"key_share": True})
    rows = db.execute(
        select(FixtureRecord.feed_id, FixtureRecord.id, *MATCH_COLUMNS).where(
            FixtureRecord.season_id == record.id
        )
    ).all()
    matches = {fixture_id: Match(*values) for _, fixture_id, *values in rows}
    return StoredSeason(record, matches, {row.feed_id: row.id for row in rows})


def insert_season(db: Session, feed: Feed) -> StoredSeason:
    """Insert the season and its fixtures at revision 1. The caller writes its gameweeks."""
    record = SeasonRecord(start_year=feed.start_year, is_sample=feed.is_sample, revision=1)
    db.add(record)
    db.flush()
    rows = [
        {"season_id": record.id, "feed_id": feed_id, **vars(match)}
        for feed_id, match in sorted(feed.matches.items())
    ]
    insert_rows(db, FixtureRecord, rows)
    return lock_season(db, record)


def list_corrections(db: Session, season_id: int) -> list[CorrectionRecord]:
    query = select(CorrectionRecord).join(FixtureRecord).where(FixtureRecord.season_id == season_id)
    return list(db.scalars(query.order_by(CorrectionRecord.fixture_id)))


def list_changed_teams(db: Session, teams: Mapping[int, FeedTeam]) -> list[FeedTeam]:
    rows = db.execute(
        select(TeamRecord.id, TeamRecord.name, TeamRecord.short_name, TeamRecord.shirt).where(
            TeamRecord.id.in_(teams)
        )
    )
    stored_teams = [FeedTeam(*row) for row in rows]
    return [team for team in teams.values() if team not in stored_teams]


def save_teams(db: Session, teams: Iterable[FeedTeam]) -> None:
    upsert_rows(db, TeamRecord, [vars(team) for team in teams])


def save_matches(db: Session, old: Matches, new: Matches) -> None:
    rows = [
        {"id": fixture_id, **vars(match)}
        for fixture_id, match in new.items()
        if match != old[fixture_id]
    ]
    update_rows(db, FixtureRecord, rows)


def save_gameweeks(db: Session, old: Calendar, new: Calendar) -> None:
    changed = [each for each in new.gameweeks.values() if each != old.gameweeks.get(each.number)]
    gameweek_rows = [
        {
            "season_id": new.season_id,
            "number": gameweek.number,
            "lock_at": gameweek.lock_at,
            "previous_lock_at": gameweek.previous_lock_at,
            "lock_revision": gameweek.lock_revision,
            "corrected_revision": gameweek.corrected_revision,
        }
        for gameweek in changed
    ]
    listing_rows = [
        {
            "season_id": new.season_id,
            "gameweek": fixture.gameweek,
            "fixture_id": fixture.id,
            "kickoff": fixture.kickoff,
            "status": fixture.status,
            "updated_at": fixture.updated_at,
            "home_goals": fixture.home_goals,
            "away_goals": fixture.away_goals,
            "previous_kickoff": fixture.previous_kickoff,
            "rescheduled_revision": fixture.rescheduled_revision,
            "is_late_return": fixture.is_late_return,
            "outcome_revision": fixture.outcome_revision,
        }
        for gameweek in changed
        for fixture in gameweek.fixtures
    ]
    upsert_rows(db, GameweekRecord, gameweek_rows)
    upsert_rows(db, ListingRecord, listing_rows)
