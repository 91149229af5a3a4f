from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.app import create_demo_app
from dev.database import create_temporary_database
from dev.demo.feed import DEMO_GAMEWEEK, choose_first_kickoff
from dev.fake_mailer import FakeMailer
from dev.settings import DevSettings
from stillin.web.request_context import get_runtime

MIDSUMMER = datetime(2031, 7, 2, 12, 0, tzinfo=UTC)


@pytest.fixture(scope="module")
def demo_client(database_url):
    with create_temporary_database(database_url) as url:
        server_settings = DevSettings(database_url=url).create_server_settings()
        app = create_demo_app(server_settings, FakeMailer(), MIDSUMMER)
        yield app.test_client()
        get_runtime(app).engine.dispose()


def get_games(client, login):
    token = client.post("/dev/sessions", json={"name": login}).json["token"]
    items = client.get("/api/v1/games", headers={"Authorization": f"Bearer {token}"}).json["items"]
    return {game["name"]: game for game in items}


@pytest.mark.parametrize(
    ("login", "name", "expected"),
    [
        ("Sam", "Office League", ("active", "alive", 9, 24)),
        ("Sam", "Sunday Five-a-side", ("active", "alive", 3, 12)),
        ("Sam", "Family Cup", ("open", "alive", 7, 7)),
        ("Sam", "Autumn Run", ("finished", "winner", 1, 24)),
        ("Priya", "Wigglesworth & Montgomery Warehouse 2027", ("active", "alive", 64, 100)),
        ("Priya", "Parkrun Pals", ("active", "alive", 5, 6)),
        ("Priya", "School Gates", ("active", "alive", 6, 8)),
        ("Dan", "Pub Quiz Crew", ("active", "eliminated", 5, 10)),
        ("Dan", "Second Chance", ("active", "alive", 11, 11)),
        ("Dan", "Night Shift", ("active", "removed", 4, 6)),
        ("Dan", "The Neighbours", ("finished", "winner", 3, 8)),
        ("Dan", "Book Club", ("cancelled", "alive", 1, 1)),
    ],
)
def test_demo_game_follows_its_script_outside_the_real_season(demo_client, login, name, expected):
    game = get_games(demo_client, login)[name]

    assert (
        game["state"],
        game["me"]["status"],
        game["aliveCount"],
        game["playerCount"],
    ) == expected


@settings(derandomize=True, deadline=None)
@given(st.integers(0, 10 * 366 * 24).map(lambda hours: MIDSUMMER + timedelta(hours=hours)))
def test_demo_gameweek_is_ahead_on_any_date(now):
    kickoff = choose_first_kickoff(now) + timedelta(weeks=DEMO_GAMEWEEK - 1)

    assert timedelta(hours=2) <= kickoff - now <= timedelta(days=7, hours=4)
