from datetime import UTC, datetime, timedelta

import pytest

from stillin.usage.schemas import MAX_EVENTS_PER_REQUEST
from stillin.usage.service import MAX_EVENTS_PER_USER_PER_DAY, RETENTION_DAYS, prune_usage_events
from test.support.api_user import get_refusal
from test.support.database_dump import count_rows


def create_event(second=0, **fields):
    occurred_at = datetime(2026, 8, 10, tzinfo=UTC) + timedelta(seconds=second)
    return {"kind": "screen", "name": "home", "occurredAt": occurred_at.isoformat(), **fields}


def send_events(user, *events):
    return user.request("POST", "/usage/events", {"events": events})


def set_sharing(user, is_sharing):
    user.request_json("PATCH", "/me", {"shareUsage": is_sharing})
    return user


@pytest.fixture
def user(create_user):
    return set_sharing(create_user("Maya"), True)


def test_nothing_is_stored_by_default(create_user, runtime):
    assert send_events(create_user("Dan"), create_event()).status_code == 204
    assert count_rows(runtime, "usage_events") == 0


def test_repeated_upload_is_stored_once(user, runtime):
    for _ in range(2):
        send_events(user, create_event(), create_event(), create_event(1))

    assert count_rows(runtime, "usage_events") == 2


def test_switching_sharing_off_erases_only_that_users_events(user, create_user, runtime):
    send_events(user, create_event(0), create_event(1))
    send_events(set_sharing(create_user("Dan"), True), create_event())

    set_sharing(user, False)

    assert count_rows(runtime, "usage_events") == 1


def test_events_beyond_the_daily_limit_are_discarded(user, clock, runtime):
    for start in range(0, MAX_EVENTS_PER_USER_PER_DAY + 80, 40):
        events = [create_event(start + index) for index in range(40)]
        assert send_events(user, *events).status_code == 204
    assert count_rows(runtime, "usage_events") == MAX_EVENTS_PER_USER_PER_DAY

    clock.advance(timedelta(days=1))
    send_events(user, create_event(name="inbox"))

    assert count_rows(runtime, "usage_events") == MAX_EVENTS_PER_USER_PER_DAY + 1


@pytest.mark.parametrize(
    "events",
    [
        [],
        [create_event()] * (MAX_EVENTS_PER_REQUEST + 1),
        [create_event(name="maya@example.com")],
        [create_event(name="a\0")],
        [create_event(name="a" * 81)],
        [create_event(kind="other")],
    ],
)
def test_invalid_batch_is_refused(user, events):
    assert get_refusal(send_events(user, *events)) == (422, "invalid_input")


def test_summary_command_counts_the_events_and_users_of_the_period(app, clock, user, create_user):
    send_events(user, create_event(name="inbox"))
    clock.advance(timedelta(days=7))
    send_events(user, create_event(0), create_event(1), create_event(kind="action", name="pick"))
    send_events(set_sharing(create_user("Dan"), True), create_event())

    result = app.test_cli_runner().invoke(args=["usage", "summary", "--days", "7"])

    assert [line.split() for line in result.output.splitlines()] == [
        ["events", "users", "kind", "name"],
        ["3", "2", "screen", "home"],
        ["1", "1", "action", "pick"],
    ]


def test_pruning_deletes_only_events_past_retention(user, clock, runtime):
    send_events(user, create_event(0), create_event(1))
    clock.advance(timedelta(days=1))
    send_events(user, create_event(2))
    clock.advance(timedelta(days=RETENTION_DAYS - 1))

    with runtime.begin() as context:
        prune_usage_events(context)

    assert count_rows(runtime, "usage_events") == 1
