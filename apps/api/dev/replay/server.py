"""The real services on a temporary database, with a clock and a feed that the caller sets."""

import os
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from pydantic import SecretStr
from sqlalchemy import select

from dev.database import DEFAULT_DATABASE_URL, create_temporary_database
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from stillin.db.base import generate_id
from stillin.feed.source import FeedDocuments
from stillin.games.access import lock_access
from stillin.games.creation import create_game_record
from stillin.games.models import MemberRecord
from stillin.games.schemas import GameInput
from stillin.invites.service import join_game
from stillin.jobs.advance_games import advance_games
from stillin.jobs.import_fixtures import import_fixtures
from stillin.picks.schemas import PickInput
from stillin.picks.service import save_own_pick
from stillin.rounds.detail import get_round_view
from stillin.rounds.schemas import RoundView
from stillin.rules.calendar import Calendar
from stillin.rules.errors import RuleViolationError
from stillin.runtime import Runtime
from stillin.seasons.service import SELECT_CURRENT_SEASON, get_season_calendar
from stillin.settings import Settings
from stillin.users.models import UserRecord


class MismatchError(Exception):
    """The server did not do what the checker or the documented expectation says."""


def check_equal(label: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise MismatchError(f"{label}: the server has {actual}, expected {expected}")


@dataclass(frozen=True)
class Player:
    game_id: str
    user_id: str
    member_id: str


class ReplayServer:
    """Also the `FixtureSource` of its own runtime."""

    def __init__(self, database_url: str) -> None:
        settings = Settings(
            secret_key=SecretStr(generate_id() * 4),
            database_url=database_url,
            public_url="https://stillin.example",
            feed_fixtures_url="unused",
            feed_teams_url="unused",
            smtp_host="unused",
            mail_from="games@stillin.example",
        )
        self.clock = FakeClock(datetime.fromtimestamp(0, UTC))
        self.runtime = Runtime(settings, self.clock, FakeMailer(), self)
        self._documents = FeedDocuments(b"", b"")

    def fetch_documents(self) -> FeedDocuments:
        return self._documents

    def import_feed(self, documents: FeedDocuments) -> None:
        self._documents = documents
        check_equal("Feed refusal", import_fixtures(self.runtime).error, None)

    def advance_games(self) -> None:
        advance_games(self.runtime)

    def get_calendar(self) -> Calendar:
        with self.runtime.begin() as context:
            return get_season_calendar(context, context.db.scalars(SELECT_CURRENT_SEASON).one())

    def create_game(self, player_count: int, values: Mapping[str, object]) -> list[Player]:
        """Create a game of new users from the `GameInput` fields in `values`."""
        user_ids = [generate_id() for _ in range(player_count)]
        with self.runtime.begin() as context:
            context.db.add_all(
                UserRecord(
                    id=user_id,
                    email=f"{user_id}@example.com",
                    display_name=f"Player {index + 1}",
                    created_at=self.clock.now(),
                )
                for index, user_id in enumerate(user_ids)
            )
            context.db.flush()
            game_input = GameInput.model_validate({"name": "Replay", **values})
            game_id = create_game_record(context, user_ids[0], game_input).id
            for user_id in user_ids[1:]:
                join_game(context, user_id, game_id)
            members = context.db.scalars(select(MemberRecord).filter_by(game_id=game_id))
            member_ids = {member.user_id: member.id for member in members}
        return [Player(game_id, user_id, member_ids[user_id]) for user_id in user_ids]

    def put_pick(
        self, player: Player, gameweek: int, team_id: int, fixture_id: int | None = None
    ) -> str | None:
        """Send a pick. Return the refusal's code, or None if the pick was saved."""
        try:
            with self.runtime.begin() as context:
                lock_access(context, player.game_id, player.user_id)
                choice = PickInput(team_id=team_id, fixture_id=fixture_id)
                save_own_pick(context, player.game_id, player.user_id, gameweek, choice)
        except RuleViolationError as error:
            return error.code
        return None

    def get_round(self, player: Player, gameweek: int) -> RoundView:
        with self.runtime.begin() as context:
            return get_round_view(context, player.game_id, player.user_id, gameweek)


@contextmanager
def start_server() -> Iterator[ReplayServer]:
    """Yield a server on a new database beside `DATABASE_URL`, and drop that database afterwards."""
    with create_temporary_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)) as url:
        server = ReplayServer(url)
        try:
            yield server
        finally:
            server.runtime.engine.dispose()
