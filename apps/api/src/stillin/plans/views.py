from collections.abc import Sequence

from stillin.plans.loading import PlanState
from stillin.plans.schemas import (
    MemberPlan,
    PlanClash,
    PlannerTeamUse,
    PlannerUsedTeam,
    PlannerWeek,
    TeamChoice,
)
from stillin.rules.calendar import Calendar
from stillin.rules.eligibility import CYCLE_LENGTH
from stillin.rules.plans import (
    Planner,
    PlanWeek,
    ProjectedWeek,
    list_clashes,
    list_current_cycle_picks,
    list_team_uses,
    project_weeks,
)
from stillin.rules.state import Plan


def create_member_plan_view(state: PlanState) -> MemberPlan:
    planner = state.create_planner()
    projection = project_weeks(planner)
    return MemberPlan(
        season_id=state.access.calendar.season_id,
        can_plan=state.can_plan,
        uses_plan_fallback=state.access.member.uses_plan_fallback,
        has_planned=bool(state.plans),
        cycle_index=len(planner.counted_picks) // CYCLE_LENGTH,
        used_teams=[
            PlannerUsedTeam(team_id=team_id, gameweek=gameweek)
            for gameweek, team_id in list_current_cycle_picks(planner)
        ],
        team_uses=[
            PlannerTeamUse.model_validate(use) for use in list_team_uses(planner, projection)
        ],
        items=list_week_views(planner, projection, state.access.calendar),
    )


def list_week_views(
    planner: Planner, projection: Sequence[ProjectedWeek], calendar: Calendar
) -> list[PlannerWeek]:
    return [
        PlannerWeek(
            gameweek=each.week.gameweek,
            lock_at=calendar.gameweeks[each.week.gameweek].lock_at,
            is_playable=bool(each.week.candidates),
            cycle_index=each.cycle_index,
            pick=_create_choice_view(each.week, each.week.picked) if each.week.picked else None,
            plan=_create_choice_view(each.week, each.week.planned) if each.week.planned else None,
            clashes=[
                PlanClash.model_validate(clash)
                for clash in list_clashes(planner, projection, index)
            ],
        )
        for index, each in enumerate(projection)
    ]


def _create_choice_view(week: PlanWeek, choice: Plan) -> TeamChoice:
    candidate = week.find_candidate(choice)
    return TeamChoice(
        team_id=choice.team_id, fixture_id=candidate.fixture_id if candidate else None
    )
