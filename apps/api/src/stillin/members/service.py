from sqlalchemy import Integer, bindparam, delete, exists, func, or_, select

from stillin.games.access import Access
from stillin.games.models import MemberRecord
from stillin.members.names import MEMBER_NAME
from stillin.members.schemas import MemberList
from stillin.picks.models import PickRecord
from stillin.realtime.events import GameEvent, publish_game_events, publish_member_removal
from stillin.rules.enums import GameState, Outcome
from stillin.rules.errors import RuleViolationError
from stillin.runtime import Context
from stillin.users.models import UserRecord

IS_COUNTED_PICK = (
    (PickRecord.member_id == MemberRecord.id)
    & PickRecord.team_id.is_not(None)
    & (PickRecord.outcome != Outcome.VOID)
)
VISIBLE_TEAM_IDS = func.array(
    select(PickRecord.team_id)
    .where(IS_COUNTED_PICK, PickRecord.locked_at.is_not(None))
    .where(or_(PickRecord.repick_closes_at.is_(None), PickRecord.is_postponed))
    .order_by(PickRecord.gameweek)
    .scalar_subquery()
)
HAS_PICKED = exists().where(IS_COUNTED_PICK, PickRecord.gameweek == bindparam("pick_gameweek"))
NEEDS_REPICK = exists().where(
    IS_COUNTED_PICK, PickRecord.is_postponed, PickRecord.repick_closes_at.is_not(None)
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
        HAS_PICKED.label("has_picked"),
        NEEDS_REPICK.label("needs_repick"),
        VISIBLE_TEAM_IDS.label("team_ids"),
        MemberRecord.organiser_note,
    )
    .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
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


def leave_open_game(context: Context, access: Access, user_id: str) -> None:
    if access.game.state is not GameState.OPEN:
        raise RuleViolationError("game_not_open", "A member can leave only an open game.")
    if access.is_organiser:
        message = "The organiser must hand the game over or cancel it."
        raise RuleViolationError("organiser_cannot_leave", message)
    context.db.execute(delete(MemberRecord).where(MemberRecord.id == access.member.id))
    publish_member_removal(context.db, access.game.id, user_id)
    publish_game_events(context.db, [(GameEvent.GAME_STATE, access.game.id)])
