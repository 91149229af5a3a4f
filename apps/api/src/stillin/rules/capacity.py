"""Who the organiser can add to a game, and until when (rule 6.5)."""

from stillin.rules.calendar import Calendar
from stillin.rules.enums import MemberStatus
from stillin.rules.errors import RuleViolationError
from stillin.rules.preconditions import require_live_game
from stillin.rules.state import MAX_PLAYER_COUNT, Game


def require_capacity(game: Game) -> None:
    player_count = sum(member.status is not MemberStatus.REMOVED for member in game.members)
    if player_count >= MAX_PLAYER_COUNT:
        raise RuleViolationError("game_full", f"The game has {MAX_PLAYER_COUNT} players.")


def require_guests_allowed(game: Game, calendar: Calendar) -> None:
    require_live_game(game)
    playable = calendar.list_playable_from(game.start_gameweek)
    if playable and playable[0].number < game.next_gameweek:
        raise RuleViolationError("first_round_locked", "The game's first round has locked.")
    require_capacity(game)
