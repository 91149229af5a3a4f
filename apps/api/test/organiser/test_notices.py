"""What members read in their inbox after the organiser's actions."""

from test.support.console_driver import REASON
from test.support.season_driver import A, C, D

QUOTED_REASON = f"The organiser’s reason: “{REASON}”"


def get_body(console, name, notice_type):
    [notification] = console.list_notifications(name, notice_type)
    return notification["body"]


def test_reinstated_member_reads_their_byes_and_the_next_lock(game, console, season, first_round):
    game.save_picks(2, Ann=C, Bob=A, Cat=D)
    season.play(2)

    console.set_status("Dan", "alive")

    body = get_body(console, "Dan", "statusChanged")
    assert "bye" in body
    assert body.endswith(f"Picks lock at 12:30 on Sat 29 Aug. {QUOTED_REASON}")


def test_overridden_member_reads_their_outcome_and_status(console, first_round):
    console.override_outcome("Bob", 1, "draw")

    expected = f"It now counts as a draw. You’re out. {QUOTED_REASON}"
    assert get_body(console, "Bob", "outcomeOverridden") == expected


def test_void_round_gives_its_reason(console, first_round):
    console.post_ruling("/rounds/1/void")

    assert get_body(console, "Dan", "roundVoid").endswith(QUOTED_REASON)


def test_entered_pick_names_the_team_and_the_lock(console):
    console.allow_picks("Bob")

    console.enter_pick("Bob", 1, A)

    expected = "You’ve got Team A for gameweek 1. You can change it until 12:30 on Sat 15 Aug."
    assert get_body(console, "Bob", "pickEntered") == expected


def test_edit_names_what_changed(console):
    console.request_json("PATCH", "", {"isOrganiserPlaying": False, "extraLives": 1})

    expected = "The organiser changed the extra lives and whether they play."
    assert get_body(console, "Bob", "gameEdited") == expected


def test_announcement_reaches_a_former_organiser_who_does_not_play(game, console):
    console.request_json("PATCH", "", {"isOrganiserPlaying": False})
    console.hand_over("Bob")

    game.users["Bob"].request_json("PUT", f"{game.path}/announcement", {"text": "Pay by Friday"})

    assert get_body(console, "Ann", "announcement") == "Pay by Friday"
