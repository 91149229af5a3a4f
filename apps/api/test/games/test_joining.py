"""docs/rules.md, section 1."""

from datetime import timedelta
from urllib.parse import quote

import pytest
from sqlalchemy import update

from stillin.games.creation import MAX_LIVE_GAMES_PER_ORGANISER
from stillin.games.models import MemberRecord
from test.support.api_user import get_refusal
from test.support.season_driver import A, B

MINUTE = timedelta(minutes=1)


def post_game(user, deadline, **body):
    body = {"name": "Office League", "joinDeadline": deadline.isoformat(), **body}
    return user.request("POST", "/games", body)


def accept_invite(user, text):
    return user.request("POST", f"/invites/{quote(text, safe='')}/accept")


def test_1_1_deadline_is_in_the_future(season, create_user, clock):
    assert get_refusal(post_game(create_user("Ann"), clock.now())) == (422, "deadline_in_past")


def test_1_1_deadline_is_before_the_next_lock(season, create_user):
    ann, lock_time = create_user("Ann"), season.get_lock_time(1)

    assert get_refusal(post_game(ann, lock_time)) == (422, "deadline_after_lock")
    assert post_game(ann, lock_time - MINUTE).json["startGameweek"] == 1


def test_1_1_later_start_needs_a_deadline_between_the_two_locks(season, create_user):
    ann, previous_lock_time = create_user("Ann"), season.get_lock_time(2)

    early = post_game(ann, previous_lock_time - MINUTE, startGameweek=3)

    assert get_refusal(early) == (422, "deadline_before_previous_lock")
    assert post_game(ann, previous_lock_time + MINUTE, startGameweek=3).json["startGameweek"] == 3


def test_1_2_default_rules(create_game):
    view = create_game("Ann").get_view()

    names = ("drawRule", "noPickRule", "postponeRule", "allOutRule", "extraLives")
    assert [view[name] for name in names] == [
        "eliminate",
        "eliminate",
        "survive",
        "reinstateAll",
        0,
    ]


def test_1_3_non_playing_organiser_is_not_counted(create_game, season):
    game = create_game("Ann", "Bob", isOrganiserPlaying=False)

    view = game.get_view()
    assert (view["playerCount"], view["aliveCount"]) == (1, 1)
    assert get_refusal(game.put_pick("Ann", 1, A)) == (403, "not_playing")
    season.advance_to(game.deadline)
    assert game.get_view()["endReason"] == "tooFewPlayers"


def test_1_4_pasted_invite_message_joins(create_game, create_user):
    game = create_game("Ann")
    message = f"Join my game! https://stillin.example/join/{game.join_code}"

    assert accept_invite(create_user("Bob"), message).json["id"] == game.id


def test_1_4_unknown_code_and_second_join_are_refused(create_game):
    game = create_game("Ann", "Bob")

    assert get_refusal(accept_invite(game.users["Bob"], "OOOOOO")) == (404, "unknown_code")
    assert get_refusal(accept_invite(game.users["Bob"], game.join_code)) == (409, "already_member")


def test_1_4_removed_member_cannot_join_again(create_game, runtime):
    game = create_game("Ann", "Bob")
    bob = game.users["Bob"]
    with runtime.begin() as context:
        context.db.execute(update(MemberRecord).filter_by(user_id=bob.id).values(status="removed"))

    assert get_refusal(accept_invite(bob, game.join_code)) == (409, "member_removed")


def test_1_4_deadline_holds_without_the_job(create_game, create_user, clock):
    game = create_game("Ann", "Bob")
    clock.set_time(game.deadline)

    response = accept_invite(create_user("Cat"), game.join_code)

    assert get_refusal(response) == (409, "deadline_passed")


def test_1_5_member_picks_and_leaves_while_the_game_is_open(create_game):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Bob=A)

    game.users["Bob"].request_json("DELETE", f"{game.path}/membership")

    assert game.get_statuses() == {"Ann": "alive"}
    assert game.get_view()["nextRound"]["pickedCount"] == 0


def test_1_5_member_cannot_leave_a_started_game(create_game, clock):
    game = create_game("Ann", "Bob")
    clock.set_time(game.deadline)

    response = game.users["Bob"].request("DELETE", f"{game.path}/membership")

    assert get_refusal(response) == (409, "game_not_open")


def test_1_6_lock_before_the_deadline_moves_the_start(create_game, season, feed):
    game = create_game("Ann", "Bob")
    game.save_picks(1, Ann=A)
    feed.get_fixture(1, B).kickoff = game.deadline

    season.run_job()

    assert game.get_view()["startGameweek"] == 2
    assert game.find_pick("Ann", 1)["outcome"] == "void"
    assert game.list_notice_types("Bob") == ["startMoved"]
    season.play(1)
    assert game.get_statuses() == {"Ann": "alive", "Bob": "alive"}
    assert game.get_options("Ann", 2)[A]["ineligibility"] is None


def test_1_6_game_never_starts_before_its_gameweek(create_game, season, feed):
    game = create_game("Ann", "Bob", startGameweek=2)
    for fixture in feed.list_fixtures(1):
        fixture.kickoff = game.deadline + timedelta(hours=2)

    season.advance_to(game.deadline)

    assert game.get_view()["startGameweek"] == 2
    assert get_refusal(game.put_pick("Ann", 1, A)) == (409, "gameweek_not_open")


def test_members_are_listed_in_join_order(create_game):
    names = ["Zoe", "Ann", "Max", "Bob", "Kit", "Eve"]

    assert list(create_game(*names).get_members()) == names


@pytest.mark.parametrize(("minutes", "game_count"), [(9, 1), (10, 2)])
def test_identical_create_is_a_retry_for_ten_minutes(
    season, create_user, clock, minutes, game_count
):
    ann, deadline = create_user("Ann"), season.get_lock_time(1) - MINUTE
    post_game(ann, deadline)
    clock.advance(minutes * MINUTE)

    post_game(ann, deadline)

    assert len(ann.get_json("/games")["items"]) == game_count


def test_live_games_per_organiser_are_limited(season, create_user):
    ann, deadline = create_user("Ann"), season.get_lock_time(1) - MINUTE
    for index in range(MAX_LIVE_GAMES_PER_ORGANISER):
        assert post_game(ann, deadline, name=f"Game {index}").status_code == 201

    assert get_refusal(post_game(ann, deadline)) == (409, "too_many_games")
