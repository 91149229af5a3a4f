from datetime import timedelta

import pytest

from stillin.auth.sign_in import prune_sign_in_codes
from stillin.mail.mailer import MailDeliveryError
from test.support.api_user import get_refusal
from test.support.database_dump import count_rows, list_tables_containing
from test.support.sign_in import EMAIL, get_wrong_code

MINUTE = timedelta(minutes=1)


def fail_delivery(message):
    raise MailDeliveryError("connection refused")


def test_first_sign_in_creates_a_user_with_default_settings(client):
    user = client.sign_in()["user"]

    assert user == {
        "id": user["id"],
        "email": EMAIL,
        "displayName": None,
        "createdAt": "2026-08-10T09:00:00Z",
        "shareUsage": False,
        "pushToken": None,
        "notifyLockReminder": True,
        "notifyResults": True,
        "notifyGameStart": True,
        "notifyByEmail": True,
        "timeZone": "Europe/London",
    }


def test_address_ignores_case_and_outer_spaces(client, clock):
    first_user = client.sign_in()["user"]
    clock.advance(MINUTE)

    code = client.receive_code(" Maya@Example.COM\n")

    assert client.submit_code(code, "MAYA@example.com ").json["user"] == first_user


def test_international_domain_is_mailed_in_punycode(client, mailer):
    client.request_code("maya@bücher.de")

    assert mailer.messages[0]["To"] == "maya@xn--bcher-kva.de"


def test_code_ignores_spaces_and_hyphens(client):
    code = client.receive_code()

    assert client.submit_code(f" {code[:3]}-{code[3:]}\n").status_code == 200


def test_reply_is_the_same_for_known_and_unknown_addresses(client, create_user):
    known = client.request_code(create_user("Dan").email)
    unknown = client.request_code()

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "maya",
        "maya@example",
        "maya@example.com\r\nBcc: dan@example.com",
        "maya@example.com, dan@example.com",
        "=?utf-8?q?dan?=@example.com",
        "maya\0@example.com",
        "\ud800@example.com",
        "m" * 300 + "@example.com",
        None,
    ],
    ids=ascii,
)
def test_invalid_address_is_refused(client, mailer, email):
    response = client.request_code(email)

    assert get_refusal(response) == (422, "invalid_input")
    assert list(response.json["error"]["fields"]) == ["email"]
    assert mailer.messages == []


@pytest.mark.parametrize("code", ["", "12345", "1234567", "١٢٣٤٥٦", "\ud800", 123456], ids=ascii)
def test_malformed_code_is_refused(client, code):
    assert get_refusal(client.submit_code(code)) == (422, "invalid_input")


def test_pending_sign_in_stores_neither_address_nor_code(client, runtime):
    code = client.receive_code()

    assert list_tables_containing(runtime, EMAIL) == []
    assert list_tables_containing(runtime, code) == []


def test_code_is_single_use(client):
    code = client.receive_code()
    client.submit_code(code)

    assert get_refusal(client.submit_code(code)) == (422, "code_expired")


def test_code_is_valid_for_its_address_only(client):
    code = client.receive_code()

    assert get_refusal(client.submit_code(code, "dan@example.com")) == (422, "code_expired")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(client, clock, elapsed_seconds, expected_status):
    code = client.receive_code()
    clock.advance(timedelta(seconds=elapsed_seconds))

    assert client.submit_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, clock):
    first_code = client.receive_code()
    clock.advance(MINUTE)
    second_code = client.receive_code()

    assert get_refusal(client.submit_code(first_code)) == (422, "code_invalid")
    assert client.submit_code(second_code).status_code == 200
    assert get_refusal(client.submit_code(first_code)) == (422, "code_expired")


def test_code_survives_four_wrong_attempts(client):
    code = client.receive_code()
    for _ in range(4):
        assert get_refusal(client.submit_code(get_wrong_code(code))) == (422, "code_invalid")

    assert client.submit_code(code).status_code == 200


def test_five_wrong_attempts_void_the_code(client):
    code = client.receive_code()
    for _ in range(5):
        client.submit_code(get_wrong_code(code))

    assert get_refusal(client.submit_code(code)) == (422, "code_expired")


def test_failed_send_gives_503_and_allows_an_immediate_retry(client, mailer, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send", fail_delivery)
        for _ in range(6):
            assert get_refusal(client.request_code()) == (503, "mail_unavailable")

    assert client.sign_in()["user"]["email"] == EMAIL


def test_failed_send_keeps_the_previous_code(client, clock, mailer, monkeypatch):
    code = client.receive_code()
    clock.advance(MINUTE)
    monkeypatch.setattr(mailer, "send", fail_delivery)
    client.request_code()

    assert client.submit_code(code).status_code == 200


def test_no_database_connection_is_held_during_the_send(client, runtime, mailer, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        mailer, "send", lambda _: connection_counts.append(runtime.engine.pool.checkedout())
    )

    client.request_code()

    assert connection_counts == [0]


def test_pruning_deletes_only_expired_codes(client, clock, runtime):
    client.receive_code("dan@example.com")
    clock.advance(10 * MINUTE)
    code = client.receive_code()

    with runtime.begin() as context:
        prune_sign_in_codes(context)

    assert count_rows(runtime, "sign_in_codes") == 1
    assert client.submit_code(code).status_code == 200
