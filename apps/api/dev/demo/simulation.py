"""Plays the demo forward, for the dev panel."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from sqlalchemy import func, select

from dev.demo.clock import OffsetClock
from dev.demo.feed import DemoFeed
from dev.demo.players import add_players, place_picks
from dev.demo.state import DemoState, save_demo_state
from dev.demo.users import SIMULATED_NAMES, list_demo_addresses
from seed.sample_season import MATCH_DURATION
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.progress import select_locked_games
from stillin.jobs.run_all import run_all_jobs
from stillin.rules.enums import GameState
from stillin.rules.state import MIN_PLAYER_COUNT
from stillin.runtime import Context, Runtime
from stillin.users.models import UserRecord

LAST_GAMEWEEK = 38
# On Saturday afternoon one match is over, five are in play and four are still to come.
LIVE_OFFSET = timedelta(hours=3, minutes=45)
ADDED_PLAYER_COUNT = 5
WINNING_PICK_RATE = 0.6


@dataclass(frozen=True)
class Simulation:
    runtime: Runtime
    clock: OffsetClock
    feed: DemoFeed
    first_kickoff: datetime

    def find_current_gameweek(self) -> int | None:
        """Return the first gameweek that is not over."""
        numbers = range(1, LAST_GAMEWEEK + 1)
        return next((each for each in numbers if self.clock.now() < self._get_end_time(each)), None)

    def play_gameweek(self, own_user_id: str, *, is_stopping_live: bool) -> None:
        """Pick for the demo's players, except `own_user_id`, and move the clock on."""
        number = self.find_current_gameweek()
        if number is None:
            return
        with self.runtime.begin() as context:
            games = select_locked_games().where(GameRecord.pick_gameweek == number)
            for record in context.db.scalars(games).all():
                _fill_open_game(context, record)
                self._pick_for_demo_players(context, record, number, own_user_id)
        self._advance_to(self.feed.list_kickoffs(number)[0] + LIVE_OFFSET)
        if not is_stopping_live:
            self._advance_to(self._get_end_time(number))

    def save_state(self) -> None:
        save_demo_state(self.runtime.engine, DemoState(self.first_kickoff, self.clock.offset))

    def _get_end_time(self, number: int) -> datetime:
        return self.feed.list_kickoffs(number)[-1] + MATCH_DURATION

    def _advance_to(self, now: datetime) -> None:
        self.clock.set_time(max(now, self.clock.now()))
        self.save_state()
        run_all_jobs(self.runtime)

    def _pick_for_demo_players(
        self, context: Context, record: GameRecord, number: int, own_user_id: str
    ) -> None:
        is_demo_user = UserRecord.email.in_(list_demo_addresses())
        member_ids = context.db.scalars(
            select(MemberRecord.id)
            .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
            .where(MemberRecord.game_id == record.id, MemberRecord.is_playing)
            .where(UserRecord.id.is_(None) | (is_demo_user & (UserRecord.id != own_user_id)))
            .order_by(MemberRecord.join_sequence)
        )
        results, random = self.feed.get_final_results(number), Random(number)
        preferences = {
            member_id: results.winner_ids if random.random() < WINNING_PICK_RATE else ()
            for member_id in member_ids
        }
        place_picks(context, record, preferences)


def _fill_open_game(context: Context, record: GameRecord) -> None:
    """Add simulated players to a game that would otherwise be cancelled."""
    players = select(func.count()).where(MemberRecord.game_id == record.id, MemberRecord.is_playing)
    if record.state is GameState.OPEN and context.db.scalars(players).one() < MIN_PLAYER_COUNT:
        add_players(context, record, SIMULATED_NAMES[:ADDED_PLAYER_COUNT])
