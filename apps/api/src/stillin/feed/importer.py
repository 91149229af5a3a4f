"""Checks a `Feed` against the stored seasons and applies it."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from stillin.feed.parser import Feed
from stillin.feed.season_update import update_season
from stillin.feed.source import FeedError
from stillin.feed.store import (
    StoredSeason,
    find_current_season,
    insert_season,
    list_changed_teams,
    list_corrections,
    lock_season,
    save_gameweeks,
    save_teams,
)
from stillin.rules.calendar import Calendar
from stillin.rules.enums import FixtureStatus
from stillin.rules.schedule import Match, Matches, update_calendar
from stillin.runtime import Context
from stillin.seasons.league import format_season
from stillin.seasons.models import FixtureRecord, SeasonRecord


def apply_feed(context: Context, feed: Feed) -> bool:
    """Store `feed` and return whether anything changed. The caller holds the feed state's lock.

    After a `FeedError` the caller must roll the transaction back.
    """
    db = context.db
    current = find_current_season(db)
    if feed.is_sample and current is not None and not current.is_sample:
        raise FeedError(
            f"The sample season cannot replace season {format_season(current.start_year)}: "
            "point FEED_FIXTURES_URL and FEED_TEAMS_URL at the real feed."
        )
    target = _find_feed_season(db, feed, context.clock.now())
    if current is not None and current is not target:
        previous = lock_season(db, current)
        update_season(context, previous, previous.matches, is_superseded=True)
    if target is None:
        _create_season(context, feed)
        return True

    season = lock_season(db, target)
    _check_same_fixtures(season, feed)
    matches = _apply_corrections(db, season, feed)
    feed_matches = {feed_id: matches[season.fixture_ids[feed_id]] for feed_id in feed.matches}
    _check_scores(feed, feed_matches)
    _check_results_kept(season, feed, feed_matches)
    return update_season(context, season, matches, changed_teams=list_changed_teams(db, feed.teams))


def _find_feed_season(db: Session, feed: Feed, now: datetime) -> SeasonRecord | None:
    """Return the stored season that `feed` describes, or None if it starts a new one."""
    seasons = db.scalars(select(SeasonRecord).where(SeasonRecord.is_sample == feed.is_sample))
    seasons_by_year = {season.start_year: season for season in seasons}
    # The sample season has the same fixtures in whichever year it is generated.
    if seasons_by_year and not feed.is_sample:
        _check_season_order(db, seasons_by_year[max(seasons_by_year)], feed, now)
    return seasons_by_year.get(feed.start_year)


def _check_season_order(db: Session, latest: SeasonRecord, feed: Feed, now: datetime) -> None:
    if feed.start_year == latest.start_year:
        return
    feed_name, latest_name = format_season(feed.start_year), format_season(latest.start_year)
    team_ids = db.scalars(
        select(FixtureRecord.home_team_id).where(FixtureRecord.season_id == latest.id)
    )
    # Promotion changes the clubs every season.
    if set(team_ids) == set(feed.teams):
        raise FeedError(
            f"The kickoffs are in the wrong year: they fall in {feed_name}, "
            f"but the clubs are those of {latest_name}."
        )
    if feed.start_year < latest.start_year:
        raise FeedError(f"The feed is of an earlier season: {feed_name}, not {latest_name}.")
    # A new season ends every game of the old one, which cannot be undone.
    is_ahead = exists().where(FixtureRecord.season_id == latest.id, FixtureRecord.kickoff > now)
    if db.scalar(select(is_ahead)):
        raise FeedError(f"Season {feed_name} is too early: {latest_name} has kickoffs ahead.")


def _create_season(context: Context, feed: Feed) -> None:
    _check_scores(feed, feed.matches)
    save_teams(context.db, feed.teams.values())
    season = insert_season(context.db, feed)
    empty = Calendar(season.record.id, revision=0, teams=(), gameweeks={})
    save_gameweeks(context.db, empty, update_calendar(empty, season.matches, context.clock.now()))


def _check_same_fixtures(season: StoredSeason, feed: Feed) -> None:
    missing_ids = season.fixture_ids.keys() - feed.matches.keys()
    if missing_ids:
        raise FeedError(f"Fixtures are missing: fixture {min(missing_ids)} is no longer listed.")
    for feed_id, match in feed.matches.items():
        fixture_id = season.fixture_ids.get(feed_id)
        if fixture_id is None or season.matches[fixture_id].team_ids != match.team_ids:
            raise FeedError(
                f"Fixture {feed.describe_fixture(feed_id)} is not stored with these teams "
                f"in season {format_season(feed.start_year)}."
            )


def _apply_corrections(db: Session, season: StoredSeason, feed: Feed) -> Matches:
    """Return the feed's matches by fixture id, with the operator's corrections in their place."""
    matches = {season.fixture_ids[feed_id]: match for feed_id, match in feed.matches.items()}
    for correction in list_corrections(db, season.record.id):
        correction.feed_match = matches[correction.fixture_id]
        matches[correction.fixture_id] = correction.get_effective_match()
    return matches


def _check_scores(feed: Feed, matches_by_feed_id: Mapping[int, Match]) -> None:
    for feed_id, match in matches_by_feed_id.items():
        if match.is_score_missing:
            raise FeedError(f"Fixture {feed.describe_fixture(feed_id)} is finished with no score.")


def _check_results_kept(
    season: StoredSeason, feed: Feed, matches_by_feed_id: Mapping[int, Match]
) -> None:
    vanished_ids = [
        feed_id
        for feed_id, match in matches_by_feed_id.items()
        if season.matches[season.fixture_ids[feed_id]].status is FixtureStatus.FINISHED
        and match.status is not FixtureStatus.FINISHED
    ]
    if vanished_ids:
        raise FeedError(
            f"Results have vanished: fixture {feed.describe_fixture(vanished_ids[0])} "
            f"is no longer finished ({len(vanished_ids)} in total)."
        )
