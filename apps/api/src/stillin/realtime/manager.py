"""Carries Socket.IO messages between processes over PostgreSQL LISTEN/NOTIFY."""

import json
import time
from collections.abc import Callable, Iterator, Sequence
from threading import Event
from typing import TypeVar

import psycopg
import structlog
from psycopg import sql
from socketio import PubSubManager

from stillin.realtime.events import CHANNEL, DISCONNECT_ROOMS_METHOD, Message, publish_messages
from stillin.realtime.rooms import NAMESPACE
from stillin.runtime import Runtime

LISTEN_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

T = TypeVar("T")

logger = structlog.get_logger()


class NotListeningError(Exception):
    """LISTEN is not active, so a socket would miss events."""


class PostgresManager(PubSubManager):
    """Holds one listening connection per process, whatever the number of sockets."""

    name = "postgres"

    def __init__(self, runtime: Runtime) -> None:
        super().__init__(channel=CHANNEL)
        self.runtime = runtime
        self._listening = Event()
        self._revocation_count = 0

    def grant_rooms(self, authorise_and_join: Callable[[], T]) -> T:
        """Call `authorise_and_join` until a call completes with no revocation arriving meanwhile.

        A revocation misses a socket that is between its database check and its rooms.
        """
        while self._listening.wait(LISTEN_TIMEOUT_SECONDS):
            revocation_count = self._revocation_count
            result = authorise_and_join()
            if revocation_count == self._revocation_count:
                return result
        raise NotListeningError

    def _publish(self, data: Message) -> None:
        with self.runtime.begin() as context:
            publish_messages(context.db, [data])

    def _listen(self) -> Iterator[Message]:
        while True:
            try:
                yield from self._receive_messages()
            except psycopg.OperationalError as error:
                logger.warning("realtime_connection_lost", error=str(error))
            self._listening.clear()
            # Events, including disconnects, are lost until LISTEN resumes. Reconnecting makes
            # each client authenticate and refetch.
            yield from self._revoke_sockets([None])
            time.sleep(RECONNECT_DELAY_SECONDS)

    def _receive_messages(self) -> Iterator[Message]:
        url = self.runtime.engine.url.set(drivername="postgresql")
        with psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=5,
            # The connection only receives, so keepalives are what detects a vanished server.
            keepalives_idle=20,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
            self._listening.set()
            for notification in connection.notifies():
                message = json.loads(notification.payload)
                if message["method"] == DISCONNECT_ROOMS_METHOD:
                    yield from self._revoke_sockets(message["rooms"])
                else:
                    yield message

    def _revoke_sockets(self, rooms: Sequence[str | None]) -> list[Message]:
        """Return a disconnect for each local socket in all `rooms`. Room None holds them all."""
        self._revocation_count += 1
        sids_by_room = [
            {sid for sid, _ in self.get_participants(NAMESPACE, room)} for room in rooms
        ]
        return [
            {"method": "disconnect", "namespace": NAMESPACE, "sid": sid}
            for sid in set.intersection(*sids_by_room)
        ]
