from datetime import timedelta

import pytest

from stillin.feed.source import FeedError
from stillin.feed.state import get_feed_status
from stillin.jobs.import_fixtures import import_fixtures, import_fixtures_if_due
from test.conftest import FIRST_KICKOFF

MINUTE = timedelta(minutes=1)


def get_status(runtime):
    with runtime.begin() as context:
        return get_feed_status(context.db)


def get_delay_minutes(runtime):
    return (get_status(runtime).next_attempt_at - runtime.clock.now()) / MINUTE


def fail_fetch():
    raise FeedError("The feed is down.")


@pytest.mark.parametrize(
    ("minutes_after_kickoff", "expected_minutes"),
    [(-1440, 30), (-130, 10), (-61, 2), (45, 2), (1440, 30)],
)
def test_poll_interval_is_short_around_matches(
    runtime, clock, minutes_after_kickoff, expected_minutes
):
    clock.set_time(FIRST_KICKOFF + minutes_after_kickoff * MINUTE)
    import_fixtures(runtime)

    assert get_delay_minutes(runtime) == expected_minutes


def test_import_runs_only_when_due(runtime, clock):
    assert import_fixtures_if_due(runtime).is_changed
    clock.advance(29 * MINUTE)
    assert import_fixtures_if_due(runtime) is None
    clock.advance(MINUTE)
    assert import_fixtures_if_due(runtime) is not None


def test_failures_back_off_up_to_a_limit(runtime, feed):
    feed.fetch_documents = fail_fetch
    delays = []
    for _ in range(6):
        import_fixtures(runtime)
        delays.append(get_delay_minutes(runtime))

    assert delays == [2, 4, 8, 16, 30, 30]


def test_success_clears_the_error(runtime, feed, clock):
    feed.fetch_documents = fail_fetch
    import_fixtures(runtime)
    assert get_status(runtime).is_stale(clock.now())

    del feed.fetch_documents
    import_fixtures(runtime)

    status = get_status(runtime)
    assert (status.last_error, status.failure_count) == (None, 0)
    assert not status.is_stale(clock.now())
    assert status.is_stale(clock.now() + 121 * MINUTE)


def test_second_worker_skips_an_import_that_is_being_fetched(runtime, feed):
    documents, second_results = feed.fetch_documents(), []

    def fetch_during_second_pass():
        second_results.append(import_fixtures_if_due(runtime))
        return documents

    feed.fetch_documents = fetch_during_second_pass

    assert import_fixtures_if_due(runtime).is_changed
    assert second_results == [None]
