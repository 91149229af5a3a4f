"""Parses one season in the history format (docs/forecast.md), or refuses it with the cause."""

import datetime
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, ValidationError

from stillin.feed.clubs import find_club_by_name
from stillin.rules.results import MatchResult

MAX_FILE_BYTES = 2 * 1024 * 1024
# The 2019-20 season, the longest, lasted 352 days.
MAX_SEASON_DURATION = datetime.timedelta(days=366)
FIRST_SEASON_MONTH = 7
# A score under one of these statuses is not a result.
UNPLAYED_STATUSES = {"abandoned", "canceled", "cancelled", "postponed"}

Goals = Annotated[int, Field(strict=True, ge=0, le=99)]


class HistoryError(Exception):
    """A history file is refused. The message names the cause."""


@dataclass(frozen=True)
class HistorySeason:
    start_year: int
    # Keyed by the file's `round` label, in order of first appearance.
    results_by_round: dict[str, list[MatchResult]]

    @property
    def results(self) -> list[MatchResult]:
        return [result for results in self.results_by_round.values() for result in results]


def _select_full_time_score(score: object) -> object:
    return score.get("ft") if isinstance(score, dict) else score


class _Match(BaseModel):
    date: datetime.date
    round: str
    team1: str
    team2: str
    score: Annotated[tuple[Goals, Goals] | None, BeforeValidator(_select_full_time_score)] = None
    status: str | None = None


class _Document(BaseModel):
    matches: list[_Match] = Field(min_length=1)


def read_seasons(paths: Iterable[Path]) -> list[HistorySeason]:
    """Read files, and the `*.json` files of directories. The seasons are returned in order."""
    seasons: dict[int, HistorySeason] = {}
    causes = []
    for path in chain.from_iterable(map(_list_files, paths)):
        try:
            season = parse_season(_read_file(path))
        except HistoryError as error:
            causes.append(f"{path}: {error}")
            continue
        if seasons.setdefault(season.start_year, season) != season:
            causes.append(f"{path}: another file gives other results for {season.start_year}")
    if causes:
        raise HistoryError("\n".join(causes))
    return [seasons[start_year] for start_year in sorted(seasons)]


def parse_season(content: bytes) -> HistorySeason:
    matches = _parse_matches(content)
    team_ids = _resolve_team_ids(matches)
    _check_round_robin(matches, team_ids)
    start_year = _get_start_year(matches)
    results_by_round: dict[str, list[MatchResult]] = {}
    for match in matches:
        if match.score and (match.status or "").casefold() not in UNPLAYED_STATUSES:
            result = MatchResult(
                start_year, match.date, team_ids[match.team1], team_ids[match.team2], *match.score
            )
            results_by_round.setdefault(match.round, []).append(result)
    return HistorySeason(start_year, results_by_round)


def _list_files(path: Path) -> list[Path]:
    file_paths = sorted(path.glob("*.json")) if path.is_dir() else [path]
    if not file_paths:
        raise HistoryError(f"{path}: the directory contains no .json file")
    return file_paths


def _read_file(path: Path) -> bytes:
    try:
        if path.stat().st_size > MAX_FILE_BYTES:
            raise HistoryError(f"the file is larger than {MAX_FILE_BYTES} bytes")
        return path.read_bytes()
    except OSError as error:
        raise HistoryError(f"the file cannot be read: {error.strerror}") from error


def _parse_matches(content: bytes) -> list[_Match]:
    try:
        return _Document.model_validate_json(content.removeprefix(b"\xef\xbb\xbf")).matches
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        prefix = f"{location}: " if location else ""
        raise HistoryError(prefix + first_error["msg"]) from error


def _resolve_team_ids(matches: list[_Match]) -> dict[str, int]:
    names = {name for match in matches for name in (match.team1, match.team2)}
    team_ids = {name: club.code for name in names if (club := find_club_by_name(name))}
    if unknown_names := sorted(names - team_ids.keys()):
        raise HistoryError(f"unknown clubs {unknown_names}: add the spellings to seed/clubs.json")
    return team_ids


def _check_round_robin(matches: list[_Match], team_ids: dict[str, int]) -> None:
    """Require that each club hosts every other club exactly once."""
    pairing_counts = Counter((team_ids[match.team1], team_ids[match.team2]) for match in matches)
    for match in matches:
        home_team_id, away_team_id = team_ids[match.team1], team_ids[match.team2]
        if home_team_id == away_team_id:
            raise HistoryError(f"{match.team1} v {match.team2} has the same club on both sides")
        if pairing_counts[home_team_id, away_team_id] > 1:
            raise HistoryError(f"{match.team1} v {match.team2} is listed more than once")
    team_count = len(set(team_ids.values()))
    expected_count = team_count * (team_count - 1)
    if len(matches) != expected_count:
        raise HistoryError(
            f"the season is truncated: {len(matches)} matches, "
            f"expected {expected_count} for {team_count} clubs"
        )


def _get_start_year(matches: list[_Match]) -> int:
    dates = [match.date for match in matches]
    first_date, last_date = min(dates), max(dates)
    if last_date - first_date > MAX_SEASON_DURATION:
        raise HistoryError(f"the dates {first_date} to {last_date} span more than one season")
    return first_date.year if first_date.month >= FIRST_SEASON_MONTH else first_date.year - 1
