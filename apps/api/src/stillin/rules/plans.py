"""A member's plan: its cycles and clashes, Suggest, and the chance of surviving it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum

from stillin.rules.eligibility import CYCLE_LENGTH
from stillin.rules.enums import DrawRule
from stillin.rules.state import Plan


class ClashKind(StrEnum):
    DUPLICATE = "duplicate"
    USED = "used"
    NO_FIXTURE = "noFixture"


@dataclass(frozen=True, slots=True)
class Clash:
    kind: ClashKind
    # The other gameweek in which the team is planned or picked. None for `NO_FIXTURE`.
    other_gameweek: int | None = None


@dataclass(frozen=True, slots=True)
class TeamUse:
    """A pick or a plan. Planning its team for another gameweek of the cycle gives `clash_kind`."""

    team_id: int
    gameweek: int
    cycle_index: int
    clash_kind: ClashKind


@dataclass(frozen=True, slots=True)
class Candidate:
    """A team's playable fixture in one gameweek."""

    team_id: int
    fixture_id: int


@dataclass(frozen=True, slots=True)
class PlanWeek:
    gameweek: int
    # In kickoff order.
    candidates: tuple[Candidate, ...]
    planned: Plan | None = None
    picked: Plan | None = None

    @property
    def choice(self) -> Plan | None:
        """A saved pick takes precedence over the plan."""
        return self.picked or self.planned

    def find_candidate(self, choice: Plan) -> Candidate | None:
        """Return the named fixture if it is playable. A plan falls back to the team's earliest."""
        of_team = [each for each in self.candidates if each.team_id == choice.team_id]
        preferred = [each for each in of_team if each.fixture_id == choice.fixture_id]
        return next(iter(preferred if choice is self.picked else preferred or of_team), None)


@dataclass(frozen=True, slots=True)
class Planner:
    # The unlocked gameweeks, in order.
    weeks: tuple[PlanWeek, ...]
    # (gameweek, team id) of each counted pick before `weeks`, in order.
    counted_picks: tuple[tuple[int, int], ...] = ()


@dataclass(frozen=True, slots=True)
class ProjectedWeek:
    week: PlanWeek
    cycle_index: int
    # The teams that earlier picks and plans of the cycle take.
    taken_team_ids: frozenset[int]

    @property
    def available_candidates(self) -> list[Candidate]:
        return [each for each in self.week.candidates if each.team_id not in self.taken_team_ids]

    @property
    def is_bye(self) -> bool:
        return not self.available_candidates


# A candidate whose fixture has no forecast has no key.
SurvivalProbabilities = dict[Candidate, float]


def compute_match_survival(
    win_probability: float, draw_probability: float, draw_rule: DrawRule
) -> float:
    return win_probability + (draw_probability if draw_rule is DrawRule.SURVIVE else 0)


def list_current_cycle_picks(planner: Planner) -> tuple[tuple[int, int], ...]:
    pick_count = len(planner.counted_picks)
    return planner.counted_picks[pick_count - pick_count % CYCLE_LENGTH :]


def project_weeks(planner: Planner) -> list[ProjectedWeek]:
    """Assign each week to a cycle, assuming one counted pick in every week that is not a bye."""
    pick_count = len(planner.counted_picks)
    taken = frozenset(team_id for _, team_id in list_current_cycle_picks(planner))
    projection = []
    for week in planner.weeks:
        projected = ProjectedWeek(week, pick_count // CYCLE_LENGTH, taken)
        projection.append(projected)
        if projected.is_bye:
            continue
        pick_count += 1
        if pick_count % CYCLE_LENGTH == 0:
            taken = frozenset()
        elif week.choice and (week.picked or week.find_candidate(week.choice)):
            taken |= {week.choice.team_id}
    return projection


def list_team_uses(planner: Planner, projection: Sequence[ProjectedWeek]) -> list[TeamUse]:
    """Return this cycle's locked picks, then the choice of each unlocked week that has one."""
    cycle_index = len(planner.counted_picks) // CYCLE_LENGTH
    uses = [
        TeamUse(team_id, number, cycle_index, ClashKind.USED)
        for number, team_id in list_current_cycle_picks(planner)
    ]
    for each in projection:
        if choice := each.week.choice:
            kind = ClashKind.USED if each.week.picked else ClashKind.DUPLICATE
            uses.append(TeamUse(choice.team_id, each.week.gameweek, each.cycle_index, kind))
    return uses


def list_clashes(planner: Planner, projection: Sequence[ProjectedWeek], index: int) -> list[Clash]:
    """Return the clashes of the plan in week `index`. A week with a saved pick has none."""
    week, cycle_index = projection[index].week, projection[index].cycle_index
    if week.planned is None or week.picked:
        return []
    clashes = [
        Clash(use.clash_kind, use.gameweek)
        for use in list_team_uses(planner, projection)
        if (use.team_id, use.cycle_index) == (week.planned.team_id, cycle_index)
        and use.gameweek != week.gameweek
    ]
    if week.find_candidate(week.planned) is None:
        clashes.append(Clash(ClashKind.NO_FIXTURE))
    return clashes


def suggest_plan(
    planner: Planner, survival_probabilities: SurvivalProbabilities, week_count: int
) -> Planner:
    """Fill the first `week_count` empty weeks, each with the safest team left at that point."""
    for index in range(len(planner.weeks)):
        if week_count == 0:
            break
        if safest := _find_safest_candidate(project_weeks(planner), index, survival_probabilities):
            weeks = list(planner.weeks)
            weeks[index] = replace(weeks[index], planned=Plan(safest.team_id, safest.fixture_id))
            planner = replace(planner, weeks=tuple(weeks))
            week_count -= 1
    return planner


def get_week_survival(
    projected: ProjectedWeek, survival_probabilities: SurvivalProbabilities
) -> float | None:
    """Return the chance of surviving one week, or None if it has no team that can be played."""
    if projected.is_bye:
        return 1.0
    choice = projected.week.choice
    candidate = projected.week.find_candidate(choice) if choice else None
    if candidate is None or candidate.team_id in projected.taken_team_ids:
        return None
    return survival_probabilities.get(candidate)


def accumulate_survival(
    week_probabilities: Sequence[float | None], spare_life_count: int
) -> list[float | None]:
    """Return the chance of being alive after each week. It is None from the first None on."""
    # alive[n] is the probability of being alive with n of the spare lives lost.
    alive = [1.0] + [0.0] * spare_life_count
    totals: list[float | None] = []
    for probability in week_probabilities:
        if probability is None:
            break
        alive = [
            same_count * probability + one_fewer * (1 - probability)
            for same_count, one_fewer in zip(alive, [0.0, *alive], strict=False)
        ]
        totals.append(min(sum(alive), 1.0))
    return totals + [None] * (len(week_probabilities) - len(totals))


def _find_safest_candidate(
    projection: Sequence[ProjectedWeek], index: int, survival_probabilities: SurvivalProbabilities
) -> Candidate | None:
    current = projection[index]
    if current.week.choice:
        return None
    reserved_team_ids = {
        later.week.choice.team_id
        for later in projection[index + 1 :]
        if later.week.choice and later.cycle_index == current.cycle_index
    }
    # A member with an eligible team must pick, so a reserved team is the last resort.
    return max(
        (each for each in current.available_candidates if each in survival_probabilities),
        key=lambda each: (each.team_id not in reserved_team_ids, survival_probabilities[each]),
        default=None,
    )
