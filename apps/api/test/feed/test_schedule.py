"""The pure step from one calendar to the next."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from stillin.rules.calendar import Calendar
from stillin.rules.enums import FixtureStatus
from stillin.rules.schedule import (
    Match,
    has_corrected_result,
    is_relevant_to_games,
    update_calendar,
)

HOUR, DAY, WEEK = timedelta(hours=1), timedelta(days=1), timedelta(weeks=1)
KICKOFF = datetime(2026, 8, 15, 12, 30, tzinfo=UTC)
LOCK = KICKOFF - HOUR
BEFORE_LOCK, AFTER_LOCK = LOCK - DAY, LOCK + HOUR


class Season:
    """Fixtures 11 and 12 in gameweek 1, 21 and 22 in gameweek 2, 31 and 32 in gameweek 3."""

    def __init__(self, now=KICKOFF - WEEK, undated_ids=()):
        self.matches = {}
        for number in (1, 2, 3):
            for index in (0, 1):
                kickoff = KICKOFF + (number - 1) * WEEK + index * DAY
                match = Match(index + 1, index + 3, FixtureStatus.SCHEDULED, number, kickoff)
                self.matches[number * 10 + index + 1] = match
        self.calendar = Calendar(season_id=1, revision=0, teams=(), gameweeks={})
        self.postpone(now, *undated_ids)

    def update(self, now):
        self.previous = self.calendar
        self.calendar = update_calendar(self.calendar, self.matches, now)
        self.gameweeks = self.calendar.gameweeks

    def edit(self, now, fixture_id, **changes):
        self.matches[fixture_id] = replace(self.matches[fixture_id], **changes)
        self.update(now)

    def schedule(self, now, fixture_id, gameweek, kickoff):
        self.edit(
            now, fixture_id, status=FixtureStatus.SCHEDULED, gameweek=gameweek, kickoff=kickoff
        )

    def score(self, now, fixture_id, home_goals, away_goals, status=FixtureStatus.FINISHED):
        self.edit(now, fixture_id, status=status, home_goals=home_goals, away_goals=away_goals)

    def postpone(self, now, *fixture_ids):
        self.matches |= {each: self.matches[each].postpone() for each in fixture_ids}
        self.update(now)

    def get_listing(self, gameweek, fixture_id):
        return self.gameweeks[gameweek].fixtures_by_id[fixture_id]


def test_first_import_keeps_a_lock_time_in_the_past():
    assert Season(now=KICKOFF + 2 * WEEK).gameweeks[1].lock_at == LOCK


def test_lock_follows_the_earliest_kickoff_whatever_the_feed_order():
    season = Season()
    season.schedule(BEFORE_LOCK, 11, 1, KICKOFF + 2 * DAY)

    gameweek = season.gameweeks[1]
    assert (gameweek.lock_at, gameweek.previous_lock_at) == (LOCK + DAY, LOCK)
    assert gameweek.lock_revision == season.calendar.revision


def test_moved_fixture_records_its_previous_kickoff():
    season = Season()
    season.schedule(BEFORE_LOCK, 12, 1, KICKOFF + HOUR)

    listing = season.get_listing(1, 12)
    assert (listing.previous_kickoff, listing.rescheduled_revision) == (KICKOFF + DAY, 2)
    assert season.gameweeks[1].lock_revision == 0


def test_lock_moved_into_the_past_is_the_import_time():
    season = Season()
    season.schedule(BEFORE_LOCK, 12, 1, BEFORE_LOCK)

    assert season.gameweeks[1].lock_at == BEFORE_LOCK


def test_gameweek_does_not_reopen_from_the_instant_of_its_lock():
    season = Season()
    season.postpone(LOCK, 11)

    assert season.gameweeks[1].lock_at == LOCK


def test_locked_gameweek_gains_no_fixture():
    season = Season()
    season.schedule(AFTER_LOCK, 21, 1, KICKOFF + 2 * DAY)

    assert list(season.gameweeks[1].fixtures_by_id) == [11, 12]
    assert season.get_listing(2, 21).is_postponed


def test_abandoned_match_is_postponed_with_no_score():
    season = Season()
    season.score(AFTER_LOCK, 11, 1, 1, FixtureStatus.LIVE)
    season.postpone(AFTER_LOCK + HOUR, 11)

    listing = season.get_listing(1, 11)
    assert (listing.is_postponed, listing.home_goals, listing.kickoff) == (True, None, KICKOFF)
    assert season.calendar.has_undated_fixture


def test_replay_in_a_later_gameweek_leaves_the_first_listing_postponed():
    season = Season()
    season.postpone(AFTER_LOCK, 11)
    first_gameweek = season.gameweeks[1]
    season.schedule(AFTER_LOCK + DAY, 11, 3, KICKOFF + 3 * WEEK)
    season.score(KICKOFF + 4 * WEEK, 11, 4, 3)

    assert season.gameweeks[1] == first_gameweek
    assert season.get_listing(3, 11).previous_kickoff == KICKOFF
    assert season.get_listing(3, 11).home_goals == 4


def test_fixture_present_at_the_lock_returns_as_playable():
    season = Season()
    season.postpone(LOCK, 11)
    season.schedule(AFTER_LOCK, 11, 1, KICKOFF + DAY)

    assert season.get_listing(1, 11).is_playable


def test_fixture_that_returns_before_the_lock_is_playable():
    season = Season()
    season.postpone(BEFORE_LOCK, 12)
    season.schedule(BEFORE_LOCK + HOUR, 12, 1, KICKOFF + DAY)

    assert season.get_listing(1, 12).is_playable


def test_fixture_absent_at_the_lock_returns_late():
    season = Season()
    season.postpone(BEFORE_LOCK, 12)
    season.schedule(AFTER_LOCK, 12, 1, KICKOFF + DAY)

    listing = season.get_listing(1, 12)
    assert (listing.status, listing.is_late_return) == (FixtureStatus.SCHEDULED, True)


def test_fixture_postponed_by_the_import_that_locks_returns_late():
    season = Season()
    season.matches[12] = season.matches[12].postpone()
    season.schedule(BEFORE_LOCK, 11, 1, BEFORE_LOCK)
    season.schedule(BEFORE_LOCK + HOUR, 12, 1, KICKOFF + DAY)

    assert season.get_listing(1, 12).is_late_return


def test_complete_gameweek_restores_no_fixture():
    season = Season()
    season.postpone(AFTER_LOCK, 12)
    season.score(AFTER_LOCK + 2 * HOUR, 11, 1, 0)
    season.schedule(AFTER_LOCK + 3 * HOUR, 12, 1, KICKOFF + DAY)

    assert season.get_listing(1, 12).is_postponed


def test_empty_gameweek_keeps_its_lock_time_and_can_be_refilled():
    season = Season()
    season.postpone(BEFORE_LOCK, 11, 12)
    assert season.gameweeks[1].lock_at == LOCK

    season.schedule(BEFORE_LOCK + HOUR, 12, 1, KICKOFF + DAY)
    assert season.gameweeks[1].lock_at == LOCK + DAY


def test_empty_gameweek_is_void_after_its_last_lock_time():
    season = Season()
    season.postpone(BEFORE_LOCK, 11, 12)
    season.schedule(AFTER_LOCK, 12, 1, KICKOFF + DAY)

    assert not season.gameweeks[1].is_playable


def test_gameweek_voided_by_a_later_lock_stays_void_when_that_gameweek_empties():
    season = Season()
    season.postpone(BEFORE_LOCK, 11, 12)
    season.schedule(BEFORE_LOCK, 21, 2, BEFORE_LOCK + 2 * HOUR)
    season.postpone(BEFORE_LOCK + 2 * HOUR, 21, 22)
    season.schedule(BEFORE_LOCK + 3 * HOUR, 11, 1, KICKOFF)

    assert not season.gameweeks[1].is_playable


def test_unlisted_gameweek_is_not_created_after_a_later_lock():
    season = Season(undated_ids=(11, 12))
    season.schedule(KICKOFF + WEEK, 11, 1, KICKOFF + 2 * WEEK)

    assert 1 not in season.gameweeks


def test_gameweek_number_can_exceed_38():
    season = Season()
    season.schedule(AFTER_LOCK, 32, 47, KICKOFF + 20 * WEEK)

    assert season.gameweeks[47].lock_at == LOCK + 20 * WEEK


def test_changed_result_is_a_correction():
    season = Season()
    season.score(AFTER_LOCK, 11, 1, 1)
    assert not has_corrected_result(season.calendar)

    season.score(AFTER_LOCK + HOUR, 11, 1, 0)
    assert has_corrected_result(season.calendar)
    assert is_relevant_to_games(season.previous, season.calendar)


def test_scores_are_relevant_to_games_only_when_they_complete_the_gameweek():
    season = Season()
    season.score(AFTER_LOCK, 11, 1, 0)
    season.score(AFTER_LOCK + DAY, 12, 0, 0, FixtureStatus.LIVE)
    assert not is_relevant_to_games(season.previous, season.calendar)

    season.score(AFTER_LOCK + DAY, 12, 0, 0)
    assert is_relevant_to_games(season.previous, season.calendar)


edits = st.tuples(
    st.integers(0, 72),
    st.sampled_from([11, 12, 21, 22, 31, 32]),
    st.none() | st.tuples(st.integers(1, 4), st.integers(-48, 400)),
)


@settings(max_examples=200, deadline=None, derandomize=True)
@given(st.lists(edits, max_size=15))
def test_closed_gameweek_never_reopens_or_gains_a_fixture(edits):
    season, now = Season(), BEFORE_LOCK
    for elapsed_hours, fixture_id, date in edits:
        now += elapsed_hours * HOUR
        if date is None:
            season.postpone(now, fixture_id)
        else:
            season.schedule(now, fixture_id, date[0], KICKOFF + date[1] * HOUR)

        for number, old in season.previous.gameweeks.items():
            new = season.gameweeks[number]
            if season.previous.get_close_time(old) <= now:
                assert season.calendar.get_close_time(new) <= now
                assert new.fixtures_by_id.keys() == old.fixtures_by_id.keys()
                assert old.is_playable or not new.is_playable
            else:
                assert new.lock_at >= now
        assert update_calendar(season.calendar, season.matches, now).gameweeks == season.gameweeks
