"""The Socket.IO server: authenticates sockets and puts them in rooms."""

import logging
from collections.abc import Callable
from typing import Annotated, Literal

from flask import Flask, session
from flask_socketio import SocketIO, disconnect, join_room, leave_room, rooms
from pydantic import Field, ValidationError
from socketio import exceptions
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from stillin.auth.sessions import Identity, authenticate_token
from stillin.games.models import MemberRecord
from stillin.realtime.manager import PostgresManager
from stillin.realtime.rooms import GAME_ROOM_PREFIX, get_game_room, get_session_room, get_user_room
from stillin.rules.enums import MemberStatus
from stillin.web.converters import IdConverter
from stillin.web.request_context import get_runtime
from stillin.web.schemas import RequestSchema

LISTEN_TIMEOUT_SECONDS = 5
MAX_MESSAGE_BYTES = 16 * 1024
MAX_SUBSCRIPTION_COUNT = 200


class SocketCredentials(RequestSchema):
    token: str = Field(pattern=r"^[!-~]+$")


class GameSubscription(RequestSchema):
    game_ids: list[Annotated[str, Field(pattern=f"^{IdConverter.regex}$")]] = Field(
        max_length=MAX_SUBSCRIPTION_COUNT
    )


def create_socket_server(app: Flask, async_mode: Literal["gevent", "threading"]) -> SocketIO:
    """Serve `/socket.io` from `app`. `async_mode` must match the WSGI server."""
    manager = PostgresManager(get_runtime(app))
    # The type stubs omit Engine.IO's `transports` option.
    create_server: Callable[..., SocketIO] = SocketIO
    server = create_server(
        app,
        async_mode=async_mode,
        client_manager=manager,
        # Polling would need sticky sessions at the proxy.
        transports=["websocket"],
        # No Origin check. It protects cookies, and the only credential here is the token in
        # `auth`. React Native sends an https Origin, which the check refuses behind a TLS proxy.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A socket's subscriptions apply one at a time, in the order sent.
        async_handlers=False,
        # Without these, each library adds a plain-text handler of its own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )

    @server.on("connect")
    def handle_connect(auth: object = None) -> None:
        if not manager.listening.wait(LISTEN_TIMEOUT_SECONDS):
            raise exceptions.ConnectionRefusedError("unavailable")
        try:
            _admit_socket(auth)
        except OperationalError as error:
            raise exceptions.ConnectionRefusedError("unavailable") from error

    server.on_event("games:subscribe", _handle_subscribe)
    return server


def _admit_socket(auth: object) -> None:
    try:
        session["token"] = SocketCredentials.model_validate(auth).token
    except ValidationError as error:
        raise exceptions.ConnectionRefusedError("unauthenticated") from error
    identity = _authenticate_socket()
    if identity is not None:
        join_room(get_session_room(identity.session_id))
        join_room(get_user_room(identity.user.id))
    # The second check covers a sign-out whose disconnect arrived before the rooms were joined.
    if identity is None or _authenticate_socket() is None:
        raise exceptions.ConnectionRefusedError("unauthenticated")
    session["user_id"] = identity.user.id


def _authenticate_socket() -> Identity | None:
    with get_runtime().begin() as context:
        return authenticate_token(context, session["token"])


def _handle_subscribe(data: object = None, *_extra_arguments: object) -> dict[str, object]:
    """Replace the socket's game rooms with those of `data` that the user is a member of."""
    try:
        game_ids = GameSubscription.model_validate(data).game_ids
    except ValidationError:
        return {"error": "invalid_input"}
    try:
        game_ids = _set_game_rooms(game_ids)
        # The second pass covers a removal whose disconnect arrived before the room was joined.
        return {"gameIds": _set_game_rooms(game_ids)}
    except OperationalError:
        disconnect()
        return {"error": "unavailable"}


def _set_game_rooms(requested_game_ids: list[str]) -> list[str]:
    with get_runtime().begin() as context:
        game_ids = context.db.scalars(
            select(MemberRecord.game_id).where(
                MemberRecord.user_id == session["user_id"],
                MemberRecord.game_id.in_(requested_game_ids),
                MemberRecord.status != MemberStatus.REMOVED,
            )
        ).all()
    allowed_rooms = set(map(get_game_room, game_ids))
    current_rooms = {room for room in rooms() if room.startswith(GAME_ROOM_PREFIX)}
    for room in current_rooms - allowed_rooms:
        leave_room(room)
    for room in allowed_rooms - current_rooms:
        join_room(room)
    return sorted(game_ids)
