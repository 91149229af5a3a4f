"""One round, with the picks that the caller may see."""

from dataclasses import dataclass
from itertools import repeat
from operator import itemgetter

from sqlalchemy import bindparam, func, select

from stillin.errors import ApiError
from stillin.games.access_row import SELECT_ACCESS_ROW, load_access_row
from stillin.games.loading import GameRow, get_rules
from stillin.games.models import GameRecord, MemberRecord, RoundRecord
from stillin.members.names import MEMBER_NAME
from stillin.picks.models import PickRecord
from stillin.picks.store import PICK_COLUMNS
from stillin.picks.views import format_pick_id, get_pick_view_values
from stillin.rounds.history import get_round_state
from stillin.rounds.schemas import RoundState, RoundView
from stillin.rules.calendar import Gameweek
from stillin.rules.corrections import is_affected
from stillin.rules.enums import Outcome, Role, Verdict
from stillin.rules.settlement import get_fixture_outcome
from stillin.rules.state import Member, Pick, Rules
from stillin.rules.visibility import is_pick_visible
from stillin.runtime import Context
from stillin.seasons.views import create_fixture_view, is_gameweek_overdue
from stillin.users.models import UserRecord

# The round's columns are NULL before its lock.
SELECT_ACCESS_AND_ROUND = SELECT_ACCESS_ROW.add_columns(
    MemberRecord.role,
    RoundRecord.locked_at,
    RoundRecord.settled_at,
    RoundRecord.is_void,
    RoundRecord.is_all_out,
    RoundRecord.has_pending_correction,
).outerjoin(
    RoundRecord,
    (RoundRecord.game_id == GameRecord.id) & (RoundRecord.gameweek == bindparam("gameweek")),
)
GROUP_COLUMNS = (
    MemberRecord.status,
    MemberRecord.lives_lost,
    MemberRecord.is_out_by_organiser,
    *PICK_COLUMNS,
)
# One row for all members whose entries differ only in the member, so about one per team.
SELECT_PICK_GROUPS = (
    select(
        func.array_agg(MemberRecord.join_sequence),
        func.array_agg(MemberRecord.id),
        func.array_agg(MEMBER_NAME),
        *GROUP_COLUMNS,
    )
    .select_from(PickRecord)
    .join(MemberRecord, MemberRecord.id == PickRecord.member_id)
    .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
    .where(PickRecord.game_id == bindparam("game_id"), PickRecord.gameweek == bindparam("number"))
    # Redundant, and lets one index scan find all the members.
    .where(MemberRecord.game_id == bindparam("game_id"))
    .group_by(*GROUP_COLUMNS)
)

Entry = dict[str, object]


@dataclass(frozen=True, slots=True)
class PickGroup:
    pick: Pick
    # The fields of `RoundPickView` that do not name the member.
    values: Entry
    replaced_values: list[Entry]


def get_round_view(context: Context, game_id: str, user_id: str, number: int) -> RoundView:
    row, calendar = load_access_row(context, SELECT_ACCESS_AND_ROUND, game_id, user_id, number)
    now = context.clock.now()
    gameweek = calendar.gameweeks.get(number)
    if gameweek is None:
        raise ApiError(404, "round_not_found", f"The season has no gameweek {number}.")
    viewer_id, is_organiser = row.member_id, row.role is Role.ORGANISER

    entries, hidden_member_ids = [], []
    for _, member_id, name, group in _load_members(context, row, gameweek):
        pick, is_own = group.pick, member_id == viewer_id
        pick_id = format_pick_id(member_id, number)
        naming = {"id": pick_id, "member_id": member_id, "display_name": name}
        if is_pick_visible(pick, gameweek, now, is_own=is_own, is_viewer_organiser=is_organiser):
            entries.append(group.values | naming)
        elif not pick.is_void:
            hidden_member_ids.append(member_id)
        for index, values in enumerate(group.replaced_values):
            entries.append(values | naming | {"id": f"{pick_id}-{index}"})

    if not hidden_member_ids:
        _mark_provisional_all_out(entries)
    if row.locked_at:
        state = get_round_state(row.is_void, row.settled_at)
    else:
        state = RoundState.OPEN if now < gameweek.lock_at else RoundState.VOID
    return RoundView.model_validate(
        {
            "gameweek": number,
            "state": state,
            "lock_at": gameweek.lock_at,
            "is_all_out": bool(row.is_all_out),
            "is_overdue": state is RoundState.LOCKED and is_gameweek_overdue(gameweek, now),
            "has_pending_correction": bool(row.has_pending_correction),
            "fixtures": [create_fixture_view(each, calendar, now) for each in gameweek.fixtures],
            "picks": [entry for entry in entries if entry["team_id"] is not None],
            "absences": [entry for entry in entries if entry["team_id"] is None],
            "hidden_member_ids": hidden_member_ids,
        }
    )


def _mark_provisional_all_out(entries: list[Entry]) -> None:
    """If every counted entry is provisionally out, the everyone-out rule applies instead."""
    counted = [entry for entry in entries if entry["outcome"] is not Outcome.VOID]
    if all(entry["provisional_verdict"] is Verdict.OUT for entry in counted):
        for entry in counted:
            entry["provisional_verdict"] = Verdict.ALL_OUT


def _load_members(
    context: Context, access: GameRow, gameweek: Gameweek
) -> list[tuple[int, str, str, PickGroup]]:
    """Return (join sequence, id, name, group) for each member with a pick, in join order."""
    rules, number = get_rules(access), gameweek.number
    members: list[tuple[int, str, str, PickGroup]] = []
    rows = context.db.connection().execute(
        SELECT_PICK_GROUPS, {"game_id": access.id, "number": number}
    )
    for sequences, member_ids, names, status, lives_lost, is_out, *pick_values in rows.all():
        pick = Pick(*pick_values)
        is_corrected = access.has_pending_correction and is_affected(
            Member(member_ids[0], status, is_out_by_organiser=is_out, picks={number: pick}),
            gameweek,
        )
        values = get_pick_view_values(pick, lives_lost, gameweek, rules)
        values["is_replaced"] = False
        values["corrected_outcome"] = get_fixture_outcome(pick, gameweek) if is_corrected else None
        group = PickGroup(pick, values, _list_replaced_values(pick, gameweek, rules))
        members.extend(zip(sequences, member_ids, names, repeat(group)))
    return sorted(members, key=itemgetter(0))


def _list_replaced_values(pick: Pick, gameweek: Gameweek, rules: Rules) -> list[Entry]:
    void_picks = (
        Pick(
            pick.gameweek,
            replaced.team_id,
            replaced.fixture_id,
            replaced.source,
            outcome=Outcome.VOID,
            locked_at=pick.locked_at,
        )
        for replaced in pick.replaced_picks or ()
    )
    flags = {"is_replaced": True, "corrected_outcome": None}
    return [get_pick_view_values(each, 0, gameweek, rules) | flags for each in void_picks]
