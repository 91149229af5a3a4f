"""The state of one game. Every rule takes a `Game` or a `Member` and returns a new one."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field, replace
from datetime import datetime

from stillin.rules.calendar import Fixture
from stillin.rules.enums import (
    LIVE_STATES,
    Absence,
    AllOutRule,
    DrawRule,
    EndReason,
    GameState,
    MemberStatus,
    NoPickRule,
    Outcome,
    PickSource,
    PostponeRule,
    Verdict,
)
from stillin.rules.events import AuditEvent, Notice

MIN_PLAYER_COUNT = 2
MAX_PLAYER_COUNT = 100
MAX_EXTRA_LIVES = 2


@dataclass(frozen=True, slots=True)
class Rules:
    draw_rule: DrawRule = DrawRule.ELIMINATE
    no_pick_rule: NoPickRule = NoPickRule.ELIMINATE
    postpone_rule: PostponeRule = PostponeRule.SURVIVE
    all_out_rule: AllOutRule = AllOutRule.REINSTATE_ALL
    extra_lives: int = 0


@dataclass(frozen=True, slots=True)
class ReplacedPick:
    """A void pick that a repick, a bye or an override superseded. History still shows it."""

    team_id: int
    fixture_id: int | None
    source: PickSource


@dataclass(frozen=True, slots=True)
class Pick:
    """A member's part in one gameweek: either a team or an `absence`."""

    gameweek: int
    team_id: int | None = None
    fixture_id: int | None = None
    source: PickSource | None = None
    absence: Absence | None = None
    # None for an absence, unless the organiser overrode it.
    outcome: Outcome | None = None
    # Set at settlement.
    verdict: Verdict | None = None
    locked_at: datetime | None = None
    # The postponement of `fixture_id` has been handled, so no further window opens for it.
    is_postponed: bool = False
    # Set only while a repick window is open.
    repick_closes_at: datetime | None = None
    replaced_picks: tuple[ReplacedPick, ...] | None = None
    is_entered_by_organiser: bool = False
    is_overridden: bool = False
    # The organiser put the member back in after this pick eliminated them.
    is_reinstated: bool = False

    @property
    def is_void(self) -> bool:
        return self.outcome is Outcome.VOID

    @property
    def is_hidden_repick(self) -> bool:
        """A repick is hidden from other members until its window closes."""
        return self.repick_closes_at is not None and not self.is_postponed

    def list_superseded(self) -> tuple[ReplacedPick, ...] | None:
        """Return the `replaced_picks` of a pick that supersedes this one."""
        if self.team_id is None or self.source is None:
            return self.replaced_picks
        superseded = ReplacedPick(self.team_id, self.fixture_id, self.source)
        return (*(self.replaced_picks or ()), superseded)


def create_pick(fixture: Fixture, team_id: int, source: PickSource) -> Pick:
    return Pick(fixture.gameweek, team_id, fixture.id, source, outcome=Outcome.PENDING)


@dataclass(frozen=True, slots=True)
class Plan:
    team_id: int
    fixture_id: int | None = None


@dataclass(frozen=True, slots=True)
class Member:
    """A playing member. An organiser who does not play is not part of a `Game`."""

    id: str
    status: MemberStatus = MemberStatus.ALIVE
    lives_lost: int = 0
    eliminated_gameweek: int | None = None
    is_out_by_organiser: bool = False
    is_account_deleted: bool = False
    # Teams of the counted picks, in order, in settled rounds that `picks` leaves out.
    earlier_team_ids: tuple[int, ...] = ()
    # Both keyed by gameweek. `fallback_plans` is empty unless the member turned the fallback on.
    picks: Mapping[int, Pick] = field(default_factory=dict)
    fallback_plans: Mapping[int, Plan] = field(default_factory=dict)

    @property
    def is_alive(self) -> bool:
        return self.status is MemberStatus.ALIVE

    @property
    def is_in_play(self) -> bool:
        return self.status in (MemberStatus.ALIVE, MemberStatus.WINNER)

    def with_pick(self, pick: Pick) -> "Member":
        return replace(self, picks={**self.picks, pick.gameweek: pick})

    def without_pick(self, gameweek: int) -> "Member":
        remaining = {number: pick for number, pick in self.picks.items() if number != gameweek}
        return replace(self, picks=remaining)


@dataclass(frozen=True, slots=True)
class Round:
    """One game's play of a gameweek, from its lock on. A void round counts as settled."""

    gameweek: int
    locked_at: datetime
    settled_at: datetime | None = None
    is_void: bool = False
    is_all_out: bool = False
    has_pending_correction: bool = False

    @property
    def has_result(self) -> bool:
        return self.settled_at is not None and not self.is_void


@dataclass(frozen=True, slots=True)
class Game:
    id: str
    rules: Rules
    state: GameState
    join_deadline: datetime
    # The gameweek that the game was created for.
    earliest_gameweek: int
    # Provisional while the game is open.
    start_gameweek: int
    # The lowest gameweek number that has not locked for this game.
    next_gameweek: int
    # The gameweek that picks are taken for.
    pick_gameweek: int | None
    # The calendar revision that this state reflects.
    calendar_revision: int
    # When the rules must next run. None until an import or the organiser changes something.
    due_at: datetime | None
    end_reason: EndReason | None = None
    # The organiser's reason for a cancellation or a shared win.
    end_note: str | None = None
    members: tuple[Member, ...] = ()
    # Sorted by gameweek.
    rounds: tuple[Round, ...] = ()
    notices: tuple[Notice, ...] = ()
    audit_events: tuple[AuditEvent, ...] = ()

    @property
    def is_live(self) -> bool:
        return self.state in LIVE_STATES

    def get_member(self, member_id: str) -> Member:
        return next(member for member in self.members if member.id == member_id)

    def find_round(self, gameweek: int) -> Round | None:
        return next((each for each in self.rounds if each.gameweek == gameweek), None)

    def list_member_ids(self, status: MemberStatus) -> tuple[str, ...]:
        return tuple(member.id for member in self.members if member.status is status)

    def list_unsettled_rounds(self) -> list[Round]:
        return [each for each in self.rounds if each.settled_at is None]

    def map_members(self, update: Callable[[Member], Member]) -> "Game":
        return replace(self, members=tuple(update(member) for member in self.members))

    def with_member(self, updated: Member) -> "Game":
        return self.map_members(lambda member: updated if member.id == updated.id else member)

    def with_round(self, updated: Round) -> "Game":
        rounds = {each.gameweek: each for each in (*self.rounds, updated)}
        return replace(self, rounds=tuple(rounds[number] for number in sorted(rounds)))

    def with_notices(self, *notices: Notice) -> "Game":
        return replace(self, notices=(*self.notices, *notices))

    def with_audit_event(self, event: AuditEvent) -> "Game":
        return replace(self, audit_events=(*self.audit_events, event))
