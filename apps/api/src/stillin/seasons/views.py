from datetime import datetime, timedelta

from stillin.rules.calendar import Calendar, Fixture, Gameweek
from stillin.seasons.schemas import FixtureView, GameweekView, NewDate

RESULT_OVERDUE_AFTER = timedelta(hours=3)


def is_fixture_overdue(fixture: Fixture, now: datetime) -> bool:
    return not fixture.is_complete and now - fixture.kickoff > RESULT_OVERDUE_AFTER


def is_gameweek_overdue(gameweek: Gameweek, now: datetime) -> bool:
    return any(is_fixture_overdue(fixture, now) for fixture in gameweek.fixtures)


def create_fixture_view(fixture: Fixture, calendar: Calendar, now: datetime) -> FixtureView:
    return FixtureView(
        id=fixture.id,
        gameweek=fixture.gameweek,
        kickoff=fixture.kickoff,
        previous_kickoff=fixture.previous_kickoff,
        home_team_id=fixture.home_team_id,
        away_team_id=fixture.away_team_id,
        status=fixture.status,
        home_goals=fixture.home_goals,
        away_goals=fixture.away_goals,
        updated_at=fixture.updated_at,
        is_overdue=is_fixture_overdue(fixture, now),
        moved_to=_find_new_date(fixture, calendar) if fixture.is_postponed else None,
    )


def create_gameweek_view(gameweek: Gameweek, calendar: Calendar, now: datetime) -> GameweekView:
    is_closed = calendar.get_close_time(gameweek) <= now
    kickoffs = (fixture.kickoff for fixture in gameweek.fixtures if fixture.is_playable)
    return GameweekView(
        number=gameweek.number,
        lock_at=gameweek.lock_at,
        previous_lock_at=gameweek.previous_lock_at,
        first_kickoff=next(kickoffs, None),
        settled=is_closed and gameweek.is_complete,
        is_locked=is_closed,
        is_void=is_closed and not gameweek.is_playable,
        is_overdue=is_gameweek_overdue(gameweek, now),
    )


def _find_new_date(postponed: Fixture, calendar: Calendar) -> NewDate | None:
    for gameweek in calendar.gameweeks.values():
        fixture = gameweek.fixtures_by_id.get(postponed.id)
        if fixture and not fixture.is_postponed:
            return NewDate(gameweek=fixture.gameweek, kickoff=fixture.kickoff)
    return None
