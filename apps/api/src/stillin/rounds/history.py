"""The list of a game's rounds."""

from datetime import datetime

from sqlalchemy import bindparam, func, select

from stillin.games.access import Access
from stillin.games.loading import load_game_for_member
from stillin.games.models import RoundRecord
from stillin.picks.models import PickRecord
from stillin.picks.views import create_own_pick_view
from stillin.rounds.schemas import RoundList, RoundState, RoundSummary
from stillin.rules.enums import Outcome, Verdict
from stillin.runtime import Context
from stillin.seasons.views import is_gameweek_overdue

SELECT_ROUNDS = (
    select(
        RoundRecord,
        func.count(PickRecord.gameweek).filter(PickRecord.outcome.is_distinct_from(Outcome.VOID)),
        func.count().filter(PickRecord.verdict == Verdict.OUT, ~PickRecord.is_reinstated),
    )
    .outerjoin(
        PickRecord,
        (PickRecord.game_id == RoundRecord.game_id) & (PickRecord.gameweek == RoundRecord.gameweek),
    )
    .where(RoundRecord.game_id == bindparam("game_id"))
    .group_by(RoundRecord.game_id, RoundRecord.gameweek)
    .order_by(RoundRecord.gameweek.desc())
)


def get_round_state(is_void: bool, settled_at: datetime | None) -> RoundState:
    if is_void:
        return RoundState.VOID
    return RoundState.SETTLED if settled_at else RoundState.LOCKED


def get_round_list(context: Context, access: Access) -> RoundList:
    game = load_game_for_member(context.db, access.game, access.member)
    member, calendar, now = game.get_member(access.member.id), access.calendar, context.clock.now()
    items = []
    for record, entered_count, out_count in context.db.execute(SELECT_ROUNDS, {"game_id": game.id}):
        pick = member.picks.get(record.gameweek)
        state = get_round_state(record.is_void, record.settled_at)
        items.append(
            RoundSummary(
                gameweek=record.gameweek,
                state=state,
                locked_at=record.locked_at,
                entered_count=entered_count,
                out_count=out_count,
                is_all_out=record.is_all_out,
                is_overdue=state is RoundState.LOCKED
                and is_gameweek_overdue(calendar.gameweeks[record.gameweek], now),
                has_pending_correction=record.has_pending_correction,
                my_pick=create_own_pick_view(
                    pick, member.id, member.lives_lost, game.rules, calendar, now
                )
                if pick
                else None,
            )
        )
    return RoundList(items=items)
