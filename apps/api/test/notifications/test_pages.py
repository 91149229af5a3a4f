import re

import pytest

from stillin.jobs.send_mail import send_mail
from test.support.notices import write_notice


@pytest.fixture
def unsubscribe_path(game, runtime, mailer):
    """The path in the List-Unsubscribe header of a message to Ann, as it is transmitted."""
    write_notice(game, "Ann")
    send_mail(runtime)
    source = mailer.messages[0].as_string()
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in source
    return re.search(r"List-Unsubscribe:\s+<https://stillin.example(\S+)>", source)[1]


def list_subscribers(game):
    return [name for name, user in game.users.items() if user.get_json("/me")["notifyByEmail"]]


def test_opening_the_link_only_asks_for_confirmation(app, game, unsubscribe_path):
    response = app.test_client().get(unsubscribe_path)

    assert 'method="post"' in response.text
    assert list_subscribers(game) == ["Ann", "Bob"]


def test_one_click_post_unsubscribes_that_user(app, game, unsubscribe_path):
    response = app.test_client().post(unsubscribe_path, data={"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert list_subscribers(game) == ["Bob"]


def test_token_of_another_user_is_refused(app, game, unsubscribe_path):
    path = unsubscribe_path.replace(game.users["Ann"].id, game.users["Bob"].id)

    assert app.test_client().post(path).status_code == 404
    assert list_subscribers(game) == ["Ann", "Bob"]


@pytest.mark.parametrize("token", ["x", "-", "%00", "é-é", "%ED%A0%80"])
def test_malformed_token_gets_a_page(app, token):
    response = app.test_client().get(f"/unsubscribe/{token}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_game_page_opens_the_app_and_reveals_nothing(app, game):
    response = app.test_client().get(f"/games/{game.id}")

    assert f"://games/{game.id}" in response.text
    assert "Office League" not in response.text
