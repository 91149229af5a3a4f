"""Requires a session on every route that is not marked `@public`."""

from collections.abc import Callable
from typing import TypeVar

from flask import current_app, g, request

from stillin.auth.sessions import Identity, authenticate_token
from stillin.errors import ApiError
from stillin.users.models import UserRecord
from stillin.web.request_context import get_context

View = TypeVar("View", bound=Callable[..., object])

public_views: set[Callable[..., object]] = set()
user_views: set[Callable[..., object]] = set()
locking_views: set[Callable[..., object]] = set()


def public(view: View) -> View:
    """Exempt `view` from authentication. Apply it directly below the route decorator."""
    public_views.add(view)
    return view


def preload_user(view: View) -> View:
    """Read the user's row with the session, which saves `get_user` a query. Apply as `public`."""
    user_views.add(view)
    return view


def lock_game(view: View) -> View:
    """Lock the path's `game_id` with the session's read, which saves a query. Apply as `public`.

    The view must still check that the user has access to that game.
    """
    locking_views.add(view)
    return view


def require_session() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if view in public_views:
        return
    authorization = request.authorization
    token = authorization.token if authorization and authorization.type == "bearer" else None
    if not token:
        raise create_unauthenticated_error()
    if request.method != "GET":
        # A slow upload must not hold a connection or a lock, so the body is buffered first.
        request.get_data()
    path_values = request.view_args or {}
    identity = authenticate_token(
        get_context(),
        token,
        include_user=view in user_views,
        game_id_to_lock=path_values["game_id"] if view in locking_views else None,
    )
    if identity is None:
        raise create_unauthenticated_error()
    g.identity = identity


def create_unauthenticated_error() -> ApiError:
    return ApiError(401, "unauthenticated", "The request has no valid session token.")


def get_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_user_id() -> str:
    return get_identity().user_id


def get_user() -> UserRecord:
    identity = get_identity()
    user = identity.user or get_context().db.get(UserRecord, identity.user_id)
    if user is None:
        raise create_unauthenticated_error()
    return user
