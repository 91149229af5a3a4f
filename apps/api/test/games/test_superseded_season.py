"""docs/rules.md, rule 5.7."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.feed_builder import FeedBuilder
from stillin.seasons.models import SeasonRecord
from test.conftest import FIRST_KICKOFF
from test.support.season_driver import A, B, C, D, E, F


@pytest.fixture
def import_next_season(runtime, season):
    def run():
        season.run_job()
        # Unlike a real season, the sample can be superseded at any point.
        with runtime.begin() as context:
            context.db.execute(update(SeasonRecord).values(is_sample=True))
        runtime.fixture_source = FeedBuilder(FIRST_KICKOFF + timedelta(weeks=52), team_count=4)
        season.run_job()

    return run


def test_5_7_open_game_is_cancelled(create_game, import_next_season):
    game = create_game("Ann", "Bob")

    import_next_season()

    view = game.get_view()
    assert (view["state"], view["endReason"]) == ("cancelled", "seasonEnd")


def test_5_7_members_still_in_share_the_win_between_rounds(create_game, season, import_next_season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)

    import_next_season()

    assert game.get_statuses() == {"Ann": "winner", "Bob": "winner", "Cat": "eliminated"}
    assert game.get_view()["endReason"] == "seasonEnd"


def test_5_7_rounds_with_no_result_are_void(create_game, season, import_next_season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    season.lock(2)

    import_next_season()

    assert [game.get_round(number)["state"] for number in (1, 2)] == ["void", "void"]
    assert game.get_statuses() == {"Ann": "winner", "Bob": "winner"}


def test_5_7_reported_results_count_and_an_unreported_match_gives_a_bye(
    create_game, season, import_next_season
):
    game = create_game("Ann", "Bob", "Cat", "Dan", postponeRule="eliminate")
    game.save_picks(1, Ann=A, Bob=F, Cat=E, Dan=C)
    season.lock(1)
    season.set_result(1, A, 2, 1)
    season.feed.get_fixture(1, B).score = (3, 0)

    import_next_season()

    assert list(game.get_statuses().values()) == ["winner", "eliminated", "winner", "winner"]
    assert [game.find_pick(name, 1)["absence"] for name in ("Cat", "Dan")] == ["bye", "bye"]


def test_5_7_open_repick_window_takes_its_member_through(create_game, season, import_next_season):
    game = create_game("Ann", "Bob", postponeRule="repick")
    game.save_picks(1, Ann=A, Bob=D)
    season.lock(1)
    season.postpone(1, A)
    season.set_result(1, D, 0, 1)

    import_next_season()

    assert game.get_statuses() == {"Ann": "winner", "Bob": "eliminated"}
