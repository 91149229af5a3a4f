from datetime import datetime
from enum import StrEnum

from pydantic import Field

from stillin.picks.schemas import OwnPickView, PickView
from stillin.rules.enums import Outcome
from stillin.seasons.schemas import FixtureView
from stillin.web.schemas import ResponseSchema


class RoundState(StrEnum):
    OPEN = "open"
    LOCKED = "locked"
    SETTLED = "settled"
    VOID = "void"


class RoundSummary(ResponseSchema):
    gameweek: int
    state: RoundState
    locked_at: datetime
    entered_count: int
    out_count: int = Field(description="Excludes members whom the organiser put back in.")
    is_all_out: bool
    is_overdue: bool
    has_pending_correction: bool
    my_pick: OwnPickView | None


class RoundList(ResponseSchema):
    """The rounds that have locked, newest first."""

    items: list[RoundSummary]


class RoundPickView(PickView):
    display_name: str
    is_replaced: bool = Field(description="A void pick that another entry supersedes.")
    corrected_outcome: Outcome | None = Field(
        description="The outcome if the organiser applies the round's pending correction."
    )


class RoundView(ResponseSchema):
    gameweek: int
    state: RoundState
    lock_at: datetime
    is_all_out: bool
    is_overdue: bool
    has_pending_correction: bool
    fixtures: list[FixtureView]
    picks: list[RoundPickView] = Field(description="The picks of a team that the caller may see.")
    absences: list[RoundPickView] = Field(description="Byes and missed picks.")
    hidden_member_ids: list[str] = Field(description="Members whose pick the caller may not see.")
