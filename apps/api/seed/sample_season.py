"""Generates the sample season in the feed's format: real clubs, invented dates and scores.

`python -m seed.sample_season` rewrites seed/teams.json and seed/fixtures.json.
"""

import json
from datetime import UTC, datetime, timedelta
from random import Random

from stillin.feed.clubs import load_clubs
from stillin.feed.live_source import SAMPLE_FIXTURES_PATH, SAMPLE_TEAMS_PATH
from stillin.feed.source import FeedDocuments
from stillin.seasons.league import LEAGUE_TIME_ZONE

BUNDLED_FIRST_KICKOFF = datetime(2026, 8, 22, 12, 30, tzinfo=LEAGUE_TIME_ZONE)
# The clubs of 2026-27. A club earlier in this order tends to score more.
CLUB_CODES = (3, 43, 14, 8, 1, 7, 4, 6, 36, 91, 31, 94, 11, 54, 17, 56, 2, 40, 9, 88)
# From a Saturday at 12:30: five at 15:00, one at 17:30, two on Sunday and one on Monday.
KICKOFF_OFFSET_HOURS = (0, 2.5, 2.5, 2.5, 2.5, 2.5, 5, 25.5, 28, 55.5)
MATCH_DURATION = timedelta(hours=2)
SHOT_COUNT = 10

JsonObject = dict[str, object]


def generate_sample_season(
    first_kickoff: datetime, played_until: datetime | None = None
) -> FeedDocuments:
    """Return 38 weekly gameweeks from `first_kickoff`, with results up to `played_until`.

    The pairings and scores are the same for every `first_kickoff`.
    """
    clubs = [load_clubs()[code] for code in CLUB_CODES]
    teams: list[JsonObject] = [
        {"id": index + 1, "code": club.code, "name": club.name, "short_name": club.short_name}
        for index, club in enumerate(clubs)
    ]
    # Arithmetic in UK time keeps each kickoff's local time across clock changes.
    start = first_kickoff.astimezone(LEAGUE_TIME_ZONE)
    fixtures: list[JsonObject] = []
    for week_index, pairs in enumerate(_generate_pairings()):
        for (home_id, away_id), hours in zip(pairs, KICKOFF_OFFSET_HOURS, strict=True):
            fixture_id = len(fixtures) + 1
            kickoff = (start + timedelta(weeks=week_index, hours=hours)).astimezone(UTC)
            is_finished = played_until is not None and kickoff + MATCH_DURATION <= played_until
            score = _generate_score(fixture_id, home_id, away_id) if is_finished else (None, None)
            fixtures.append(
                {
                    "id": fixture_id,
                    "code": fixture_id,
                    "event": week_index + 1,
                    "kickoff_time": f"{kickoff:%Y-%m-%dT%H:%M:%SZ}",
                    "team_h": home_id,
                    "team_a": away_id,
                    "team_h_score": score[0],
                    "team_a_score": score[1],
                    "started": is_finished,
                    "finished_provisional": is_finished,
                    "finished": is_finished,
                    "minutes": 90 if is_finished else 0,
                }
            )
    teams_json = f'{{"teams": {_format_array(teams)}}}\n'
    return FeedDocuments(teams_json.encode(), f"{_format_array(fixtures)}\n".encode(), True)


def _generate_pairings() -> list[list[tuple[int, int]]]:
    """Return each gameweek's (home, away) team ids. Clubs mostly alternate home and away."""
    generator = Random(0)
    fixed_id, *team_ids = generator.sample(range(1, len(CLUB_CODES) + 1), len(CLUB_CODES))
    count = len(team_ids)
    first_half = []
    for week_index in range(count):
        opponent_id = team_ids[week_index]
        pairs = [(opponent_id, fixed_id) if week_index % 2 else (fixed_id, opponent_id)]
        for offset in range(1, count // 2 + 1):
            first, second = team_ids[(week_index + offset) % count], team_ids[week_index - offset]
            pairs.append((first, second) if offset % 2 else (second, first))
        first_half.append(pairs)
    second_half = [[(away, home) for home, away in pairs] for pairs in first_half]
    return [generator.sample(pairs, len(pairs)) for pairs in first_half + second_half]


def _generate_score(fixture_id: int, home_id: int, away_id: int) -> tuple[int, int]:
    generator = Random(fixture_id)
    home_advantage = 0.015 + 0.005 * (away_id - home_id)
    home_goals, away_goals = (
        sum(generator.random() < 0.14 + advantage for _ in range(SHOT_COUNT))
        for advantage in (home_advantage, -home_advantage)
    )
    return home_goals, away_goals


def _format_array(items: list[JsonObject]) -> str:
    return "[\n" + ",\n".join(json.dumps(item) for item in items) + "\n]"


if __name__ == "__main__":
    documents = generate_sample_season(BUNDLED_FIRST_KICKOFF)
    SAMPLE_TEAMS_PATH.write_bytes(documents.teams_json)
    SAMPLE_FIXTURES_PATH.write_bytes(documents.fixtures_json)
