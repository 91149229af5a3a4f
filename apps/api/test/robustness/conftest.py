import pytest

from test.support.console_driver import ConsoleDriver
from test.support.operation_cases import CASES, STAGES, create_parameters, play_to_stage


@pytest.fixture
def game(create_game):
    return create_game("Ann", "Bob", "Cat", "Dan")


@pytest.fixture
def parameters(game, runtime):
    return create_parameters(game, ConsoleDriver(game), runtime)


@pytest.fixture(params=STAGES)
def stage_operation_ids(request, game, season, parameters):
    """Play `game` to each stage, and return the operations that succeed in that stage."""
    play_to_stage(request.param, game, ConsoleDriver(game), season)
    # Moves the session's `last_used_at` to the present, so that no later request writes it.
    game.organiser.get_json("/me")
    return [name for name, case in CASES.items() if case.stage == request.param]
