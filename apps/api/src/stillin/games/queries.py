"""SQL expressions about the game row of the enclosing statement."""

from sqlalchemy import ColumnElement, ScalarSelect, case, func, select
from sqlalchemy.orm import InstrumentedAttribute

from stillin.db.expressions import inline_enum
from stillin.games.models import GameRecord, MemberRecord, RoundRecord
from stillin.members.names import MEMBER_NAME
from stillin.picks.models import PickRecord
from stillin.rules.enums import GameState, MemberStatus, Outcome, Role
from stillin.users.models import UserRecord

IS_GAME_MEMBER = MemberRecord.game_id == GameRecord.id
IS_MEMBER_USER = UserRecord.id == MemberRecord.user_id

MEMBER_COUNTS = (
    select(
        func.count()
        .filter(MemberRecord.status != inline_enum(MemberStatus.REMOVED))
        .label("player_count"),
        func.count()
        .filter(
            MemberRecord.status.in_(
                [inline_enum(MemberStatus.ALIVE), inline_enum(MemberStatus.WINNER)]
            )
        )
        .label("alive_count"),
    )
    .where(IS_GAME_MEMBER, MemberRecord.is_playing)
    .correlate(GameRecord)
    .lateral("member_counts")
)

ORGANISER = (
    select(MemberRecord.user_id, MEMBER_NAME.label("name"), MemberRecord.is_playing)
    .outerjoin(UserRecord, IS_MEMBER_USER)
    .where(IS_GAME_MEMBER, MemberRecord.role == inline_enum(Role.ORGANISER))
    .correlate(GameRecord)
    .lateral("organiser")
)

ROUND_TOTALS = (
    select(
        func.count().filter(~RoundRecord.is_void).label("played_count"),
        func.min(RoundRecord.gameweek)
        .filter(RoundRecord.settled_at.is_(None))
        .label("first_unsettled_gameweek"),
        func.max(RoundRecord.gameweek).label("latest_gameweek"),
        func.max(RoundRecord.gameweek).filter(RoundRecord.is_void).label("latest_void_gameweek"),
        func.array_agg(RoundRecord.gameweek)
        .filter(RoundRecord.settled_at.is_(None))
        .label("unsettled_gameweeks"),
        func.array_agg(RoundRecord.gameweek)
        .filter(RoundRecord.has_pending_correction)
        .label("pending_correction_gameweeks"),
    )
    .where(RoundRecord.game_id == GameRecord.id)
    .correlate(GameRecord)
    .lateral("round_totals")
)

PICKED_COUNT: ScalarSelect[int] = (
    select(func.count())
    .where(PickRecord.game_id == GameRecord.id, PickRecord.gameweek == GameRecord.pick_gameweek)
    .where(PickRecord.outcome == inline_enum(Outcome.PENDING))
    .correlate(GameRecord)
    .scalar_subquery()
)


def select_winners(column: ColumnElement[str] | InstrumentedAttribute[str]) -> ColumnElement[str]:
    """Return an array of `column` over the winners, or NULL unless the game is finished."""
    winners = (
        select(column)
        .select_from(MemberRecord)
        .outerjoin(UserRecord, IS_MEMBER_USER)
        .where(IS_GAME_MEMBER, MemberRecord.status == inline_enum(MemberStatus.WINNER))
        .order_by(MemberRecord.join_sequence)
        .correlate(GameRecord)
    )
    return case(
        (GameRecord.state == inline_enum(GameState.FINISHED), func.array(winners.scalar_subquery()))
    )
