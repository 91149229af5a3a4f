from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StrictBool

from stillin.games.schemas import ExtraLives, GameName
from stillin.invites.schemas import InviteView
from stillin.picks.schemas import OwnPickView
from stillin.rules.enums import (
    Absence,
    AllOutRule,
    DrawRule,
    GameState,
    MemberStatus,
    NoPickRule,
    Outcome,
    PostponeRule,
)
from stillin.web.schemas import (
    MULTI_LINE,
    SINGLE_LINE,
    BodyInteger,
    DisplayName,
    Instant,
    RequestSchema,
    ResponseSchema,
)

Reason = Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
Note = Annotated[str, Field(max_length=500), MULTI_LINE]
MemberId = Annotated[str, Field(pattern="^[0-9a-f]{1,32}$")]
SettableStatus = Literal["alive", "eliminated", "removed"]
SettableOutcome = Literal["win", "draw", "loss", "postponed", "void"]


class MemberUpdate(RequestSchema):
    """Send `status` with `reason`, or `organiserNote`, or both."""

    status: SettableStatus | None = None
    reason: Reason | None = None
    organiser_note: Note | None = Field(None, description="Null or empty erases the note.")


class GameUpdate(RequestSchema):
    """An omitted or null field keeps its value."""

    name: GameName | None = None
    join_deadline: Instant | None = None
    start_gameweek: BodyInteger | None = None
    is_organiser_playing: StrictBool | None = None
    draw_rule: DrawRule | None = None
    no_pick_rule: NoPickRule | None = None
    postpone_rule: PostponeRule | None = None
    all_out_rule: AllOutRule | None = None
    extra_lives: ExtraLives | None = None


class JoinCodeReset(RequestSchema):
    join_code: str = Field(
        pattern="^[0-9A-Za-z]{6}$", description="The code to retire. Any other is a no-op."
    )


class ReasonInput(RequestSchema):
    reason: Reason


class CorrectionInput(RequestSchema):
    reason: Reason | None = None


class OverrideInput(ReasonInput):
    outcome: SettableOutcome = Field(description="`void` gives a bye.")
    team_id: BodyInteger | None = Field(None, description="The team that they should have had.")


class HandoverInput(RequestSchema):
    member_id: MemberId


class GuestInput(RequestSchema):
    display_name: DisplayName


class AnnouncementInput(RequestSchema):
    text: Annotated[str, Field(min_length=1, max_length=500), MULTI_LINE]


class OrganiserPicksInput(RequestSchema):
    is_allowed: StrictBool


class RematchInput(RequestSchema):
    join_deadline: Instant
    start_gameweek: BodyInteger | None = Field(None, description="Defaults to the next gameweek.")
    name: GameName | None = Field(None, description="Defaults to the old game's name.")


class RulingType(StrEnum):
    STATUS = "status"
    OVERRIDE = "override"
    CORRECTION = "correction"
    VOID_ROUND = "voidRound"
    SHARED_WIN = "sharedWin"
    CANCELLATION = "cancellation"


class RulingPreviewInput(RequestSchema):
    type: RulingType
    member_id: MemberId | None = Field(None, description="For `status` and `override`.")
    status: SettableStatus | None = Field(None, description="For `status`.")
    gameweek: BodyInteger | None = Field(
        None, description="For `override`, `correction` and `voidRound`."
    )
    outcome: SettableOutcome | None = Field(None, description="For `override`.")
    team_id: BodyInteger | None = Field(None, description="Optional, for `override`.")


class NamedMember(ResponseSchema):
    id: str
    display_name: str


class ConsequenceView(ResponseSchema):
    refusal: str | None = Field(description="The error code that the change would give.")
    has_changed: bool = False
    state: GameState = Field(description="The game's state after the change.")
    is_reopening: bool = False
    winners: list[NamedMember] = Field([], description="Empty unless the winners change.")
    members_out: list[NamedMember] = Field([])
    members_back_in: list[NamedMember] = Field([])
    bye_count: int = Field(0, description="Byes that a returning member gains.")
    status: MemberStatus | None = Field(None, description="Of `memberId`, after the change.")
    lives_left: int | None = Field(None, description="Of `memberId`, after the change.")
    affects_organiser: bool = False


class UnpickedMember(NamedMember):
    is_guest: bool
    is_reminded: bool
    can_remind: bool = Field(description="False for a guest, the organiser, and once reminded.")


class PickProgress(ResponseSchema):
    gameweek: int
    lock_at: datetime
    unpicked_members: list[UnpickedMember]


class ConsoleView(ResponseSchema):
    """What the organiser can do now. A refusal is the error code that the action would give."""

    can_edit: bool = Field(description="Also covers resetting the join code.")
    can_change_status: bool
    can_cancel: bool
    can_play_again: bool
    guest_refusal: str | None
    shared_win_refusal: str | None
    voidable_gameweek: int | None
    overridable_gameweeks: list[int]
    pending_correction_gameweeks: list[int]
    handover_member_ids: list[str]
    pick_progress: PickProgress | None = Field(description="Null while no picks are taken.")


class ClaimLinkView(ResponseSchema):
    token: str
    url: str = Field(description="The https page, which opens `app://claim/{token}`.")
    expires_at: datetime


class ClaimRefusal(StrEnum):
    """The values are the API's error codes."""

    CLAIM_USED = "claim_used"
    CLAIM_EXPIRED = "claim_expired"
    ALREADY_MEMBER = "already_member"
    MEMBER_REMOVED = "member_removed"


class ClaimView(ResponseSchema):
    game_name: str
    organiser_name: str
    guest_name: str | None = Field(description="Null once the entry has been claimed.")
    refusal: ClaimRefusal | None = Field(description="The error code that claiming would give.")
    game_id: str | None = Field(description="Set only for an existing member.")


class RecapEntry(NamedMember):
    """A member's result. With `isOutByOrganiser`, the pick is not why they went out."""

    team_id: int | None
    opponent_id: int | None
    goals_for: int | None
    goals_against: int | None
    outcome: Outcome | None
    absence: Absence | None
    is_overridden: bool
    is_out_by_organiser: bool


class PopularPick(ResponseSchema):
    team_id: int
    pick_count: int


class RecapView(ResponseSchema):
    game_name: str
    gameweek: int
    round_number: int
    is_all_out: bool
    player_count: int
    members_out: list[RecapEntry]
    lives_lost: list[RecapEntry]
    popular_pick: PopularPick | None = Field(description="A tie goes to the first team by name.")
    members_left: list[NamedMember] = Field(description="Those still in after this round.")
    winners: list[NamedMember] = Field(description="Empty unless this was the last round.")
    next_gameweek: int | None
    next_lock_at: datetime | None


class RematchView(ResponseSchema):
    invite: InviteView | None = Field(description="Null with no rematch, or a cancelled one.")


class MemberPickList(ResponseSchema):
    """The member's picks that the organiser may see, newest first."""

    items: list[OwnPickView]
