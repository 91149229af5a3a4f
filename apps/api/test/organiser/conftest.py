import pytest

from stillin.db.base import generate_id
from stillin.db.bulk import insert_rows
from stillin.games.models import MemberRecord
from test.support.console_driver import ConsoleDriver
from test.support.season_driver import A, B, C, F


@pytest.fixture
def game_input():
    """Override this by parametrisation to change the rules of `game`."""
    return {}


@pytest.fixture
def game(create_game, game_input):
    """An open game that Ann organises and plays."""
    return create_game("Ann", "Bob", "Cat", "Dan", **game_input)


@pytest.fixture
def console(game):
    return ConsoleDriver(game)


@pytest.fixture
def first_round(game, season):
    """Settle gameweek 1: Ann, Bob and Cat win with A, B and C, and Dan loses with F."""
    game.save_picks(1, Ann=A, Bob=B, Cat=C, Dan=F)
    season.play(1)


@pytest.fixture
def finished_game(game, season):
    """Settle gameweek 1: Ann wins the game with A, and the others lose with F."""
    game.save_picks(1, Ann=A, Bob=F, Cat=F, Dan=F)
    season.play(1)


@pytest.fixture
def add_guests(game, runtime):
    """Return a function that inserts the given number of guests directly."""

    def add(guest_count):
        with runtime.begin() as context:
            common = {"game_id": game.id, "joined_at": context.clock.now()}
            rows = [
                {"id": generate_id(), "guest_name": f"Guest {index}", **common}
                for index in range(guest_count)
            ]
            insert_rows(context.db, MemberRecord, rows)

    return add
