"""The sample season, laid around today, with each result revealed as the clock reaches it."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta

from seed.sample_season import MATCH_DURATION, generate_sample_season
from stillin.clock import Clock
from stillin.feed.documents import FIXTURES_ADAPTER, FixtureEntry, parse_fixtures, parse_teams
from stillin.feed.source import FeedDocuments
from stillin.seasons.league import LEAGUE_TIME_ZONE

# The gameweek that picks are open for when the demo is created.
DEMO_GAMEWEEK = 21
SATURDAY = 5
# In that gameweek one kickoff moves beforehand, and one match is called off after the lock.
MOVED_FIXTURE_INDEX, MOVE_OFFSET = 0, timedelta(days=-6)
POSTPONED_FIXTURE_INDEX, POSTPONEMENT_OFFSET = 6, timedelta(hours=3)


@dataclass(frozen=True)
class FinalResults:
    """The teams of one gameweek by their final result, whether or not it has been played."""

    winner_ids: list[int]
    loser_ids: list[int]


def choose_first_kickoff(now: datetime) -> datetime:
    """Return a first kickoff that puts `DEMO_GAMEWEEK` on the next Saturday with time to pick."""
    earliest = (now + timedelta(hours=3)).astimezone(LEAGUE_TIME_ZONE)
    saturday = earliest.date() + timedelta(days=(SATURDAY - earliest.weekday()) % 7)
    kickoff = datetime.combine(saturday, time(12, 30), LEAGUE_TIME_ZONE)
    week_count = DEMO_GAMEWEEK - (1 if kickoff > earliest else 2)
    return kickoff - timedelta(weeks=week_count)


class DemoFeed:
    def __init__(self, first_kickoff: datetime, clock: Clock) -> None:
        documents = generate_sample_season(first_kickoff, datetime.max.replace(tzinfo=UTC))
        self._clock = clock
        self._teams_json = documents.teams_json
        self._results = parse_fixtures(documents.fixtures_json)
        teams = parse_teams(documents.teams_json)
        self._team_ids = {team.id: team.code for team in teams}
        fixtures = self._list_results(DEMO_GAMEWEEK)
        self._moved = fixtures[MOVED_FIXTURE_INDEX]
        self._postponed = fixtures[POSTPONED_FIXTURE_INDEX]
        self._weekend_start = self.list_kickoffs(DEMO_GAMEWEEK)[0]

    @property
    def postponed_team_id(self) -> int:
        return self._team_ids[self._postponed.team_h]

    def list_kickoffs(self, gameweek: int) -> list[datetime]:
        return [each.kickoff_time for each in self._list_results(gameweek) if each.kickoff_time]

    def get_final_results(self, gameweek: int) -> FinalResults:
        results = FinalResults([], [])
        for each in self._list_results(gameweek):
            margin = (each.team_h_score or 0) - (each.team_a_score or 0)
            if margin:
                winner, loser = (each.team_h, each.team_a)[:: 1 if margin > 0 else -1]
                results.winner_ids.append(self._team_ids[winner])
                results.loser_ids.append(self._team_ids[loser])
        return results

    def fetch_documents(self) -> FeedDocuments:
        now = self._clock.now()
        fixtures = [self._create_entry(each, now) for each in self._results]
        return FeedDocuments(self._teams_json, FIXTURES_ADAPTER.dump_json(fixtures), True)

    def _list_results(self, gameweek: int) -> list[FixtureEntry]:
        return [each for each in self._results if each.event == gameweek]

    def _create_entry(self, result: FixtureEntry, now: datetime) -> FixtureEntry:
        entry = result.model_copy()
        if result is self._moved and now < self._weekend_start + MOVE_OFFSET:
            entry.kickoff_time = self._weekend_start + timedelta(hours=2.5)
        if result is self._postponed and now >= self._weekend_start + POSTPONEMENT_OFFSET:
            entry.event, entry.kickoff_time = None, None
        progress = (now - entry.kickoff_time) / MATCH_DURATION if entry.kickoff_time else -1
        entry.started = progress >= 0
        entry.finished_provisional = entry.finished = progress >= 1
        entry.team_h_score = _interpolate_goals(result.team_h_score, progress)
        entry.team_a_score = _interpolate_goals(result.team_a_score, progress)
        return entry


def _interpolate_goals(final_goals: int | None, progress: float) -> int | None:
    return None if final_goals is None or progress < 0 else round(final_goals * min(progress, 1))
