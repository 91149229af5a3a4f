"""Gives every failure the API's one error shape."""

import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy.exc import IntegrityError
from werkzeug.exceptions import InternalServerError

from stillin.auth.guard import require_session
from stillin.errors import DATABASE_UNAVAILABLE_ERRORS, ApiError
from stillin.rules.errors import RuleViolationError
from stillin.web.request_context import get_context

CODE_BY_STATUS = {
    400: "malformed_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
    422: "invalid_input",
}
RETRY_AFTER_SECONDS = 2

logger = structlog.get_logger()


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _create_error_response)
    app.register_error_handler(RuleViolationError, _handle_rule_violation)
    app.register_error_handler(IntegrityError, _handle_integrity_error)
    app.register_error_handler(InternalServerError, _handle_uncaught_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)


def _create_error_response(error: ApiError) -> Response:
    response = jsonify(error={"code": error.code, "message": error.message, "fields": error.fields})
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _handle_rule_violation(error: RuleViolationError) -> Response:
    if error.field is None:
        return _create_error_response(ApiError(409, error.code, error.message))
    fields = {error.field: error.message}
    return _create_error_response(ApiError(422, error.code, error.message, fields=fields))


def _handle_integrity_error(error: IntegrityError) -> Response:
    """Reply 401 if the caller's account was deleted during the request, which breaks its keys."""
    get_context().db.rollback()
    try:
        require_session()
    except ApiError as refusal:
        return _create_error_response(refusal)
    raise error


def _handle_database_outage(error: Exception) -> Response:
    logger.warning("database_unavailable", error=str(error).partition("\n")[0])
    headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
    message = "The database is unavailable. Repeat the request."
    return _create_error_response(ApiError(503, "service_unavailable", message, headers=headers))


def _handle_uncaught_error(error: InternalServerError) -> Response:
    # The commit runs after the view, where Flask consults only this handler.
    if isinstance(error.original_exception, DATABASE_UNAVAILABLE_ERRORS):
        return _handle_database_outage(error.original_exception)
    return _create_error_response(ApiError(500, "internal_error", "The request failed."))


def _handle_http_error(error: HTTPError) -> Response:
    # For invalid input, APIFlask's detail is {location: {field: [messages]}}.
    fields = {
        field: messages[0]
        for messages_by_field in error.detail.values()
        for field, messages in messages_by_field.items()
    }
    code = CODE_BY_STATUS.get(error.status_code, "http_error")
    response = _create_error_response(
        ApiError(error.status_code, code, error.message or code, fields=fields)
    )
    response.headers.update(error.headers)
    return response
