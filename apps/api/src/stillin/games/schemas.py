from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from stillin.picks.schemas import OwnPickView
from stillin.rounds.schemas import RoundState
from stillin.rules.enums import (
    AllOutRule,
    DrawRule,
    EndReason,
    GameState,
    MemberStatus,
    NoPickRule,
    PostponeRule,
    Role,
)
from stillin.rules.state import MAX_EXTRA_LIVES, Rules
from stillin.web.schemas import SINGLE_LINE, BodyInteger, Instant, RequestSchema, ResponseSchema

GameName = Annotated[str, Field(min_length=3, max_length=40), SINGLE_LINE]
ExtraLives = Annotated[int, Field(strict=True, ge=0, le=MAX_EXTRA_LIVES)]

DEFAULT_RULES = Rules()


class GameInput(RequestSchema):
    name: GameName
    join_deadline: Instant
    start_gameweek: BodyInteger | None = Field(None, description="Defaults to the next gameweek.")
    is_organiser_playing: StrictBool = True
    draw_rule: DrawRule = DEFAULT_RULES.draw_rule
    no_pick_rule: NoPickRule = DEFAULT_RULES.no_pick_rule
    postpone_rule: PostponeRule = DEFAULT_RULES.postpone_rule
    all_out_rule: AllOutRule = DEFAULT_RULES.all_out_rule
    extra_lives: ExtraLives = DEFAULT_RULES.extra_lives


class GameBasics(ResponseSchema):
    """What both a member and the holder of an invite can see."""

    name: str
    state: GameState
    join_deadline: datetime
    start_gameweek: int = Field(description="Provisional while the game is open.")
    draw_rule: DrawRule
    no_pick_rule: NoPickRule
    postpone_rule: PostponeRule
    all_out_rule: AllOutRule
    extra_lives: int
    organiser_name: str
    player_count: int = Field(description="Playing members who are not removed.")


class MembershipView(ResponseSchema):
    member_id: str
    role: Role
    is_playing: bool
    status: MemberStatus
    status_reason: str | None = Field(description="Given with the organiser's last status change.")
    is_out_by_organiser: bool
    eliminated_gameweek: int | None
    elimination_pick: OwnPickView | None
    lives_left: int
    uses_plan_fallback: bool
    allows_organiser_picks: bool


class NextRoundView(ResponseSchema):
    gameweek: int
    round_number: int
    lock_at: datetime
    previous_lock_at: datetime | None
    picked_count: int
    my_pick: OwnPickView | None


class LatestRoundView(ResponseSchema):
    gameweek: int
    round_number: int
    state: RoundState
    is_overdue: bool
    my_pick: OwnPickView | None


class RepickView(ResponseSchema):
    gameweek: int
    closes_at: datetime
    has_repicked: bool
    my_pick: OwnPickView


class GameView(GameBasics):
    id: str
    season_id: int
    is_sample_season: bool
    join_code: str | None = Field(description="Null for a removed member.")
    created_at: datetime
    organiser_id: str | None
    is_organiser_playing: bool
    alive_count: int = Field(description="Includes winners.")
    end_reason: EndReason | None
    end_note: str | None
    winner_ids: list[str]
    winner_names: list[str]
    announcement: str | None
    announced_at: datetime | None
    rematch_game_id: str | None
    me: MembershipView
    next_round: NextRoundView | None = Field(description="The round that picks are taken for.")
    latest_round: LatestRoundView | None = Field(description="The round that locked last.")
    repick: RepickView | None = Field(description="The caller's open repick window.")
    unsettled_gameweeks: list[int]
    pending_correction_gameweeks: list[int]


class GameList(ResponseSchema):
    """The caller's games, newest first."""

    items: list[GameView]
