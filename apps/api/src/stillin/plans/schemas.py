from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool, field_validator

from stillin.rules.plans import ClashKind
from stillin.web.schemas import BodyInteger, RequestSchema, ResponseSchema

DEFAULT_SUGGESTED_WEEK_COUNT = 5
MAX_WEEK_COUNT = 60


class PlanRequest(RequestSchema):
    team_id: BodyInteger
    fixture_id: BodyInteger | None = Field(
        default=None, description="For a team that plays twice. The default is the earliest."
    )


class GameweekPlanRequest(PlanRequest):
    gameweek: BodyInteger


class AcceptSuggestionRequest(RequestSchema):
    items: Annotated[list[GameweekPlanRequest], Field(min_length=1, max_length=MAX_WEEK_COUNT)]

    @field_validator("items")
    @classmethod
    def check_gameweeks_unique(cls, items: list[GameweekPlanRequest]) -> list[GameweekPlanRequest]:
        if len({item.gameweek for item in items}) < len(items):
            raise ValueError("items must not repeat a gameweek")
        return items


class PlanSettingsRequest(RequestSchema):
    uses_plan_fallback: StrictBool


class SuggestionQuery(RequestSchema):
    week_count: int = Field(
        default=DEFAULT_SUGGESTED_WEEK_COUNT,
        ge=1,
        le=MAX_WEEK_COUNT,
        description="The number of empty gameweeks to fill.",
    )


class PlanClash(ResponseSchema):
    kind: ClashKind
    other_gameweek: int | None = Field(
        description="Where the team is also planned (`duplicate`) or was picked (`used`)."
    )


class TeamChoice(ResponseSchema):
    team_id: int
    fixture_id: int | None = Field(
        description="The fixture that it applies to. Null if the team has no playable fixture."
    )


class PlannerWeek(ResponseSchema):
    gameweek: int
    lock_at: datetime
    is_playable: bool = Field(description="False if the gameweek has no playable fixture.")
    cycle_index: int = Field(description="The 20-team cycle, from 0, if the member survives to it.")
    pick: TeamChoice | None = Field(description="A saved pick, which takes precedence over `plan`.")
    plan: TeamChoice | None
    clashes: list[PlanClash] = Field(description="The clashes of `plan`.")


class PlannerUsedTeam(ResponseSchema):
    team_id: int
    gameweek: int


class PlannerTeamUse(PlannerUsedTeam):
    cycle_index: int
    clash_kind: ClashKind = Field(
        description="The clash of a plan for this team in another gameweek of the cycle."
    )


class MemberPlan(ResponseSchema):
    season_id: int
    can_plan: bool = Field(description="False unless the member is alive in a live game.")
    uses_plan_fallback: bool
    has_planned: bool = Field(description="Whether any plan is stored, locked gameweeks included.")
    cycle_index: int = Field(description="The cycle that `usedTeams` belongs to.")
    used_teams: list[PlannerUsedTeam] = Field(description="From this cycle's locked picks.")
    team_uses: list[PlannerTeamUse] = Field(description="The picks and plans that can clash.")
    items: list[PlannerWeek] = Field(description="Every unlocked gameweek. Empty unless `canPlan`.")


class SavedPlan(TeamChoice):
    gameweek: int
    clashes: list[PlanClash]
    member_plan: MemberPlan = Field(description="The whole plan: other weeks can gain clashes.")


class SuggestedWeek(PlannerWeek):
    is_suggested: bool = Field(description="False for a week that the member set, and for a bye.")
    survival_probability: float | None = Field(
        description="The chance that this week's team goes through. Null if it cannot be played."
    )
    cumulative_survival_probability: float | None = Field(
        description="The chance of being in after this week, with the member's remaining lives."
    )


class PlanSuggestion(ResponseSchema):
    items: list[SuggestedWeek] = Field(description="From the next lock to the last suggested week.")
    survival_probability: float | None = Field(
        description="The chance of surviving all `items`. Null if one of them cannot be played."
    )
