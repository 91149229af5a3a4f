from datetime import datetime

from pydantic import Field

from stillin.rules.enums import MemberStatus, Role
from stillin.web.schemas import ResponseSchema


class MemberView(ResponseSchema):
    id: str
    user_id: str | None
    display_name: str
    role: Role
    status: MemberStatus
    eliminated_gameweek: int | None
    joined_at: datetime
    lives_left: int
    is_guest: bool
    allows_organiser_picks: bool
    has_picked: bool = Field(description="For the gameweek that picks are taken for.")
    needs_repick: bool
    team_ids: list[int] = Field(description="The counted picks that everyone can see, in order.")
    organiser_note: str | None = Field(description="Null for everyone but the organiser.")


class MemberList(ResponseSchema):
    """The playing members. An organiser who does not play is not listed."""

    items: list[MemberView]
