"""The organiser's changes to the game itself: its set-up, join code and announcement."""

from datetime import timedelta

from sqlalchemy import delete

from stillin.games.access import Access
from stillin.games.creation import generate_join_code
from stillin.games.loading import load_game_without_picks
from stillin.games.progress import change_game
from stillin.organiser.actions import record_action
from stillin.organiser.schemas import GameUpdate
from stillin.picks.models import PickRecord
from stillin.plans.models import PlanRecord
from stillin.rate_limits.limiter import Counter, Limit, check_limits, record_hits
from stillin.rules.capacity import require_capacity
from stillin.rules.enums import GameState, MemberStatus
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction, Details, NoticeType
from stillin.rules.starting import choose_first_gameweek
from stillin.runtime import Context

# Each edit and each announcement is mailed to up to 100 members.
BROADCASTS_PER_GAME = Limit("organiser_broadcasts_per_game", 20, timedelta(hours=1))


def save_game_update(context: Context, access: Access, update: GameUpdate) -> None:
    game = access.game
    _require_open(access)
    changes = {
        name: value
        for name, value in update.model_dump(exclude_none=True).items()
        if value != _get_setting(access, name)
    }
    if not changes:
        return
    _count_broadcast(context, access)
    if changes.keys() & {"join_deadline", "start_gameweek"}:
        game.earliest_gameweek = choose_first_gameweek(
            access.calendar,
            context.clock.now(),
            update.join_deadline or game.join_deadline,
            update.start_gameweek or game.start_gameweek,
        )
    if "is_organiser_playing" in changes:
        _toggle_organiser_playing(context, access)
    # The rules derive `start_gameweek` from `earliest_gameweek` and the deadline.
    for name in changes.keys() - {"start_gameweek", "is_organiser_playing"}:
        setattr(game, name, changes[name])
    details = Details(changed_fields=tuple(changes))
    record_action(
        context, access, AuditAction.GAME_EDITED, details, notice_type=NoticeType.GAME_EDITED
    )
    # The records already hold the change. The rules then move the start and void its picks.
    change_game(context, game, lambda edited, _calendar, _now: edited)


def replace_join_code(context: Context, access: Access, retired_code: str) -> None:
    _require_open(access)
    if access.game.join_code == retired_code:
        access.game.join_code = generate_join_code(context)
        record_action(context, access, AuditAction.JOIN_CODE_RESET)


def save_announcement(context: Context, access: Access, text: str | None) -> None:
    """Post `text` and notify the members, or take the announcement down if it is None."""
    if text == access.game.announcement:
        return
    if text:
        _count_broadcast(context, access)
    access.game.announcement = text
    access.game.announced_at = context.clock.now() if text else None
    record_action(
        context,
        access,
        AuditAction.ANNOUNCEMENT_CHANGED,
        Details(text=text),
        notice_type=NoticeType.ANNOUNCEMENT if text else None,
    )


def _get_setting(access: Access, name: str) -> object:
    if name == "is_organiser_playing":
        return access.member.is_playing
    return getattr(access.game, name)


def _toggle_organiser_playing(context: Context, access: Access) -> None:
    member = access.member
    if member.is_playing:
        context.db.execute(delete(PickRecord).where(PickRecord.member_id == member.id))
        context.db.execute(delete(PlanRecord).where(PlanRecord.member_id == member.id))
    else:
        require_capacity(load_game_without_picks(context.db, access.game))
    member.is_playing = not member.is_playing
    member.status, member.status_reason = MemberStatus.ALIVE, None


def _count_broadcast(context: Context, access: Access) -> None:
    counters = [Counter(BROADCASTS_PER_GAME, access.game.id)]
    check_limits(context, counters)
    record_hits(context, counters)


def _require_open(access: Access) -> None:
    if access.game.state is not GameState.OPEN:
        raise RuleViolationError("game_not_open", f"The game is {access.game.state}.")
