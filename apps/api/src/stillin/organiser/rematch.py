"""Play again: a new game with the rules and guests of one that is over (rule 6.8)."""

from dataclasses import asdict

from sqlalchemy import select

from stillin.db.base import generate_id
from stillin.db.bulk import insert_rows
from stillin.games.access import Access
from stillin.games.creation import create_game_record
from stillin.games.loading import get_rules
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.schemas import GameInput
from stillin.invites.service import get_invite_view, join_game
from stillin.organiser.access import lock_organiser_access
from stillin.organiser.actions import record_action
from stillin.organiser.schemas import RematchInput, RematchView
from stillin.rules.enums import LIVE_STATES, GameState, MemberStatus
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction, NoticeType
from stillin.rules.starting import JoinRefusal
from stillin.runtime import Context
from stillin.seasons.service import SELECT_CURRENT_SEASON


def find_rematch(context: Context, game: GameRecord) -> GameRecord | None:
    """Return the game's rematch, unless that was cancelled."""
    rematch = context.db.get(GameRecord, game.rematch_game_id) if game.rematch_game_id else None
    return None if rematch is None or rematch.state is GameState.CANCELLED else rematch


def get_rematch_view(context: Context, access: Access, user_id: str) -> RematchView:
    rematch = find_rematch(context, access.game)
    return RematchView(invite=get_invite_view(context, user_id, rematch) if rematch else None)


def create_rematch_game(context: Context, game_id: str, user_id: str, request: RematchInput) -> str:
    """Return the id of the game's rematch, which is created unless it exists."""
    # An import locks the season and then its games, so creation must use the same order.
    context.db.execute(SELECT_CURRENT_SEASON.with_for_update(read=True))
    access = lock_organiser_access(context, game_id, user_id)
    game, organiser = access.game, access.member
    if game.state in LIVE_STATES:
        raise RuleViolationError("game_not_over", f"The game is {game.state}.")
    if existing := find_rematch(context, game):
        return existing.id
    game_input = GameInput(
        name=request.name or game.name,
        join_deadline=request.join_deadline,
        start_gameweek=request.start_gameweek,
        is_organiser_playing=organiser.is_playing and organiser.status is not MemberStatus.REMOVED,
        **asdict(get_rules(game)),
    )
    rematch = create_game_record(context, user_id, game_input, is_deduplicated=False)
    _copy_guests(context, game.id, rematch.id)
    game.rematch_game_id = rematch.id
    record_action(
        context, access, AuditAction.REMATCH_CREATED, notice_type=NoticeType.REMATCH_INVITE
    )
    return rematch.id


def join_rematch_game(context: Context, access: Access, user_id: str) -> str:
    """Add the caller to the game's rematch, unless they are in it, and return its id."""
    rematch = find_rematch(context, access.game)
    if rematch is None:
        raise RuleViolationError("no_rematch", "The game has no rematch.")
    if get_invite_view(context, user_id, rematch).refusal is not JoinRefusal.ALREADY_MEMBER:
        join_game(context, user_id, rematch.id)
    return rematch.id


def _copy_guests(context: Context, old_game_id: str, new_game_id: str) -> None:
    names = context.db.scalars(
        select(MemberRecord.guest_name)
        .where(MemberRecord.game_id == old_game_id, MemberRecord.guest_name.is_not(None))
        .where(MemberRecord.status != MemberStatus.REMOVED)
        .order_by(MemberRecord.guest_name)
    )
    now = context.clock.now()
    rows = [
        {"id": generate_id(), "game_id": new_game_id, "guest_name": name, "joined_at": now}
        for name in names
    ]
    insert_rows(context.db, MemberRecord, rows)
