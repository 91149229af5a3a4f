"""Settling a round (rules 5.1 to 5.3, 5.5 and 5.7)."""

from dataclasses import replace
from datetime import datetime

from stillin.rules.calendar import Calendar, Gameweek
from stillin.rules.ending import end_if_one_is_left, finish_game
from stillin.rules.enums import (
    Absence,
    AllOutRule,
    DrawRule,
    EndReason,
    MemberStatus,
    Outcome,
    PostponeRule,
    Verdict,
)
from stillin.rules.participation import create_bye, enter_round, reconcile_picks
from stillin.rules.repicks import list_window_close_times
from stillin.rules.state import Game, Member, Pick, Round, Rules


def settle_due_rounds(game: Game, calendar: Calendar, now: datetime) -> Game:
    for current in game.list_unsettled_rounds():
        is_final = calendar.is_superseded or calendar.gameweeks[current.gameweek].is_complete
        if not game.is_live or not is_final or list_window_close_times(game, current.gameweek):
            break
        game = settle_round(game, calendar, replace(current, settled_at=now))
    return game


def settle_round(game: Game, calendar: Calendar, current: Round) -> Game:
    """Judge every alive member in `current`, whose `settled_at` is set, and apply the end rules."""
    game = game.map_members(
        lambda member: (
            judge_member(member, current, calendar, game.rules) if member.is_alive else member
        )
    )
    picks = [member.picks[current.gameweek] for member in game.members if member.is_alive]
    current = replace(current, is_all_out=_is_all_out(picks, current))
    game = game.with_round(current).map_members(
        lambda member: apply_verdict(member, current) if member.is_alive else member
    )
    # A member who has since been given a bye in this round keeps the game going (rule 6.3).
    is_win_shared = current.is_all_out and all(pick.verdict is Verdict.OUT for pick in picks)
    if is_win_shared and game.rules.all_out_rule is AllOutRule.SHARED_WIN:
        game = finish_game(game, EndReason.ALL_OUT)
    return reconcile_picks(end_if_one_is_left(game), calendar)


def judge_member(member: Member, current: Round, calendar: Calendar, rules: Rules) -> Member:
    """Set the outcome and verdict of the member's pick. Their status does not change yet."""
    member = enter_round(member, current)
    pick, gameweek = member.picks[current.gameweek], calendar.gameweeks[current.gameweek]
    outcome = pick.outcome
    # While its result is withdrawn, a pick stays pending, and the next result corrects it.
    if outcome is Outcome.PENDING and not is_awaiting_result(pick, gameweek):
        outcome = get_fixture_outcome(pick, gameweek)
    elif outcome is Outcome.PENDING and calendar.is_superseded:
        pick, outcome = create_bye(current, pick), None
    verdict = get_verdict(outcome, pick.absence, member.lives_lost, rules)
    member = member.with_pick(replace(pick, outcome=outcome, verdict=verdict))
    if verdict is Verdict.LIFE_LOST:
        return replace(member, lives_lost=member.lives_lost + 1)
    return member


def apply_verdict(member: Member, current: Round) -> Member:
    pick = member.picks[current.gameweek]
    if pick.verdict is not Verdict.OUT:
        return member
    if current.is_all_out:
        return member.with_pick(replace(pick, verdict=Verdict.ALL_OUT))
    if pick.is_reinstated:
        return member
    return replace(member, status=MemberStatus.ELIMINATED, eliminated_gameweek=current.gameweek)


def get_fixture_outcome(pick: Pick, gameweek: Gameweek) -> Outcome | None:
    if pick.fixture_id is None or pick.team_id is None:
        return None
    return gameweek.fixtures_by_id[pick.fixture_id].get_outcome(pick.team_id)


def is_awaiting_result(pick: Pick, gameweek: Gameweek) -> bool:
    return pick.fixture_id is not None and not gameweek.fixtures_by_id[pick.fixture_id].is_complete


def get_verdict(
    outcome: Outcome | None, absence: Absence | None, lives_lost: int, rules: Rules
) -> Verdict:
    if outcome is None:
        is_failure = absence is Absence.MISSED
    elif outcome is Outcome.DRAW:
        is_failure = rules.draw_rule is DrawRule.ELIMINATE
    elif outcome is Outcome.POSTPONED:
        is_failure = rules.postpone_rule is PostponeRule.ELIMINATE
    else:
        is_failure = outcome is Outcome.LOSS
    if not is_failure:
        return Verdict.THROUGH
    return Verdict.LIFE_LOST if lives_lost < rules.extra_lives else Verdict.OUT


def get_provisional_result(
    pick: Pick, gameweek: Gameweek, lives_lost: int, rules: Rules
) -> tuple[Outcome | None, Verdict | None]:
    """Return how a locked, unsettled pick stands. The verdict is None while nothing is known."""
    if pick.locked_at is None or pick.verdict is not None or pick.is_void:
        return None, None
    outcome = get_fixture_outcome(pick, gameweek)
    if outcome is Outcome.PENDING or (pick.is_postponed and pick.repick_closes_at):
        return outcome, None
    return outcome, get_verdict(outcome, pick.absence, lives_lost, rules)


def _is_all_out(picks: list[Pick], current: Round) -> bool:
    # When an all-out round is settled again, a bye granted since then must not undo the rule.
    if current.is_all_out:
        picks = [pick for pick in picks if pick.absence is not Absence.BYE]
    return bool(picks) and all(pick.verdict is Verdict.OUT for pick in picks)
