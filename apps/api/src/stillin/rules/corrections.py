"""Settling rounds again after a result is corrected (rule 5.6)."""

from dataclasses import replace
from datetime import datetime

from stillin.rules.calendar import Calendar, Fixture, Gameweek
from stillin.rules.consequences import compare_games
from stillin.rules.ending import revise_game
from stillin.rules.enums import GameState, MemberStatus, Outcome, Verdict
from stillin.rules.events import AuditAction, AuditEvent, Details, Notice, NoticeType
from stillin.rules.settlement import get_fixture_outcome, is_awaiting_result, settle_round
from stillin.rules.state import Game, Member


def handle_corrections(game: Game, calendar: Calendar, now: datetime) -> Game:
    """Apply the corrections imported since the last step, or leave late ones to the organiser."""
    corrected_rounds = [
        current
        for current in game.rounds
        if current.has_result
        and calendar.gameweeks[current.gameweek].corrected_revision > game.calendar_revision
    ]
    for current in corrected_rounds:
        gameweek = calendar.gameweeks[current.gameweek]
        fixture = _find_corrected_fixture(game, gameweek)
        if fixture is None:
            game = game.with_round(replace(current, has_pending_correction=False))
            continue
        if current.has_pending_correction and fixture.outcome_revision <= game.calendar_revision:
            continue
        resettled = resettle_round(game, calendar, now, current.gameweek)
        details = describe_correction(game, resettled, gameweek)
        if calendar.has_lock_after(current.gameweek, now):
            game = game.with_round(replace(current, has_pending_correction=True))
            game = game.with_notices(Notice(NoticeType.CORRECTION_PENDING, None, details))
        else:
            game = resettled.with_notices(Notice(NoticeType.RESULT_CORRECTED, None, details))
            game = game.with_audit_event(AuditEvent(AuditAction.RESULT_CORRECTED, details))
    return game


def describe_correction(before: Game, resettled: Game, gameweek: Gameweek) -> Details:
    """Return the latest corrected result, from the home team's side, and the affected members.

    Through the all-out rule, a correction also affects members who picked other fixtures.
    """
    fixture = _find_corrected_fixture(before, gameweek)
    if fixture is None:
        return Details(gameweek=gameweek.number)
    pickers = [member for member in before.members if is_affected(member, gameweek)]
    consequence = compare_games(before, resettled)
    member_ids = [*(each.id for each in pickers), *consequence.out_ids, *consequence.returning_ids]
    return Details(
        gameweek=gameweek.number,
        fixture_id=fixture.id,
        team_id=fixture.home_team_id,
        opponent_id=fixture.away_team_id,
        goals_for=fixture.home_goals,
        goals_against=fixture.away_goals,
        member_ids=tuple(dict.fromkeys(member_ids)),
    )


def is_affected(member: Member, gameweek: Gameweek) -> bool:
    """Return whether the member's settled outcome differs from their fixture's result."""
    pick = member.picks.get(gameweek.number)
    if pick is None or pick.verdict is None or pick.is_overridden or _is_set_by_organiser(member):
        return False
    # A withdrawn result stands until another replaces it.
    if is_awaiting_result(pick, gameweek):
        return False
    # A fixture that returns for other games after this round settled is not a correction.
    return pick.outcome not in (Outcome.POSTPONED, get_fixture_outcome(pick, gameweek))


def update_pending_corrections(game: Game, calendar: Calendar) -> Game:
    """Flag exactly the rounds that a correction still affects. `game` has every pick loaded.

    A correction skips a member whose status the organiser set, so their return can flag a round.
    """
    if game.state is GameState.CANCELLED:
        return game
    for current in game.rounds:
        gameweek = calendar.gameweeks[current.gameweek]
        is_pending = any(is_affected(member, gameweek) for member in game.members)
        game = game.with_round(replace(current, has_pending_correction=is_pending))
    return game


def resettle_round(game: Game, calendar: Calendar, now: datetime, number: int) -> Game:
    """Take gameweek `number`'s current results, and settle it and all later rounds again."""
    gameweek = calendar.gameweeks[number]

    def correct_member(member: Member) -> Member:
        if is_affected(member, gameweek):
            pick = member.picks[number]
            member = member.with_pick(replace(pick, outcome=get_fixture_outcome(pick, gameweek)))
        return undo_verdicts(member, number)

    def replay_rounds(revised: Game) -> Game:
        rounds = [each for each in revised.rounds if each.has_result and each.gameweek >= number]
        rounds[0] = replace(rounds[0], has_pending_correction=False)
        revised = revised.map_members(correct_member)
        for current in rounds:
            revised = revised.with_round(replace(current, settled_at=None))
        for current in rounds:
            if revised.is_live:
                revised = settle_round(revised, calendar, current)
        return revised

    return revise_game(game, calendar, now, replay_rounds, is_replay=True)


def undo_verdicts(member: Member, number: int) -> Member:
    """Undo the verdicts from gameweek `number` on. A status that the organiser set is kept."""
    was_out_before = member.eliminated_gameweek is not None and member.eliminated_gameweek < number
    if was_out_before or _is_set_by_organiser(member):
        return member
    undone = [pick for pick in member.picks.values() if pick.gameweek >= number]
    return replace(
        member,
        status=MemberStatus.ALIVE,
        eliminated_gameweek=None,
        lives_lost=member.lives_lost - sum(pick.verdict is Verdict.LIFE_LOST for pick in undone),
        picks={**member.picks, **{pick.gameweek: replace(pick, verdict=None) for pick in undone}},
    )


def _find_corrected_fixture(game: Game, gameweek: Gameweek) -> Fixture | None:
    """Return, of the affected members' fixtures, the one whose outcome changed last."""
    fixture_ids = {
        member.picks[gameweek.number].fixture_id
        for member in game.members
        if is_affected(member, gameweek)
    }
    fixtures = (each for each in gameweek.fixtures if each.id in fixture_ids)
    return max(fixtures, key=lambda each: each.outcome_revision, default=None)


def _is_set_by_organiser(member: Member) -> bool:
    return member.status is MemberStatus.REMOVED or member.is_out_by_organiser
