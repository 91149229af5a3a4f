"""One game and its calendar in memory, driven as the importer, the job and the API drive them."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from dev.feed_builder import FeedBuilder
from stillin.feed.parser import parse_feed
from stillin.rules.calendar import Calendar, Team
from stillin.rules.enums import FixtureStatus, GameState
from stillin.rules.errors import RuleViolationError
from stillin.rules.picking import place_pick
from stillin.rules.progress import advance_game
from stillin.rules.schedule import has_corrected_result, is_relevant_to_games, update_calendar
from stillin.rules.state import Game

FIRST_KICKOFF = datetime(2026, 8, 15, 12, 30, tzinfo=UTC)
JOIN_DEADLINE = FIRST_KICKOFF - timedelta(hours=6)
START_TIME = JOIN_DEADLINE - timedelta(hours=1)


def finish_match(match, home_goals, away_goals):
    status = FixtureStatus.FINISHED
    return replace(match, status=status, home_goals=home_goals, away_goals=away_goals)


class Simulation:
    def __init__(self, rules, members, team_count):
        feed = parse_feed(FeedBuilder(FIRST_KICKOFF, team_count).fetch_documents())
        teams = tuple(Team(team.id, team.name, team.short_name) for team in feed.teams.values())
        self.matches = dict(feed.matches)
        self.calendar = update_calendar(Calendar(1, 0, teams, {}), self.matches, START_TIME)
        self.game = Game(
            id="game",
            rules=rules,
            state=GameState.OPEN,
            join_deadline=JOIN_DEADLINE,
            earliest_gameweek=1,
            start_gameweek=1,
            next_gameweek=1,
            pick_gameweek=1,
            calendar_revision=self.calendar.revision,
            due_at=JOIN_DEADLINE,
            members=tuple(members),
        )

    def run_job(self, now):
        self.game = advance_game(self.game, self.calendar, now)

    def import_matches(self, changed_matches, now):
        self.matches |= changed_matches
        calendar = update_calendar(self.calendar, self.matches, now)
        if is_relevant_to_games(self.calendar, calendar):
            self.run_job(now)
            is_finished = self.game.state is GameState.FINISHED
            if self.game.is_live or (is_finished and has_corrected_result(calendar)):
                self.game = replace(self.game, due_at=now)
        self.calendar = calendar

    def put_pick(self, member_id, gameweek, team_id, now):
        """Return the refusal's code, or None if the pick was saved."""
        self.run_job(now)
        arguments = {"member_id": member_id, "gameweek": gameweek, "team_id": team_id}
        try:
            self.game = place_pick(self.game, self.calendar, now, **arguments)
        except RuleViolationError as error:
            return error.code
        return None
