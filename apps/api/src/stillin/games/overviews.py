"""Reads what Home and This round show, for any number of games, in one query."""

from collections.abc import Sequence

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.orm import aliased

from stillin.games.loading import GameRow
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import advance_locked_games, is_due, select_locked_games
from stillin.games.queries import (
    MEMBER_COUNTS,
    ORGANISER,
    PICKED_COUNT,
    ROUND_TOTALS,
    select_winners,
)
from stillin.members.names import MEMBER_NAME
from stillin.picks.models import PickRecord
from stillin.picks.store import select_member_picks
from stillin.runtime import Context
from stillin.seasons.models import SeasonRecord

OwnMember = aliased(MemberRecord, name="own")

OWN_PICKS = select_member_picks(
    PickRecord.member_id == OwnMember.id,
    # From the round of the elimination, the first unsettled round or the latest round.
    PickRecord.gameweek
    >= func.least(
        OwnMember.eliminated_gameweek,
        ROUND_TOTALS.c.first_unsettled_gameweek,
        ROUND_TOTALS.c.latest_gameweek,
        GameRecord.pick_gameweek,
    ),
)

# A column is named after the field of `GameView` or `MembershipView` that it fills, if any.
# An array is NULL where it would be empty.
SELECT_OVERVIEWS = (
    select(
        *GameRecord.__table__.c,
        OwnMember.id.label("member_id"),
        OwnMember.role,
        OwnMember.is_playing,
        OwnMember.status,
        OwnMember.status_reason,
        OwnMember.is_out_by_organiser,
        OwnMember.eliminated_gameweek,
        OwnMember.lives_lost,
        OwnMember.uses_plan_fallback,
        OwnMember.allows_organiser_picks,
        OwnMember.has_access.label("has_access"),
        SeasonRecord.revision,
        SeasonRecord.is_sample.label("is_sample_season"),
        *MEMBER_COUNTS.c,
        ORGANISER.c.user_id.label("organiser_id"),
        ORGANISER.c.name.label("organiser_name"),
        ORGANISER.c.is_playing.label("is_organiser_playing"),
        *ROUND_TOTALS.c,
        PICKED_COUNT.label("picked_count"),
        select_winners(MemberRecord.id).label("winner_ids"),
        select_winners(MEMBER_NAME).label("winner_names"),
        OWN_PICKS.label("picks"),
    )
    .select_from(GameRecord)
    .join(OwnMember, OwnMember.game_id == GameRecord.id)
    .join(SeasonRecord, SeasonRecord.id == GameRecord.season_id)
    .join(MEMBER_COUNTS, true())
    .join(ORGANISER, true())
    .join(ROUND_TOTALS, true())
    .where(OwnMember.user_id == bindparam("user_id"))
    .order_by(GameRecord.created_at.desc(), GameRecord.id)
)
SELECT_ONE_OVERVIEW = SELECT_OVERVIEWS.where(GameRecord.id == bindparam("game_id"))


def load_overviews(context: Context, user_id: str, game_id: str | None) -> Sequence[GameRow]:
    """Load the user's games, or only `game_id`, after advancing any that are due."""
    overviews = _query_overviews(context, user_id, game_id)
    due_ids = [each.id for each in overviews if is_due(context, each)]
    if not due_ids:
        return overviews
    records = context.db.scalars(select_locked_games().where(GameRecord.id.in_(due_ids))).all()
    advance_locked_games(context, records)
    return _query_overviews(context, user_id, game_id)


def _query_overviews(context: Context, user_id: str, game_id: str | None) -> Sequence[GameRow]:
    statement = SELECT_OVERVIEWS if game_id is None else SELECT_ONE_OVERVIEW
    context.db.flush()
    return (
        context.db.connection().execute(statement, {"user_id": user_id, "game_id": game_id}).all()
    )
