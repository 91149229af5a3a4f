"""What must happen on each recorded feed. A scenario's docstring is printed when it passes."""

from dev.replay.recording import Recording
from dev.replay.server import Player, check_equal


def check_void_gameweek(recording: Recording) -> None:
    """Gameweek 7 is void, uses no team, and picks open for the 7 fixtures of gameweek 8."""
    recording.import_file("2022-09-07", "2022-09-07T12:00")
    players = recording.create_game(7, ["ARS", "MCI", None], postpone_rule="eliminate")
    recording.import_file("2022-09-15", "2022-09-15T12:00")
    check_equal("Round 7", recording.server.get_round(players[0], 7).state, "void")
    check_equal("Statuses", recording.list_statuses(players), ["alive"] * 3)
    check_equal("Refusal of Arsenal", recording.put_pick(players[0], 8, "ARS"), None)
    check_equal("Fixtures in gameweek 8", len(recording.list_fixtures(8)), 7)
    recording.import_file("2023-01-13", "2023-01-13T12:00")
    check_equal("Round 7 in January", recording.server.get_round(players[0], 7).state, "void")


def check_abandoned_match(recording: Recording) -> None:
    """The 1-1 is postponed, gameweek 17 settles, and the 4-3 replay changes nothing in it."""
    recording.import_file("2023-12-11", "2023-12-11T12:00")
    players = recording.create_game(17, ["BOU", "LUT", "ARS"])
    for date in ("2023-12-21", "2024-01-23", "2024-03-07", "2024-03-15"):
        recording.import_file(date, f"{date}T12:00")
        view = recording.server.get_round(players[0], 17)
        results = [(pick.outcome, pick.verdict) for pick in view.picks]
        expected = [("postponed", "through"), ("postponed", "through"), ("win", "through")]
        check_equal(f"Round 17 on {date}", (view.state, results), ("settled", expected))
        scores = [each.home_goals for each in view.fixtures if each.status == "postponed"]
        check_equal(f"Scores of postponed fixtures on {date}", scores, [None])
        check_equal(f"Pending correction on {date}", view.has_pending_correction, False)
    [replay] = recording.list_fixtures(28, "LUT")[1:]
    check_equal("The replay", (replay.home_goals, replay.away_goals), (4, 3))


def check_postponement_before_lock(recording: Recording) -> None:
    """Imported at 11:29, the lock moves to 14:00. Both clubs play twice in gameweek 24."""
    players = _import_postponement(recording, "2024-12-07T11:29")
    check_equal("Lock", recording.get_lock_time(15), "2024-12-07T14:00")
    recording.advance_to("2024-12-07T13:59")
    check_equal("Refusal at 13:59", recording.put_pick(players[0], 15, "AVL"), None)
    recording.import_file("2025-01-18", "2025-01-18T09:00")
    counts = [len(recording.list_fixtures(24, team)) for team in ("EVE", "LIV")]
    check_equal("Fixtures in gameweek 24", counts, [2, 2])


def check_postponement_after_lock(recording: Recording) -> None:
    """Imported at 11:31, the gameweek stays locked at 11:30."""
    players = _import_postponement(recording, "2024-12-07T11:31")
    check_equal("Lock", recording.get_lock_time(15), "2024-12-07T11:30")
    check_equal("Refusal", recording.put_pick(players[0], 15, "AVL"), "pick_locked")
    check_equal("Outcome", recording.get_pick(players[0], 15).outcome, "postponed")


def check_match_brought_forward(recording: Recording) -> None:
    """Aston Villa and Liverpool play twice in gameweek 25 and cannot be picked in 29."""
    recording.import_file("2025-01-30", "2025-01-30T12:00")
    early_player, _ = recording.create_game(25, [None, None])
    late_player, _ = recording.create_game(29, [None, None])
    recording.import_file("2025-02-13", "2025-02-13T12:00")
    for team in ("AVL", "LIV"):
        fixtures = recording.list_fixtures(25, team)
        check_equal(f"Fixtures of {team} in gameweek 25", len(fixtures), 2)
        check_equal("Refusal in 25", recording.put_pick(early_player, 25, team), None)
        check_equal("Default", recording.get_pick(early_player, 25).fixture_id, fixtures[0].id)
        check_equal("Refusal in 29", recording.put_pick(late_player, 29, team), "team_unavailable")


def check_moved_kickoffs(recording: Recording) -> None:
    """21 kickoffs change, gameweek 21 locks at 11:30, and each member gets one notice."""
    recording.import_file("2026-11-09", "2026-11-09T12:00")
    players = [*recording.create_game(11, ["ARS", None]), *recording.create_game(21, ["ARS", None])]
    recording.import_file("2026-11-19", "2026-11-19T12:00")
    fixtures = [each for number in range(11, 39) for each in recording.list_fixtures(number)]
    check_equal("Moved kickoffs", sum(each.previous_kickoff is not None for each in fixtures), 21)
    check_equal("Lock", recording.get_lock_time(21), "2027-01-16T11:30")
    check_equal("Notices", [recording.count_notifications(each) for each in players], [1] * 4)


def check_delayed_kickoff(recording: Recording) -> None:
    """A kickoff slips to 16:35 after the lock: the gameweek stays locked and the 3-1 counts."""
    recording.import_file("2026-12-04", "2026-12-04T09:00")
    players = recording.create_game(14, ["MUN", "COV"], postpone_rule="repick")
    recording.import_file("2026-12-05", "2026-12-05T19:45")
    check_equal("Lock", recording.get_lock_time(14), "2026-12-05T11:30")
    check_equal("Refusal", recording.put_pick(players[1], 14, "ARS"), "pick_locked")
    outcomes = [recording.get_pick(each, 14).provisional_outcome for each in players]
    check_equal("Outcomes as they stand", outcomes, ["win", "loss"])
    # The recording ends before the gameweek does, so the season's later feed settles it.
    recording.import_file("../../seasons/2026-27/fixtures", "2027-01-02T16:00")
    check_equal("Statuses", recording.list_statuses(players), ["winner", "eliminated"])


def check_current_lock(recording: Recording) -> None:
    """Gameweek 21 locks at 11:30 UTC on 16 January 2027."""
    recording.import_file("fixtures", "2027-01-10T12:00")
    player, _ = recording.create_game(21, [None, None])
    check_equal("Lock", recording.get_lock_time(21), "2027-01-16T11:30")
    recording.advance_to("2027-01-16T11:29")
    check_equal("Refusal at 11:29", recording.put_pick(player, 21, "ARS"), None)
    recording.advance_to("2027-01-16T11:30")
    check_equal("Refusal at 11:30", recording.put_pick(player, 21, "LIV"), "pick_locked")


def _import_postponement(recording: Recording, time: str) -> list[Player]:
    recording.import_file("2024-12-07", "2024-12-07T07:00")
    check_equal("Lock before the postponement", recording.get_lock_time(15), "2024-12-07T11:30")
    players = recording.create_game(15, ["LIV", "AVL"])
    recording.import_file("2024-12-13", time)
    return players
