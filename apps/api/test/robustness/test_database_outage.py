import socket

import pytest
from flask import g
from sqlalchemy import func, select

from stillin.web.blueprints import API_PREFIX
from stillin.web.request_context import get_context
from test.support.api_user import get_refusal
from test.support.app_factory import create_sibling_app

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def app(runtime):
    """An app that takes new hooks, and turns an exception into a reply."""
    with create_sibling_app(runtime) as app:
        yield app


@pytest.fixture
def app_without_database(runtime):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed:
        closed.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed.getsockname()[1]}/stillin"
        with create_sibling_app(runtime, database_url=database_url) as app:
            yield app


@pytest.mark.parametrize("path", [f"{API_PREFIX}/games", "/join/K7M2QP"])
def test_unreachable_database_gives_503(path, app_without_database, create_user):
    headers = {"Authorization": f"Bearer {create_user('Ann').token}"}

    response = app_without_database.test_client().get(path, headers=headers)

    assert get_refusal(response) == UNAVAILABLE
    assert int(response.headers["Retry-After"]) > 0


def test_connection_lost_at_the_commit_gives_503_and_recovers(app, runtime, create_user):
    user = create_user("Ann")
    terminated_pids = []

    # Hooks run in reverse order, so this one precedes the commit.
    @app.after_request
    def terminate_first_backend(response):
        if not terminated_pids and "context" in g:
            terminated_pids.append(get_context().db.scalar(select(func.pg_backend_pid())))
            with runtime.engine.connect() as connection:
                connection.execute(select(func.pg_terminate_backend(terminated_pids[0], 30_000)))
        return response

    response = user.request("PATCH", "/me", {"displayName": "Anna"})

    assert get_refusal(response) == UNAVAILABLE
    assert user.get_json("/me")["displayName"] == "Ann"


def test_other_failure_gives_500_without_its_cause(app, create_user):
    @app.before_request
    def fail():
        raise RuntimeError("private detail")

    response = create_user("Ann").request("GET", "/me")

    assert get_refusal(response) == (500, "internal_error")
    assert "private detail" not in response.text
