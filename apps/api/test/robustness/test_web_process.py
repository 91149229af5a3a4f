"""The production web process, with a mail server that accepts connections and never replies."""

import socket
from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPConnection
from urllib.parse import urlsplit

import httpx
import pytest
from sqlalchemy import func, text, update

from stillin.app import MAX_BODY_BYTES
from stillin.auth.models import SessionRecord
from stillin.notifications.unsubscribe import create_unsubscribe_url
from stillin.web.blueprints import API_PREFIX
from test.conftest import create_settings
from test.support.processes import TIMEOUT_SECONDS, create_environment, run_web_process

# More than the connection pool holds.
HANGING_REQUEST_COUNT = 40


@pytest.fixture(scope="module")
def smtp_listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(TIMEOUT_SECONDS)
        yield listener


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "web.log"


@pytest.fixture(scope="module")
def client(database_url, smtp_listener, log_path):
    environment = create_environment(
        create_settings(database_url),
        SMTP_PORT=str(smtp_listener.getsockname()[1]),
        SMTP_TIMEOUT_SECONDS="3600",
    )
    with (
        run_web_process(environment, log_path) as url,
        httpx.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        yield client


def create_headers(runtime, user):
    # The server runs on the system clock, by which the fake clock's sessions are idle.
    with runtime.begin() as context:
        context.db.execute(update(SessionRecord).values(last_used_at=func.now()))
    return {"Authorization": f"Bearer {user.token}"}


def test_hanging_mail_server_delays_no_other_request(client, smtp_listener, runtime, create_user):
    headers = create_headers(runtime, create_user("Ann"))

    with ThreadPoolExecutor(HANGING_REQUEST_COUNT) as executor:
        sign_ins = [
            executor.submit(
                client.post, f"{API_PREFIX}/auth/codes", json={"email": f"{index}@example.com"}
            )
            for index in range(HANGING_REQUEST_COUNT)
        ]
        smtp_connections = [smtp_listener.accept()[0] for _ in sign_ins]
        status_code = client.get(f"{API_PREFIX}/me", headers=headers).status_code
        for connection in smtp_connections:
            connection.close()

    assert status_code == 200
    assert {each.result().json()["error"]["code"] for each in sign_ins} == {"mail_unavailable"}


def test_oversized_chunked_body_is_refused_before_it_ends(client):
    chunk = b" " * 2 * MAX_BODY_BYTES
    connection = HTTPConnection(client.base_url.host, client.base_url.port, TIMEOUT_SECONDS)
    connection.request("POST", f"{API_PREFIX}/auth/codes", headers={"Transfer-Encoding": "chunked"})

    connection.send(b"%x\r\n%s\r\n" % (len(chunk), chunk))

    assert connection.getresponse().status == 413
    connection.close()


def test_log_of_failed_requests_holds_no_secret(client, log_path, runtime, game, parameters):
    user, headers = game.organiser, create_headers(runtime, game.organiser)
    unsubscribe_path = urlsplit(create_unsubscribe_url(runtime.settings, user.id)).path
    requests = [
        ("GET", f"/join/{game.join_code}"),
        ("GET", f"/claim/{parameters['token']}"),
        ("POST", unsubscribe_path),
        ("POST", f"{API_PREFIX}/invites/{game.join_code}/accept"),
        ("POST", f"{API_PREFIX}/invites/Join us with code {game.join_code}/accept"),
        ("POST", f"{API_PREFIX}/claims/{parameters['token']}/accept"),
        ("POST", f"{API_PREFIX}/auth/sessions"),
    ]

    def rename_tables(template):
        with runtime.begin() as context:
            for name in ("games", "users", "sign_in_codes"):
                context.db.execute(text(template.format(name)))

    rename_tables("ALTER TABLE {0} RENAME TO hidden_{0}")
    try:
        body = {"email": user.email, "code": "918273"}
        responses = [client.request(*each, headers=headers, json=body) for each in requests]
    finally:
        rename_tables("ALTER TABLE hidden_{0} RENAME TO {0}")

    log = log_path.read_text()
    secrets = [game.join_code, parameters["token"], unsubscribe_path, user.token, user.email]
    assert {response.status_code for response in responses} == {500}
    assert log.count("UndefinedTable") >= len(requests)
    assert [each for each in [*secrets, "'918273'"] if each in log] == []
