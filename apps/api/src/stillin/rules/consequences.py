"""What a correction or a change by the organiser did to a game (rules 5.6, 6.1, 6.3 and 6.4).

Only statuses and locked picks are compared, so the result never depends on a hidden pick.
"""

from dataclasses import dataclass

from stillin.rules.enums import Absence, MemberStatus
from stillin.rules.state import Game, Member


@dataclass(frozen=True, slots=True)
class Consequence:
    has_changed: bool
    # Empty unless the winners changed.
    winner_ids: tuple[str, ...]
    out_ids: tuple[str, ...]
    returning_ids: tuple[str, ...]
    # Members whose status, lives, or team or outcome in a locked round changed.
    affected_ids: tuple[str, ...]
    # The most byes that one returning member gains.
    bye_count: int


def compare_games(before: Game, after: Game) -> Consequence:
    pairs = list(zip(before.members, after.members, strict=True))
    returning = [(old, new) for old, new in pairs if new.is_in_play and not old.is_in_play]
    winner_ids = after.list_member_ids(MemberStatus.WINNER)
    return Consequence(
        has_changed=(before.state, before.members, before.rounds)
        != (after.state, after.members, after.rounds),
        winner_ids=() if winner_ids == before.list_member_ids(MemberStatus.WINNER) else winner_ids,
        out_ids=tuple(new.id for old, new in pairs if old.is_in_play and not new.is_in_play),
        returning_ids=tuple(new.id for _, new in returning),
        affected_ids=tuple(
            new.id for old, new in pairs if _summarise_member(old) != _summarise_member(new)
        ),
        bye_count=max((_count_new_byes(old, new) for old, new in returning), default=0),
    )


def _summarise_member(member: Member) -> object:
    picks = member.picks.items()
    results = {number: (pick.team_id, pick.outcome) for number, pick in picks if pick.locked_at}
    return member.status, member.lives_lost, results


def _count_new_byes(old: Member, new: Member) -> int:
    return len(_get_bye_gameweeks(new) - _get_bye_gameweeks(old))


def _get_bye_gameweeks(member: Member) -> set[int]:
    picks = member.picks.values()
    return {pick.gameweek for pick in picks if pick.absence is Absence.BYE}
