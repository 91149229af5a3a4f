"""Who may see a pick (rules 2.4, 4.4 and 6.5)."""

from datetime import datetime

from stillin.rules.calendar import Gameweek
from stillin.rules.state import Pick


def is_pick_visible(
    pick: Pick, gameweek: Gameweek, now: datetime, *, is_own: bool, is_viewer_organiser: bool
) -> bool:
    if is_own or (is_viewer_organiser and pick.is_entered_by_organiser):
        return True
    # A pick that became void before the lock never gets `locked_at`.
    is_locked = pick.locked_at is not None or (pick.is_void and gameweek.lock_at <= now)
    return is_locked and not pick.is_hidden_repick
