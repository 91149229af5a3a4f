import random

import pytest

from stillin.rules.plans import (
    Candidate,
    Clash,
    ClashKind,
    Planner,
    PlanWeek,
    accumulate_survival,
    list_clashes,
    project_weeks,
    suggest_plan,
)
from stillin.rules.state import Plan

TEAM_IDS = range(1, 21)


def create_week(gameweek, planned_team_id=None, team_ids=TEAM_IDS):
    candidates = tuple(Candidate(team_id, gameweek) for team_id in team_ids)
    return PlanWeek(gameweek, candidates, Plan(planned_team_id) if planned_team_id else None)


def create_planner(*weeks, pick_count=0):
    """Team n was picked in gameweek n, for each n up to `pick_count`."""
    return Planner(weeks, tuple((number, number) for number in range(1, pick_count + 1)))


def list_all_clashes(planner):
    projection = project_weeks(planner)
    return [list_clashes(planner, projection, index) for index in range(len(projection))]


def list_suggested_team_ids(planner, week_count=38):
    """The lower its id, the safer a team is."""
    probabilities = {each: 1 / each.team_id for week in planner.weeks for each in week.candidates}
    weeks = suggest_plan(planner, probabilities, week_count).weeks
    return [week.planned.team_id if week.planned else None for week in weeks]


def test_a_used_team_clashes_until_the_cycle_ends():
    planner = create_planner(create_week(20, 1), create_week(21, 1), pick_count=19)

    assert list_all_clashes(planner) == [[Clash(ClashKind.USED, 1)], []]


def test_an_unplanned_week_counts_towards_the_cycle():
    planner = create_planner(create_week(20), create_week(21, 1), pick_count=19)

    assert list_all_clashes(planner) == [[], []]


def test_a_bye_does_not_count_towards_the_cycle():
    planner = create_planner(create_week(20, team_ids=[1, 2]), create_week(21, 1), pick_count=19)

    assert list_all_clashes(planner) == [[], [Clash(ClashKind.USED, 1)]]


def test_suggest_takes_the_safest_unused_team_in_turn():
    planner = create_planner(create_week(3), create_week(4), create_week(5), pick_count=2)

    assert list_suggested_team_ids(planner, week_count=2) == [3, 4, None]


def test_suggest_reserves_a_team_that_is_planned_later():
    planner = create_planner(create_week(1), create_week(2, 1), create_week(3))

    assert list_suggested_team_ids(planner, week_count=2) == [2, 1, 3]


def test_a_plan_in_the_next_cycle_reserves_nothing_in_this_one():
    planner = create_planner(create_week(19), create_week(20), create_week(21, 19), pick_count=18)

    assert list_suggested_team_ids(planner) == [19, 20, 19]


def test_suggest_takes_a_reserved_team_when_no_other_is_eligible():
    planner = create_planner(create_week(1, team_ids=[7]), create_week(2, 7))

    assert list_suggested_team_ids(planner) == [7, 7]


def test_suggest_starts_again_with_the_21st_pick():
    planner = create_planner(create_week(20), create_week(21), pick_count=19)

    assert list_suggested_team_ids(planner) == [20, 1]


def test_suggest_chooses_the_safer_fixture_of_a_double():
    probabilities = {Candidate(1, 10): 0.4, Candidate(2, 11): 0.5, Candidate(1, 12): 0.7}
    planner = create_planner(PlanWeek(1, tuple(probabilities)))

    assert suggest_plan(planner, probabilities, 1).weeks[0].planned == Plan(1, 12)


@pytest.mark.parametrize("seed", range(20))
def test_a_suggested_season_has_no_clash(seed):
    generator = random.Random(seed)
    weeks = [
        create_week(number, team_ids=generator.sample(TEAM_IDS, generator.choice([0, 4, 20, 20])))
        for number in range(21, 59)
    ]
    probabilities = {each: generator.random() for week in weeks for each in week.candidates}
    planner = create_planner(*weeks, pick_count=generator.randrange(21))

    suggested = suggest_plan(planner, probabilities, len(weeks))

    assert not any(list_all_clashes(suggested))
    assert all(each.is_bye or each.week.planned for each in project_weeks(suggested))


@pytest.mark.parametrize(
    ("spare_life_count", "expected"),
    [(0, [0.8, 0.4, 0.2]), (1, [1, 0.9, 0.65]), (2, [1, 1, 0.95])],
)
def test_each_spare_life_absorbs_one_failed_week(spare_life_count, expected):
    assert accumulate_survival([0.8, 0.5, 0.5], spare_life_count) == pytest.approx(expected)


def test_survival_is_unknown_from_an_unplayable_week_on():
    assert accumulate_survival([0.5, None, 0.5], 0) == [0.5, None, None]


def test_suggest_skips_a_fixture_that_has_no_forecast():
    planner = create_planner(create_week(1, team_ids=[1, 2]))

    assert suggest_plan(planner, {Candidate(2, 1): 0.1}, 1).weeks[0].planned == Plan(2, 1)
