"""docs/rules.md, rule 3.1: the used teams reset after every 20 counted picks."""

from datetime import timedelta

from stillin.rules.eligibility import get_used_team_ids
from stillin.rules.enums import DrawRule, NoPickRule, Outcome
from stillin.rules.state import Member, Rules
from test.rules.simulation import Simulation, finish_match


def create_simulation(no_pick_rule):
    rules = Rules(draw_rule=DrawRule.SURVIVE, no_pick_rule=no_pick_rule)
    return Simulation(rules, [Member("ann"), Member("bob")], team_count=20)


def draw_gameweeks(simulation, numbers):
    """Finish every match of the gameweeks as a draw, and return the time after the last."""
    for number in numbers:
        fixtures = simulation.calendar.gameweeks[number].fixtures
        now = fixtures[-1].kickoff + timedelta(hours=2)
        results = {each.id: finish_match(simulation.matches[each.id], 0, 0) for each in fixtures}
        simulation.import_matches(results, now)
        simulation.run_job(now)
    return now


def test_3_1_20th_pick_is_the_last_unused_team_and_the_21st_is_any():
    simulation = create_simulation(NoPickRule.AUTO_ASSIGN)
    first, *_, last = (team.id for team in simulation.calendar.teams)

    now = draw_gameweeks(simulation, range(1, 20))
    assert simulation.put_pick("ann", 20, first, now) == "team_used"
    assert simulation.put_pick("ann", 20, last, now) is None
    now = draw_gameweeks(simulation, [20])
    assert simulation.put_pick("ann", 21, last, now) is None
    now = draw_gameweeks(simulation, [21])
    assert simulation.put_pick("ann", 22, last, now) == "team_used"


def test_3_1_void_pick_does_not_bring_the_reset_nearer():
    simulation = create_simulation(NoPickRule.AUTO_ASSIGN)
    draw_gameweeks(simulation, range(1, 20))
    gameweek = simulation.calendar.gameweeks[20]
    postponed = {each.id: simulation.matches[each.id].postpone() for each in gameweek.fixtures}

    simulation.import_matches(postponed, gameweek.lock_at)
    simulation.run_job(gameweek.lock_at)

    ann = simulation.game.get_member("ann")
    assert ann.picks[20].outcome is Outcome.VOID
    assert len(get_used_team_ids(ann, simulation.calendar, 21)) == 19


def test_3_1_missed_picks_do_not_bring_the_reset_nearer():
    simulation = create_simulation(NoPickRule.ELIMINATE)
    team_id = simulation.calendar.teams[0].id
    now = draw_gameweeks(simulation, range(1, 20))
    for member_id in ("ann", "bob"):
        simulation.put_pick(member_id, 20, team_id, now)

    now = draw_gameweeks(simulation, [20])

    assert simulation.put_pick("ann", 21, team_id, now) == "team_used"
