"""Writes to the caller's plan. Every `access` here holds the game's lock."""

from collections.abc import Iterable, Mapping
from dataclasses import asdict, replace

from stillin.db.bulk import delete_rows, upsert_rows
from stillin.games.access import Access
from stillin.plans.loading import PlanState, list_unlocked_gameweeks, load_plan_state
from stillin.plans.models import PlanRecord
from stillin.plans.schemas import GameweekPlanRequest, MemberPlan, PlanRequest, SavedPlan
from stillin.plans.views import create_member_plan_view
from stillin.rules.calendar import Calendar
from stillin.rules.errors import RuleViolationError
from stillin.rules.preconditions import require_alive_member, require_known_team
from stillin.rules.state import Plan
from stillin.runtime import Context


def save_plan(context: Context, access: Access, gameweek: int, request: PlanRequest) -> SavedPlan:
    state = _load_for_writing(context, access, [gameweek])
    plan = _create_plan(access.calendar, gameweek, request)
    view = _write_plans(context, state, {gameweek: plan})
    week = next(each for each in view.items if each.gameweek == gameweek)
    return SavedPlan(
        gameweek=gameweek,
        team_id=plan.team_id,
        fixture_id=week.plan.fixture_id if week.plan else None,
        clashes=week.clashes,
        member_plan=view,
    )


def fill_empty_weeks(
    context: Context, access: Access, requests: list[GameweekPlanRequest]
) -> MemberPlan:
    state = _load_for_writing(context, access, [each.gameweek for each in requests])
    plans = {each.gameweek: _create_plan(access.calendar, each.gameweek, each) for each in requests}
    new_plans = {number: plan for number, plan in plans.items() if number not in state.plans}
    return _write_plans(context, state, new_plans)


def remove_plan(context: Context, access: Access, gameweek: int) -> MemberPlan:
    state = _load_for_writing(context, access, [gameweek])
    delete_rows(context.db, PlanRecord, [{"member_id": access.member.id, "gameweek": gameweek}])
    remaining = {number: plan for number, plan in state.plans.items() if number != gameweek}
    return create_member_plan_view(replace(state, plans=remaining))


def set_plan_fallback(context: Context, access: Access, is_enabled: bool) -> MemberPlan:
    state = load_plan_state(context, access)
    access.member.uses_plan_fallback = is_enabled
    return create_member_plan_view(state)


def _load_for_writing(context: Context, access: Access, gameweeks: Iterable[int]) -> PlanState:
    state = load_plan_state(context, access)
    require_alive_member(state.game, state.member)
    unlocked = list_unlocked_gameweeks(state.game, access.calendar, state.now)
    for number in sorted(set(gameweeks) - {gameweek.number for gameweek in unlocked}):
        if number not in access.calendar.gameweeks or number < state.game.start_gameweek:
            raise RuleViolationError("gameweek_not_open", f"The game has no gameweek {number}.")
        raise RuleViolationError("plan_locked", f"Gameweek {number} is locked.")
    return state


def _create_plan(calendar: Calendar, gameweek: int, request: PlanRequest) -> Plan:
    team_id, fixture_id = request.team_id, request.fixture_id
    require_known_team(calendar, team_id)
    fixtures = calendar.gameweeks[gameweek].fixtures_by_team_id.get(team_id, [])
    if fixture_id is not None and all(fixture.id != fixture_id for fixture in fixtures):
        message = f"Fixture {fixture_id} is not a fixture of team {team_id} in gameweek {gameweek}."
        raise RuleViolationError("fixture_unavailable", message)
    return Plan(team_id, fixture_id)


def _write_plans(context: Context, state: PlanState, plans: Mapping[int, Plan]) -> MemberPlan:
    rows = [
        {"member_id": state.member.id, "gameweek": gameweek, **asdict(plan)}
        for gameweek, plan in plans.items()
    ]
    upsert_rows(context.db, PlanRecord, rows)
    return create_member_plan_view(replace(state, plans={**state.plans, **plans}))
