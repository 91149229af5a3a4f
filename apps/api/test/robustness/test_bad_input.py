"""Each kind of bad value, in every field, query parameter and path parameter of the API."""

import json
from io import BytesIO
from urllib.parse import quote

import pytest

from stillin.app import MAX_BODY_BYTES
from stillin.web.blueprints import API_PREFIX
from test.support.api_user import get_refusal
from test.support.operation_cases import create_body
from test.support.operations import OPERATIONS

# JSON source text, since `json.dumps` cannot write all of these.
BAD_JSON_VALUES = [
    '"An\\u0000n"',
    '"An\\ud800n"',
    f'"{"9" * 5000}"',
    "9" * 30,
    "-" + "9" * 30,
    "9" * 5000,
    "1e999",
    "NaN",
    "[" * 500 + "]" * 500,
]
BAD_URL_VALUES = ["a%00b", "%ED%A0%80", "%FF%FE", "9" * 30, "9" * 5000, "-1"]


def send(user, method, path, **options):
    headers = {"Authorization": f"Bearer {user.token}"}
    return user.app.test_client().open(path, method=method, headers=headers, **options)


def is_refused(response):
    return 400 <= response.status_code < 500 and set(response.json["error"]) == {
        "code",
        "message",
        "fields",
    }


def test_bad_value_in_any_body_field_is_refused(stage_operation_ids, game, parameters):
    def send_field(operation_id, name, value):
        operation = OPERATIONS[operation_id]
        body = json.dumps({**create_body(operation_id, parameters), name: "VALUE"})
        path = API_PREFIX + operation.path.format(**parameters)
        return send(game.organiser, operation.method, path, data=body.replace('"VALUE"', value))

    accepted = [
        (operation_id, name, value[:20])
        for operation_id in stage_operation_ids
        for name in OPERATIONS[operation_id].body_names
        for value in BAD_JSON_VALUES
        if not is_refused(send_field(operation_id, name, value))
    ]

    assert accepted == []


@pytest.mark.parametrize("value", BAD_URL_VALUES, ids=lambda value: f"{value[:9]}-{len(value)}")
def test_bad_value_in_any_url_parameter_is_refused(value, game, parameters):
    requests = []
    for operation in OPERATIONS.values():
        path = operation.path.format(**parameters)
        requests += [(operation.method, f"{path}?{name}={value}") for name in operation.query_names]
        requests += [
            (operation.method, operation.path.format(**{**parameters, name: value}))
            for name in parameters
            if f"{{{name}}}" in operation.path
        ]

    accepted = [
        (method, path[:100])
        for method, path in requests
        if not is_refused(send(game.organiser, method, API_PREFIX + path, json={}))
    ]

    assert accepted == []


@pytest.mark.parametrize("page", ["join", "claim", "unsubscribe", "assets"])
def test_bad_value_in_a_page_address_is_not_found(page, app):
    statuses = {app.test_client().get(f"/{page}/{value}").status_code for value in BAD_URL_VALUES}

    assert statuses == {404}


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param(b"", (400, "malformed_request"), id="empty"),
        pytest.param(b'{"displayName": "\xff\xfe"}', (400, "malformed_request"), id="not UTF-8"),
        pytest.param(b"[" * 30_000 + b"]" * 30_000, (400, "malformed_request"), id="deep array"),
        pytest.param(b'{"a":' * 10_000, (400, "malformed_request"), id="deep object"),
        pytest.param(b'{"\\ud800": 1}', (422, "invalid_input"), id="surrogate key"),
        pytest.param(b"[]", (422, "invalid_input"), id="not an object"),
        pytest.param(b"{}" + b" " * MAX_BODY_BYTES, (413, "body_too_large"), id="oversized"),
    ],
)
@pytest.mark.parametrize("is_chunked", [False, True])
def test_bad_body_is_refused(body, expected, is_chunked, app):
    # How gunicorn presents a chunked request.
    chunked = {"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True}

    response = app.test_client().post(
        f"{API_PREFIX}/auth/codes",
        input_stream=BytesIO(body),
        environ_overrides=chunked if is_chunked else {},
    )

    assert get_refusal(response) == expected


@pytest.mark.parametrize("token", ["\xff\xfe", "a.b.c", "a=b", "..", "A" * 5000])
def test_malformed_token_is_unauthenticated(token, app):
    response = app.test_client().get(
        f"{API_PREFIX}/me", headers={"Authorization": f"Bearer {token}"}
    )

    assert get_refusal(response) == (401, "unauthenticated")


def test_claim_token_with_a_bad_suffix_is_refused(game, parameters):
    path = f"{API_PREFIX}/claims/{parameters['token']}{quote(chr(0))}"

    assert is_refused(send(game.organiser, "GET", path))
