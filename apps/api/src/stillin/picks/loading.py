"""Loads what the caller needs to pick, in one statement and without ORM objects.

Everyone picks in the same few minutes, so this is the server's busiest read.
"""

from dataclasses import dataclass

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from stillin.games.access import create_game_not_found_error, get_access, require_playing
from stillin.games.loading import GAME_COLUMNS, IS_SETTLED_TEAM, build_game
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import is_due
from stillin.picks.models import PickRecord
from stillin.picks.store import select_member_picks
from stillin.plans.models import PlanRecord
from stillin.rules.calendar import Calendar
from stillin.rules.state import Game, Member, Plan
from stillin.runtime import Context
from stillin.seasons.models import SeasonRecord

IS_OWN_PICK = PickRecord.member_id == MemberRecord.id
EARLIER_TEAM_IDS = select(
    func.array_agg(aggregate_order_by(PickRecord.team_id, PickRecord.gameweek))
).where(IS_OWN_PICK, IS_SETTLED_TEAM)
SELECT_PICKER = (
    select(
        *GAME_COLUMNS,
        GameRecord.season_id,
        SeasonRecord.revision,
        MemberRecord.id.label("member_id"),
        MemberRecord.status,
        MemberRecord.lives_lost,
        EARLIER_TEAM_IDS.label("earlier_team_ids"),
        select_member_picks(IS_OWN_PICK, PickRecord.verdict.is_(None)).label("picks"),
        PlanRecord.team_id.label("planned_team_id"),
        PlanRecord.fixture_id.label("planned_fixture_id"),
    )
    .select_from(GameRecord)
    .join(MemberRecord, MemberRecord.game_id == GameRecord.id)
    .join(SeasonRecord, SeasonRecord.id == GameRecord.season_id)
    .outerjoin(
        PlanRecord,
        (PlanRecord.member_id == MemberRecord.id) & (PlanRecord.gameweek == bindparam("gameweek")),
    )
    .where(GameRecord.id == bindparam("game_id"), MemberRecord.user_id == bindparam("user_id"))
    .where(MemberRecord.has_access, MemberRecord.is_playing)
)


@dataclass(frozen=True)
class Picker:
    # Has no rounds, and no member but `member`, whose `picks` are the unsettled ones.
    game: Game
    member: Member
    calendar: Calendar
    plan: Plan | None


def load_picker(context: Context, game_id: str, user_id: str, gameweek: int) -> Picker:
    """Load the user's part of the game as of now, with their plan for `gameweek`."""
    connection = context.db.connection()
    parameters = {"game_id": game_id, "user_id": user_id, "gameweek": gameweek}
    row = connection.execute(SELECT_PICKER, parameters).first()
    if row is None or is_due(context, row):
        # Raises the reason for the missing row, or advances the game.
        require_playing(get_access(context, game_id, user_id))
        row = connection.execute(SELECT_PICKER, parameters).first()
    if row is None:
        raise create_game_not_found_error()
    return _create_picker(context, row)


def _create_picker(context: Context, row: Row[*tuple[object, ...]]) -> Picker:
    member = Member(
        row.member_id,
        row.status,
        row.lives_lost,
        earlier_team_ids=tuple(row.earlier_team_ids or ()),
        picks=row.picks,
    )
    return Picker(
        build_game(row, [member], []),
        member,
        context.calendars.get_calendar(context.db, row.season_id, row.revision),
        Plan(row.planned_team_id, row.planned_fixture_id) if row.planned_team_id else None,
    )
