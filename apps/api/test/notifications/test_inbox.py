import pytest
from sqlalchemy import delete, update

from stillin.games.models import GameRecord
from stillin.rules.events import NoticeType
from stillin.users.models import UserRecord
from test.support.api_user import get_refusal
from test.support.notices import write_notice
from test.support.season_driver import A, F


def list_items(user):
    return user.get_json("/notifications")["items"]


@pytest.fixture
def finished_game(game, season):
    game.save_picks(1, Ann=A, Bob=F)
    season.advance_to(game.deadline)
    season.play(1)
    return game


def test_inbox_tells_the_game_newest_first(finished_game):
    items = list_items(finished_game.users["Bob"])

    assert [(item["title"], item["body"]) for item in items] == [
        ("Ann has won", "Ann is the last one standing."),
        ("You’re out in gameweek 1", "Team F lost 1–2 against Team A."),
        (
            "The game has started",
            "Joining has closed. Picks for gameweek 1 lock at 12:30 on Sat 15 Aug.",
        ),
    ]
    assert (items[1]["gameId"], items[1]["gameName"]) == (finished_game.id, "Office League")
    assert (items[1]["type"], items[1]["gameweek"]) == ("roundResult", 1)


def test_winner_is_addressed_directly(finished_game):
    assert list_items(finished_game.users["Ann"])[0]["title"] == "You’ve won!"


def test_times_are_in_the_users_zone(finished_game):
    user = finished_game.users["Bob"]
    user.request_json("PATCH", "/me", {"timeZone": "Pacific/Kiritimati"})

    assert list_items(user)[-1]["body"].endswith("lock at 01:30 on Sun 16 Aug.")


def test_deleted_user_leaves_no_name(finished_game, runtime):
    with runtime.begin() as context:
        context.db.execute(delete(UserRecord).where(UserRecord.display_name == "Ann"))

    assert list_items(finished_game.users["Bob"])[0]["title"] == "Former player has won"


def test_switch_stops_the_alert_and_keeps_the_item(finished_game):
    user = finished_game.users["Bob"]
    user.request_json("PATCH", "/me", {"notifyResults": False})

    assert [(item["category"], item["isAlertAllowed"]) for item in list_items(user)] == [
        ("results", False),
        ("results", False),
        ("gameStart", True),
    ]


def test_only_a_rematch_invite_has_a_join_code(game, create_game, runtime):
    rematch = create_game("Cat")
    with runtime.begin() as context:
        statement = update(GameRecord).values(rematch_game_id=rematch.id)
        context.db.execute(statement.where(GameRecord.id == game.id))
    write_notice(game, "Bob")
    write_notice(game, "Bob", notice_type=NoticeType.REMATCH_INVITE)

    assert [item["joinCode"] for item in list_items(game.users["Bob"])] == [rematch.join_code, None]


def test_cursor_pages_through_every_item_once(game):
    for number in range(4):
        write_notice(game, "Ann", "Bob", text=str(number))
    user = game.users["Ann"]

    first = user.get_json("/notifications?limit=2")
    write_notice(game, "Ann", text="later")
    second = user.get_json(f"/notifications?limit=2&cursor={first['nextCursor']}")

    assert [item["body"] for item in first["items"] + second["items"]] == ["3", "2", "1", "0"]
    assert (second["nextCursor"], second["unreadCount"]) == (None, 5)


def test_marking_one_leaves_the_others_unread(game):
    write_notice(game, "Ann", "Ann")
    user = game.users["Ann"]

    reply = user.request_json("POST", f"/notifications/{list_items(user)[0]['id']}/read")

    assert reply == {"unreadCount": 1}
    assert [item["isRead"] for item in list_items(user)] == [True, False]


def test_marking_up_to_an_id_spares_newer_items_and_other_users(game):
    write_notice(game, "Bob", "Ann", "Ann", "Ann")
    user = game.users["Ann"]

    user.request_json("POST", "/notifications/read", {"upToId": list_items(user)[1]["id"]})

    assert [item["isRead"] for item in list_items(user)] == [False, True, True]
    assert game.users["Bob"].get_json("/notifications")["unreadCount"] == 1


def test_unknown_or_foreign_notification_is_not_found(game):
    write_notice(game, "Bob")

    for notification_id in (list_items(game.users["Bob"])[0]["id"], "abc", "9" * 30):
        response = game.users["Ann"].request("POST", f"/notifications/{notification_id}/read")
        assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("query", ["cursor=x", f"cursor={'9' * 19}", "limit=0", "limit=101"])
def test_invalid_query_is_refused(create_user, query):
    response = create_user("Ann").request("GET", f"/notifications?{query}")

    assert get_refusal(response) == (422, "invalid_input")


def test_query_count_does_not_grow_with_the_items(game, statements):
    member_ids = tuple(member["id"] for member in game.get_members().values())
    write_notice(game, "Ann", *["Bob"] * 20, member_ids=member_ids, team_id=A)
    statements.clear()

    list_items(game.users["Ann"])
    single_item_count = len(statements)
    list_items(game.users["Bob"])

    assert len(statements) == 2 * single_item_count
