"""Keeps unsettled picks in step with who is still playing (rules 1.6, 2.3, 3.3 and 6.4)."""

from dataclasses import replace

from stillin.rules.calendar import Calendar
from stillin.rules.eligibility import clear_illegal_picks
from stillin.rules.enums import Absence, Outcome
from stillin.rules.state import Game, Member, Pick, Round


def reconcile_picks(game: Game, calendar: Calendar) -> Game:
    """Void the unsettled picks that cannot count, and restore those that count again."""
    unsettled_rounds = game.list_unsettled_rounds()
    unsettled_numbers = {each.gameweek for each in unsettled_rounds}

    def reconcile_member(member: Member) -> Member:
        is_playing = game.is_live and member.is_alive
        for number, pick in member.picks.items():
            if pick.verdict is not None:
                continue
            is_unlocked = number >= game.next_gameweek
            if not is_playing or not (is_unlocked or number in unsettled_numbers):
                member = _void_pick(member, pick)
            elif is_unlocked and pick.is_void:
                member = member.with_pick(replace(pick, outcome=Outcome.PENDING))
        if not is_playing:
            return member
        for current in unsettled_rounds:
            member = enter_round(member, current)
        return clear_illegal_picks(member, calendar)

    return game.map_members(reconcile_member)


def enter_round(member: Member, current: Round) -> Member:
    """Give a returning member the pick that they had at the lock, or else a bye."""
    pick = member.picks.get(current.gameweek)
    if pick and not pick.is_void:
        return member
    if pick and pick.locked_at:
        return member.with_pick(replace(pick, outcome=Outcome.PENDING))
    return member.with_pick(create_bye(current, pick))


def create_bye(current: Round, superseded: Pick | None) -> Pick:
    return Pick(
        current.gameweek,
        absence=Absence.BYE,
        locked_at=current.locked_at,
        replaced_picks=superseded.list_superseded() if superseded else None,
    )


def _void_pick(member: Member, pick: Pick) -> Member:
    if pick.is_void:
        return member
    if pick.team_id is None:
        return member.without_pick(pick.gameweek)
    return member.with_pick(
        replace(
            pick,
            outcome=Outcome.VOID,
            is_postponed=False,
            repick_closes_at=None,
            is_overridden=False,
            is_reinstated=False,
        )
    )
