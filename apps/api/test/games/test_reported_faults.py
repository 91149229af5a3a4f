"""Faults that players of other Last Man Standing games have reported."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import update

from dev.feed_builder import FeedBuilder
from stillin.games.models import MemberRecord
from test.conftest import FIRST_KICKOFF
from test.support.api_user import get_refusal
from test.support.season_driver import A, B, C, D, E, F


@pytest.mark.parametrize("feed", [FeedBuilder(FIRST_KICKOFF)])
def test_round_settles_with_nine_results_and_one_fixture_called_off(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=B)
    season.lock(1)
    season.postpone(1, C)

    season.play(1)

    assert len(feed.list_fixtures(1)) == 9
    assert game.get_round(1)["state"] == "settled"


def test_match_abandoned_at_1_1_is_not_a_draw(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=B)
    fixture = feed.get_fixture(1, A)
    fixture.score = (1, 1)
    season.advance_to(fixture.kickoff + timedelta(hours=1))

    season.postpone(1, A)
    season.play(1)

    assert game.find_pick("Ann", 1)["outcome"] == "postponed"
    assert game.get_statuses()["Ann"] == "alive"


def test_finished_fixture_with_no_score_is_never_0_0(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=B)
    season.lock(1)
    feed.get_fixture(1, A).is_finished = True

    season.play(1)

    assert game.find_pick("Ann", 1)["outcome"] == "pending"
    assert game.get_round(1)["state"] == "locked"


@pytest.mark.parametrize(
    ("bob_team_id", "expected_statuses"),
    [
        (F, {"Ann": "winner", "Bob": "eliminated"}),
        (B, {"Ann": "alive", "Bob": "alive"}),
    ],
)
def test_draw_corrected_to_a_win_puts_the_winner_right(
    create_game, season, clock, bob_team_id, expected_statuses
):
    game = create_game("Ann", "Bob", allOutRule="sharedWin")
    game.save_picks(1, Ann=A, Bob=bob_team_id)
    season.play(1, draws=[A])
    assert game.get_statuses()["Bob"] == "winner"
    season.set_result(1, A, 1, 0)

    season.advance_to(clock.now() + timedelta(hours=1))

    assert game.get_statuses() == expected_statuses
    assert len(game.get_view()["winnerIds"]) == [*expected_statuses.values()].count("winner")


def test_lock_follows_the_earliest_kickoff_not_the_first_listed(create_game, season, feed):
    game = create_game("Ann", "Bob")
    feed.fixtures[0].kickoff += timedelta(days=2)

    season.run_job()

    assert game.get_view()["nextRound"]["lockAt"] == "2026-08-15T14:00:00Z"


def test_10_2_is_a_home_win(create_game, season):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A, Bob=F)
    season.set_result(1, A, 10, 2)

    season.play(1)

    assert game.get_statuses() == {"Ann": "winner", "Bob": "eliminated"}


def test_locks_follow_utc_across_the_end_of_summer_time(season, feed, create_user, clock):
    for gameweek, day in ((9, 24), (10, 25)):
        for fixture in feed.list_fixtures(gameweek):
            fixture.kickoff = datetime(2026, 10, day, 14, tzinfo=ZoneInfo("Europe/London"))
    season.run_job()

    response = create_user("Ann").request("GET", "/gameweeks")

    lock_times = [gameweek["lockAt"] for gameweek in response.json["items"][-2:]]
    assert lock_times == ["2026-10-24T12:00:00Z", "2026-10-25T13:00:00Z"]
    assert datetime.fromisoformat(response.headers["X-Server-Time"]).astimezone(UTC) == clock.now()


def test_eliminated_member_removed_member_and_stranger_cannot_pick(
    create_game, season, create_user, runtime
):
    game = create_game("Ann", "Bob", "Cat", "Dan")
    game.save_picks(1, Ann=A, Bob=B, Cat=F, Dan=C)
    season.play(1)
    with runtime.begin() as context:
        statement = update(MemberRecord).filter_by(user_id=game.users["Dan"].id)
        context.db.execute(statement.values(status="removed"))
    game.users["Eve"] = create_user("Eve")

    refusals = [get_refusal(game.put_pick(name, 2, D)) for name in ("Cat", "Dan", "Eve")]

    assert refusals == [(409, "member_not_alive"), (403, "member_removed"), (404, "game_not_found")]


@pytest.mark.parametrize(
    ("rule", "status"), [("eliminate", "eliminated"), ("autoAssignFirstAvailable", "alive")]
)
def test_no_pick_rule_applies_to_a_member_who_never_picked(create_game, season, rule, status):
    game = create_game("Ann", "Bob", noPickRule=rule)
    game.save_picks(1, Ann=B)

    season.play(1)

    assert game.get_statuses()["Bob"] == status


def test_game_from_gameweek_5_assigns_the_first_club_with_a_fixture(
    create_game, season, move_fixture
):
    game = create_game("Ann", "Bob", startGameweek=5, noPickRule="autoAssignFirstAvailable")
    move_fixture(A, 5, 8)
    for gameweek in range(1, 5):
        season.play(gameweek)

    season.lock(5)

    rounds = game.organiser.get_json(f"{game.path}/rounds")["items"]
    assert [each["gameweek"] for each in rounds] == [5]
    assert game.get_members()["Bob"]["teamIds"] == [B]


def test_reinstate_all_returns_only_those_who_entered_the_round(create_game, season):
    game = create_game("Ann", "Bob", "Cat")
    game.save_picks(1, Ann=A, Bob=B, Cat=F)
    season.play(1)
    first_round = game.get_round(1)
    game.save_picks(2, Ann=D, Bob=E)

    season.play(2, draws=[D])

    assert game.get_statuses() == {"Ann": "alive", "Bob": "alive", "Cat": "eliminated"}
    assert game.get_round(1) == first_round


def test_job_that_was_down_for_three_gameweeks_catches_up_in_order(
    create_game, season, feed, clock
):
    game = create_game("Ann", "Bob", "Cat", noPickRule="autoAssignFirstAvailable")
    game.save_picks(1, Bob=B, Cat=C)
    for gameweek in (1, 2, 3):
        for fixture in feed.list_fixtures(gameweek):
            fixture.finish(2, 1)

    season.advance_to(season.get_lock_time(3) + timedelta(days=1))

    members = game.get_members().values()
    assert [(each["teamIds"], each["status"], each["eliminatedGameweek"]) for each in members] == [
        ([A, B], "eliminated", 2),
        ([B, A, C], "alive", None),
        ([C, A, B], "alive", None),
    ]
    assert game.get_round(3)["isAllOut"] is True
