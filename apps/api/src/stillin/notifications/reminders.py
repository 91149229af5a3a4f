"""Finds the members who still have to pick."""

from datetime import datetime

from sqlalchemy import Select, all_, and_, func, select, true

from stillin.games.models import GameRecord, MemberRecord
from stillin.picks.models import PickRecord
from stillin.rules.enums import LIVE_STATES, MemberStatus, Outcome
from stillin.seasons.models import GameweekRecord

# One index scan per game. As an anti-join, PostgreSQL reads every pick of every member.
PICKED = (
    select(func.array_agg(PickRecord.member_id).label("member_ids"))
    .where(PickRecord.game_id == GameRecord.id, PickRecord.gameweek == GameRecord.pick_gameweek)
    .where(PickRecord.outcome.is_distinct_from(Outcome.VOID))
    .correlate(GameRecord)
    .lateral("picked")
)


def select_members_without_pick(
    now: datetime,
) -> Select[str, str | None, str, int, datetime]:
    """Select (member id, user id, game id, gameweek, lock time) for an unlocked pick gameweek."""
    is_pick_gameweek = and_(
        GameweekRecord.season_id == GameRecord.season_id,
        GameweekRecord.number == GameRecord.pick_gameweek,
    )
    return (
        select(
            MemberRecord.id,
            MemberRecord.user_id,
            MemberRecord.game_id,
            GameweekRecord.number,
            GameweekRecord.lock_at,
        )
        .join(GameRecord, GameRecord.id == MemberRecord.game_id)
        .join(GameweekRecord, is_pick_gameweek)
        .join(PICKED, true())
        .where(
            GameRecord.state.in_(LIVE_STATES),
            GameweekRecord.lock_at > now,
            MemberRecord.status == MemberStatus.ALIVE,
            MemberRecord.is_playing,
            MemberRecord.user_id.is_not(None),
            PICKED.c.member_ids.is_(None) | (MemberRecord.id != all_(PICKED.c.member_ids)),
        )
    )
