"""Logs one line per request. It names the route's pattern, as a path can hold a secret."""

import time
from types import TracebackType

import structlog
from apiflask import APIFlask
from flask import Flask, Response, g, request

logger = structlog.get_logger()


class RouteLoggingApp(APIFlask):
    def log_exception(
        self,
        exc_info: tuple[type, BaseException, TracebackType] | tuple[None, None, None],
    ) -> None:
        """Replace Flask's message, which quotes the path."""
        logger.error(
            "request_failed", method=request.method, route=_get_route(), exc_info=exc_info[1]
        )


def register_request_log(app: Flask) -> None:
    """Call this before registering other hooks, so that the duration includes them."""
    app.before_request(_start_timer)
    app.after_request(_log_request)


def _get_route() -> str | None:
    return request.url_rule.rule if request.url_rule else None


def _start_timer() -> None:
    g.request_start = time.perf_counter()


def _log_request(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        route=_get_route(),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start) * 1000, 1),
    )
    return response
