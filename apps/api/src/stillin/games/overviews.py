"""Reads what Home and This round show, for any number of games, in one query."""

from dataclasses import dataclass
from itertools import starmap

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.orm import aliased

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
from stillin.rules.state import Pick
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


@dataclass(frozen=True)
class GameOverview:
    """One row of `SELECT_OVERVIEWS`. An array is None where it would be empty."""

    game: GameRecord
    member: MemberRecord
    season_revision: int
    is_sample_season: bool
    player_count: int
    alive_count: int
    organiser_id: str | None
    organiser_name: str
    is_organiser_playing: bool
    played_count: int
    first_unsettled_gameweek: int | None
    latest_gameweek: int | None
    latest_void_gameweek: int | None
    unsettled_gameweeks: list[int] | None
    pending_correction_gameweeks: list[int] | None
    picked_count: int
    winner_ids: list[str] | None
    winner_names: list[str] | None
    # The caller's picks that the view can show, by gameweek.
    picks: dict[int, Pick]


SELECT_OVERVIEWS = (
    select(
        GameRecord,
        OwnMember,
        SeasonRecord.revision,
        SeasonRecord.is_sample,
        *MEMBER_COUNTS.c,
        *ORGANISER.c,
        *ROUND_TOTALS.c,
        PICKED_COUNT,
        select_winners(MemberRecord.id),
        select_winners(MEMBER_NAME),
        OWN_PICKS,
    )
    .select_from(GameRecord)
    .join(OwnMember, OwnMember.game_id == GameRecord.id)
    .join(SeasonRecord, SeasonRecord.id == GameRecord.season_id)
    .join(MEMBER_COUNTS, true())
    .join(ORGANISER, true())
    .join(ROUND_TOTALS, true())
    .where(OwnMember.user_id == bindparam("user_id"))
    .order_by(GameRecord.created_at.desc(), GameRecord.id)
    .execution_options(populate_existing=True)
)
SELECT_ONE_OVERVIEW = SELECT_OVERVIEWS.where(GameRecord.id == bindparam("game_id"))


def load_overviews(context: Context, user_id: str, game_id: str | None) -> list[GameOverview]:
    """Load the user's games, or only `game_id`, after advancing any that are due."""
    overviews = _query_overviews(context, user_id, game_id)
    due_ids = [each.game.id for each in overviews if is_due(context, each.game)]
    if not due_ids:
        return overviews
    records = context.db.scalars(select_locked_games().where(GameRecord.id.in_(due_ids))).all()
    advance_locked_games(context, records)
    return _query_overviews(context, user_id, game_id)


def _query_overviews(context: Context, user_id: str, game_id: str | None) -> list[GameOverview]:
    statement = SELECT_OVERVIEWS if game_id is None else SELECT_ONE_OVERVIEW
    rows = context.db.execute(statement, {"user_id": user_id, "game_id": game_id})
    return list(starmap(GameOverview, rows))
