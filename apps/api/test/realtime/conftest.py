from contextlib import ExitStack, closing

import pytest
from sqlalchemy import func, update

from stillin.auth.models import SessionRecord
from test.conftest import create_settings
from test.realtime.socket_client import SocketClient
from test.support.processes import create_environment, run_web_process


@pytest.fixture(scope="package")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="package")
def server_urls(database_url, log_directory):
    """Two production web processes on the test database."""
    environment = create_environment(create_settings(database_url), PGAPPNAME="stillin-web")
    with (
        run_web_process(environment, log_directory / "first.log") as first_url,
        run_web_process(environment, log_directory / "second.log") as second_url,
    ):
        yield first_url, second_url


@pytest.fixture
def open_socket(server_urls, runtime):
    """Return a function that opens a socket with any `auth`, whether or not it is accepted."""
    with ExitStack() as stack:

        def open_client(auth, server_index=0, origin=None):
            # The servers run on the system clock, by which the fake clock's sessions are idle.
            with runtime.begin() as context:
                context.db.execute(update(SessionRecord).values(last_used_at=func.now()))
            client = SocketClient(server_urls[server_index], auth, origin)
            return stack.enter_context(closing(client))

        yield open_client


@pytest.fixture
def connect(open_socket):
    """Return a function that connects a game's member and subscribes them to it."""

    def connect_member(game, name, server_index=0):
        client = open_socket({"token": game.users[name].token}, server_index)
        assert client.refusal is None
        assert client.subscribe(game.id) == [game.id]
        return client

    return connect_member
