"""Making and changing a pick or a repick (rules 2.1, 2.3, 3.2 and 4.4)."""

from dataclasses import dataclass, replace
from datetime import datetime

from stillin.rules.calendar import LOCK_LEAD_TIME, Calendar, Fixture
from stillin.rules.eligibility import (
    TeamOption,
    clear_illegal_picks,
    get_team_option,
    get_used_team_ids,
)
from stillin.rules.enums import Ineligibility, PickSource
from stillin.rules.errors import RuleViolationError
from stillin.rules.notices import find_cleared_notice
from stillin.rules.preconditions import require_alive_member, require_known_team
from stillin.rules.state import Game, Member, create_pick


@dataclass(frozen=True, slots=True)
class PickWindow:
    closes_at: datetime
    is_repick: bool
    # Only a fixture that kicks off after this can be picked.
    kickoff_cutoff: datetime


def get_pick_window(
    game: Game, member: Member, calendar: Calendar, number: int, now: datetime
) -> PickWindow:
    """Return how `member` can pick for gameweek `number`, or raise why they cannot."""
    require_alive_member(game, member)
    gameweek = calendar.gameweeks.get(number)
    if gameweek and number == game.pick_gameweek and now < gameweek.lock_at:
        return PickWindow(gameweek.lock_at, is_repick=False, kickoff_cutoff=now)
    if gameweek is None or (number >= game.next_gameweek and now < gameweek.lock_at):
        raise RuleViolationError("gameweek_not_open", f"Gameweek {number} takes no picks now.")
    if number < game.start_gameweek:
        raise RuleViolationError("gameweek_not_open", f"The game starts after gameweek {number}.")
    pick = member.picks.get(number)
    closes_at = pick.repick_closes_at if pick else None
    if closes_at is None or now >= closes_at:
        raise RuleViolationError("pick_locked", f"Picks for gameweek {number} are locked.")
    return PickWindow(closes_at, is_repick=True, kickoff_cutoff=now + LOCK_LEAD_TIME)


def place_pick(
    game: Game,
    calendar: Calendar,
    now: datetime,
    *,
    member_id: str,
    gameweek: int,
    team_id: int,
    fixture_id: int | None = None,
    is_entered_by_organiser: bool = False,
) -> Game:
    member = game.get_member(member_id)
    window = get_pick_window(game, member, calendar, gameweek, now)
    require_known_team(calendar, team_id)
    used_team_ids = get_used_team_ids(member, calendar, gameweek)
    option = get_team_option(
        team_id, used_team_ids, calendar.gameweeks[gameweek], now, window.kickoff_cutoff
    )
    fixture = _choose_fixture(option, fixture_id)
    pick = create_pick(fixture, team_id, PickSource.USER)
    if window.is_repick:
        current = member.picks[gameweek]
        pick = replace(
            pick,
            source=PickSource.REPICK,
            locked_at=current.locked_at,
            repick_closes_at=current.repick_closes_at,
            replaced_picks=current.list_superseded()
            if current.is_postponed
            else current.replaced_picks,
        )
    if is_entered_by_organiser:
        pick = replace(pick, is_entered_by_organiser=True)
    updated = clear_illegal_picks(member.with_pick(pick), calendar)
    cleared_notice = find_cleared_notice(member, updated, calendar)
    game = game.with_member(updated)
    return game.with_notices(cleared_notice) if cleared_notice else game


def _choose_fixture(option: TeamOption, fixture_id: int | None) -> Fixture:
    team_id = option.team_id
    if option.ineligibility is Ineligibility.USED:
        raise RuleViolationError("team_used", f"Team {team_id} is already used in this cycle.")
    if option.ineligibility is not None:
        message = f"Team {team_id} cannot be picked: {option.ineligibility}."
        raise RuleViolationError("team_unavailable", message)
    for fixture in option.fixtures:
        if fixture_id in (None, fixture.id):
            return fixture
    message = f"Fixture {fixture_id} is not a pickable fixture of team {team_id}."
    raise RuleViolationError("fixture_unavailable", message)
