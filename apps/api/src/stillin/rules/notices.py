"""Derives what to tell the members from the difference between two states of a game."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import datetime
from functools import cache

from stillin.rules.calendar import Calendar
from stillin.rules.enums import Absence, GameState, MemberStatus, Outcome, PickSource, Verdict
from stillin.rules.events import Details, Notice, NoticeType
from stillin.rules.state import Game, Member, Pick, Round


def list_notices(before: Game, after: Game, calendar: Calendar) -> list[Notice]:
    notices: list[Notice] = []
    # A result is reported through picks, and a game is mostly loaded without its earlier ones.
    picked_numbers = {number for member in after.members for number in member.picks}
    for current in after.rounds:
        if current.is_void or current.gameweek in picked_numbers:
            notices.extend(_generate_round_notices(before, after, current, calendar))
    if game_notice := _find_game_notice(before, after, calendar):
        notices.append(game_notice)
    if before.is_live and after.is_live and before.start_gameweek == after.start_gameweek:
        notices.extend(_generate_member_notices(before, after, calendar))
    return notices


def describe_pick(pick: Pick, calendar: Calendar) -> Details:
    fixtures = calendar.gameweeks[pick.gameweek].fixtures_by_id
    opponent_id, score = None, None
    if pick.fixture_id is not None and pick.team_id is not None:
        opponent_id = fixtures[pick.fixture_id].get_opponent_id(pick.team_id)
        score = fixtures[pick.fixture_id].get_score(pick.team_id)
    return Details(
        gameweek=pick.gameweek,
        team_id=pick.team_id,
        opponent_id=opponent_id,
        fixture_id=pick.fixture_id,
        goals_for=score[0] if score else None,
        goals_against=score[1] if score else None,
        source=pick.source,
        outcome=pick.outcome,
        absence=pick.absence,
        verdict=pick.verdict,
    )


def find_cleared_notice(old: Member, new: Member, calendar: Calendar) -> Notice | None:
    for number, pick in old.picks.items():
        if pick.locked_at is None and number not in new.picks:
            lock_at = calendar.gameweeks[number].lock_at
            details = replace(describe_pick(pick, calendar), deadline=lock_at)
            return Notice(NoticeType.PICK_CLEARED, new.id, details)
    return None


def _get_next_lock(game: Game, calendar: Calendar) -> datetime | None:
    return None if game.pick_gameweek is None else calendar.gameweeks[game.pick_gameweek].lock_at


def _find_game_notice(before: Game, after: Game, calendar: Calendar) -> Notice | None:
    winner_ids = after.list_member_ids(MemberStatus.WINNER)
    ending = Details(end_reason=after.end_reason, text=after.end_note, member_ids=winner_ids)
    next_pick = Details(gameweek=after.pick_gameweek, deadline=_get_next_lock(after, calendar))
    if winner_ids and winner_ids != before.list_member_ids(MemberStatus.WINNER):
        return Notice(NoticeType.GAME_FINISHED, None, ending)
    if after.state is before.state:
        has_start_moved = after.start_gameweek != before.start_gameweek
        return Notice(NoticeType.START_MOVED, None, next_pick) if has_start_moved else None
    if after.state is GameState.CANCELLED:
        return Notice(NoticeType.GAME_CANCELLED, None, ending)
    if before.state is GameState.OPEN:
        return Notice(NoticeType.GAME_STARTED, None, next_pick)
    return Notice(NoticeType.GAME_REOPENED, None, next_pick)


def _generate_round_notices(
    before: Game, after: Game, current: Round, calendar: Calendar
) -> Iterator[Notice]:
    previous = before.find_round(current.gameweek)
    if current.is_void and not (previous and previous.is_void):
        details = Details(gameweek=current.gameweek, deadline=_get_next_lock(after, calendar))
        yield Notice(NoticeType.ROUND_VOID, None, details)
    elif current.has_result:
        is_new = not (previous and previous.has_result)
        members = [
            new
            for old, new in zip(before.members, after.members, strict=True)
            if _has_verdict_to_report(old, new, current.gameweek, is_new)
        ]
        yield from _generate_result_notices(after, current.gameweek, members, calendar)


def _has_verdict_to_report(old: Member, new: Member, number: int, is_new_result: bool) -> bool:
    pick, previous = new.picks.get(number), old.picks.get(number)
    if pick is None or pick.verdict is None:
        return False
    # The notice of the organiser's own action covers an override, a reinstatement and its byes.
    is_reported = pick.is_overridden or pick.is_reinstated or pick.absence is Absence.BYE
    has_changed = previous is None or previous.verdict is not pick.verdict
    return is_new_result or (has_changed and not is_reported)


def _generate_result_notices(
    game: Game, number: int, members: list[Member], calendar: Calendar
) -> Iterator[Notice]:
    """Yield the round's result as of its own settlement: one step can settle several rounds."""
    is_latest = not any(each.has_result and each.gameweek > number for each in game.rounds)
    alive_count = sum(member.is_in_play for member in game.members) if is_latest else None
    deadline = _get_next_lock(game, calendar) if is_latest else None

    # Members who picked the same team mostly get the same details.
    @cache
    def describe_result(pick: Pick, status: MemberStatus, lives_lost: int) -> Details:
        return replace(
            describe_pick(pick, calendar),
            status=status if is_latest else None,
            lives_left=game.rules.extra_lives - lives_lost,
            alive_count=alive_count,
            deadline=deadline,
        )

    for member in members:
        lives_lost_later = sum(
            pick.verdict is Verdict.LIFE_LOST and pick.gameweek > number
            for pick in member.picks.values()
        )
        lives_lost = member.lives_lost - lives_lost_later
        details = describe_result(member.picks[number], member.status, lives_lost)
        yield Notice(NoticeType.ROUND_RESULT, member.id, details)


