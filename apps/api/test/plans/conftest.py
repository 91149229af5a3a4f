import pytest

from test.plans.plan_driver import PlanDriver


@pytest.fixture
def game(create_game):
    return create_game("Priya", "Sam", "Dan")


@pytest.fixture
def plan(game):
    return PlanDriver(game, "Sam")
