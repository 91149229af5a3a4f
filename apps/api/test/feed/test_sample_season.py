from datetime import UTC, datetime, timedelta

import pytest

from seed.sample_season import BUNDLED_FIRST_KICKOFF, generate_sample_season
from stillin.feed.clubs import find_club_by_name, load_clubs
from stillin.feed.live_source import SAMPLE_FIXTURES_PATH, SAMPLE_TEAMS_PATH
from stillin.feed.parser import parse_feed
from stillin.rules.enums import FixtureStatus


def test_bundled_files_match_the_generator():
    documents = generate_sample_season(BUNDLED_FIRST_KICKOFF)

    assert SAMPLE_TEAMS_PATH.read_text() == documents.teams_json.decode()
    assert SAMPLE_FIXTURES_PATH.read_text() == documents.fixtures_json.decode()


@pytest.mark.parametrize("month", [1, 4, 7, 10])
def test_every_club_plays_once_a_gameweek_from_any_date(month):
    first_kickoff = datetime(2031, month, 9, 12, 30, tzinfo=UTC)

    matches = parse_feed(generate_sample_season(first_kickoff)).matches.values()

    assert min(match.kickoff for match in matches) == first_kickoff
    assert len({(match.gameweek, team) for match in matches for team in match.team_ids}) == 760
    assert len({(match.home_team_id, match.away_team_id) for match in matches}) == 380


def test_results_end_at_played_until():
    played_until = BUNDLED_FIRST_KICKOFF + timedelta(days=12)

    feed = parse_feed(generate_sample_season(BUNDLED_FIRST_KICKOFF, played_until))

    finished = [each for each in feed.matches.values() if each.status is FixtureStatus.FINISHED]
    assert [match.gameweek for match in finished] == [1] * 10 + [2] * 10


def test_each_spelling_identifies_one_club():
    for club in load_clubs().values():
        for name in (club.name, *club.aliases):
            assert find_club_by_name(f" {name.upper()} ") == club
