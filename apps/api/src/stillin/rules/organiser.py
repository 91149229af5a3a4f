"""The organiser's changes to the state of play (rules 6.2 to 6.4, 6.6 and 6.7).

Each is a `progress.Change` once its keyword arguments are bound, and needs every pick loaded.
A change that has already been made returns the game as it is.
"""

from dataclasses import replace
from datetime import datetime

from stillin.rules import ending
from stillin.rules.calendar import Calendar
from stillin.rules.capacity import require_capacity
from stillin.rules.corrections import resettle_round, undo_verdicts, update_pending_corrections
from stillin.rules.eligibility import get_used_team_ids
from stillin.rules.enums import EndReason, GameState, MemberStatus, Outcome, PickSource, Verdict
from stillin.rules.errors import RuleViolationError
from stillin.rules.participation import create_bye
from stillin.rules.preconditions import require_known_team, require_live_game
from stillin.rules.settlement import apply_verdict, judge_member
from stillin.rules.state import Game, Member, Pick, Round


def set_member_status(
    game: Game, calendar: Calendar, now: datetime, *, member_id: str, status: MemberStatus
) -> Game:
    _require_not_cancelled(game)
    previous = game.get_member(member_id).status
    if status is previous or (status, previous) == (MemberStatus.ALIVE, MemberStatus.WINNER):
        return game
    if game.state is GameState.OPEN and status is MemberStatus.ELIMINATED:
        raise RuleViolationError("game_not_started", "No member of an open game can be eliminated.")
    if previous is MemberStatus.REMOVED:
        require_capacity(game)

    def change_status(revised: Game) -> Game:
        member = revised.get_member(member_id)
        if status is MemberStatus.ALIVE:
            member = _reinstate_member(member, revised)
        elif status is MemberStatus.ELIMINATED and member.eliminated_gameweek is None:
            number = revised.rounds[-1].gameweek if revised.rounds else revised.start_gameweek
            member = replace(member, eliminated_gameweek=number, is_out_by_organiser=True)
        return _replace_member(revised, replace(member, status=status), calendar)

    return ending.revise_game(game, calendar, now, change_status, is_replay=False)


def override_outcome(
    game: Game,
    calendar: Calendar,
    now: datetime,
    *,
    member_id: str,
    gameweek: int,
    outcome: Outcome,
    team_id: int | None = None,
) -> Game:
    """Set one member's outcome, where `void` gives a bye, and settle them again from there."""
    _require_not_cancelled(game)
    current = game.find_round(gameweek)
    if current is None or not current.has_result:
        raise RuleViolationError("round_not_settled", f"Gameweek {gameweek} has no settled round.")

    def override_member(revised: Game) -> Game:
        member = revised.get_member(member_id)
        pick = member.picks.get(gameweek)
        if pick is None or pick.verdict is None or member.status is MemberStatus.REMOVED:
            message = f"Member {member_id} did not play gameweek {gameweek}."
            raise RuleViolationError("member_not_in_round", message)
        if outcome is Outcome.VOID:
            pick = replace(create_bye(current, pick), verdict=pick.verdict)
        else:
            pick = replace(_assign_team(member, pick, calendar, team_id), outcome=outcome)
        member = member.with_pick(replace(pick, is_overridden=True, is_reinstated=False))
        member = undo_verdicts(replace(member, is_out_by_organiser=False), gameweek)
        for later in revised.rounds:
            if member.is_alive and later.has_result and later.gameweek >= gameweek:
                member = judge_member(member, later, calendar, game.rules)
                member = apply_verdict(member, later)
        return _replace_member(revised, member, calendar)

    return ending.revise_game(game, calendar, now, override_member, is_replay=False)


def apply_correction(game: Game, calendar: Calendar, now: datetime, *, gameweek: int) -> Game:
    _require_not_cancelled(game)
    current = game.find_round(gameweek)
    if current is None or not current.has_pending_correction:
        raise RuleViolationError("no_correction", f"Gameweek {gameweek} has no pending correction.")
    # The replay drops the later rounds if it ends the game sooner.
    resettled = _clear_unplayed_verdicts(resettle_round(game, calendar, now, gameweek))
    return update_pending_corrections(resettled, calendar)


def find_voidable_round(game: Game, calendar: Calendar, now: datetime) -> Round | None:
    latest = next((each for each in reversed(game.rounds) if not each.is_void), None)
    if latest is None or game.state is GameState.CANCELLED:
        return None
    return None if calendar.has_lock_after(latest.gameweek, now) else latest


