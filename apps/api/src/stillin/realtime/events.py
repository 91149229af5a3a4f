"""Publishes realtime events with PostgreSQL NOTIFY, which delivers them only on commit."""

import json
from collections.abc import Iterable
from enum import StrEnum

from sqlalchemy import text
from sqlalchemy.orm import Session

CHANNEL = "stillin_events"

NOTIFY_ALL = text("SELECT count(pg_notify(:channel, p)) FROM unnest(CAST(:payloads AS text[])) p")


class GameEvent(StrEnum):
    FIXTURE_CHANGED = "fixture:changed"
    ROUND_SETTLED = "round:settled"
    GAME_STATE = "game:state"
    PICK_LOCKED = "pick:locked"


def publish_game_events(db: Session, events: Iterable[tuple[GameEvent, str]]) -> None:
    """Send each (event, game_id) pair to that game's room."""
    _notify(db, [json.dumps({"event": event, "gameId": game_id}) for event, game_id in events])


def publish_notification_events(db: Session, user_ids: Iterable[str]) -> None:
    """Tell each user's room that the inbox has a new row."""
    _notify(db, [json.dumps({"event": "notification:new", "userId": each}) for each in user_ids])


def _notify(db: Session, payloads: list[str]) -> None:
    if payloads:
        db.execute(NOTIFY_ALL, {"channel": CHANNEL, "payloads": payloads})
