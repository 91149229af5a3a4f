"""What happens in each demo game before the demo opens."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from dev.demo.feed import DEMO_GAMEWEEK
from dev.demo.users import SIMULATED_NAMES
from stillin.rules.enums import MemberStatus


@dataclass(frozen=True)
class GameScript:
    name: str
    organiser: str
    start_gameweek: int
    # Best first: in round n, the first `winner_counts[n]` players pick a winner and the rest lose.
    players: tuple[str, ...]
    winner_counts: tuple[int, ...] = ()
    rules: Mapping[str, object] = field(default_factory=dict)
    guests: tuple[str, ...] = ()
    notes: Mapping[str, str] = field(default_factory=dict)
    # The organiser's (name, status, reason) changes after the last round played.
    status_changes: tuple[tuple[str, MemberStatus, str], ...] = ()
    is_last_round_void: bool = False
    # Players who have picked for the demo's gameweek, and who picked the match to be postponed.
    picked: tuple[str, ...] = ()
    picked_postponed: tuple[str, ...] = ()


def list_simulated(count: int, start: int = 0) -> tuple[str, ...]:
    return SIMULATED_NAMES[start : start + count]


SCRIPTS = (
    GameScript(
        "Office League",
        "Sam",
        DEMO_GAMEWEEK - 4,
        (
            *("Sam", "Priya", "Grandad", "Aoife", *list_simulated(4, 5)),
            *("Dan", *list_simulated(4, 1), *list_simulated(11, 9)),
        ),
        (19, 16, 11, 8),
        guests=("Grandad",),
        notes={"Aoife": "Paid", "Dan": "Paying on Friday", "Marcus": "Paid", "Priya": "Paid"},
        status_changes=(("Dan", MemberStatus.ALIVE, "Sent his pick to me before the lock"),),
        picked=("Priya", "Grandad", *list_simulated(4, 5)),
    ),
    GameScript(
        "Sunday Five-a-side",
        "Marcus",
        DEMO_GAMEWEEK - 2,
        ("Sam", *list_simulated(11)),
        (7, 3),
        {"postpone_rule": "repick", "no_pick_rule": "autoAssignFirstAvailable"},
        picked=("Aoife",),
        picked_postponed=("Sam",),
    ),
    GameScript("Family Cup", "Sam", DEMO_GAMEWEEK, ("Sam", "Priya", "Dan", *list_simulated(4, 1))),
    GameScript(
        "Autumn Run",
        "Priya",
        DEMO_GAMEWEEK - 9,
        ("Sam", "Priya", *list_simulated(22)),
        (20, 15, 11, 7, 4, 2, 1),
    ),
    GameScript(
        "Wigglesworth & Montgomery Warehouse 2027",
        "Priya",
        DEMO_GAMEWEEK - 2,
        list_simulated(100),
        (81, 64),
        picked=list_simulated(41),
    ),
    GameScript(
        "Parkrun Pals",
        "Aoife",
        DEMO_GAMEWEEK - 2,
        (*list_simulated(5), "Priya"),
        (5, 4),
        status_changes=(("Priya", MemberStatus.ALIVE, "The wrong team was saved for her"),),
    ),
    GameScript(
        "School Gates",
        "Jo",
        DEMO_GAMEWEEK - 2,
        ("Priya", *list_simulated(7)),
        (6, 3),
        is_last_round_void=True,
    ),
    GameScript("Pub Quiz Crew", "Tom", DEMO_GAMEWEEK - 3, (*list_simulated(9), "Dan"), (10, 10, 5)),
    GameScript(
        "Second Chance",
        "Ravi",
        DEMO_GAMEWEEK - 2,
        (*list_simulated(10), "Dan"),
        (11, 6),
        {"extra_lives": 2, "draw_rule": "survive"},
    ),
    GameScript(
        "Night Shift",
        "Lee",
        DEMO_GAMEWEEK - 1,
        ("Dan", *list_simulated(6)),
        (5,),
        status_changes=(("Dan", MemberStatus.REMOVED, "Joined twice"),),
    ),
    GameScript(
        "The Neighbours",
        "Aoife",
        DEMO_GAMEWEEK - 5,
        ("Dan", *list_simulated(7)),
        (5, 3, 0),
        {"all_out_rule": "sharedWin"},
    ),
    GameScript("Book Club", "Dan", DEMO_GAMEWEEK - 1, ("Dan",)),
)