def void_round(game: Game, calendar: Calendar, now: datetime, *, gameweek: int) -> Game:
    if (requested := game.find_round(gameweek)) and requested.is_void:
        return game
    current = find_voidable_round(game, calendar, now)
    if current is None or current.gameweek != gameweek:
        message = f"Gameweek {gameweek} is not the latest locked round."
        raise RuleViolationError("round_not_voidable", message)

    def undo_round(revised: Game) -> Game:
        voided = Round(gameweek, current.locked_at, settled_at=now, is_void=True)
        restored = revised.map_members(lambda member: undo_verdicts(member, gameweek))
        return _clear_unplayed_verdicts(restored.with_round(voided))

    return ending.revise_game(game, calendar, now, undo_round, is_replay=True)


def share_win(game: Game, calendar: Calendar, now: datetime, *, reason: str) -> Game:
    if (game.state, game.end_reason) == (GameState.FINISHED, EndReason.ORGANISER):
        return game
    if game.state is not GameState.ACTIVE:
        raise RuleViolationError("game_not_active", f"The game is {game.state}.")
    if game.list_unsettled_rounds():
        raise RuleViolationError("round_unsettled", "A locked round is not settled yet.")
    return ending.finish_game(game, EndReason.ORGANISER, reason)


def cancel_game(game: Game, calendar: Calendar, now: datetime, *, reason: str) -> Game:
    if (game.state, game.end_reason) == (GameState.CANCELLED, EndReason.ORGANISER):
        return game
    require_live_game(game)
    return ending.cancel_game(game, EndReason.ORGANISER, reason)


def _reinstate_member(member: Member, game: Game) -> Member:
    for current in game.rounds:
        if not current.has_result:
            continue
        pick = member.picks.get(current.gameweek)
        if pick is None or pick.is_void:
            member = member.with_pick(replace(create_bye(current, pick), verdict=Verdict.THROUGH))
        elif pick.verdict is Verdict.OUT:
            member = member.with_pick(replace(pick, is_reinstated=True))
    return replace(member, eliminated_gameweek=None, is_out_by_organiser=False)


def _assign_team(member: Member, pick: Pick, calendar: Calendar, team_id: int | None) -> Pick:
    if team_id is None or team_id == pick.team_id:
        return pick
    require_known_team(calendar, team_id)
    # Only earlier rounds count: a later pick of the team is cleared, or stands if it is locked.
    earlier = {number: each for number, each in member.picks.items() if number < pick.gameweek}
    if team_id in get_used_team_ids(replace(member, picks=earlier), calendar, pick.gameweek):
        raise RuleViolationError("team_used", f"Team {team_id} is already used in this cycle.")
    listed = calendar.gameweeks[pick.gameweek].fixtures_by_team_id.get(team_id, [])
    fixtures = [fixture for fixture in listed if not fixture.is_postponed] or listed
    return replace(
        pick,
        team_id=team_id,
        fixture_id=fixtures[0].id if fixtures else None,
        source=PickSource.USER,
        absence=None,
        is_postponed=False,
        replaced_picks=pick.list_superseded(),
        is_entered_by_organiser=True,
    )


def _clear_unplayed_verdicts(game: Game) -> Game:
    """Undo verdicts in rounds that no longer count, which `undo_verdicts` keeps for a member whose
    status the organiser set."""
    played_numbers = {each.gameweek for each in game.rounds if each.has_result}

    def clear_member(member: Member) -> Member:
        for number, pick in member.picks.items():
            if pick.verdict is None or number in played_numbers:
                continue
            if member.eliminated_gameweek == number and not member.is_out_by_organiser:
                member = replace(member, eliminated_gameweek=None)
            lives_lost = member.lives_lost - (pick.verdict is Verdict.LIFE_LOST)
            member = replace(member.with_pick(replace(pick, verdict=None)), lives_lost=lives_lost)
        return member

    return game.map_members(clear_member)


def _replace_member(game: Game, updated: Member, calendar: Calendar) -> Game:
    is_returning = updated.is_alive and not game.get_member(updated.id).is_alive
    if is_returning and updated.is_account_deleted:
        raise RuleViolationError("account_deleted", "The member has deleted their account.")
    game = game.with_member(updated)
    if game.state is GameState.ACTIVE and not game.list_member_ids(MemberStatus.ALIVE):
        raise RuleViolationError("nobody_alive", "The change would leave no member alive.")
    return update_pending_corrections(game, calendar)


def _require_not_cancelled(game: Game) -> None:
    if game.state is GameState.CANCELLED:
        raise RuleViolationError("game_over", "The game is cancelled.")
