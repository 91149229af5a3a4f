"""Describes the feed's state and single fixtures for the operator."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, aliased

from stillin.feed.models import CorrectionRecord
from stillin.feed.state import get_feed_status
from stillin.feed.store import find_current_season
from stillin.rules.enums import FixtureStatus
from stillin.seasons.league import format_season
from stillin.seasons.models import FixtureRecord, TeamRecord
from stillin.seasons.views import RESULT_OVERDUE_AFTER


def describe_feed(db: Session, now: datetime) -> list[str]:
    status = get_feed_status(db)
    lines = [
        f"Last attempt: {_format_time(status.last_attempt_at)}",
        f"Last success: {_format_time(status.last_success_at)}",
        f"Next attempt: {_format_time(status.next_attempt_at)}",
    ]
    if status.last_error:
        lines.append(f"Last error ({status.failure_count} in a row): {status.last_error}")
    season = find_current_season(db)
    if season is None:
        return [*lines, "Season: none"]
    sample_label = " (sample)" if season.is_sample else ""
    lines.append(f"Season: {format_season(season.start_year)}{sample_label}")
    conditions = {
        "Overdue": (FixtureRecord.status != FixtureStatus.FINISHED)
        & (FixtureRecord.kickoff < now - RESULT_OVERDUE_AFTER),
        "Awaiting a date": FixtureRecord.kickoff.is_(None),
        "Corrected": FixtureRecord.id.in_(select(CorrectionRecord.fixture_id)),
    }
    for label, condition in conditions.items():
        descriptions = describe_fixtures(db, (FixtureRecord.season_id == season.id) & condition)
        lines.extend(f"{label}: {description}" for description in descriptions)
    return lines


def describe_fixtures(db: Session, condition: ColumnElement[bool]) -> list[str]:
    home, away = aliased(TeamRecord), aliased(TeamRecord)
    rows = db.execute(
        select(FixtureRecord, home.name, away.name)
        .join(home, home.id == FixtureRecord.home_team_id)
        .join(away, away.id == FixtureRecord.away_team_id)
        .where(condition)
        .order_by(FixtureRecord.kickoff, FixtureRecord.id)
    )
    return [_describe_fixture(*row) for row in rows]


def _describe_fixture(fixture: FixtureRecord, home_name: str, away_name: str) -> str:
    score = "v" if fixture.home_goals is None else f"{fixture.home_goals}-{fixture.away_goals}"
    description = f"{home_name} {score} {away_name}, {fixture.status}"
    if fixture.kickoff is None:
        return description
    return f"{description}, gameweek {fixture.gameweek}, {_format_time(fixture.kickoff)}"


def _format_time(time: datetime | None) -> str:
    return f"{time:%Y-%m-%d %H:%M} UTC" if time else "none"
