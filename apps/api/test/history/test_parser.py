import json
from datetime import date

import pytest

from stillin.history.parser import MAX_FILE_BYTES, HistoryError, parse_season, read_seasons
from stillin.rules.results import MatchResult
from test.support.history_files import ARSENAL, FULHAM, build_history, write_history


def parse_with_first_match(**changes):
    document = build_history(2024)
    document["matches"][0].update(changes)
    return parse_season(json.dumps(document).encode())


@pytest.mark.parametrize("score", [{"ht": [0, 0], "ft": [3, 1]}, {"ft": [3, 1]}, [3, 1]])
def test_every_score_form_gives_the_full_time_result(score):
    season = parse_with_first_match(score=score)

    assert season.results[0] == MatchResult(2024, date(2024, 8, 20), ARSENAL, FULHAM, 3, 1)


@pytest.mark.parametrize(
    "changes", [{"score": {}}, {"score": None}, {"score": {"ht": [1, 0]}}, {"status": "Abandoned"}]
)
def test_an_unplayed_match_gives_no_result(changes):
    assert len(parse_with_first_match(**changes).results) == 11


def test_spellings_of_one_club_resolve_to_one_team():
    assert parse_with_first_match(team1=" arsenal ").results[0].home_team_id == ARSENAL


def test_a_byte_order_mark_is_ignored():
    assert parse_season(json.dumps(build_history(2024)).encode("utf-8-sig")).start_year == 2024


@pytest.mark.parametrize(
    ("changes", "expected_cause"),
    [
        ({"date": None}, r"matches\.0\.date"),
        ({"date": "2024-02-30"}, r"matches\.0\.date"),
        ({"date": "2014-08-20"}, "span more than one season"),
        ({"score": [-1, 0]}, r"matches\.0\.score"),
        ({"score": [1]}, r"matches\.0\.score"),
        ({"team1": "Melchester Rovers"}, "unknown clubs.*Melchester Rovers"),
        ({"team2": "Arsenal"}, "same club on both sides"),
        ({"team2": "Chelsea FC"}, "Arsenal FC v Chelsea FC is listed more than once"),
    ],
)
def test_a_faulty_match_is_refused_with_its_cause(changes, expected_cause):
    with pytest.raises(HistoryError, match=expected_cause):
        parse_with_first_match(**changes)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b'{"matches": [', "Invalid JSON"),
        (b"\xff\xfe", "Invalid JSON"),
        (b"[]", "should be an object"),
        (b'{"matches": []}', "matches: List should have at least 1 item"),
    ],
)
def test_a_malformed_document_is_refused_with_its_cause(content, expected_cause):
    with pytest.raises(HistoryError, match=expected_cause):
        parse_season(content)


def test_a_truncated_season_is_refused():
    document = {"matches": build_history(2024)["matches"][:6]}

    with pytest.raises(HistoryError, match="truncated: 6 matches, expected 12"):
        parse_season(json.dumps(document).encode())


def test_an_oversized_file_is_refused(tmp_path):
    (tmp_path / "large.json").write_bytes(b" " * (MAX_FILE_BYTES + 1))

    with pytest.raises(HistoryError, match=r"large\.json: the file is larger than"):
        read_seasons([tmp_path])


def test_an_empty_directory_is_refused(tmp_path):
    with pytest.raises(HistoryError, match=r"no \.json file"):
        read_seasons([tmp_path])


def test_two_files_that_disagree_about_a_season_are_refused(tmp_path):
    corrected = build_history(2024)
    corrected["matches"][0]["score"] = [0, 0]
    paths = [write_history(tmp_path, 2024), write_history(tmp_path, 2025, corrected)]

    with pytest.raises(HistoryError, match="other results for 2024"):
        read_seasons(paths)
