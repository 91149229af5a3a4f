"""A bad feed is refused with its cause, and the last good data stays."""

import json
from dataclasses import replace
from datetime import timedelta

import pytest

from stillin.feed.state import get_feed_status
from stillin.jobs.import_fixtures import import_fixtures

YEAR = timedelta(days=365)


@pytest.fixture
def import_refused(runtime, feed, import_calendar, get_calendar):
    """Store a season with one result. Return a function that imports and returns the refusal."""
    feed.fixtures[0].finish(2, 1)
    last_good_calendar = import_calendar()
    # A valid change, which must be discarded with the rest of a refused feed.
    feed.fixtures[1].finish(0, 0)

    def import_refused(**documents):
        replaced = replace(feed.fetch_documents(), **documents)
        feed.fetch_documents = lambda: replaced
        error = import_fixtures(runtime).error
        assert get_calendar() == last_good_calendar
        with runtime.begin() as context:
            assert get_feed_status(context.db).last_error == error
        return error

    return import_refused


@pytest.mark.parametrize("document", ["teams", "fixtures"])
@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b'[{"id": 1,', "invalid JSON"),
        (b"", "invalid JSON"),
        (b"\xff\xff\xff", "invalid JSON"),
        pytest.param(b"[" * 100_000, "invalid JSON", id="deep-nesting"),
        (b"\n<!DOCTYPE html><title>503</title>", "an HTML page"),
        (b'"The game is being updated."', "not in the feed's format"),
    ],
)
def test_unreadable_document(import_refused, document, content, cause):
    assert f"The {document} document is {cause}" in import_refused(**{f"{document}_json": content})


@pytest.mark.parametrize(
    ("changes", "cause"),
    [
        ({"team_h": 99}, "names team 99, which is not in the teams document"),
        ({"team_h": 1, "team_a": 1}, "on both sides"),
        ({"id": 1}, "Fixture 1 is listed twice"),
        ({"id": 500}, "fixture 3 is no longer listed"),
        ({"finished_provisional": True}, "3 (Team C v Team D) is finished with no score"),
        ({"finished": True, "team_h_score": 1}, "finished with no score"),
        ({"team_h_score": -1}, "2.team_h_score"),
        ({"team_h_score": True}, "2.team_h_score"),
        ({"event": 2**40}, "2.event"),
        ({"kickoff_time": "2026-08-15T15:00:00"}, "2.kickoff_time"),
        ({"kickoff_time": "0001-01-01T00:00:00+05:00"}, "2.kickoff_time"),
        (
            {"kickoff_time": "2027-08-15T15:00:00Z"},
            "3 (Team C v Team D) has a kickoff in the wrong",
        ),
        (
            {"kickoff_time": "2025-08-15T15:00:00Z"},
            "3 (Team C v Team D) has a kickoff in the wrong",
        ),
    ],
)
def test_invalid_fixture(feed, import_refused, changes, cause):
    fixtures = json.loads(feed.fetch_documents().fixtures_json)
    fixtures[2] |= changes

    assert cause in import_refused(fixtures_json=json.dumps(fixtures).encode())


@pytest.mark.parametrize(
    ("changes", "cause"),
    [
        ({"id": 2}, "Team id 2 is listed twice"),
        ({"code": 1002}, "Team code 1002 is listed twice"),
        ({"code": 2000}, "is not stored with these teams in season 2026-27"),
        ({"name": "Team\x00"}, "teams.0.name"),
        ({"name": "\ud800"}, "teams.0.name"),
        ({"short_name": " "}, "teams.0.short_name"),
    ],
)
def test_invalid_team(feed, import_refused, changes, cause):
    document = json.loads(feed.fetch_documents().teams_json)
    document["teams"][0] |= changes

    assert cause in import_refused(teams_json=json.dumps(document).encode())


@pytest.mark.parametrize("fixture_count", [0, 29])
def test_missing_fixtures(feed, import_refused, fixture_count):
    del feed.fixtures[fixture_count:]

    assert f"Fixtures are missing: the feed has {fixture_count} of 30" in import_refused()


def test_fixture_listed_again_under_a_new_id(feed, import_refused):
    feed.fixtures.append(replace(feed.fixtures[2], id=31))

    assert "listed twice: Team C and Team D meet 3 times" in import_refused()


def test_result_reset_to_scheduled(feed, import_refused):
    feed.fixtures[0].score, feed.fixtures[0].is_finished = None, False

    assert "Results have vanished: fixture 1 (Team A v Team F)" in import_refused()


def test_result_that_loses_its_kickoff(feed, import_refused):
    feed.fixtures[0].postpone()

    assert "Results have vanished" in import_refused()


def test_feed_with_no_kickoffs(feed, import_refused):
    for fixture in feed.fixtures:
        fixture.postpone()

    assert import_refused() == "No fixture has a kickoff."


@pytest.mark.parametrize("shift", [YEAR, -YEAR])
@pytest.mark.parametrize("first_index", [0, 15, 27])
def test_kickoffs_shifted_by_a_year(feed, import_refused, shift, first_index):
    for fixture in feed.fixtures[first_index:]:
        fixture.kickoff += shift

    assert "in the wrong year" in import_refused()
