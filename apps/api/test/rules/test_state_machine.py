"""Random picks, feed changes, clock steps and job passes.

The game is played twice. The job of `eager` runs after every step, and that of `lazy` only when
Hypothesis chooses to run it.
"""

from dataclasses import replace
from datetime import timedelta
from itertools import combinations

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from stillin.rules.eligibility import CYCLE_LENGTH, list_counted_teams
from stillin.rules.enums import FixtureStatus, GameState, MemberStatus, PostponeRule
from stillin.rules.progress import advance_game
from stillin.rules.state import Member, Rules
from test.rules.simulation import START_TIME, Simulation, finish_match

MEMBER_IDS = ("ann", "bob", "cat")
HOUR = timedelta(hours=1)
INDEXES = st.integers(0, 5)
SCORES = st.tuples(st.integers(0, 2), st.integers(0, 2))
RULES = st.builds(
    Rules,
    draw_rule=...,
    no_pick_rule=...,
    postpone_rule=st.just(PostponeRule.REPICK) | st.from_type(PostponeRule),
    all_out_rule=...,
    extra_lives=st.integers(0, 2),
)


def clear_revision(game):
    """Drop the record of the last import seen, which lags after imports that affect no game."""
    return replace(game, calendar_revision=0)


class GameMachine(RuleBasedStateMachine):
    # With 18 earlier picks, the game crosses the reset of the cycle.
    @initialize(rules=RULES, earlier_pick_count=st.sampled_from([0, 18]))
    def create_game(self, rules, earlier_pick_count):
        earlier_team_ids = tuple(range(earlier_pick_count))
        members = [Member(each, earlier_team_ids=earlier_team_ids) for each in MEMBER_IDS]
        self.eager, self.lazy = (Simulation(rules, members, team_count=6) for _ in range(2))
        self.now = START_TIME
        self.previous_game = self.eager.game

    @rule(team_indexes=st.tuples(*[st.none() | INDEXES] * len(MEMBER_IDS)))
    def send_picks(self, team_indexes):
        game = self.eager.game
        for member, index in zip(game.members, team_indexes, strict=True):
            numbers = [number for number, pick in member.picks.items() if pick.repick_closes_at]
            if index is not None:
                gameweek = min(numbers, default=game.pick_gameweek or 1)
                arguments = member.id, gameweek, self.eager.calendar.teams[index].id, self.now
                assert self.eager.put_pick(*arguments) == self.lazy.put_pick(*arguments)

    @rule(index=INDEXES, team_index=INDEXES)
    def send_pick_for_any_gameweek(self, index, team_index):
        gameweek = max(1, self.eager.game.next_gameweek + 1 - index)
        arguments = "ann", gameweek, self.eager.calendar.teams[team_index].id, self.now
        assert self.eager.put_pick(*arguments) == self.lazy.put_pick(*arguments)

    @rule(minutes=st.sampled_from([1, 30, 60, 150, 24 * 60, 8 * 24 * 60]))
    def advance_clock(self, minutes):
        self.set_time(self.now + timedelta(minutes=minutes))

    @rule()
    def advance_clock_to_next_deadline(self):
        self.set_time(self.eager.game.due_at or self.now)

    @rule(scores=st.tuples(SCORES, SCORES, SCORES))
    def finish_gameweek(self, scores):
        unfinished = self.list_matches(FixtureStatus.SCHEDULED)
        matches = [each for each in unfinished if each[1].gameweek == unfinished[0][1].gameweek]
        self.set_time(max([self.now, *(match.kickoff + 2 * HOUR for _, match in matches)]))
        self.import_matches(
            {
                match_id: finish_match(match, *scores[index % len(scores)])
                for index, (match_id, match) in enumerate(matches)
            }
        )

    @rule(index=INDEXES, count=st.sampled_from([1, 1, 3]))
    def postpone_matches(self, index, count):
        matches = self.list_matches(FixtureStatus.SCHEDULED)[index : index + count]
        self.import_matches({match_id: match.postpone() for match_id, match in matches})

    @rule(index=INDEXES, hours=st.sampled_from([-170, -7, -2, 1, 26, 170]))
    def move_kickoff(self, index, hours):
        for match_id, match in self.list_matches(FixtureStatus.SCHEDULED)[index : index + 1]:
            self.import_matches({match_id: replace(match, kickoff=match.kickoff + hours * HOUR)})

    @precondition(lambda self: self.list_matches(FixtureStatus.POSTPONED))
    @rule(gameweek_offset=st.integers(-1, 1), hours=st.sampled_from([0, 3, 30, 200]))
    def reschedule_match(self, gameweek_offset, hours):
        gameweek = max(1, self.eager.game.next_gameweek + gameweek_offset)
        self.schedule_postponed_match(gameweek, self.now + hours * HOUR)

    @rule(index=INDEXES, score=SCORES)
    def correct_result(self, index, score):
        for match_id, match in self.list_matches(FixtureStatus.FINISHED)[::-1][index : index + 1]:
            self.import_matches({match_id: finish_match(match, *score)})

    @rule()
    def run_lazy_job(self):
        self.lazy.run_job(self.now)
        assert clear_revision(self.lazy.game) == clear_revision(self.eager.game)

    @invariant()
    def check_second_job_pass_changes_nothing(self):
        game = self.eager.game
        repeated = advance_game(replace(game, due_at=self.now), self.eager.calendar, self.now)
        assert clear_revision(repeated) == clear_revision(game)

    @invariant()
    def check_no_team_is_used_twice_in_a_cycle(self):
        game = self.eager.game
        for member in game.members:
            counted = list_counted_teams(member, self.eager.calendar).items()
            indexed = enumerate(counted, start=len(member.earlier_team_ids))
            for (first, (_, team_id)), (second, (number, other_id)) in combinations(indexed, 2):
                if team_id == other_id and first // CYCLE_LENGTH == second // CYCLE_LENGTH:
                    # Rule 3.3: a locked pick stands if voiding an earlier round moves the reset.
                    locked_at = member.picks[number].locked_at
                    assert member.earlier_team_ids
                    assert any(
                        each.is_void and each.gameweek < number and each.settled_at >= locked_at
                        for each in game.rounds
                    )

    @invariant()
    def check_locked_pick_changes_only_in_a_repick_window(self):
        for old, new in zip(self.previous_game.members, self.eager.game.members, strict=True):
            for number, pick in old.picks.items():
                has_window = pick.repick_closes_at is not None
                if pick.locked_at and pick.team_id and not has_window:
                    current = new.picks[number]
                    assert (current.team_id, current.fixture_id) == (pick.team_id, pick.fixture_id)
        self.previous_game = self.eager.game

    def teardown(self):
        """Play the rest of the season, with a gameweek 38 if fixtures are undated. It must end."""
        if not hasattr(self, "eager"):
            return
        last_lock_time = max(each.lock_at for each in self.eager.calendar.gameweeks.values())
        self.schedule_postponed_match(38, max(self.now, last_lock_time) + 400 * HOUR)
        while self.list_matches(FixtureStatus.SCHEDULED):
            self.finish_gameweek([(1, 0)])
        self.set_time(self.now + timedelta(days=100))
        self.run_lazy_job()
        assert self.eager.game.state is GameState.FINISHED
        assert self.eager.game.list_member_ids(MemberStatus.WINNER)

    def list_matches(self, status):
        matches = [each for each in self.eager.matches.items() if each[1].status is status]
        return sorted(matches, key=lambda each: each[1].kickoff or START_TIME)

    def schedule_postponed_match(self, gameweek, kickoff):
        for match_id, match in self.list_matches(FixtureStatus.POSTPONED)[:1]:
            moved = replace(match, gameweek=gameweek, kickoff=kickoff)
            self.import_matches({match_id: replace(moved, status=FixtureStatus.SCHEDULED)})

    def set_time(self, now):
        while self.eager.game.due_at and self.eager.game.due_at <= now:
            self.eager.run_job(self.eager.game.due_at)
        self.now = now

    def import_matches(self, changed_matches):
        for simulation in (self.eager, self.lazy):
            simulation.import_matches(changed_matches, self.now)
        self.eager.run_job(self.now)


TestGameMachine = GameMachine.TestCase
TestGameMachine.settings = settings(
    max_examples=60,
    stateful_step_count=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
