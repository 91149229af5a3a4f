"""The Socket.IO server: authenticates sockets and puts them in rooms."""

import logging
from collections.abc import Callable
from functools import partial
from typing import Annotated, Literal

from flask import Flask, session
from flask_socketio import SocketIO, disconnect, join_room, leave_room, rooms
from pydantic import Field, ValidationError
from socketio import exceptions
from sqlalchemy import select

from stillin.auth.sessions import authenticate_token
from stillin.errors import DATABASE_UNAVAILABLE_ERRORS
from stillin.games.models import MemberRecord
from stillin.realtime.manager import NotListeningError, PostgresManager
from stillin.realtime.rooms import GAME_ROOM_PREFIX, get_game_room, get_session_room, get_user_room
from stillin.web.converters import IdConverter
from stillin.web.request_context import get_runtime
from stillin.web.schemas import RequestSchema

MAX_MESSAGE_BYTES = 16 * 1024
MAX_SUBSCRIPTION_COUNT = 200
UNAVAILABLE_ERRORS = (NotListeningError, *DATABASE_UNAVAILABLE_ERRORS)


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

    server.on_event("connect", partial(_handle_connect, manager))
    server.on_event("games:subscribe", partial(_handle_subscribe, manager))
    return server


def _handle_connect(manager: PostgresManager, auth: object = None) -> None:
    try:
        token = SocketCredentials.model_validate(auth).token
        manager.grant_rooms(lambda: _join_user_rooms(token))
    except ValidationError as error:
        raise exceptions.ConnectionRefusedError("unauthenticated") from error
    except UNAVAILABLE_ERRORS as error:
        raise exceptions.ConnectionRefusedError("unavailable") from error


def _handle_subscribe(
    manager: PostgresManager, data: object = None, *_extra_arguments: object
) -> dict[str, object]:
    """Replace the socket's game rooms with those of `data` that the user is a member of."""
    try:
        game_ids = GameSubscription.model_validate(data).game_ids
        return {"gameIds": manager.grant_rooms(lambda: _set_game_rooms(game_ids))}
    except ValidationError:
        return {"error": "invalid_input"}
    except UNAVAILABLE_ERRORS:
        disconnect()
        return {"error": "unavailable"}


def _join_user_rooms(token: str) -> None:
    with get_runtime().begin() as context:
        identity = authenticate_token(context, token)
    if identity is None:
        raise exceptions.ConnectionRefusedError("unauthenticated")
    session["user_id"] = identity.user_id
    join_room(get_session_room(identity.session_id))
    join_room(get_user_room(identity.user_id))


def _set_game_rooms(requested_game_ids: list[str]) -> list[str]:
    with get_runtime().begin() as context:
        members = context.db.scalars(
            select(MemberRecord).where(
                MemberRecord.user_id == session["user_id"],
                MemberRecord.game_id.in_(requested_game_ids),
            )
        )
        game_ids = [member.game_id for member in members if member.has_access]
    allowed_rooms = set(map(get_game_room, game_ids))
    current_rooms = {room for room in rooms() if room.startswith(GAME_ROOM_PREFIX)}
    for room in current_rooms - allowed_rooms:
        leave_room(room)
    for room in allowed_rooms - current_rooms:
        join_room(room)
    return sorted(game_ids)
