"""Gives every failure the API's one error shape."""

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify

from stillin.errors import ApiError
from stillin.rules.errors import RuleViolationError

CODE_BY_STATUS = {
    400: "malformed_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
    422: "invalid_input",
    500: "internal_error",
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _create_error_response)
    app.register_error_handler(RuleViolationError, _handle_rule_violation)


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
