"""Creates the demo games by playing their scripts through the weeks before today."""

from datetime import datetime, timedelta

from flask import Flask
from sqlalchemy import select, update

from dev.demo.clock import OffsetClock
from dev.demo.feed import DEMO_GAMEWEEK, DemoFeed
from dev.demo.players import add_players, place_picks
from dev.demo.scripts import SCRIPTS, GameScript
from dev.demo.users import get_or_create_user
from seed.sample_season import MATCH_DURATION
from stillin.auth.sessions import create_session_token
from stillin.games.creation import create_game_record
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.schemas import GameInput
from stillin.jobs.advance_games import advance_games
from stillin.jobs.import_fixtures import import_fixtures
from stillin.jobs.update_forecasts import update_forecasts
from stillin.members.names import MEMBER_NAME
from stillin.notifications.models import NotificationRecord
from stillin.runtime import Context
from stillin.users.models import UserRecord
from stillin.web.blueprints import API_PREFIX
from stillin.web.request_context import get_runtime

JOINING_CLOSES_BEFORE_KICKOFF = timedelta(hours=2)


class DemoBuilder:
    def __init__(self, app: Flask, clock: OffsetClock, feed: DemoFeed) -> None:
        self._app = app
        self._runtime = get_runtime(app)
        self._clock = clock
        self._feed = feed
        self._game_ids: dict[str, str] = {}
        self._member_ids: dict[str, dict[str, str]] = {}

    def build_games(self) -> None:
        """Play every script. The clock ends at today, or at the last final whistle if later."""
        today = self._clock.now()
        first_gameweek = min(script.start_gameweek for script in SCRIPTS)
        for number in range(first_gameweek, DEMO_GAMEWEEK + 1):
            self._advance_to(self._feed.list_kickoffs(number - 1)[-1] + MATCH_DURATION)
            with self._runtime.begin() as context:
                for script in SCRIPTS:
                    if script.start_gameweek == number:
                        self._create_game(context, script)
                    if 0 <= number - script.start_gameweek < len(script.winner_counts):
                        self._place_scripted_picks(context, script, number)
        for script in SCRIPTS:
            self._apply_organiser_actions(script)
        with self._runtime.begin() as context:
            for script in SCRIPTS:
                self._place_current_picks(context, script)
            context.db.execute(
                update(NotificationRecord)
                .where(NotificationRecord.created_at < self._clock.now() - timedelta(days=1))
                .values(read_at=self._clock.now())
            )
        self._advance_to(max(today, self._clock.now()))
        update_forecasts(self._runtime)

    def _advance_to(self, now: datetime) -> None:
        self._clock.set_time(now)
        import_fixtures(self._runtime)
        advance_games(self._runtime)

    def _create_game(self, context: Context, script: GameScript) -> None:
        kickoff = self._feed.list_kickoffs(script.start_gameweek)[0]
        game_input = GameInput.model_validate(
            {
                "name": script.name,
                "join_deadline": kickoff - JOINING_CLOSES_BEFORE_KICKOFF,
                "is_organiser_playing": script.organiser in script.players,
                **script.rules,
            }
        )
        organiser = get_or_create_user(context, script.organiser)
        record = create_game_record(context, organiser.id, game_input)
        others = (script.organiser, *script.guests)
        add_players(context, record, (name for name in script.players if name not in others))
        context.db.add_all(
            MemberRecord(game_id=record.id, guest_name=name, joined_at=context.clock.now())
            for name in script.guests
        )
        members = context.db.execute(
            select(MEMBER_NAME, MemberRecord)
            .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
            .where(MemberRecord.game_id == record.id)
        ).all()
        for name, member in members:
            member.organiser_note = script.notes.get(name)
        self._game_ids[script.name] = record.id
        self._member_ids[script.name] = {name: member.id for name, member in members}

    def _place_scripted_picks(self, context: Context, script: GameScript, number: int) -> None:
        results = self._feed.get_final_results(number)
        winner_count = script.winner_counts[number - script.start_gameweek]
        preferences = {
            name: set(results.winner_ids if index < winner_count else results.loser_ids)
            - {self._feed.postponed_team_id}
            for index, name in enumerate(script.players)
        }
        self._place_picks(context, script, preferences)

    def _place_current_picks(self, context: Context, script: GameScript) -> None:
        preferences: dict[str, set[int]] = {name: set() for name in script.picked}
        preferences |= {name: {self._feed.postponed_team_id} for name in script.picked_postponed}
        self._place_picks(context, script, preferences)

    def _place_picks(
        self, context: Context, script: GameScript, team_ids_by_name: dict[str, set[int]]
    ) -> None:
        member_ids = self._member_ids[script.name]
        place_picks(
            context,
            context.db.get_one(GameRecord, self._game_ids[script.name]),
            {member_ids[name]: team_ids for name, team_ids in team_ids_by_name.items()},
        )

    def _apply_organiser_actions(self, script: GameScript) -> None:
        for name, status, reason in script.status_changes:
            path = f"members/{self._member_ids[script.name][name]}"
            self._send_as_organiser(script, "PATCH", path, {"status": status, "reason": reason})
        if script.is_last_round_void:
            path = f"rounds/{DEMO_GAMEWEEK - 1}/void"
            self._send_as_organiser(script, "POST", path, {"reason": "Half of us missed the lock"})

    def _send_as_organiser(
        self, script: GameScript, method: str, path: str, body: dict[str, str]
    ) -> None:
        with self._runtime.begin() as context:
            token = create_session_token(context, get_or_create_user(context, script.organiser).id)
        response = self._app.test_client().open(
            f"{API_PREFIX}/games/{self._game_ids[script.name]}/{path}",
            method=method,
            json=body,
            headers={"Authorization": f"Bearer {token}"},
        )
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} failed in {script.name!r}: {response.text}")
