"""Finishing, cancelling and reopening a game (rules 5.4, 5.7 and 6.3)."""

from collections.abc import Callable
from dataclasses import replace
from datetime import datetime, timedelta

from stillin.rules.calendar import Calendar
from stillin.rules.enums import EndReason, GameState, MemberStatus
from stillin.rules.state import Game

FINAL_GAMEWEEK = 38
SEASON_END_GRACE_PERIOD = timedelta(days=14)


def finish_game(game: Game, reason: EndReason, note: str | None = None) -> Game:
    """End the game with every alive member as a winner."""
    game = _change_statuses(game, MemberStatus.ALIVE, MemberStatus.WINNER)
    return _close_game(game, GameState.FINISHED, reason, note)


def cancel_game(game: Game, reason: EndReason, note: str | None = None) -> Game:
    # A correction can no longer be applied.
    rounds = tuple(replace(each, has_pending_correction=False) for each in game.rounds)
    return _close_game(replace(game, rounds=rounds), GameState.CANCELLED, reason, note)


def end_if_one_is_left(game: Game) -> Game:
    if game.state is GameState.ACTIVE and len(game.list_member_ids(MemberStatus.ALIVE)) <= 1:
        return finish_game(game, EndReason.LAST_STANDING)
    return game


def get_season_end_time(game: Game, calendar: Calendar) -> datetime | None:
    """Return when the season ends for an active game, or None if it has more to play."""
    playable = [] if calendar.is_superseded else calendar.list_playable_from(game.next_gameweek)
    if playable or game.list_unsettled_rounds():
        return None
    last_settled_at = max(
        (each.settled_at for each in game.rounds if each.settled_at and not each.is_void),
        default=game.join_deadline,
    )
    if calendar.is_superseded or not calendar.has_undated_fixture:
        return last_settled_at
    if calendar.list_playable_from(FINAL_GAMEWEEK):
        return last_settled_at + SEASON_END_GRACE_PERIOD
    return None


def revise_game(
    game: Game,
    calendar: Calendar,
    now: datetime,
    revise: Callable[[Game], Game],
    *,
    is_replay: bool,
) -> Game:
    """Apply `revise` with the winners of a finished game counted as alive.

    A finished game stays finished unless it gains a member. After a replay of whole rounds, the
    end rules decide afresh instead, except where the organiser had ended the game.
    """
    if game.state is not GameState.FINISHED or game.end_reason is None:
        return revise(game)
    revised = revise(_reopen_game(game, calendar, now))
    winner_ids = set(game.list_member_ids(MemberStatus.WINNER))
    has_gained_member = not winner_ids.issuperset(revised.list_member_ids(MemberStatus.ALIVE))
    is_end_undecided = is_replay and game.end_reason is not EndReason.ORGANISER
    if not revised.is_live or has_gained_member or is_end_undecided:
        return revised
    return finish_game(revised, game.end_reason, game.end_note)


def _reopen_game(game: Game, calendar: Calendar, now: datetime) -> Game:
    # Gameweeks that closed while the game was finished are not played.
    numbers_after_closed = [
        gameweek.number + 1
        for gameweek in calendar.list_gameweeks_from(game.next_gameweek)
        if calendar.get_close_time(gameweek) <= now
    ]
    return replace(
        _change_statuses(game, MemberStatus.WINNER, MemberStatus.ALIVE),
        state=GameState.ACTIVE,
        end_reason=None,
        end_note=None,
        next_gameweek=max(numbers_after_closed, default=game.next_gameweek),
    )


def _close_game(game: Game, state: GameState, reason: EndReason, note: str | None) -> Game:
    settled_rounds = tuple(each for each in game.rounds if each.settled_at)
    return replace(game, state=state, end_reason=reason, end_note=note, rounds=settled_rounds)


def _change_statuses(game: Game, old: MemberStatus, new: MemberStatus) -> Game:
    return game.map_members(
        lambda member: replace(member, status=new) if member.status is old else member
    )
