from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stillin.notifications.categories import CATEGORY_BY_TYPE
from stillin.notifications.wording.catalogue import WORDING_BY_TYPE
from stillin.notifications.wording.phrases import NoticeFacts
from stillin.rules.enums import Absence, EndReason, MemberStatus, Outcome, PickSource, Verdict
from stillin.rules.events import Details, NoticeType

LOCK_TIME = datetime(2026, 8, 15, 11, 30, tzinfo=UTC)
COUNTS = st.none() | st.integers(0, 3)
DETAILS = st.builds(
    Details,
    gameweek=st.none() | st.just(4),
    goals_for=COUNTS,
    goals_against=COUNTS,
    source=st.none() | st.sampled_from(PickSource),
    outcome=st.none() | st.sampled_from(Outcome),
    absence=st.none() | st.sampled_from(Absence),
    verdict=st.none() | st.sampled_from(Verdict),
    status=st.none() | st.sampled_from(MemberStatus),
    end_reason=st.none() | st.sampled_from(EndReason),
    lives_left=COUNTS,
    alive_count=COUNTS,
    bye_count=COUNTS,
    deadline=st.none() | st.just(LOCK_TIME),
    kickoff=st.none() | st.just(LOCK_TIME),
    moved_gameweeks=st.lists(st.integers(3, 9), unique=True).map(tuple),
)


def render(notice_type, details, names=(), is_recipient_named=False):
    zone = ZoneInfo("Europe/London")
    facts = NoticeFacts(details, "Arsenal", "Fulham", names, is_recipient_named, zone)
    text = WORDING_BY_TYPE[notice_type](facts)
    return text.title, text.body


def render_result(**fields):
    return render(NoticeType.ROUND_RESULT, Details(gameweek=4, **fields))


def test_every_type_has_a_category():
    assert set(CATEGORY_BY_TYPE) == set(NoticeType)


@settings(derandomize=True, deadline=None)
@given(DETAILS, st.lists(st.just("Sam"), max_size=6), st.booleans())
def test_every_type_renders_any_details(details, names, is_recipient_named):
    for notice_type in NoticeType:
        title, body = render(notice_type, details, names, is_recipient_named)

        assert title[0].isupper()
        assert body.endswith(".")
        assert "None" not in title + body
        assert "  " not in body


def test_elimination_says_why():
    assert render_result(
        verdict=Verdict.OUT, outcome=Outcome.DRAW, goals_for=1, goals_against=1, alive_count=7
    ) == ("You’re out in gameweek 4", "Arsenal drew 1–1 against Fulham. There are 7 players left.")


def test_missed_pick_that_costs_a_life():
    assert render_result(verdict=Verdict.LIFE_LOST, absence=Absence.MISSED, lives_left=1) == (
        "You lost a life in gameweek 4",
        "You didn’t make a pick. You’re still in, with 1 extra life left.",
    )


def test_postponement_that_survives_gives_the_next_lock():
    assert render_result(
        verdict=Verdict.THROUGH, outcome=Outcome.POSTPONED, deadline=LOCK_TIME
    ) == (
        "You’re through gameweek 4",
        "Your Arsenal match against Fulham was postponed. "
        "The next round locks at 12:30 on Sat 15 Aug.",
    )


@pytest.mark.parametrize(
    ("status", "expected_ending"),
    [(MemberStatus.ALIVE, "so you all stay in."), (MemberStatus.WINNER, "so you share the win.")],
)
def test_all_out_result_follows_the_rule(status, expected_ending):
    _, body = render_result(verdict=Verdict.ALL_OUT, absence=Absence.MISSED, status=status)

    assert body.endswith(expected_ending)


def test_all_out_title_does_not_say_that_a_losing_pick_went_through():
    title, _ = render_result(verdict=Verdict.ALL_OUT, absence=Absence.MISSED)

    assert title.startswith("Everyone’s back in after gameweek")


@pytest.mark.parametrize(
    ("names", "is_recipient_named", "expected"),
    [
        ([], True, ("You’ve won!", "You’re the last one standing.")),
        (["Jo"], False, ("Jo has won", "Jo is the last one standing.")),
        (["Jo", "Li"], True, ("You share the win!", "You won it with Jo and Li.")),
        (list("ABCDE"), False, ("The win is shared", "A, B, C and 2 others share the win.")),
    ],
)
def test_finish_names_the_winners(names, is_recipient_named, expected):
    assert render(NoticeType.GAME_FINISHED, Details(), names, is_recipient_named) == expected


def test_one_schedule_notice_lists_every_moved_lock():
    details = Details(gameweek=4, deadline=LOCK_TIME, moved_gameweeks=(4, 6, 7))

    assert render(NoticeType.SCHEDULE_CHANGED, details) == (
        "Lock times have changed",
        "Gameweek 4 now locks at 12:30 on Sat 15 Aug. Gameweeks 6 and 7 have new lock times.",
    )


def test_reinstatement_gives_the_byes_and_the_reason():
    details = Details(status=MemberStatus.ALIVE, bye_count=2, text="Picked by text")

    assert render(NoticeType.STATUS_CHANGED, details) == (
        "You’re back in",
        "The organiser put you back in the game. The 2 rounds you missed count as byes. "
        "The organiser’s reason: “Picked by text”",
    )


def test_edit_names_the_changed_fields():
    _, body = render(NoticeType.GAME_EDITED, Details(changed_fields=("drawRule", "join_deadline")))

    assert body == "The organiser changed the join deadline and the draw rule."
