"""Scheduling, joining and starting a game (rules 1.1, 1.4 and 1.6)."""

from dataclasses import replace
from datetime import datetime
from enum import StrEnum

from stillin.rules.calendar import Calendar
from stillin.rules.ending import cancel_game
from stillin.rules.enums import EndReason, GameState, MemberStatus
from stillin.rules.errors import RuleViolationError
from stillin.rules.state import MAX_PLAYER_COUNT, MIN_PLAYER_COUNT, Game


class JoinRefusal(StrEnum):
    """The values are the API's error codes."""

    ALREADY_MEMBER = "already_member"
    MEMBER_REMOVED = "member_removed"
    GAME_CANCELLED = "game_cancelled"
    DEADLINE_PASSED = "deadline_passed"
    GAME_FULL = "game_full"


def choose_first_gameweek(
    calendar: Calendar, now: datetime, join_deadline: datetime, requested_number: int | None
) -> int:
    """Return the gameweek that a game is created for, or raise if the deadline does not fit it."""
    upcoming = [gameweek for gameweek in calendar.list_playable_from(0) if gameweek.lock_at > now]
    if not upcoming:
        raise RuleViolationError("no_gameweek_ahead", "The season has no unlocked gameweek.")
    numbers = [gameweek.number for gameweek in upcoming]
    if requested_number is not None and requested_number not in numbers:
        message = f"startGameweek {requested_number} is not an unlocked gameweek with fixtures."
        raise RuleViolationError("start_gameweek_unavailable", message, "startGameweek")
    index = 0 if requested_number is None else numbers.index(requested_number)
    gameweek = upcoming[index]

    if join_deadline <= now:
        message = "joinDeadline must be in the future."
        raise RuleViolationError("deadline_in_past", message, "joinDeadline")
    if join_deadline >= gameweek.lock_at:
        message = f"joinDeadline must be before the lock of gameweek {gameweek.number}."
        raise RuleViolationError("deadline_after_lock", message, "joinDeadline")
    if index > 0 and join_deadline < upcoming[index - 1].lock_at:
        message = f"joinDeadline must not be before the lock of gameweek {numbers[index - 1]}."
        raise RuleViolationError("deadline_before_previous_lock", message, "joinDeadline")
    return gameweek.number


def find_join_refusal(
    state: GameState,
    has_deadline_passed: bool,
    player_count: int,
    existing_status: MemberStatus | None,
) -> JoinRefusal | None:
    """Return why a user cannot join. `existing_status` is that of their own membership."""
    if existing_status is MemberStatus.REMOVED:
        return JoinRefusal.MEMBER_REMOVED
    if existing_status is not None:
        return JoinRefusal.ALREADY_MEMBER
    if has_deadline_passed:
        return JoinRefusal.DEADLINE_PASSED
    if state is not GameState.OPEN:
        return JoinRefusal.GAME_CANCELLED
    return JoinRefusal.GAME_FULL if player_count >= MAX_PLAYER_COUNT else None


def update_open_game(game: Game, calendar: Calendar, now: datetime) -> Game:
    """Follow the locks to the start gameweek, and start or cancel the game at its deadline."""
    candidates = calendar.list_gameweeks_from(game.earliest_gameweek)
    first = next((each for each in candidates if each.lock_at > game.join_deadline), None)
    if first is None or calendar.is_superseded:
        return cancel_game(game, EndReason.SEASON_END)
    game = replace(game, start_gameweek=first.number, next_gameweek=first.number)
    if now < game.join_deadline:
        return game
    if len(game.list_member_ids(MemberStatus.ALIVE)) < MIN_PLAYER_COUNT:
        return cancel_game(game, EndReason.TOO_FEW_PLAYERS)
    return replace(game, state=GameState.ACTIVE)
