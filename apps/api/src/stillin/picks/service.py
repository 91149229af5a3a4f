from stillin.games.saving import save_games
from stillin.picks.loading import load_pick_state
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.picks.views import create_option_list, create_own_pick_view
from stillin.rules.errors import RuleViolationError
from stillin.rules.picking import place_pick
from stillin.runtime import Context


def save_own_pick(
    context: Context, game_id: str, user_id: str, gameweek: int, choice: PickInput
) -> OwnPickView:
    """Save the user's pick. The caller holds the game's lock, so the lock time cannot be raced."""
    state = load_pick_state(context, game_id, user_id, gameweek)
    member, now = state.member, context.clock.now()
    try:
        after = place_pick(
            state.game,
            state.calendar,
            now,
            member_id=member.id,
            gameweek=gameweek,
            team_id=choice.team_id,
            fixture_id=choice.fixture_id,
        )
    except RuleViolationError:
        # Keeps the round that `load_pick_state` may have locked. Otherwise every late pick would
        # repeat that work, and their row locks would make the worker skip the game.
        context.db.commit()
        raise
    save_games(context, [(state.game, after)])
    pick = after.get_member(member.id).picks[gameweek]
    return create_own_pick_view(
        pick, member.id, member.lives_lost, after.rules, state.calendar, now
    )


def list_own_options(context: Context, game_id: str, user_id: str, gameweek: int) -> TeamOptionList:
    state = load_pick_state(context, game_id, user_id, gameweek)
    return create_option_list(
        state.game, state.member, state.calendar, gameweek, context.clock.now(), state.plan
    )
