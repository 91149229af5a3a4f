"""Account deletion (docs/rules.md, section 7)."""

from collections.abc import Sequence
from functools import partial

from sqlalchemy import delete, select, union, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from stillin.auth.guard import create_unauthenticated_error
from stillin.auth.sessions import end_user_sessions
from stillin.auth.sign_in import delete_codes
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import advance_locked_games, change_games, select_locked_games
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
    _leave_games(context, members)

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


def _leave_games(context: Context, members: Sequence[MemberRecord]) -> None:
    db = context.db
    organised_game_ids = [each.game_id for each in members if each.role is Role.ORGANISER]
    successor_ids = _find_successor_ids(context, organised_game_ids)
    changes = {
        member.game_id: partial(
            remove_deleted_member,
            member_id=member.id,
            is_organiser=member.game_id in organised_game_ids,
            successor_id=successor_ids.get(member.game_id),
        )
        for member in members
    }
    is_leaving = MemberRecord.id.in_([member.id for member in members])
    db.execute(
        update(MemberRecord)
        .where(is_leaving)
        .values(
            user_id=None,
            organiser_note=None,
            uses_plan_fallback=False,
            allows_organiser_picks=False,
        )
    )
    # Two statements, because a unique index admits one organiser per game at any moment.
    for role, condition in (
        (Role.PLAYER, is_leaving & MemberRecord.game_id.in_(list(successor_ids))),
        (Role.ORGANISER, MemberRecord.id.in_(list(successor_ids.values()))),
    ):
        db.execute(update(MemberRecord).where(condition).values(role=role))

    records = db.scalars(select(GameRecord).where(GameRecord.id.in_(list(changes))))
    games = change_games(context, {record: changes[record.id] for record in records})
    open_game_ids = [game.id for game in games if game.state is GameState.OPEN]
    db.execute(delete(MemberRecord).where(is_leaving, MemberRecord.game_id.in_(open_game_ids)))


def _find_successor_ids(context: Context, game_ids: Sequence[str]) -> dict[str, str]:
    """Return, by game id, the member who takes over from the organiser."""
    rows = context.db.execute(
        select(MemberRecord.game_id, MemberRecord.id)
        .ext(distinct_on(MemberRecord.game_id))
        .where(
            MemberRecord.game_id.in_(game_ids),
            MemberRecord.role != Role.ORGANISER,
            MemberRecord.user_id.is_not(None),
            MemberRecord.status != MemberStatus.REMOVED,
        )
        .order_by(MemberRecord.game_id, MemberRecord.join_sequence)
    )
    return dict(rows.all())
