"""Builds seasons in the history format."""

import json
from datetime import date, timedelta

ARSENAL, CHELSEA, EVERTON, FULHAM = 3, 8, 11, 54
# In order of strength: by default the club that comes first wins 2-0.
CLUB_NAMES = ["Arsenal FC", "Chelsea FC", "Everton FC", "Fulham FC"]
FIRST_HALF = [[(0, 3), (1, 2)], [(2, 0), (3, 1)], [(0, 1), (2, 3)]]


def build_history(start_year):
    second_half = [[(away, home) for home, away in pairs] for pairs in FIRST_HALF]
    matches = [
        {
            "round": f"Matchday {index + 1}",
            "date": (date(start_year, 8, 20) + timedelta(weeks=index)).isoformat(),
            "team1": CLUB_NAMES[home],
            "team2": CLUB_NAMES[away],
            "score": {"ft": [2, 0] if home < away else [0, 2]},
        }
        for index, pairs in enumerate(FIRST_HALF + second_half)
        for home, away in pairs
    ]
    return {"name": f"League {start_year}", "matches": matches}


def write_history(directory, start_year, document=None):
    path = directory / f"{start_year}.json"
    path.write_text(json.dumps(document or build_history(start_year)))
    return path
