from datetime import datetime

from pydantic import Field

from stillin.rules.enums import Absence, Ineligibility, Outcome, PickSource, Verdict
from stillin.seasons.schemas import FixtureView
from stillin.web.schemas import BodyInteger, RequestSchema, ResponseSchema


class PickInput(RequestSchema):
    team_id: BodyInteger
    fixture_id: BodyInteger | None = Field(None, description="Defaults to the earliest fixture.")


class PickView(ResponseSchema):
    """A member's part in a round: a team, or an `absence` with no team."""

    id: str
    member_id: str
    gameweek: int
    team_id: int | None
    fixture_id: int | None
    source: PickSource | None
    absence: Absence | None
    outcome: Outcome | None
    verdict: Verdict | None = Field(description="Set at settlement.")
    provisional_outcome: Outcome | None = Field(description="As it stands, until settlement.")
    provisional_verdict: Verdict | None = Field(description="As it stands, once it is known.")
    locked_at: datetime | None
    repick_closes_at: datetime | None = Field(description="Set while a repick window is open.")
    is_entered_by_organiser: bool
    is_overridden: bool
    is_reinstated: bool = Field(description="The organiser undid the elimination.")


class OwnPickView(PickView):
    fixture: FixtureView | None


class TeamOptionView(ResponseSchema):
    team_id: int
    ineligibility: Ineligibility | None = Field(description="Null if the team can be picked.")
    fixtures: list[FixtureView] = Field(
        description="The fixtures to choose from or, for an ineligible team, all that it has."
    )


class TeamOptionList(ResponseSchema):
    items: list[TeamOptionView]
    closes_at: datetime
    is_repick: bool
    planned_team_id: int | None
    planned_fixture_id: int | None
