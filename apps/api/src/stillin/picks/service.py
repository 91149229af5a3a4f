from stillin.games.saving import save_games
from stillin.picks.loading import load_picker
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.picks.views import create_option_list, create_own_pick_view
from stillin.rules.errors import RuleViolationError
from stillin.rules.picking import place_pick
from stillin.runtime import Context


def save_own_pick(
    context: Context, game_id: str, user_id: str, gameweek: int, choice: PickInput
) -> OwnPickView:
    """Save the user's pick. The caller holds the game's lock, so the lock time cannot be raced."""
    picker = load_picker(context, game_id, user_id, gameweek)
    member, now = picker.member, context.clock.now()
    try:
        after = place_pick(
            picker.game,
            picker.calendar,
            now,
            member_id=member.id,
            gameweek=gameweek,
            team_id=choice.team_id,
            fixture_id=choice.fixture_id,
        )
    except RuleViolationError:
        # Keeps the round that `load_picker` may have locked. Otherwise every late pick would
        # repeat that work, and their row locks would make the worker skip the game.
        context.db.commit()
        raise
    save_games(context, [(picker.game, after)])
    pick = after.get_member(member.id).picks[gameweek]
    return create_own_pick_view(
        pick, member.id, member.lives_lost, after.rules, picker.calendar, now
    )


def list_own_options(context: Context, game_id: str, user_id: str, gameweek: int) -> TeamOptionList:
    picker = load_picker(context, game_id, user_id, gameweek)
    return create_option_list(
        picker.game, picker.member, picker.calendar, gameweek, context.clock.now(), picker.plan
    )
