"""Loads a season's `Calendar`, and caches it per process until its revision changes."""

from itertools import groupby

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from stillin.rules.calendar import Calendar, Fixture, Gameweek, Team
from stillin.seasons.models import (
    FixtureRecord,
    GameweekRecord,
    ListingRecord,
    SeasonRecord,
    TeamRecord,
)


class CalendarCache:
    def __init__(self) -> None:
        self._calendars: dict[int, Calendar] = {}

    def get_calendar(self, db: Session, season_id: int, min_revision: int) -> Calendar:
        """Return the calendar at `min_revision` or later.

        A transaction that has changed the season must call `load_calendar` instead, so that
        uncommitted data never enters the cache.
        """
        calendar = self._calendars.get(season_id)
        if calendar is None or calendar.revision < min_revision:
            calendar = self._calendars[season_id] = load_calendar(db, season_id)
        return calendar


def load_calendar(db: Session, season_id: int) -> Calendar:
    season_fixtures = select(FixtureRecord).where(FixtureRecord.season_id == season_id).subquery()
    has_undated_fixture = exists().where(season_fixtures.c.kickoff.is_(None))
    # One statement, so that a concurrent import cannot split the revision from its data.
    rows = db.execute(
        select(GameweekRecord, ListingRecord, FixtureRecord, SeasonRecord, has_undated_fixture)
        .select_from(GameweekRecord)
        .join(ListingRecord)
        .join(FixtureRecord, FixtureRecord.id == ListingRecord.fixture_id)
        .join(SeasonRecord, SeasonRecord.id == GameweekRecord.season_id)
        .where(GameweekRecord.season_id == season_id)
        .order_by(GameweekRecord.number, ListingRecord.kickoff, ListingRecord.fixture_id)
        .execution_options(populate_existing=True)
    ).all()
    gameweeks = {
        record.number: Gameweek(
            number=record.number,
            lock_at=record.lock_at,
            fixtures=tuple(_convert_listing(listing, fixture) for _, listing, fixture, *_ in group),
            previous_lock_at=record.previous_lock_at,
            lock_revision=record.lock_revision,
            corrected_revision=record.corrected_revision,
        )
        for record, group in groupby(rows, key=lambda row: row[0])
    }
    team_rows = db.execute(
        select(TeamRecord.id, TeamRecord.name, TeamRecord.short_name).where(
            TeamRecord.id.in_(select(season_fixtures.c.home_team_id))
        )
    )
    teams = sorted((Team(*row) for row in team_rows), key=lambda team: team.name.casefold())
    *_, season, is_any_fixture_undated = rows[0]
    return Calendar(
        season_id=season_id,
        revision=season.revision,
        teams=tuple(teams),
        gameweeks=gameweeks,
        has_undated_fixture=is_any_fixture_undated,
        is_superseded=season.is_superseded,
    )


def _convert_listing(listing: ListingRecord, fixture: FixtureRecord) -> Fixture:
    return Fixture(
        id=fixture.id,
        gameweek=listing.gameweek,
        kickoff=listing.kickoff,
        home_team_id=fixture.home_team_id,
        away_team_id=fixture.away_team_id,
        status=listing.status,
        updated_at=listing.updated_at,
        home_goals=listing.home_goals,
        away_goals=listing.away_goals,
        previous_kickoff=listing.previous_kickoff,
        rescheduled_revision=listing.rescheduled_revision,
        is_late_return=listing.is_late_return,
        outcome_revision=listing.outcome_revision,
    )
