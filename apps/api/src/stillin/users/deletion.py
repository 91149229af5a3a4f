"""Account deletion (docs/rules.md, section 7)."""

from collections.abc import Sequence
from functools import partial

from sqlalchemy import delete, select, union
from sqlalchemy.orm import aliased

from stillin.auth.guard import create_unauthenticated_error
from stillin.auth.sessions import end_user_sessions
from stillin.auth.sign_in import delete_codes
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import advance_locked_games, change_game, select_locked_games
from stillin.notifications.models import NotificationRecord
from stillin.plans.models import PlanRecord
from stillin.rules.departure import remove_deleted_member
from stillin.rules.enums import GameState, MemberStatus, Role
from stillin.runtime import Context
from stillin.users.models import UserRecord
from stillin.users.redaction import redact_games


def delete_account(context: Context, user_id: str, email: str) -> None:
    # A sign-in locks its code before it refers to the user, so the reverse order would deadlock.
    delete_codes(context, email)
    # Sessions precede games, because a request locks its session's row before any game's.
    end_user_sessions(context, user_id)
    user, games = _lock_user_and_games(context, user_id)
    game_ids = [game.id for game in games]
    # Locks and settlements that are already due apply with the user's plans still in place.
    advance_locked_games(context, games)
    context.db.expire_all()

    members = context.db.scalars(select(MemberRecord).where(MemberRecord.user_id == user_id)).all()
    member_ids = [member.id for member in members]
    redact_games(context.db, user, game_ids, member_ids)
    context.db.execute(delete(PlanRecord).where(PlanRecord.member_id.in_(member_ids)))
    for member in members:
        _leave_game(context, member)

    # The inbox and the usage events follow by ON DELETE CASCADE.
    context.db.delete(user)
    context.db.flush()


def _lock_user_and_games(context: Context, user_id: str) -> tuple[UserRecord, Sequence[GameRecord]]:
    """Lock the games that can mention the user, and then the user, which stops further joins.

    Other writers lock a game before they refer to a user, so the reverse order would deadlock.
    If the user joins a game between the two steps, the locks are released and taken again.
    """
    rematch = aliased(GameRecord)
    # Notifications lead to the games that the user has left. A rematch inherits a game's name.
    select_game_ids = union(
        select(MemberRecord.game_id).where(MemberRecord.user_id == user_id),
        select(NotificationRecord.game_id).where(NotificationRecord.user_id == user_id),
        select(rematch.id)
        .join(GameRecord, GameRecord.rematch_game_id == rematch.id)
        .join(MemberRecord, MemberRecord.game_id == GameRecord.id)
        .where(MemberRecord.user_id == user_id)
        .correlate(None),
    )
    db = context.db
    while True:
        savepoint = db.begin_nested()
        games = db.scalars(select_locked_games().where(GameRecord.id.in_(select_game_ids))).all()
        user = db.get(UserRecord, user_id, with_for_update=True, populate_existing=True)
        if user is None:
            raise create_unauthenticated_error()
        if {game.id for game in games}.issuperset(db.scalars(select_game_ids)):
            savepoint.commit()
            return user, games
        savepoint.rollback()


def _leave_game(context: Context, member: MemberRecord) -> None:
    is_organiser = member.role is Role.ORGANISER
    successor = _find_successor(context, member) if is_organiser else None
    member.user_id = None
    member.organiser_note = None
    member.uses_plan_fallback = False
    member.allows_organiser_picks = False
    if successor is not None:
        member.role = Role.PLAYER
        # A unique index admits one organiser per game at any moment.
        context.db.flush()
        successor.role = Role.ORGANISER

    change = partial(
        remove_deleted_member,
        member_id=member.id,
        is_organiser=is_organiser,
        successor_id=successor.id if successor else None,
    )
    game = change_game(context, context.db.get_one(GameRecord, member.game_id), change)
    if game.state is GameState.OPEN:
        context.db.delete(member)


def _find_successor(context: Context, organiser: MemberRecord) -> MemberRecord | None:
    return context.db.scalar(
        select(MemberRecord)
        .where(
            MemberRecord.game_id == organiser.game_id,
            MemberRecord.id != organiser.id,
            MemberRecord.user_id.is_not(None),
            MemberRecord.status != MemberStatus.REMOVED,
        )
        .order_by(MemberRecord.join_sequence)
        .limit(1)
    )
