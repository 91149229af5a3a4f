"""The checker's view of the fixtures: which are playable, and which gameweeks are locked."""

from dataclasses import dataclass
from datetime import datetime, timedelta

HOUR = timedelta(minutes=60)


@dataclass(frozen=True)
class Match:
    """One feed entry. Teams are display names, and `score` is set only for a finished match."""

    id: int
    home: str
    away: str
    gameweek: int | None
    kickoff: datetime | None
    score: tuple[int, int] | None = None


@dataclass(frozen=True, order=True)
class Choice:
    """A team in one match. Choices sort by team name, then by kickoff."""

    team: str
    kickoff: datetime
    match_id: int


class CheckedSeason:
    def __init__(self) -> None:
        self.matches: dict[int, Match] = {}
        self.lock_times: dict[int, datetime] = {}
        self.locked_match_ids: dict[int, set[int]] = {}
        self.void_gameweeks: set[int] = set()
        self._listed_ids: dict[int, set[int]] = {}
        self._choices: dict[int, list[Choice]] = {}

    def import_matches(self, matches: list[Match]) -> None:
        self.matches = {match.id: match for match in matches}
        self._choices = {}
        for match in matches:
            if match.gameweek is None or match.kickoff is None:
                continue
            if not self.is_locked(match.gameweek):
                self._listed_ids.setdefault(match.gameweek, set()).add(match.id)
            elif match.id not in self.locked_match_ids[match.gameweek]:
                continue
            self._choices.setdefault(match.gameweek, []).extend(
                Choice(team, match.kickoff, match.id) for team in (match.home, match.away)
            )
        for gameweek, choices in self._choices.items():
            if not self.is_locked(gameweek):
                self.lock_times[gameweek] = min(choice.kickoff for choice in choices) - HOUR

    def lock_gameweeks(self, now: datetime) -> None:
        for gameweek, lock_time in self.lock_times.items():
            if lock_time <= now and not self.is_locked(gameweek):
                self.locked_match_ids[gameweek] = {c.match_id for c in self.get_choices(gameweek)}
        latest_locked = max((n for n, ids in self.locked_match_ids.items() if ids), default=0)
        for gameweek in self.lock_times:
            has_passed = self.is_locked(gameweek) or gameweek < latest_locked
            if has_passed and not self.get_choices(gameweek):
                self.locked_match_ids[gameweek] = set()
                self.void_gameweeks.add(gameweek)

    def is_locked(self, gameweek: int) -> bool:
        return gameweek in self.locked_match_ids

    def get_choices(self, gameweek: int) -> list[Choice]:
        """Return both teams of each playable match."""
        return self._choices.get(gameweek, [])

    def is_postponed(self, match_id: int, gameweek: int) -> bool:
        return self.matches[match_id].gameweek != gameweek

    def find_open_gameweek(self, first_gameweek: int) -> int | None:
        return min(
            (n for n in self._choices if n >= first_gameweek and not self.is_locked(n)),
            default=None,
        )

    def is_complete(self, gameweek: int) -> bool:
        return self.is_locked(gameweek) and all(
            self.is_postponed(match_id, gameweek) or self.matches[match_id].score is not None
            for match_id in self._listed_ids[gameweek]
        )

    def has_playable_match_after(self, gameweek: int) -> bool:
        return any(number > gameweek for number in self._choices)

    def has_undated_match(self) -> bool:
        return any(match.kickoff is None for match in self.matches.values())
