from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from stillin.games.models import GameRecord, MemberRecord
from test.support.console_driver import ConsoleDriver
from test.support.database_dump import count_rows
from test.support.season_driver import A, B, C, F
from test.support.threads import run_concurrently


def delete_account(game, name):
    game.users[name].request_json("DELETE", "/me")


def join_later(game, user, clock):
    clock.advance(timedelta(minutes=1))
    user.request_json("POST", f"/invites/{game.join_code}/accept")
    game.users[user.display_name] = user


def update_member(runtime, user, **values):
    with runtime.begin() as context:
        context.db.execute(
            update(MemberRecord).where(MemberRecord.user_id == user.id).values(**values)
        )


@pytest.fixture
def active_game(create_game, season):
    """A game after its first round, which only Tom lost."""
    game = create_game("Priya", "Maya", "Dan", "Tom")
    game.save_picks(1, Priya=A, Maya=B, Dan=C, Tom=F)
    season.play(1)
    return game


def test_deletion_returns_the_user_and_ends_the_session(create_user):
    user = create_user("Maya")

    assert user.request_json("DELETE", "/me")["id"] == user.id
    assert user.request("GET", "/me").status_code == 401


def test_user_leaves_an_open_game(create_game):
    game = create_game("Priya", "Maya")
    game.save_picks(1, Maya=A)

    delete_account(game, "Maya")

    assert game.get_statuses() == {"Priya": "alive"}


def test_alive_member_is_removed_and_keeps_their_picks_as_former_player(active_game):
    delete_account(active_game, "Maya")

    picks = {pick["displayName"]: pick["teamId"] for pick in active_game.get_round(1)["picks"]}
    assert picks == {"Priya": A, "Former player": B, "Dan": C, "Tom": F}
    assert active_game.get_statuses()["Former player"] == "removed"


def test_eliminated_member_stays_eliminated(active_game):
    delete_account(active_game, "Tom")

    member = active_game.get_members()["Former player"]
    assert (member["status"], member["eliminatedGameweek"]) == ("eliminated", 1)


def test_corrected_result_does_not_bring_back_a_former_player(active_game, season):
    delete_account(active_game, "Tom")

    season.set_result(1, F, 3, 2)
    season.run_job()

    statuses = active_game.get_members("Dan")
    assert statuses["Priya"]["status"] == "eliminated"
    assert statuses["Former player"]["status"] == "eliminated"


def test_last_member_alive_wins(active_game):
    delete_account(active_game, "Maya")
    delete_account(active_game, "Dan")

    view = active_game.get_view()
    assert (view["state"], view["winnerNames"]) == ("finished", ["Priya"])
    assert active_game.list_notice_types("Priya")[-1] == "gameFinished"


def test_winner_stays_the_winner_as_former_player(create_game, season):
    game = create_game("Priya", "Maya")
    game.save_picks(1, Priya=F, Maya=A)
    season.play(1)

    delete_account(game, "Maya")

    view = game.get_view()
    assert (view["state"], view["winnerNames"]) == ("finished", ["Former player"])


@pytest.fixture
def game_with_deleted_winner(create_game, season):
    game = create_game("Priya", "Maya", "Dan")
    game.save_picks(1, Priya=F, Maya=A, Dan=F)
    season.play(1)
    delete_account(game, "Maya")
    return game


def test_deleted_winner_is_removed_when_the_game_reopens(game_with_deleted_winner):
    game = game_with_deleted_winner

    ConsoleDriver(game).post_ruling("/rounds/1/void")

    assert game.get_statuses() == {"Priya": "alive", "Former player": "removed", "Dan": "alive"}


def test_member_reinstated_beside_a_deleted_winner_wins(game_with_deleted_winner):
    game = game_with_deleted_winner

    ConsoleDriver(game).set_status("Dan", "alive")

    assert game.get_view()["winnerNames"] == ["Dan"]


def test_deleted_winner_keeps_the_win_if_the_game_stays_finished(game_with_deleted_winner):
    game = game_with_deleted_winner

    assert ConsoleDriver(game).set_status("Dan", "removed").status_code == 200

    assert game.get_view()["winnerNames"] == ["Former player"]


def test_game_past_its_deadline_counts_as_started_before_the_job_runs(create_game, clock):
    game = create_game("Priya", "Maya", "Dan")
    clock.set_time(game.deadline)

    delete_account(game, "Maya")

    assert game.get_statuses() == {"Priya": "alive", "Former player": "removed", "Dan": "alive"}


@pytest.mark.parametrize("is_organiser_playing", [True, False])
@pytest.mark.parametrize("expected_state", ["open", "active"])
def test_game_passes_to_the_longest_standing_member_with_an_account(
    create_game, create_user, clock, runtime, season, is_organiser_playing, expected_state
):
    game = create_game("Priya", isOrganiserPlaying=is_organiser_playing)
    for name in ("Guest", "Removed", "Maya", "Dan"):
        join_later(game, create_user(name), clock)
    update_member(runtime, game.users["Guest"], user_id=None, guest_name="Guest")
    update_member(runtime, game.users["Removed"], status="removed")
    if expected_state == "active":
        season.advance_to(game.deadline)

    delete_account(game, "Priya")

    view = game.get_view("Dan")
    assert (view["state"], view["organiserName"]) == (expected_state, "Maya")
    assert game.list_notice_types("Maya")[-1] == "organiserChanged"


def test_game_without_another_account_is_cancelled(create_game, runtime, season):
    game = create_game("Priya", "Guest")
    update_member(runtime, game.users["Guest"], user_id=None, guest_name="Guest")
    season.advance_to(game.deadline)

    delete_account(game, "Priya")

    with runtime.begin() as context:
        ending = context.db.execute(select(GameRecord.state, GameRecord.end_reason)).one()
    assert tuple(ending) == ("cancelled", "noOrganiser")


def test_invite_to_a_game_cancelled_by_a_deletion_is_refused(create_game, create_user):
    game = create_game("Priya")

    delete_account(game, "Priya")

    assert create_user("Dan").get_json(f"/invites/{game.join_code}")["refusal"] == "game_cancelled"


def test_concurrent_deletions_across_shared_games_leave_each_an_organiser(create_game, runtime):
    first_game = create_game("Priya", "Maya", "Dan", "Tom")
    second_game = create_game("Joe")
    for user in first_game.users.values():
        user.request_json("POST", f"/invites/{second_game.join_code}/accept")
    users = [second_game.organiser, *(first_game.users[name] for name in ("Priya", "Maya", "Dan"))]

    responses = run_concurrently([partial(user.request, "DELETE", "/me") for user in users])

    assert [response.status_code for response in responses] == [200] * 4
    games = first_game.users["Tom"].get_json("/games")["items"]
    assert [game["organiserName"] for game in games] == ["Tom", "Tom"]
    assert count_rows(runtime, "members") == 2


def test_game_joined_while_the_deletion_takes_its_locks_is_left_too(
    create_game, create_user, monkeypatch
):
    game = create_game("Priya")
    user = create_user("Maya")
    pending_joins = [partial(user.request_json, "POST", f"/invites/{game.join_code}/accept")]
    get_record = Session.get

    def join_then_get_record(*arguments, **options):
        if pending_joins:
            run_concurrently([pending_joins.pop()])
        return get_record(*arguments, **options)

    monkeypatch.setattr(Session, "get", join_then_get_record)

    user.request_json("DELETE", "/me")

    assert pending_joins == []
    assert game.get_statuses() == {"Priya": "alive"}
