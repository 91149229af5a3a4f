from datetime import timedelta

import jwt
import pytest

from stillin.auth.sessions import create_session_token, prune_sessions
from test.support.api_user import get_refusal
from test.support.database_dump import count_rows


@pytest.fixture
def user(create_user):
    return create_user("Maya")


def start_session(runtime, user):
    with runtime.begin() as context:
        return create_session_token(context, user.id)


def test_token_from_sign_in_authenticates_its_user(client, user):
    user.token = client.sign_in(user.email)["token"]

    assert user.get_json("/me")["id"] == user.id


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer abc", "Bearer a.b.c", "Basic YTpi"])
def test_request_without_a_valid_token_is_refused(app, header):
    response = app.test_client().get("/api/v1/me", headers={"Authorization": header})

    assert get_refusal(response) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_refused(user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(claims, jwt.Key.from_secret("x" * 32), "HS256")

    assert user.request("GET", "/me").status_code == 401


def test_sign_out_ends_only_the_current_session(runtime, user):
    other_token = start_session(runtime, user)

    assert user.request("DELETE", "/auth/sessions/current").status_code == 204

    assert user.request("GET", "/me").status_code == 401
    user.token = other_token
    assert user.request("GET", "/me").status_code == 200


def test_sign_out_clears_the_push_token(runtime, user):
    user.request_json("PATCH", "/me", {"pushToken": "installation-1"})
    user.request_json("DELETE", "/auth/sessions/current")
    user.token = start_session(runtime, user)

    assert user.get_json("/me")["pushToken"] is None


def test_session_ends_after_ninety_days_unused(clock, user):
    clock.advance(timedelta(days=90))

    assert user.request("GET", "/me").status_code == 401


def test_use_extends_the_session(clock, user):
    for _ in range(2):
        clock.advance(timedelta(days=89))
        assert user.request("GET", "/me").status_code == 200


def test_pruning_deletes_only_ended_sessions(clock, runtime, user):
    clock.advance(timedelta(days=90))
    user.token = start_session(runtime, user)

    with runtime.begin() as context:
        prune_sessions(context)

    assert count_rows(runtime, "sessions") == 1
    assert user.request("GET", "/me").status_code == 200
