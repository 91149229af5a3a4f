import pytest


@pytest.fixture
def game(create_game):
    return create_game("Ann", "Bob")