def _generate_member_notices(before: Game, after: Game, calendar: Calendar) -> Iterator[Notice]:
    """Yield at most one notice per alive member, however much one import changed."""
    moved_gameweeks = tuple(
        gameweek.number
        for gameweek in calendar.list_gameweeks_from(before.next_gameweek)
        if gameweek.lock_revision > before.calendar_revision
    )
    deadline = _get_next_lock(after, calendar)
    for old, new in zip(before.members, after.members, strict=True):
        if not new.is_alive:
            continue
        notice = _find_pick_notice(old, new, calendar) or _find_fixture_notice(
            new, calendar, before.calendar_revision, moved_gameweeks
        )
        if notice:
            yield notice
        elif moved_gameweeks:
            details = Details(
                gameweek=after.pick_gameweek, deadline=deadline, moved_gameweeks=moved_gameweeks
            )
            yield Notice(NoticeType.SCHEDULE_CHANGED, new.id, details)


def _find_pick_notice(old: Member, new: Member, calendar: Calendar) -> Notice | None:
    for number, pick in new.picks.items():
        previous = old.picks.get(number)
        if pick.is_postponed and pick.repick_closes_at and not (previous and previous.is_postponed):
            details = replace(describe_pick(pick, calendar), deadline=pick.repick_closes_at)
            return Notice(NoticeType.REPICK_NEEDED, new.id, details)
    if cleared_notice := find_cleared_notice(old, new, calendar):
        return cleared_notice
    for number, pick in new.picks.items():
        previous = old.picks.get(number)
        is_new = previous is None or previous.fixture_id != pick.fixture_id
        if is_new and pick.source in (PickSource.AUTO, PickSource.PLAN) and not pick.is_void:
            return Notice(NoticeType.PICK_ASSIGNED, new.id, describe_pick(pick, calendar))
    return None


def _find_fixture_notice(
    member: Member, calendar: Calendar, seen_revision: int, moved_gameweeks: tuple[int, ...]
) -> Notice | None:
    """Return a notice about one rescheduled pick. A postponement comes before a new kickoff."""
    moved_notice = None
    for number, pick in member.picks.items():
        if pick.outcome is not Outcome.PENDING or pick.fixture_id is None:
            continue
        gameweek = calendar.gameweeks[number]
        fixture = gameweek.fixtures_by_id[pick.fixture_id]
        if fixture.rescheduled_revision > seen_revision:
            details = replace(
                describe_pick(pick, calendar),
                kickoff=None if fixture.is_postponed else fixture.kickoff,
                deadline=None if pick.locked_at or not gameweek.is_playable else gameweek.lock_at,
                moved_gameweeks=moved_gameweeks,
            )
            if fixture.is_postponed:
                return Notice(NoticeType.PICK_POSTPONED, member.id, details)
            moved_notice = moved_notice or Notice(NoticeType.SCHEDULE_CHANGED, member.id, details)
    return moved_notice
