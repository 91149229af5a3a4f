"""Builds the caller's `rules.plans.Planner` from the database."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from stillin.games.access import Access, require_playing
from stillin.games.loading import load_game_for_member
from stillin.plans.models import PlanRecord
from stillin.rules.calendar import Calendar, Gameweek
from stillin.rules.eligibility import list_counted_teams
from stillin.rules.plans import Candidate, Planner, PlanWeek
from stillin.rules.state import Game, Member, Plan
from stillin.runtime import Context


@dataclass(frozen=True)
class PlanState:
    access: Access
    game: Game
    member: Member
    now: datetime
    # Keyed by gameweek, locked ones included.
    plans: dict[int, Plan]

    @property
    def can_plan(self) -> bool:
        return self.game.is_live and self.member.is_alive

    def create_planner(self) -> Planner:
        calendar = self.access.calendar
        gameweeks = list_unlocked_gameweeks(self.game, calendar, self.now) if self.can_plan else []
        unlocked_numbers = {gameweek.number for gameweek in gameweeks}
        counted_teams = list_counted_teams(self.member, calendar)
        picks = {
            number: Plan(team_id, self.member.picks[number].fixture_id)
            for number, team_id in counted_teams.items()
        }
        return Planner(
            weeks=tuple(
                PlanWeek(
                    gameweek=gameweek.number,
                    candidates=_list_candidates(gameweek),
                    planned=self.plans.get(gameweek.number),
                    picked=picks.get(gameweek.number),
                )
                for gameweek in gameweeks
            ),
            counted_picks=tuple(
                (number, team_id)
                for number, team_id in counted_teams.items()
                if number not in unlocked_numbers
            ),
        )


def load_plan_state(context: Context, access: Access) -> PlanState:
    require_playing(access.member.is_playing)
    game = load_game_for_member(context.db, access.game, access.member)
    rows = context.db.execute(
        select(PlanRecord.gameweek, PlanRecord.team_id, PlanRecord.fixture_id).where(
            PlanRecord.member_id == access.member.id
        )
    )
    plans = {gameweek: Plan(team_id, fixture_id) for gameweek, team_id, fixture_id in rows}
    return PlanState(access, game, game.get_member(access.member.id), context.clock.now(), plans)


def list_unlocked_gameweeks(game: Game, calendar: Calendar, now: datetime) -> list[Gameweek]:
    return [
        gameweek
        for gameweek in calendar.list_gameweeks_from(game.next_gameweek)
        if calendar.get_close_time(gameweek) > now
    ]


def _list_candidates(gameweek: Gameweek) -> tuple[Candidate, ...]:
    return tuple(
        Candidate(team_id, fixture.id)
        for fixture in gameweek.fixtures
        if fixture.is_playable
        for team_id in (fixture.home_team_id, fixture.away_team_id)
    )
