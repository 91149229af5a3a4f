"""Builds and edits a small season in the live feed's format."""

import json
from dataclasses import dataclass
from datetime import datetime, timedelta

from stillin.feed.source import FeedDocuments

FIRST_TEAM_CODE = 1001
# Kickoff of each fixture after the gameweek's first, in order. The last value repeats.
KICKOFF_OFFSET_HOURS = (0, 2.5, 5, 25.5, 28)


@dataclass
class FeedFixture:
    id: int
    gameweek: int | None
    kickoff: datetime | None
    home_team_id: int
    away_team_id: int
    score: tuple[int, int] | None = None
    is_finished: bool = False

    def finish(self, home_goals: int, away_goals: int) -> None:
        self.score, self.is_finished = (home_goals, away_goals), True

    def postpone(self) -> None:
        self.gameweek, self.kickoff = None, None


class FeedBuilder:
    """A `FixtureSource` for a double round robin with one gameweek a week.

    The teams are "Team A", "Team B" and so on. `team_ids` holds their API ids in that order.
    """

    def __init__(self, first_kickoff: datetime, team_count: int = 20) -> None:
        self.team_ids = list(range(FIRST_TEAM_CODE, FIRST_TEAM_CODE + team_count))
        self.fixtures: list[FeedFixture] = []
        for week_index, pairs in enumerate(_generate_round_robin(self.team_ids)):
            for index, (home_team_id, away_team_id) in enumerate(pairs):
                hours = KICKOFF_OFFSET_HOURS[min(index, len(KICKOFF_OFFSET_HOURS) - 1)]
                kickoff = first_kickoff + timedelta(weeks=week_index, hours=hours)
                fixture_id = len(self.fixtures) + 1
                self.fixtures.append(
                    FeedFixture(fixture_id, week_index + 1, kickoff, home_team_id, away_team_id)
                )

    def list_fixtures(self, gameweek: int) -> list[FeedFixture]:
        return [fixture for fixture in self.fixtures if fixture.gameweek == gameweek]

    def get_fixture(self, gameweek: int, team_id: int) -> FeedFixture:
        return next(
            fixture
            for fixture in self.list_fixtures(gameweek)
            if team_id in (fixture.home_team_id, fixture.away_team_id)
        )

    def fetch_documents(self) -> FeedDocuments:
        feed_ids = {code: index + 1 for index, code in enumerate(self.team_ids)}
        teams = [
            {
                "id": feed_id,
                "code": code,
                "name": f"Team {chr(ord('A') + feed_id - 1)}",
                "short_name": f"TM{chr(ord('A') + feed_id - 1)}",
            }
            for code, feed_id in feed_ids.items()
        ]
        fixtures = [
            {
                "id": fixture.id,
                "code": fixture.id,
                "event": fixture.gameweek,
                "kickoff_time": fixture.kickoff.isoformat() if fixture.kickoff else None,
                "team_h": feed_ids[fixture.home_team_id],
                "team_a": feed_ids[fixture.away_team_id],
                "team_h_score": fixture.score[0] if fixture.score else None,
                "team_a_score": fixture.score[1] if fixture.score else None,
                "started": fixture.score is not None if fixture.kickoff else None,
                "finished_provisional": fixture.is_finished,
                "finished": fixture.is_finished,
                "minutes": 90 if fixture.is_finished else 0,
            }
            for fixture in self.fixtures
        ]
        return FeedDocuments(json.dumps({"teams": teams}).encode(), json.dumps(fixtures).encode())


def _generate_round_robin(team_ids: list[int]) -> list[list[tuple[int, int]]]:
    """Return the (home, away) pairs of each gameweek, by the circle method."""
    first_half = []
    fixed, *rotating = team_ids
    for _ in rotating:
        order = [fixed, *rotating]
        first_half.append([(order[index], order[-1 - index]) for index in range(len(order) // 2)])
        rotating = [*rotating[1:], rotating[0]]
    return [*first_half, *([(away, home) for home, away in pairs] for pairs in first_half)]
