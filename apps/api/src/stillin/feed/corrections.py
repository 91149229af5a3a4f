"""The operator's corrections to single fixtures. They work while the feed is unreachable."""

from dataclasses import dataclass, replace

from stillin.feed.clubs import find_club_by_name
from stillin.feed.models import CorrectionRecord
from stillin.feed.season_update import update_season
from stillin.feed.state import lock_feed_state
from stillin.feed.store import StoredSeason, find_current_season, lock_season
from stillin.rules.calendar import Calendar
from stillin.rules.enums import FixtureStatus
from stillin.rules.schedule import Match
from stillin.runtime import Context
from stillin.seasons.service import get_season_calendar


class CorrectionError(Exception):
    """A correction was refused. The message names the cause."""


@dataclass(frozen=True)
class FixtureQuery:
    """Identifies a fixture of the current season by its teams' names or short names."""

    home: str
    away: str
    # Needed only if the feed gives both meetings of the two teams the same home team.
    gameweek: int | None = None


def correct_result(context: Context, query: FixtureQuery, home_goals: int, away_goals: int) -> int:
    """Finish the fixture with this score, whatever the feed says. Return its id."""
    season, fixture_id = _lock_fixture(context, query)
    match = season.matches[fixture_id]
    if match.kickoff and match.kickoff > context.clock.now():
        raise CorrectionError(
            f"The fixture has not kicked off: {match.kickoff:%Y-%m-%d %H:%M} UTC."
        )
    result = replace(
        match, status=FixtureStatus.FINISHED, home_goals=home_goals, away_goals=away_goals
    )
    _save_correction(context, season, fixture_id, result)
    return fixture_id


def postpone_fixture(context: Context, query: FixtureQuery) -> int:
    """Postpone the fixture for the gameweek that lists it now. Return its id."""
    season, fixture_id = _lock_fixture(context, query)
    _save_correction(context, season, fixture_id, season.matches[fixture_id].postpone())
    return fixture_id


def clear_correction(context: Context, query: FixtureQuery) -> int:
    """Restore the feed's latest version of the fixture. Return its id."""
    season, fixture_id = _lock_fixture(context, query)
    correction = context.db.get(CorrectionRecord, fixture_id)
    if correction is None:
        raise CorrectionError("The fixture has no correction.")
    if correction.feed_match.is_score_missing:
        raise CorrectionError("The feed still lists the fixture as finished with no score.")
    context.db.delete(correction)
    update_season(context, season, {**season.matches, fixture_id: correction.feed_match})
    return fixture_id


def _save_correction(
    context: Context, season: StoredSeason, fixture_id: int, corrected_match: Match
) -> None:
    match = season.matches[fixture_id]
    if match.gameweek is None:
        raise CorrectionError("The fixture is already postponed and has no date.")
    correction = context.db.get(CorrectionRecord, fixture_id)
    if correction is None:
        correction = CorrectionRecord(fixture_id=fixture_id, feed_match=match)
        context.db.add(correction)
    correction.gameweek, correction.corrected_match = match.gameweek, corrected_match
    matches = {**season.matches, fixture_id: correction.get_effective_match()}
    update_season(context, season, matches)


def _lock_fixture(context: Context, query: FixtureQuery) -> tuple[StoredSeason, int]:
    lock_feed_state(context.db)
    record = find_current_season(context.db)
    if record is None:
        raise CorrectionError("No season has been imported.")
    season = lock_season(context.db, record)
    calendar = get_season_calendar(context, record)
    team_ids = _get_team_id(calendar, query.home), _get_team_id(calendar, query.away)
    fixture_ids = [
        fixture_id
        for fixture_id, match in season.matches.items()
        if (match.home_team_id, match.away_team_id) == team_ids
        and query.gameweek in (None, match.gameweek)
    ]
    if not fixture_ids:
        raise CorrectionError(f"No fixture matches {query.home} v {query.away}.")
    if len(fixture_ids) > 1:
        raise CorrectionError(f"Two fixtures match {query.home} v {query.away}. Add --gameweek.")
    return season, fixture_ids[0]


def _get_team_id(calendar: Calendar, name: str) -> int:
    club = find_club_by_name(name)
    normalised_name = (club.name if club else name.strip()).casefold()
    for team in calendar.teams:
        if normalised_name in (team.name.casefold(), team.short_name.casefold()):
            return team.id
    short_names = ", ".join(team.short_name for team in calendar.teams)
    raise CorrectionError(f"Unknown team {name!r}. Use a name or one of: {short_names}.")
