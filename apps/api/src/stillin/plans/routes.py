"""Every call reads or writes the caller's own plan only (rule 2.5)."""

from stillin.auth.guard import get_user_id
from stillin.games.access import get_access, lock_access
from stillin.plans.loading import load_plan_state
from stillin.plans.schemas import (
    AcceptSuggestionRequest,
    MemberPlan,
    PlanRequest,
    PlanSettingsRequest,
    PlanSuggestion,
    SavedPlan,
    SuggestionQuery,
)
from stillin.plans.service import fill_empty_weeks, remove_plan, save_plan, set_plan_fallback
from stillin.plans.suggestion import build_suggestion
from stillin.plans.views import create_member_plan_view
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("plans", __name__)


@blueprint.get("/games/<id:game_id>/plans")
@blueprint.output_model(MemberPlan)
def get_member_plan(game_id: str) -> MemberPlan:
    """Get the caller's plan for every unlocked gameweek, with its clashes."""
    context = get_context()
    access = get_access(context, game_id, get_user_id())
    return create_member_plan_view(load_plan_state(context, access))


@blueprint.patch("/games/<id:game_id>/plans")
@blueprint.input(PlanSettingsRequest, arg_name="body")
@blueprint.output_model(MemberPlan)
def update_plan_settings(game_id: str, body: PlanSettingsRequest) -> MemberPlan:
    """Set whether the plan stands in for a missing pick at the lock."""
    context = get_context()
    access = lock_access(context, game_id, get_user_id())
    return set_plan_fallback(context, access, body.uses_plan_fallback)


@blueprint.put("/games/<id:game_id>/plans/<int:gameweek>")
@blueprint.input(PlanRequest, arg_name="body")
@blueprint.output_model(SavedPlan)
def put_plan(game_id: str, gameweek: int, body: PlanRequest) -> SavedPlan:
    """Plan a team for an unlocked gameweek. A clash is reported and does not prevent saving."""
    context = get_context()
    return save_plan(context, lock_access(context, game_id, get_user_id()), gameweek, body)


@blueprint.delete("/games/<id:game_id>/plans/<int:gameweek>")
@blueprint.output_model(MemberPlan)
def delete_plan(game_id: str, gameweek: int) -> MemberPlan:
    """Clear the plan for an unlocked gameweek."""
    context = get_context()
    return remove_plan(context, lock_access(context, game_id, get_user_id()), gameweek)


@blueprint.get("/games/<id:game_id>/plans/suggestion")
@blueprint.input(SuggestionQuery, location="query")
@blueprint.output_model(PlanSuggestion)
def get_plan_suggestion(game_id: str, query_data: SuggestionQuery) -> PlanSuggestion:
    """Propose the safest eligible team for each of the next empty gameweeks. Nothing is saved."""
    context = get_context()
    access = get_access(context, game_id, get_user_id())
    return build_suggestion(context, access, query_data.week_count)


@blueprint.post("/games/<id:game_id>/plans/suggestion/accept")
@blueprint.input(AcceptSuggestionRequest, arg_name="body")
@blueprint.output_model(MemberPlan)
def accept_plan_suggestion(game_id: str, body: AcceptSuggestionRequest) -> MemberPlan:
    """Save suggested weeks, all or none. A gameweek that already has a plan keeps it."""
    context = get_context()
    return fill_empty_weeks(context, lock_access(context, game_id, get_user_id()), body.items)
