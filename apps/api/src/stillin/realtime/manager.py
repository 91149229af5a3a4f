"""Carries Socket.IO messages between processes over PostgreSQL LISTEN/NOTIFY."""

import json
import time
from collections.abc import Iterator, Sequence
from threading import Event

import psycopg
import structlog
from psycopg import sql
from socketio import PubSubManager

from stillin.realtime.events import CHANNEL, DISCONNECT_ROOMS_METHOD, Message, publish_messages
from stillin.realtime.rooms import NAMESPACE
from stillin.runtime import Runtime

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class PostgresManager(PubSubManager):
    """Holds one listening connection per process, whatever the number of sockets."""

    name = "postgres"

    def __init__(self, runtime: Runtime) -> None:
        super().__init__(channel=CHANNEL)
        self.runtime = runtime
        # Set while LISTEN is active. A socket that connected at another time could miss events.
        self.listening = Event()

    def _publish(self, data: Message) -> None:
        with self.runtime.begin() as context:
            publish_messages(context.db, [data])

    def _listen(self) -> Iterator[Message]:
        while True:
            try:
                yield from self._receive_messages()
            except psycopg.OperationalError as error:
                logger.warning("realtime_connection_lost", error=str(error))
            self.listening.clear()
            # Events, including disconnects, are lost until LISTEN resumes. Reconnecting makes
            # each client authenticate and refetch.
            yield from self._create_disconnect_messages([None])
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
            self.listening.set()
            for notification in connection.notifies():
                message = json.loads(notification.payload)
                if message["method"] == DISCONNECT_ROOMS_METHOD:
                    yield from self._create_disconnect_messages(message["rooms"])
                else:
                    yield message

    def _create_disconnect_messages(self, rooms: Sequence[str | None]) -> list[Message]:
        """Address this process's sockets that are in all `rooms`. Room None holds every socket."""
        sids_by_room = [
            {sid for sid, _ in self.get_participants(NAMESPACE, room)} for room in rooms
        ]
        return [
            {"method": "disconnect", "namespace": NAMESPACE, "sid": sid}
            for sid in set.intersection(*sids_by_room)
        ]
