"""Invariants of `rules.organiser` under random sequences of rounds and rulings."""

from dataclasses import replace
from datetime import timedelta
from functools import partial
from random import Random

from stillin.rules import organiser
from stillin.rules.calendar import LOCK_LEAD_TIME, Calendar, Fixture, Gameweek, Team
from stillin.rules.consequences import compare_games
from stillin.rules.eligibility import list_eligible_options
from stillin.rules.enums import (
    AllOutRule,
    FixtureStatus,
    GameState,
    MemberStatus,
    Outcome,
    Verdict,
)
from stillin.rules.errors import RuleViolationError
from stillin.rules.picking import place_pick
from stillin.rules.progress import advance_game, apply_change
from stillin.rules.state import Game, Member, Rules
from test.conftest import FIRST_KICKOFF

TEAM_IDS = range(1, 21)
GAMEWEEK_COUNT = 6
STATUSES = (MemberStatus.ALIVE, MemberStatus.ALIVE, MemberStatus.ELIMINATED, MemberStatus.REMOVED)
OUTCOMES = [outcome for outcome in Outcome if outcome is not Outcome.PENDING]


def create_gameweek(number):
    kickoff = FIRST_KICKOFF + timedelta(weeks=number - 1)
    fixtures = tuple(
        Fixture(
            number * 100 + home, number, kickoff, home, home + 1, FixtureStatus.SCHEDULED, kickoff
        )
        for home in TEAM_IDS[::2]
    )
    return Gameweek(number, kickoff - LOCK_LEAD_TIME, fixtures)


class RandomSeason:
    def __init__(self, seed):
        self.random = Random(seed)
        self.now = FIRST_KICKOFF - timedelta(days=1)
        teams = tuple(Team(each, f"Team {each:02}", f"T{each:02}") for each in TEAM_IDS)
        gameweeks = {number: create_gameweek(number) for number in range(1, GAMEWEEK_COUNT + 1)}
        self.calendar = Calendar(1, 1, teams, gameweeks)
        rules = Rules(
            all_out_rule=self.random.choice(list(AllOutRule)), extra_lives=self.random.randrange(3)
        )
        members = tuple(Member(name) for name in "abcde")
        self.game = Game("g", rules, GameState.OPEN, self.now, 1, 1, 1, 1, 1, self.now)
        self.game = advance_game(replace(self.game, members=members), self.calendar, self.now)

    def make_picks(self):
        number = self.game.pick_gameweek
        for member in self.game.members:
            if number and member.is_alive and self.random.random() < 0.9:
                gameweek = self.calendar.gameweeks[number]
                options = list_eligible_options(member, self.calendar, gameweek, self.now)
                team_id = self.random.choice(options).team_id
                self.game = place_pick(
                    self.game,
                    self.calendar,
                    self.now,
                    member_id=member.id,
                    gameweek=number,
                    team_id=team_id,
                )

    def lock(self, number):
        self.now = self.calendar.gameweeks[number].lock_at
        self.game = advance_game(self.game, self.calendar, self.now)

    def import_results(self, number):
        """Finish the gameweek with random scores, which is a correction the second time."""
        gameweek, revision = self.calendar.gameweeks[number], self.calendar.revision + 1
        scores = [self.random.sample(range(3), 2) for _ in gameweek.fixtures]
        fixtures = tuple(
            replace(fixture, status=FixtureStatus.FINISHED, home_goals=home, away_goals=away)
            for fixture, (home, away) in zip(gameweek.fixtures, scores, strict=True)
        )
        corrected_revision = revision if gameweek.is_complete else 0
        gameweek = replace(gameweek, fixtures=fixtures, corrected_revision=corrected_revision)
        gameweeks = {**self.calendar.gameweeks, number: gameweek}
        self.calendar = replace(self.calendar, revision=revision, gameweeks=gameweeks)
        self.now += timedelta(hours=4)
        self.game = advance_game(replace(self.game, due_at=self.now), self.calendar, self.now)

    def choose_ruling(self, latest_number):
        choose = self.random.choice
        member_id, number = choose(self.game.members).id, self.random.randint(1, latest_number)
        set_status = partial(
            organiser.set_member_status, member_id=member_id, status=choose(STATUSES)
        )
        override = partial(
            organiser.override_outcome,
            member_id=member_id,
            gameweek=number,
            outcome=choose(OUTCOMES),
            team_id=choose([None, choose(TEAM_IDS)]),
        )
        return choose(
            [
                *(set_status, override) * 3,
                partial(organiser.void_round, gameweek=latest_number),
                partial(organiser.apply_correction, gameweek=number),
                partial(organiser.share_win, reason="Agreed"),
            ]
        )

    def try_ruling(self, ruling):
        """Apply `ruling` unless it is refused, and return whether the game changed."""
        before = self.game
        try:
            self.game = apply_change(before, self.calendar, self.now, ruling)
        except RuleViolationError:
            return False
        return compare_games(before, self.game).has_changed


def assert_consistent(game):
    alive_ids = game.list_member_ids(MemberStatus.ALIVE)
    winner_ids = game.list_member_ids(MemberStatus.WINNER)
    if game.state is GameState.ACTIVE:
        assert (len(alive_ids) > 1, winner_ids) == (True, ())
    else:
        assert (alive_ids, len(winner_ids) > 0) == ((), True)
    played_numbers = {each.gameweek for each in game.rounds if each.has_result}
    for member in game.members:
        judged = {number: pick for number, pick in member.picks.items() if pick.verdict}
        verdicts = [pick.verdict for pick in judged.values()]
        assert member.lives_lost == verdicts.count(Verdict.LIFE_LOST) <= game.rules.extra_lives
        assert not any(pick.is_void for pick in judged.values())
        assert judged.keys() <= played_numbers
        if member.id in alive_ids + winner_ids:
            assert (judged.keys(), member.eliminated_gameweek) == (played_numbers, None)
            assert all(
                pick.is_reinstated for pick in judged.values() if pick.verdict is Verdict.OUT
            )
        if member.status is MemberStatus.ELIMINATED and not member.is_out_by_organiser:
            assert judged[member.eliminated_gameweek].verdict is Verdict.OUT


def play_season(seed):
    season = RandomSeason(seed)
    for number in range(1, GAMEWEEK_COUNT + 1):
        earlier_number = season.random.randint(1, number)
        for step in (
            season.make_picks,
            partial(season.lock, number),
            partial(season.import_results, number),
            partial(season.import_results, earlier_number),
        ):
            step()
            assert_consistent(season.game)
            ruling = season.choose_ruling(number)
            if season.try_ruling(ruling):
                assert_consistent(season.game)
                assert not season.try_ruling(ruling), ruling


def test_rulings_keep_the_game_consistent_and_are_idempotent():
    for seed in range(50):
        play_season(seed)
