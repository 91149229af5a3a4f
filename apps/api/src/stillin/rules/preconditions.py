"""The refusals that several actions share."""

from stillin.rules.calendar import Calendar
from stillin.rules.errors import RuleViolationError
from stillin.rules.state import Game, Member


def require_live_game(game: Game) -> None:
    if not game.is_live:
        raise RuleViolationError("game_over", f"The game is {game.state}.")


def require_alive_member(game: Game, member: Member) -> None:
    require_live_game(game)
    if not member.is_alive:
        raise RuleViolationError("member_not_alive", f"The member is {member.status}.")


def require_known_team(calendar: Calendar, team_id: int) -> None:
    if all(team.id != team_id for team in calendar.teams):
        raise RuleViolationError("unknown_team", f"No team has teamId {team_id}.", "teamId")
