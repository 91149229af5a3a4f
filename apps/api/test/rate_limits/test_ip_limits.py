from dataclasses import replace
from datetime import timedelta

import pytest

from stillin.auth import sign_in
from stillin.db.base import generate_id
from stillin.rate_limits.limiter import prune_rate_limit_hits
from test.support.app_factory import create_sibling_app
from test.support.database_dump import count_rows, list_tables_containing
from test.support.sign_in import SignInClient, get_wrong_code


@pytest.fixture
def one_code_per_ip(monkeypatch):
    monkeypatch.setattr(sign_in, "CODES_PER_IP", replace(sign_in.CODES_PER_IP, max_hit_count=1))


def request_code(app, remote_address="192.0.2.1", forwarded_for=""):
    """Request a code for a new e-mail address, and return the status."""
    response = SignInClient(app, mailer=None).request_code(
        f"{generate_id()}@example.com",
        environ_base={"REMOTE_ADDR": remote_address},
        headers={"X-Forwarded-For": forwarded_for},
    )
    return response.status_code


def test_office_of_a_hundred_signs_in_from_one_address(app, mailer):
    client = SignInClient(app, mailer)

    user_ids = {client.sign_in(f"player{index}@example.com")["user"]["id"] for index in range(100)}

    assert len(user_ids) == 100


@pytest.mark.usefixtures("one_code_per_ip")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
        ("", "not an address", 429),
    ],
)
def test_limit_is_per_subscriber(app, first_address, second_address, expected_status):
    request_code(app, first_address)

    assert request_code(app, second_address) == expected_status


@pytest.mark.usefixtures("one_code_per_ip")
def test_limit_holds_across_processes(app, runtime):
    request_code(app)

    with create_sibling_app(runtime) as sibling_app:
        assert request_code(sibling_app) == 429


@pytest.mark.usefixtures("one_code_per_ip")
def test_forwarded_header_is_ignored_by_default(app):
    request_code(app, forwarded_for="198.51.100.1")

    assert request_code(app, forwarded_for="198.51.100.2") == 429


@pytest.mark.usefixtures("one_code_per_ip")
def test_behind_a_proxy_only_the_entry_that_it_appended_counts(runtime):
    with create_sibling_app(runtime, trusted_proxy_count=1) as app:
        assert request_code(app, forwarded_for="198.51.100.1") == 202
        assert request_code(app, forwarded_for="198.51.100.2") == 202
        assert request_code(app, forwarded_for="203.0.113.9, 198.51.100.1") == 429


@pytest.mark.usefixtures("one_code_per_ip")
def test_disabling_ip_limits_keeps_the_limits_per_email(runtime, mailer):
    with create_sibling_app(runtime, is_ip_rate_limit_enabled=False) as app:
        client = SignInClient(app, mailer)

        assert [request_code(app), request_code(app)] == [202, 202]
        assert [client.request_code().status_code for _ in range(2)] == [202, 429]


def test_wrong_attempts_are_limited_across_email_addresses(app, mailer, monkeypatch):
    limit = replace(sign_in.WRONG_ATTEMPTS_PER_IP, max_hit_count=1)
    monkeypatch.setattr(sign_in, "WRONG_ATTEMPTS_PER_IP", limit)
    client = SignInClient(app, mailer)
    client.submit_code(get_wrong_code(client.receive_code()))

    assert client.submit_code("123456", "dan@example.com").status_code == 429


def test_no_table_holds_the_ip_address(app, runtime):
    request_code(app, "192.0.2.1")

    assert list_tables_containing(runtime, "192.0.2.1") == []


def test_pruning_deletes_only_expired_hits(app, clock, runtime):
    request_code(app)
    hit_count = count_rows(runtime, "rate_limit_hits")
    clock.advance(timedelta(minutes=1))

    with runtime.begin() as context:
        prune_rate_limit_hits(context)

    assert count_rows(runtime, "rate_limit_hits") == hit_count - 1
