"""Publishes realtime events with PostgreSQL NOTIFY, which delivers them only on commit.

Each payload is a message in the format of python-socketio's `PubSubManager`, which
`realtime.manager` receives in every web process.
"""

import json
from collections.abc import Iterable, Mapping
from enum import StrEnum

from sqlalchemy import text
from sqlalchemy.orm import Session

from stillin.batches import split_into_batches
from stillin.realtime.rooms import NAMESPACE, get_game_room, get_session_room, get_user_room

CHANNEL = "stillin_events"
NOTIFICATION_EVENT = "notification:new"
# A method of our own: disconnect each socket that is in all of the message's `rooms`.
DISCONNECT_ROOMS_METHOD = "disconnect_rooms"
# Keeps a payload below PostgreSQL's limit of 8,000 bytes.
MAX_ROOMS_PER_MESSAGE = 150

NOTIFY_ALL = text("SELECT count(pg_notify(:channel, p)) FROM unnest(CAST(:payloads AS text[])) p")

Message = Mapping[str, object]


class GameEvent(StrEnum):
    FIXTURE_CHANGED = "fixture:changed"
    ROUND_SETTLED = "round:settled"
    GAME_STATE = "game:state"
    PICK_LOCKED = "pick:locked"


def publish_game_events(db: Session, events: Iterable[tuple[GameEvent, str]]) -> None:
    """Send each (event, game_id) pair to that game's room."""
    messages = [
        _create_emit_message(event, {"gameId": game_id}, [get_game_room(game_id)])
        for event, game_id in events
    ]
    publish_messages(db, messages)


def publish_notification_events(db: Session, user_ids: Iterable[str]) -> None:
    """Tell each user's room that the inbox has a new row."""
    batches = split_into_batches(list(map(get_user_room, user_ids)), MAX_ROOMS_PER_MESSAGE)
    publish_messages(db, [_create_emit_message(NOTIFICATION_EVENT, {}, each) for each in batches])


def publish_session_end(db: Session, session_id: str) -> None:
    """Disconnect the sockets that authenticated with `session_id`."""
    _publish_disconnect(db, get_session_room(session_id))


def publish_user_disconnect(db: Session, user_id: str) -> None:
    """Disconnect every socket of `user_id`."""
    _publish_disconnect(db, get_user_room(user_id))


def publish_member_removal(db: Session, game_id: str, user_id: str) -> None:
    """Disconnect the sockets of `user_id` that are subscribed to `game_id`."""
    _publish_disconnect(db, get_user_room(user_id), get_game_room(game_id))


def publish_messages(db: Session, messages: Iterable[Message]) -> None:
    payloads = [json.dumps(message) for message in messages]
    if payloads:
        db.execute(NOTIFY_ALL, {"channel": CHANNEL, "payloads": payloads})


def _publish_disconnect(db: Session, *rooms: str) -> None:
    publish_messages(db, [{"method": DISCONNECT_ROOMS_METHOD, "rooms": rooms}])


def _create_emit_message(event: str, data: Mapping[str, str], rooms: Iterable[str]) -> Message:
    return {
        "method": "emit",
        "namespace": NAMESPACE,
        "event": event,
        "data": [data],
        "room": list(rooms),
    }
