"""One round, with the picks that the caller may see."""

from collections.abc import Iterator

from sqlalchemy import bindparam, select

from stillin.errors import ApiError
from stillin.games.access import Access
from stillin.games.loading import get_rules
from stillin.games.models import MemberRecord, RoundRecord
from stillin.members.names import MEMBER_NAME
from stillin.picks.models import PickRecord
from stillin.picks.store import PICK_COLUMNS
from stillin.picks.views import get_pick_view_values
from stillin.rounds.history import get_round_state
from stillin.rounds.schemas import RoundState, RoundView
from stillin.rules.calendar import Gameweek
from stillin.rules.corrections import is_affected
from stillin.rules.enums import Outcome
from stillin.rules.settlement import get_fixture_outcome
from stillin.rules.state import Member, Pick, Rules
from stillin.rules.visibility import is_pick_visible
from stillin.runtime import Context
from stillin.seasons.views import create_fixture_view, is_gameweek_overdue
from stillin.users.models import UserRecord

SELECT_ROUND_PICKS = (
    select(
        MemberRecord.id,
        MEMBER_NAME,
        MemberRecord.status,
        MemberRecord.lives_lost,
        MemberRecord.is_out_by_organiser,
        *PICK_COLUMNS,
    )
    .select_from(PickRecord)
    .join(MemberRecord, MemberRecord.id == PickRecord.member_id)
    .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
    .where(PickRecord.game_id == bindparam("game_id"), PickRecord.gameweek == bindparam("number"))
    .order_by(MemberRecord.join_sequence)
)


def get_round_view(context: Context, access: Access, number: int) -> RoundView:
    calendar, now = access.calendar, context.clock.now()
    gameweek = calendar.gameweeks.get(number)
    if gameweek is None:
        raise ApiError(404, "round_not_found", f"The season has no gameweek {number}.")
    record = context.db.get(RoundRecord, (access.game.id, number))
    has_pending_correction = record is not None and record.has_pending_correction
    rules, viewer_id, is_organiser = get_rules(access.game), access.member.id, access.is_organiser

    entries, hidden_member_ids = [], []
    rows = context.db.execute(SELECT_ROUND_PICKS, {"game_id": access.game.id, "number": number})
    for member_id, name, status, lives_lost, is_out_by_organiser, *values in rows:
        pick = Pick(*values)
        is_own = member_id == viewer_id
        if is_pick_visible(pick, gameweek, now, is_own=is_own, is_viewer_organiser=is_organiser):
            is_corrected = has_pending_correction and is_affected(
                Member(
                    member_id, status, is_out_by_organiser=is_out_by_organiser, picks={number: pick}
                ),
                gameweek,
            )
            entries.append(
                get_pick_view_values(pick, member_id, lives_lost, gameweek, rules)
                | {
                    "display_name": name,
                    "is_replaced": False,
                    "corrected_outcome": get_fixture_outcome(pick, gameweek)
                    if is_corrected
                    else None,
                }
            )
        elif not pick.is_void:
            hidden_member_ids.append(member_id)
        if pick.replaced_picks:
            entries.extend(_generate_replaced_entries(pick, member_id, name, gameweek, rules))

    if record:
        state = get_round_state(record)
    else:
        state = RoundState.OPEN if now < gameweek.lock_at else RoundState.VOID
    return RoundView.model_validate(
        {
            "gameweek": number,
            "state": state,
            "lock_at": gameweek.lock_at,
            "is_all_out": record is not None and record.is_all_out,
            "is_overdue": state is RoundState.LOCKED and is_gameweek_overdue(gameweek, now),
            "has_pending_correction": has_pending_correction,
            "fixtures": [create_fixture_view(each, calendar, now) for each in gameweek.fixtures],
            "picks": [entry for entry in entries if entry["team_id"] is not None],
            "absences": [entry for entry in entries if entry["team_id"] is None],
            "hidden_member_ids": hidden_member_ids,
        }
    )


def _generate_replaced_entries(
    pick: Pick, member_id: str, name: str, gameweek: Gameweek, rules: Rules
) -> Iterator[dict[str, object]]:
    for index, replaced in enumerate(pick.replaced_picks or ()):
        void_pick = Pick(
            pick.gameweek,
            replaced.team_id,
            replaced.fixture_id,
            replaced.source,
            outcome=Outcome.VOID,
            locked_at=pick.locked_at,
        )
        values = get_pick_view_values(void_pick, member_id, 0, gameweek, rules)
        yield values | {
            "id": f"{values['id']}-{index}",
            "display_name": name,
            "is_replaced": True,
            "corrected_outcome": None,
        }
