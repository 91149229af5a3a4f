"""Converts the feed's documents to a `Feed`, refusing one that is not a whole season."""

from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import combinations, pairwise

from stillin.feed.clubs import load_clubs
from stillin.feed.documents import FixtureEntry, TeamEntry, parse_fixtures, parse_teams
from stillin.feed.source import FeedDocuments, FeedError
from stillin.rules.enums import FixtureStatus
from stillin.rules.schedule import Match
from stillin.seasons.models import Shirt

# Longer than any break in a season (100 days in 2020), and shorter than a year minus that break.
MAX_KICKOFF_GAP = timedelta(days=240)
# A season's median kickoff is near 1 January, so this much earlier is the middle of its first year.
MEDIAN_KICKOFF_OFFSET = timedelta(days=182)


@dataclass(frozen=True)
class FeedTeam:
    id: int
    name: str
    short_name: str
    shirt: Shirt | None


@dataclass(frozen=True)
class Feed:
    start_year: int
    is_sample: bool
    # Keyed by team id, which is the feed's `code`.
    teams: Mapping[int, FeedTeam]
    # Keyed by the feed's fixture `id`.
    matches: Mapping[int, Match]

    def describe_fixture(self, feed_id: int) -> str:
        match = self.matches[feed_id]
        home, away = self.teams[match.home_team_id], self.teams[match.away_team_id]
        return f"{feed_id} ({home.name} v {away.name})"


def parse_feed(documents: FeedDocuments) -> Feed:
    team_entries = parse_teams(documents.teams_json)
    fixture_entries = parse_fixtures(documents.fixtures_json)
    _check_unique("Team id", (entry.id for entry in team_entries))
    _check_unique("Team code", (entry.code for entry in team_entries))
    _check_unique("Fixture", (entry.id for entry in fixture_entries))

    team_codes = {entry.id: entry.code for entry in team_entries}
    teams = {entry.code: _convert_team(entry) for entry in team_entries}
    matches = {entry.id: _convert_fixture(entry, team_codes) for entry in fixture_entries}
    _check_round_robin(teams, matches)

    kickoffs = [match.kickoff for match in matches.values() if match.kickoff]
    if not kickoffs:
        raise FeedError("No fixture has a kickoff.")
    median_kickoff = sorted(kickoffs)[len(kickoffs) // 2]
    feed = Feed((median_kickoff - MEDIAN_KICKOFF_OFFSET).year, documents.is_sample, teams, matches)
    _check_kickoff_years(feed, median_kickoff)
    return feed


def _convert_team(entry: TeamEntry) -> FeedTeam:
    club = load_clubs().get(entry.code)
    if club is None:
        return FeedTeam(entry.code, entry.name, entry.short_name, None)
    return FeedTeam(entry.code, club.name, entry.short_name, club.shirt)


def _convert_fixture(entry: FixtureEntry, team_codes: Mapping[int, int]) -> Match:
    for team_id in (entry.team_h, entry.team_a):
        if team_id not in team_codes:
            raise FeedError(
                f"Fixture {entry.id} names team {team_id}, which is not in the teams document."
            )
    if entry.team_h == entry.team_a:
        raise FeedError(f"Fixture {entry.id} has team {entry.team_h} on both sides.")
    team_ids = team_codes[entry.team_h], team_codes[entry.team_a]
    if entry.event is None or entry.kickoff_time is None:
        return Match(*team_ids, FixtureStatus.POSTPONED)
    kickoff = entry.kickoff_time.astimezone(UTC)
    is_finished = entry.finished_provisional or entry.finished
    if not is_finished and not entry.started:
        return Match(*team_ids, FixtureStatus.SCHEDULED, entry.event, kickoff)
    status = FixtureStatus.FINISHED if is_finished else FixtureStatus.LIVE
    return Match(*team_ids, status, entry.event, kickoff, entry.team_h_score, entry.team_a_score)


def _check_unique(label: str, values: Iterable[int]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise FeedError(f"{label} {value} is listed twice.")


def _check_round_robin(teams: Mapping[int, FeedTeam], matches: Mapping[int, Match]) -> None:
    meeting_counts = Counter(match.team_ids for match in matches.values())
    pairs = [
        (meeting_counts[frozenset((first.id, second.id))], f"{first.name} and {second.name}")
        for first, second in combinations(teams.values(), 2)
    ]
    count, names = max(pairs)
    if count > 2:
        raise FeedError(f"A fixture is listed twice: {names} meet {count} times.")
    count, names = min(pairs)
    if count < 2:
        raise FeedError(
            f"Fixtures are missing: the feed has {len(matches)} of {2 * len(pairs)}, "
            f"and {count} of 2 between {names}."
        )


def _check_kickoff_years(feed: Feed, median_kickoff: datetime) -> None:
    """Refuse a jump between consecutive kickoffs in gameweek order, as a wrong year causes."""
    schedule = sorted(
        (match.gameweek, match.kickoff, feed_id)
        for feed_id, match in feed.matches.items()
        if match.gameweek and match.kickoff
    )
    for first, second in pairwise(schedule):
        if abs(second[1] - first[1]) > MAX_KICKOFF_GAP:
            _, kickoff, feed_id = max(first, second, key=lambda each: abs(each[1] - median_kickoff))
            raise FeedError(
                f"Fixture {feed.describe_fixture(feed_id)} has a kickoff in the wrong year: "
                f"{kickoff:%Y-%m-%d}."
            )
