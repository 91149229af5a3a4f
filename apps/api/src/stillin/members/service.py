from sqlalchemy import Integer, bindparam, delete, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from stillin.db.expressions import inline_enum
from stillin.games.access import Access
from stillin.games.models import MemberRecord
from stillin.members.names import MEMBER_NAME
from stillin.members.schemas import MemberList, MemberView
from stillin.picks.models import PickRecord
from stillin.realtime.events import GameEvent, publish_game_events, publish_member_removal
from stillin.rules.enums import GameState, Outcome
from stillin.rules.errors import RuleViolationError
from stillin.runtime import Context
from stillin.users.models import UserRecord

IS_VISIBLE = PickRecord.locked_at.is_not(None) & (
    PickRecord.repick_closes_at.is_(None) | PickRecord.is_postponed
)
IS_AWAITING_REPICK = PickRecord.is_postponed & PickRecord.repick_closes_at.is_not(None)
# One scan of the game's counted picks, with a row for each member who has any.
PICK_TOTALS = (
    select(
        PickRecord.member_id,
        func.bool_or(PickRecord.gameweek == bindparam("pick_gameweek")).label("has_picked"),
        func.bool_or(IS_AWAITING_REPICK).label("needs_repick"),
        func.array_agg(aggregate_order_by(PickRecord.team_id, PickRecord.gameweek))
        .filter(IS_VISIBLE)
        .label("team_ids"),
    )
    .where(PickRecord.game_id == bindparam("game_id"), PickRecord.team_id.is_not(None))
    .where(PickRecord.outcome != inline_enum(Outcome.VOID))
    .group_by(PickRecord.member_id)
    .subquery()
)
SELECT_MEMBERS = (
    select(
        MemberRecord.id,
        MemberRecord.user_id,
        MEMBER_NAME.label("display_name"),
        MemberRecord.role,
        MemberRecord.status,
        MemberRecord.eliminated_gameweek,
        MemberRecord.joined_at,
        (bindparam("extra_lives", type_=Integer) - MemberRecord.lives_lost).label("lives_left"),
        MemberRecord.guest_name.is_not(None).label("is_guest"),
        MemberRecord.allows_organiser_picks,
        PICK_TOTALS.c.has_picked.is_(True).label("has_picked"),
        PICK_TOTALS.c.needs_repick.is_(True).label("needs_repick"),
        func.coalesce(PICK_TOTALS.c.team_ids, literal_column("'{}'")).label("team_ids"),
        MemberRecord.organiser_note,
    )
    .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
    .outerjoin(PICK_TOTALS, PICK_TOTALS.c.member_id == MemberRecord.id)
    .where(MemberRecord.game_id == bindparam("game_id"), MemberRecord.is_playing)
    .order_by(MemberRecord.join_sequence)
)


def get_member_list(context: Context, access: Access) -> MemberList:
    game = access.game
    rows = context.db.execute(
        SELECT_MEMBERS,
        {"game_id": game.id, "pick_gameweek": game.pick_gameweek, "extra_lives": game.extra_lives},
    )
    hidden = {} if access.is_organiser else {"organiser_note": None}
    return MemberList.model_validate({"items": [{**row, **hidden} for row in rows.mappings()]})


def get_member_view(context: Context, access: Access, member_id: str) -> MemberView:
    return next(each for each in get_member_list(context, access).items if each.id == member_id)


def leave_open_game(context: Context, access: Access, user_id: str) -> None:
    if access.game.state is not GameState.OPEN:
        raise RuleViolationError("game_not_open", "A member can leave only an open game.")
    if access.is_organiser:
        message = "The organiser must hand the game over or cancel it."
        raise RuleViolationError("organiser_cannot_leave", message)
    context.db.execute(delete(MemberRecord).where(MemberRecord.id == access.member.id))
    publish_member_removal(context.db, access.game.id, user_id)
    publish_game_events(context.db, [(GameEvent.GAME_STATE, access.game.id)])
