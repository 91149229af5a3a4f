from sqlalchemy import Select, bindparam

from stillin.errors import ApiError
from stillin.games.access import SELECT_ACCESS, Access, get_access_with
from stillin.games.loading import (
    create_game_for_member,
    load_game_for_member,
)
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.saving import save_games
from stillin.picks.models import PickRecord
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.picks.store import select_member_picks
from stillin.picks.views import create_own_pick_view, list_option_views
from stillin.plans.models import PlanRecord
from stillin.rules.errors import RuleViolationError
from stillin.rules.picking import get_pick_window, place_pick
from stillin.rules.state import Game, Pick
from stillin.runtime import Context

SELECT_ACCESS_PICKS_AND_PLAN: Select[
    GameRecord, MemberRecord, int, dict[int, Pick], PlanRecord | None
] = SELECT_ACCESS.add_columns(
    select_member_picks(PickRecord.member_id == MemberRecord.id), PlanRecord
).outerjoin(
    PlanRecord,
    (PlanRecord.member_id == MemberRecord.id) & (PlanRecord.gameweek == bindparam("gameweek")),
)


def save_own_pick(
    context: Context, access: Access, gameweek: int, choice: PickInput
) -> OwnPickView:
    """Save the caller's pick. `access` holds the game's lock, so the lock time cannot be raced."""
    before = load_own_game(context, access)
    member, now = access.member, context.clock.now()
    try:
        after = place_pick(
            before,
            access.calendar,
            now,
            member_id=member.id,
            gameweek=gameweek,
            team_id=choice.team_id,
            fixture_id=choice.fixture_id,
        )
    except RuleViolationError:
        # Keeps the round that `lock_access` may have locked. Otherwise every late pick would
        # repeat that work, and their row locks would make the worker skip the game.
        context.db.commit()
        raise
    save_games(context, [(before, after)])
    pick = after.get_member(member.id).picks[gameweek]
    return create_own_pick_view(
        pick, member.id, member.lives_lost, after.rules, access.calendar, now
    )


def list_own_options(context: Context, game_id: str, user_id: str, gameweek: int) -> TeamOptionList:
    parameters = {"game_id": game_id, "user_id": user_id, "gameweek": gameweek}
    access, (picks, plan) = get_access_with(context, SELECT_ACCESS_PICKS_AND_PLAN, parameters)
    _require_playing(access)
    game = create_game_for_member(access.game, access.member, picks)
    calendar, now = access.calendar, context.clock.now()
    window = get_pick_window(game, game.get_member(access.member.id), calendar, gameweek, now)
    return TeamOptionList(
        items=list_option_views(window.options, calendar.gameweeks[gameweek], calendar, now),
        closes_at=window.closes_at,
        is_repick=window.is_repick,
        planned_team_id=plan.team_id if plan else None,
        planned_fixture_id=plan.fixture_id if plan else None,
    )


def load_own_game(context: Context, access: Access) -> Game:
    _require_playing(access)
    return load_game_for_member(context.db, access.game, access.member)


def _require_playing(access: Access) -> None:
    if not access.member.is_playing:
        raise ApiError(403, "not_playing", "The member does not play in this game.")
