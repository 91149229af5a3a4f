"""Imports dated copies of the feed, and reads back what the members of a game would see."""

from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import func, select

from dev.replay.server import Player, ReplayServer, check_equal
from stillin.feed.source import FeedDocuments
from stillin.games.models import MemberRecord
from stillin.notifications.models import NotificationRecord
from stillin.rounds.schemas import RoundPickView
from stillin.rules.calendar import Fixture


class Recording:
    """Times are ISO 8601 in UTC without an offset, and teams are short names."""

    def __init__(self, server: ReplayServer, directory: Path) -> None:
        self.server = server
        self._directory = directory

    def import_file(self, stem: str, time: str) -> None:
        self.advance_to(time)
        teams, fixtures = (self._directory / f"{name}.json" for name in ("teams", stem))
        self.server.import_feed(FeedDocuments(teams.read_bytes(), fixtures.read_bytes()))
        self.server.advance_games()

    def advance_to(self, time: str) -> None:
        self.server.clock.set_time(datetime.fromisoformat(time).replace(tzinfo=UTC))
        self.server.advance_games()

    def create_game(self, gameweek: int, teams: list[str | None], **rules: str) -> list[Player]:
        """Create a game from `gameweek` with one player per team. None does not pick."""
        deadline = self.server.get_calendar().gameweeks[gameweek].lock_at - timedelta(days=1)
        deadline = max(deadline, self.server.clock.now() + timedelta(minutes=1))
        values = {"start_gameweek": gameweek, "join_deadline": deadline, **rules}
        players = self.server.create_game(len(teams), values)
        for player, team in zip(players, teams, strict=True):
            if team:
                check_equal(f"Refusal of {team}", self.put_pick(player, gameweek, team), None)
        return players

    def put_pick(self, player: Player, gameweek: int, team: str) -> str | None:
        return self.server.put_pick(player, gameweek, self._get_team_id(team))

    def get_pick(self, player: Player, gameweek: int) -> RoundPickView:
        picks = self.server.get_round(player, gameweek).picks
        return next(pick for pick in picks if pick.member_id == player.member_id)

    def get_lock_time(self, gameweek: int) -> str:
        return f"{self.server.get_calendar().gameweeks[gameweek].lock_at:%Y-%m-%dT%H:%M}"

    def list_fixtures(self, gameweek: int, team: str | None = None) -> list[Fixture]:
        """Return the gameweek's playable fixtures, or those of `team`."""
        team_id = self._get_team_id(team) if team else None
        return [
            fixture
            for fixture in self.server.get_calendar().gameweeks[gameweek].fixtures
            if fixture.is_playable and team_id in (None, fixture.home_team_id, fixture.away_team_id)
        ]

    def list_statuses(self, players: list[Player]) -> list[str]:
        with self.server.runtime.begin() as context:
            return [context.db.get_one(MemberRecord, each.member_id).status for each in players]

    def count_notifications(self, player: Player) -> int:
        with self.server.runtime.begin() as context:
            statement = select(func.count()).where(NotificationRecord.user_id == player.user_id)
            return context.db.execute(statement).scalar_one()

    def _get_team_id(self, short_name: str) -> int:
        teams = self.server.get_calendar().teams
        return next(team.id for team in teams if team.short_name == short_name)
