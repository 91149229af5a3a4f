from collections.abc import Mapping

from stillin.forecast.model import Forecast
from stillin.games.access import Access
from stillin.insights.cache import get_insights
from stillin.plans.loading import load_plan_state
from stillin.plans.schemas import PlanSuggestion, SuggestedWeek
from stillin.plans.views import list_week_views
from stillin.rules.calendar import Calendar
from stillin.rules.enums import DrawRule
from stillin.rules.plans import (
    Candidate,
    SurvivalProbabilities,
    accumulate_survival,
    compute_match_survival,
    get_week_survival,
    project_weeks,
    suggest_plan,
)
from stillin.rules.preconditions import require_alive_member
from stillin.runtime import Context


def build_suggestion(context: Context, access: Access, week_count: int) -> PlanSuggestion:
    state = load_plan_state(context, access)
    require_alive_member(state.game, state.member)
    rules, calendar = state.game.rules, access.calendar
    forecasts = get_insights(context, calendar.season_id).forecasts
    probabilities = _compute_survival_probabilities(calendar, forecasts, rules.draw_rule)

    planner = suggest_plan(state.create_planner(), probabilities, week_count)
    suggested_numbers = {
        week.gameweek for week in planner.weeks if week.planned and week.gameweek not in state.plans
    }
    projection = project_weeks(planner)
    week_probabilities = [get_week_survival(each, probabilities) for each in projection]
    spare_life_count = rules.extra_lives - state.member.lives_lost
    items = [
        SuggestedWeek(
            **dict(view),
            is_suggested=view.gameweek in suggested_numbers,
            survival_probability=probability,
            cumulative_survival_probability=cumulative_probability,
        )
        for view, probability, cumulative_probability in zip(
            list_week_views(planner, projection, calendar),
            week_probabilities,
            accumulate_survival(week_probabilities, spare_life_count),
            strict=True,
        )
        if not suggested_numbers or view.gameweek <= max(suggested_numbers)
    ]
    return PlanSuggestion(
        items=items,
        survival_probability=items[-1].cumulative_survival_probability if items else None,
    )


def _compute_survival_probabilities(
    calendar: Calendar, forecasts: Mapping[int, Forecast], draw_rule: DrawRule
) -> SurvivalProbabilities:
    return {
        Candidate(team_id, fixture.id): compute_match_survival(
            win_probability, forecast.draw_probability, draw_rule
        )
        for gameweek in calendar.gameweeks.values()
        for fixture in gameweek.fixtures
        if (forecast := forecasts.get(fixture.id))
        for team_id, win_probability in (
            (fixture.home_team_id, forecast.home_win_probability),
            (fixture.away_team_id, forecast.away_win_probability),
        )
    }
