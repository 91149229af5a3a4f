"""Loads what the caller needs to pick, in one statement."""

from dataclasses import dataclass

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from stillin.games.access import require_playing
from stillin.games.access_row import SELECT_ACCESS_ROW, load_access_row
from stillin.games.loading import IS_SETTLED_TEAM, build_game
from stillin.games.models import MemberRecord
from stillin.picks.models import PickRecord
from stillin.picks.store import select_member_picks
from stillin.plans.models import PlanRecord
from stillin.rules.calendar import Calendar
from stillin.rules.state import Game, Member, Plan
from stillin.runtime import Context

IS_OWN_PICK = PickRecord.member_id == MemberRecord.id
EARLIER_TEAM_IDS = select(
    func.array_agg(aggregate_order_by(PickRecord.team_id, PickRecord.gameweek))
).where(IS_OWN_PICK, IS_SETTLED_TEAM)
SELECT_PICK_STATE = SELECT_ACCESS_ROW.add_columns(
    MemberRecord.is_playing,
    MemberRecord.status,
    MemberRecord.lives_lost,
    EARLIER_TEAM_IDS.label("earlier_team_ids"),
    select_member_picks(IS_OWN_PICK, PickRecord.verdict.is_(None)).label("picks"),
    PlanRecord.team_id.label("planned_team_id"),
    PlanRecord.fixture_id.label("planned_fixture_id"),
).outerjoin(
    PlanRecord,
    (PlanRecord.member_id == MemberRecord.id) & (PlanRecord.gameweek == bindparam("gameweek")),
)


@dataclass(frozen=True)
class PickState:
    # Has no rounds, and no member but `member`, whose `picks` are the unsettled ones.
    game: Game
    member: Member
    calendar: Calendar
    plan: Plan | None


def load_pick_state(context: Context, game_id: str, user_id: str, gameweek: int) -> PickState:
    """Load the user's part of the game as of now, with their plan for `gameweek`."""
    row, calendar = load_access_row(context, SELECT_PICK_STATE, game_id, user_id, gameweek)
    require_playing(row.is_playing)
    member = Member(
        row.member_id,
        row.status,
        row.lives_lost,
        earlier_team_ids=tuple(row.earlier_team_ids or ()),
        picks=row.picks,
    )
    plan = Plan(row.planned_team_id, row.planned_fixture_id) if row.planned_team_id else None
    return PickState(build_game(row, [member], []), member, calendar, plan)
