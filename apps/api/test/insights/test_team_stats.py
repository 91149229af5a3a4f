from datetime import date

from stillin.insights.team_stats import compute_table
from stillin.rules.results import MatchResult


def compute_table_from(*matches):
    results = [MatchResult(2026, date(2026, 8, 15), *match) for match in matches]
    return compute_table([1, 2, 3, 4], results)


def list_ranked_team_ids(*matches):
    return [stats.team_id for stats in compute_table_from(*matches)]


def test_points_rank_before_goal_difference():
    assert list_ranked_team_ids((1, 3, 9, 0), (2, 4, 1, 0), (2, 3, 0, 0))[:2] == [2, 1]


def test_goal_difference_ranks_before_goals_scored():
    assert list_ranked_team_ids((1, 3, 4, 3), (2, 4, 2, 0))[:2] == [2, 1]


def test_goals_scored_rank_before_the_given_order():
    assert list_ranked_team_ids((1, 2, 0, 0), (3, 4, 2, 2)) == [3, 4, 1, 2]


def test_form_is_the_last_five_results_oldest_first():
    matches = [(1, 2, 0, 1), (1, 3, 1, 0), (4, 1, 0, 1), (2, 1, 1, 1), (3, 1, 0, 2), (1, 4, 0, 1)]

    stats = compute_table_from(*matches)[0]

    assert (stats.form, stats.home_record, stats.away_record) == ("WWDWL", "1W 0D 2L", "2W 1D 0L")
