"""Picks that the organiser enters for a member (rule 6.5)."""

from stillin.rules.errors import RuleViolationError
from stillin.rules.state import Member


def require_no_hidden_pick(member: Member, gameweek: int) -> None:
    """Refuse if the member's options for `gameweek` would depend on a pick that only they see.

    Call this before anything that reads the hidden team or its kickoff.
    """
    for number, pick in member.picks.items():
        if pick.is_entered_by_organiser or pick.is_void:
            continue
        if number == gameweek and (pick.locked_at is None or pick.is_hidden_repick):
            message = f"The member has made their own pick for gameweek {gameweek}."
            raise RuleViolationError("member_has_picked", message)
        if pick.is_hidden_repick:
            message = f"The member's repick for gameweek {number} is still hidden."
            raise RuleViolationError("repick_hidden", message)
