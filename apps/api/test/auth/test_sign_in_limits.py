from collections import Counter
from datetime import timedelta
from functools import partial

from test.support.api_user import get_refusal
from test.support.sign_in import get_wrong_code
from test.support.threads import run_concurrently

MINUTE = timedelta(minutes=1)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def submit_wrong_codes(client, clock, attempt_counts):
    """Request one code per item of `attempt_counts`, and fail it that many times."""
    for attempt_count in attempt_counts:
        wrong_code = get_wrong_code(client.receive_code())
        for _ in range(attempt_count):
            assert client.submit_code(wrong_code).status_code == 422
        clock.advance(MINUTE)


def test_second_code_within_a_minute_is_refused(client, clock, mailer):
    client.request_code()
    clock.advance(timedelta(seconds=45))

    response = client.request_code(" MAYA@example.com")

    assert get_refusal(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"
    assert len(mailer.messages) == 1


def test_refused_request_keeps_the_current_code(client):
    code = client.receive_code()
    client.request_code()

    assert client.submit_code(code).status_code == 200


def test_sixth_code_within_an_hour_waits_for_the_first_to_leave_the_window(client, clock):
    for _ in range(5):
        client.receive_code()
        clock.advance(MINUTE)

    assert client.request_code().headers["Retry-After"] == str(55 * 60)
    clock.advance(55 * MINUTE)
    assert client.request_code().status_code == 202


def test_twenty_wrong_attempts_across_codes_block_the_address_for_a_day(client, clock):
    submit_wrong_codes(client, clock, [5, 5, 5, 5])

    assert get_refusal(client.submit_code(client.receive_code())) == (429, "rate_limited")
    clock.advance(timedelta(days=1))
    assert client.submit_code(client.receive_code()).status_code == 200


def test_blocked_address_does_not_block_another(client, clock):
    submit_wrong_codes(client, clock, [5, 5, 5, 5])

    assert client.sign_in("dan@example.com")["user"]["email"] == "dan@example.com"


def test_concurrent_requests_send_one_code(client, mailer):
    calls = [
        partial(client.request_code, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})
        for index in range(10)
    ]

    assert count_statuses(run_concurrently(calls)) == {202: 1, 429: 9}
    assert len(mailer.messages) == 1


def submit_concurrently(client, code):
    """Submit `code` from ten IP addresses, so that no per-IP lock serialises the requests."""
    return run_concurrently(
        [
            partial(client.submit_code, code, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})
            for index in range(10)
        ]
    )


def test_concurrent_correct_attempts_create_one_session(client):
    responses = submit_concurrently(client, client.receive_code())

    assert count_statuses(responses) == {200: 1, 422: 9}


def test_concurrent_wrong_attempts_stop_at_the_limit_of_the_code(client):
    responses = submit_concurrently(client, get_wrong_code(client.receive_code()))

    error_codes = Counter(response.json["error"]["code"] for response in responses)
    assert error_codes == {"code_invalid": 4, "code_expired": 6}


def test_concurrent_wrong_attempts_stop_at_the_daily_limit(client, clock):
    submit_wrong_codes(client, clock, [5, 5, 5, 3])

    responses = submit_concurrently(client, get_wrong_code(client.receive_code()))

    assert count_statuses(responses) == {422: 2, 429: 8}
