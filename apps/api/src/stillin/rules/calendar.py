"""One season's teams, gameweeks and fixtures, as they stand after an import."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property

from stillin.rules.enums import FixtureStatus, Outcome
from stillin.rules.results import convert_score_to_outcome

LOCK_LEAD_TIME = timedelta(minutes=60)


@dataclass(frozen=True)
class Team:
    id: int
    name: str
    short_name: str


@dataclass(frozen=True)
class Fixture:
    """A match as one gameweek lists it. A match that moves away stays here as postponed."""

    id: int
    gameweek: int
    kickoff: datetime
    home_team_id: int
    away_team_id: int
    status: FixtureStatus
    updated_at: datetime
    home_goals: int | None = None
    away_goals: int | None = None
    previous_kickoff: datetime | None = None
    # Calendar revision that last moved, postponed or restored this fixture.
    rescheduled_revision: int = 0
    # Postponed at the lock and restored after it: counts for existing picks, takes no new ones.
    is_late_return: bool = False
    # Calendar revision that last changed or withdrew the outcome of this fixture's result.
    outcome_revision: int = 0

    @property
    def is_postponed(self) -> bool:
        return self.status is FixtureStatus.POSTPONED

    @property
    def is_complete(self) -> bool:
        return self.status in (FixtureStatus.FINISHED, FixtureStatus.POSTPONED)

    @property
    def is_playable(self) -> bool:
        return not self.is_postponed and not self.is_late_return

    def get_opponent_id(self, team_id: int) -> int:
        return self.away_team_id if team_id == self.home_team_id else self.home_team_id

    def get_score(self, team_id: int) -> tuple[int, int] | None:
        """Return the goals for and against `team_id`, or None if the match has no score."""
        if self.is_postponed or self.home_goals is None or self.away_goals is None:
            return None
        if team_id == self.home_team_id:
            return self.home_goals, self.away_goals
        return self.away_goals, self.home_goals

    def get_outcome(self, team_id: int) -> Outcome:
        """Return the outcome for `team_id`. It is provisional while the match is live."""
        score = self.get_score(team_id)
        if score is None:
            return Outcome.POSTPONED if self.is_postponed else Outcome.PENDING
        return convert_score_to_outcome(*score)


@dataclass(frozen=True)
class Gameweek:
    number: int
    # The last known lock time is retained while the gameweek has no playable fixture.
    lock_at: datetime
    # Sorted by kickoff, then id.
    fixtures: tuple[Fixture, ...]
    previous_lock_at: datetime | None = None
    # Calendar revision that last moved `lock_at`.
    lock_revision: int = 0
    # Calendar revision that last changed the result of a finished fixture.
    corrected_revision: int = 0

    @cached_property
    def is_playable(self) -> bool:
        return any(fixture.is_playable for fixture in self.fixtures)

    @cached_property
    def is_complete(self) -> bool:
        return all(fixture.is_complete for fixture in self.fixtures)

    @cached_property
    def has_result(self) -> bool:
        return any(fixture.status is FixtureStatus.FINISHED for fixture in self.fixtures)

    @cached_property
    def fixtures_by_id(self) -> Mapping[int, Fixture]:
        return {fixture.id: fixture for fixture in self.fixtures}

    @cached_property
    def fixtures_by_team_id(self) -> Mapping[int, list[Fixture]]:
        """Each team's fixtures in kickoff order. A team with no fixture has no key."""
        grouped: dict[int, list[Fixture]] = {}
        for fixture in self.fixtures:
            grouped.setdefault(fixture.home_team_id, []).append(fixture)
            grouped.setdefault(fixture.away_team_id, []).append(fixture)
        return grouped


@dataclass(frozen=True)
class Calendar:
    season_id: int
    # Incremented by every import that changes anything.
    revision: int
    # Sorted by display name, which is the order of automatic assignment.
    teams: tuple[Team, ...]
    # Keyed and ordered by number. A gameweek that never listed a fixture has no key.
    gameweeks: Mapping[int, Gameweek]
    has_undated_fixture: bool = False
    # A later season has been imported, so the feed no longer updates this one.
    is_superseded: bool = False

    def list_gameweeks_from(self, number: int) -> list[Gameweek]:
        return [gameweek for gameweek in self.gameweeks.values() if gameweek.number >= number]

    def list_playable_from(self, number: int) -> list[Gameweek]:
        return [gameweek for gameweek in self.list_gameweeks_from(number) if gameweek.is_playable]

    def get_close_time(self, gameweek: Gameweek) -> datetime:
        """Return when `gameweek` locks or, with no playable fixture, becomes void (rule 4.7)."""
        if gameweek.is_playable:
            return gameweek.lock_at
        later_gameweeks = self.list_playable_from(gameweek.number)
        return min([gameweek.lock_at, *(later.lock_at for later in later_gameweeks)])

    def find_unlocked_gameweek(self, now: datetime, from_number: int = 0) -> Gameweek | None:
        """Return the earliest gameweek that has a playable fixture and locks after `now`."""
        playable = self.list_playable_from(from_number)
        return next((gameweek for gameweek in playable if gameweek.lock_at > now), None)

    def has_lock_after(self, number: int, now: datetime) -> bool:
        """Return whether a gameweek later than `number` has locked by `now`."""
        return any(later.lock_at <= now for later in self.list_playable_from(number + 1))
