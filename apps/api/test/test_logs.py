import pytest

from stillin.logs import redact_secrets


@pytest.mark.parametrize(
    ("message", "secret"),
    [
        ("Exception on /join/K7M2QP [GET]", "K7M2QP"),
        ("Exception on /api/v1/invites/K7M2QP/accept [POST]", "K7M2QP"),
        ("Exception on /api/v1/claims/0a1b2c3d/accept [POST]", "0a1b"),
        ("Error handling request /unsubscribe/0a1b-2c3d", "0a1b"),
        ("refused {'sam.o@example.com': (550, b'unknown')}", "sam.o"),
        ("could not reach postgresql://stillin:hunter2@db/stillin", "hunter2"),
        ("token eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl", "c2lnbmF0dXJl"),
        ("duplicate key\nDETAIL:  Key (join_code)=(K7M2QP) already exists.\n[SQL]", "K7M2QP"),
        ("Invalid request from ip=203.0.113.7: bad header", "203.0.113.7"),
    ],
)
def test_secret_is_redacted(message, secret):
    redacted = redact_secrets(None, "error", {"exception": message})["exception"]

    assert secret not in redacted
    assert "[redacted]" in redacted


def test_ordinary_values_are_kept():
    event = {"event": "request", "route": "/join/<code>", "status": 200}

    assert redact_secrets(None, "info", event) == event
