"""Opening and closing repick windows (rules 4.3 to 4.6)."""

from dataclasses import replace
from datetime import datetime, timedelta

from stillin.rules.calendar import LOCK_LEAD_TIME, Calendar, Gameweek
from stillin.rules.eligibility import list_eligible_options
from stillin.rules.enums import PickSource, PostponeRule
from stillin.rules.state import Game, Member, Pick, create_pick

MIN_WINDOW_DURATION = timedelta(minutes=60)


def update_repick_windows(game: Game, calendar: Calendar, now: datetime) -> Game:
    if game.rules.postpone_rule is not PostponeRule.REPICK:
        return game
    gameweeks = [calendar.gameweeks[each.gameweek] for each in game.list_unsettled_rounds()]

    def update_member(member: Member) -> Member:
        for gameweek in gameweeks:
            pick = member.picks.get(gameweek.number)
            if pick and not pick.is_void:
                updated = _update_window(pick, member, calendar, gameweek, now)
                member = member if updated is pick else member.with_pick(updated)
        return member

    return game.map_members(update_member)


def list_window_close_times(game: Game, gameweek: int) -> list[datetime]:
    picks = (member.picks.get(gameweek) for member in game.members)
    return [pick.repick_closes_at for pick in picks if pick and pick.repick_closes_at]


def _update_window(
    pick: Pick, member: Member, calendar: Calendar, gameweek: Gameweek, now: datetime
) -> Pick:
    if pick.fixture_id is None:
        return pick
    if calendar.is_superseded:
        return replace(pick, repick_closes_at=None)
    is_postponed = gameweek.fixtures_by_id[pick.fixture_id].is_postponed
    if is_postponed and not pick.is_postponed:
        closes_at = _find_close_time(member, calendar, gameweek, now)
        return replace(pick, is_postponed=True, repick_closes_at=closes_at)
    if pick.is_postponed and not is_postponed:
        return replace(pick, is_postponed=False, repick_closes_at=None)
    if pick.repick_closes_at is None or now < pick.repick_closes_at:
        return pick

    # The window has closed. An unused one gets the first team that was available just before.
    cutoff = pick.repick_closes_at + LOCK_LEAD_TIME - timedelta.resolution
    options = list_eligible_options(member, calendar, gameweek, cutoff) if is_postponed else []
    if not options:
        return replace(pick, repick_closes_at=None)
    assigned = create_pick(options[0].fixtures[0], options[0].team_id, PickSource.AUTO)
    return replace(assigned, locked_at=pick.locked_at, replaced_picks=pick.list_superseded())


def _find_close_time(
    member: Member, calendar: Calendar, gameweek: Gameweek, now: datetime
) -> datetime | None:
    close_times = [
        fixture.kickoff - LOCK_LEAD_TIME
        for option in list_eligible_options(member, calendar, gameweek, now)
        for fixture in option.fixtures
    ]
    return min((time for time in close_times if time - now >= MIN_WINDOW_DURATION), default=None)
