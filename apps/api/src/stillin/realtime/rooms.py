"""Names of the Socket.IO rooms."""

NAMESPACE = "/"
GAME_ROOM_PREFIX = "game:"


def get_game_room(game_id: str) -> str:
    return f"{GAME_ROOM_PREFIX}{game_id}"


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: str) -> str:
    return f"session:{session_id}"
