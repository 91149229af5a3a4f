from sqlalchemy import bindparam, select

from stillin.errors import ApiError
from stillin.games.access import Access
from stillin.games.loading import (
    SELECT_PICKS_OF_MEMBER,
    create_game_for_member,
    load_game_for_member,
)
from stillin.games.saving import save_games
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.picks.views import create_own_pick_view, list_option_views
from stillin.plans.models import PlanRecord
from stillin.rules.picking import get_pick_window, place_pick
from stillin.rules.state import Game
from stillin.runtime import Context

SELECT_PICKS_AND_PLAN = SELECT_PICKS_OF_MEMBER.add_columns(
    select(PlanRecord.team_id)
    .where(PlanRecord.member_id == bindparam("member_id"))
    .where(PlanRecord.gameweek == bindparam("gameweek"))
    .scalar_subquery()
)


def save_own_pick(
    context: Context, access: Access, gameweek: int, choice: PickInput
) -> OwnPickView:
    """Save the caller's pick. `access` holds the game's lock, so the lock time cannot be raced."""
    before = load_own_game(context, access)
    member, now = access.member, context.clock.now()
    after = place_pick(
        before,
        access.calendar,
        now,
        member_id=member.id,
        gameweek=gameweek,
        team_id=choice.team_id,
        fixture_id=choice.fixture_id,
    )
    save_games(context, [(before, after)])
    pick = after.get_member(member.id).picks[gameweek]
    return create_own_pick_view(
        pick, member.id, member.lives_lost, after.rules, access.calendar, now
    )


def list_own_options(context: Context, access: Access, gameweek: int) -> TeamOptionList:
    _require_playing(access)
    parameters = {"member_id": access.member.id, "gameweek": gameweek}
    picks, planned_team_id = context.db.execute(SELECT_PICKS_AND_PLAN, parameters).one()
    game = create_game_for_member(access.game, access.member, picks)
    calendar, now = access.calendar, context.clock.now()
    window = get_pick_window(game, game.get_member(access.member.id), calendar, gameweek, now)
    return TeamOptionList(
        items=list_option_views(window.options, calendar.gameweeks[gameweek], calendar, now),
        closes_at=window.closes_at,
        is_repick=window.is_repick,
        planned_team_id=planned_team_id,
    )


def load_own_game(context: Context, access: Access) -> Game:
    _require_playing(access)
    return load_game_for_member(context.db, access.game, access.member)


def _require_playing(access: Access) -> None:
    if not access.member.is_playing:
        raise ApiError(403, "not_playing", "The member does not play in this game.")
