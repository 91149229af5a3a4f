import pytest
from sqlalchemy import text

from stillin.auth.sessions import create_session_token
from stillin.db.base import generate_id
from stillin.realtime.events import (
    GameEvent,
    publish_game_events,
    publish_notification_events,
)
from test.realtime.socket_client import DISCONNECT
from test.support.processes import wait_until
from test.support.season_driver import A, F

NEW_NOTIFICATION = ("notification:new", {})
SERVER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'stillin-web'"
)


@pytest.fixture
def game(create_game):
    return create_game("Ann", "Bob")


@pytest.fixture
def publish(runtime):
    def publish_and_commit(function, *arguments):
        with runtime.begin() as context:
            function(context.db, *arguments)

    return publish_and_commit


@pytest.fixture
def list_events(publish):
    """Return a function that lists a client's events up to a marker that is published now."""

    def receive_until_marker(client, user):
        publish(publish_notification_events, [user.id])
        return list(iter(client.receive, NEW_NOTIFICATION))

    return receive_until_marker


def test_settlement_reaches_clients_of_both_processes(game, season, connect):
    game.save_picks(1, Ann=A, Bob=F)
    season.lock(1)
    clients = [connect(game, "Ann", 0), connect(game, "Bob", 1)]

    season.play(1)

    for client in clients:
        assert ("round:settled", {"gameId": game.id}) in iter(client.receive, DISCONNECT)


def test_rolled_back_event_is_not_delivered(game, runtime, connect, list_events):
    client = connect(game, "Ann")

    with runtime.create_context().db as db:
        publish_game_events(db, [(GameEvent.GAME_STATE, game.id)])

    assert list_events(client, game.users["Ann"]) == []


def test_inbox_event_reaches_only_its_users(game, connect, publish):
    ann, bob = connect(game, "Ann"), connect(game, "Bob")
    user_ids = [*(generate_id() for _ in range(1000)), game.users["Ann"].id]

    publish(publish_notification_events, user_ids)
    publish(publish_game_events, [(GameEvent.GAME_STATE, game.id)])

    assert ann.receive() == NEW_NOTIFICATION
    assert bob.receive() == ("game:state", {"gameId": game.id})


@pytest.mark.parametrize("auth", [{}, {"token": "wrong"}, {"token": 7}, {"token": "\ud800"}])
def test_socket_without_a_session_is_refused(open_socket, auth):
    assert open_socket(auth).refusal == "unauthenticated"


@pytest.mark.parametrize("origin", ["https://stillin.example", "http://localhost:8081"])
def test_origin_of_a_phone_or_the_preview_is_accepted(create_user, open_socket, origin):
    assert open_socket({"token": create_user("Ann").token}, origin=origin).refusal is None


def test_non_member_gets_no_game_event(game, create_user, open_socket, publish, list_events):
    user = create_user("Zoe")
    client = open_socket({"token": user.token})

    assert client.subscribe(game.id) == []
    publish(publish_game_events, [(GameEvent.GAME_STATE, game.id)])
    assert list_events(client, user) == []


def test_subscription_replaces_the_previous_one(game, connect, publish, list_events):
    client = connect(game, "Ann")

    client.subscribe()
    publish(publish_game_events, [(GameEvent.GAME_STATE, game.id)])

    assert list_events(client, game.users["Ann"]) == []


@pytest.mark.parametrize("data", [None, "id", {"gameIds": ["\x00"]}, {"gameIds": ["a"] * 201}])
def test_invalid_subscription_is_refused(game, connect, data):
    assert connect(game, "Ann").call("games:subscribe", data) == {"error": "invalid_input"}


def test_removal_disconnects_only_that_member(game, connect, open_socket, publish):
    ann, bob = connect(game, "Ann", 1), connect(game, "Bob", 1)
    user = game.users["Bob"]

    member_path = f"{game.path}/members/{game.get_members()['Bob']['id']}"
    game.organiser.request_json("PATCH", member_path, {"status": "removed", "reason": "Left"})

    wait_until(lambda: bob.receive() == DISCONNECT)
    assert open_socket({"token": user.token}).subscribe(game.id) == []
    publish(publish_game_events, [(GameEvent.PICK_LOCKED, game.id)])
    assert ("pick:locked", {"gameId": game.id}) in iter(ann.receive, DISCONNECT)


def test_sign_out_disconnects_only_that_session(game, runtime, connect, open_socket, list_events):
    user = game.users["Ann"]
    with runtime.begin() as context:
        other_token = create_session_token(context, user.id)
    client, other_client = connect(game, "Ann"), open_socket({"token": other_token})

    user.request_json("DELETE", "/auth/sessions/current")

    assert client.receive() == DISCONNECT
    assert open_socket({"token": user.token}).refusal == "unauthenticated"
    assert list_events(other_client, user) == []


def test_account_deletion_disconnects_in_every_process(game, connect):
    clients = [connect(game, "Ann", 0), connect(game, "Ann", 1)]

    game.users["Ann"].request_json("DELETE", "/me")

    for client in clients:
        wait_until(lambda client=client: client.receive() == DISCONNECT)


def test_idle_sockets_hold_no_database_connection(game, runtime, connect):
    for _ in range(20):
        connect(game, "Ann")

    with runtime.begin() as context:
        states = context.db.scalars(text(f"SELECT state {SERVER_CONNECTIONS}")).all()

    assert set(states) == {"idle"}
    assert len(states) < 20


def test_events_resume_after_lost_database_connections(
    game, runtime, connect, open_socket, publish
):
    clients = [connect(game, "Ann", index) for index in (0, 1)]
    auth = {"token": game.users["Ann"].token}

    with runtime.begin() as context:
        context.db.execute(text(f"SELECT pg_terminate_backend(pid) {SERVER_CONNECTIONS}"))

    for index, client in enumerate(clients):
        assert client.receive() == DISCONNECT
        wait_until(lambda index=index: open_socket(auth, index).refusal is None)
        reconnected = connect(game, "Ann", index)
        publish(publish_game_events, [(GameEvent.PICK_LOCKED, game.id)])
        assert reconnected.receive() == ("pick:locked", {"gameId": game.id})
