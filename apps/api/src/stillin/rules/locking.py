"""Locking a gameweek, with the fallback for a missing pick (rules 2.2, 3.4, 4.7 and 5.7)."""

from dataclasses import replace
from datetime import datetime

from stillin.rules.calendar import Calendar, Gameweek
from stillin.rules.eligibility import list_eligible_options
from stillin.rules.enums import Absence, NoPickRule, PickSource
from stillin.rules.state import Game, Member, Pick, Round, create_pick


def find_next_gameweek(game: Game, calendar: Calendar) -> Gameweek | None:
    """Return the next gameweek to lock or become void. Rounds are played in number order."""
    return next(iter(calendar.list_gameweeks_from(game.next_gameweek)), None)


def lock_gameweek(game: Game, calendar: Calendar, gameweek: Gameweek, now: datetime) -> Game:
    def lock_member(member: Member) -> Member:
        if not member.is_alive:
            return member
        pick = member.picks.get(gameweek.number) or _choose_fallback_pick(
            game, member, calendar, gameweek, now
        )
        return member.with_pick(replace(pick, locked_at=now))

    locked = game.map_members(lock_member).with_round(Round(gameweek.number, locked_at=now))
    return replace(locked, next_gameweek=gameweek.number + 1)


def void_unplayable_rounds(game: Game, calendar: Calendar, now: datetime) -> Game:
    for current in game.list_unsettled_rounds():
        gameweek = calendar.gameweeks[current.gameweek]
        if not gameweek.is_playable or (calendar.is_superseded and not gameweek.has_result):
            game = game.with_round(replace(current, is_void=True, settled_at=now))
    return game


def _choose_fallback_pick(
    game: Game, member: Member, calendar: Calendar, gameweek: Gameweek, now: datetime
) -> Pick:
    options = list_eligible_options(member, calendar, gameweek, now)
    were_picks_open = game.pick_gameweek == gameweek.number
    if not options or not were_picks_open:
        return Pick(gameweek.number, absence=Absence.BYE)

    plan = member.fallback_plans.get(gameweek.number)
    for option in options:
        if plan and option.team_id == plan.team_id:
            planned = (fixture for fixture in option.fixtures if fixture.id == plan.fixture_id)
            return create_pick(next(planned, option.fixtures[0]), plan.team_id, PickSource.PLAN)

    if game.rules.no_pick_rule is NoPickRule.AUTO_ASSIGN:
        return create_pick(options[0].fixtures[0], options[0].team_id, PickSource.AUTO)
    return Pick(gameweek.number, absence=Absence.MISSED)
