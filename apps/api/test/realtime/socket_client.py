import json

import websocket

from test.support.processes import TIMEOUT_SECONDS

DISCONNECT = "disconnect"


class SocketClient:
    """A blocking Socket.IO client, which lets a test assert the exact order of what arrives."""

    def __init__(self, server_url, auth, origin=None):
        url = f"{server_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(url, TIMEOUT_SECONDS, origin=origin)
        self.connection.recv()
        self.connection.send(f"40{json.dumps(auth)}")
        packet = self._receive_packet()
        # None if the server accepted the connection.
        self.refusal = json.loads(packet[2:])["message"] if packet.startswith("44") else None

    def call(self, event, data):
        self.connection.send(f"421{json.dumps([event, data])}")
        packet = self._receive_packet()
        assert packet.startswith("431"), packet
        return json.loads(packet[3:])[0]

    def subscribe(self, *game_ids):
        return self.call("games:subscribe", {"gameIds": game_ids})["gameIds"]

    def receive(self):
        """Return the next (event, data) pair, or `DISCONNECT`."""
        packet = self._receive_packet()
        return DISCONNECT if packet.startswith("41") else tuple(json.loads(packet[2:]))

    def close(self):
        self.connection.close(timeout=0)

    def _receive_packet(self):
        while (packet := self.connection.recv()) == "2":
            self.connection.send("3")
        return packet
