"""Which teams a member may pick (rules 3.1 to 3.3)."""

from dataclasses import dataclass
from datetime import datetime

from stillin.rules.calendar import Calendar, Fixture, Gameweek
from stillin.rules.enums import Ineligibility
from stillin.rules.state import Member

CYCLE_LENGTH = 20


@dataclass(frozen=True, slots=True)
class TeamOption:
    team_id: int
    # The fixtures that can be picked, in kickoff order. Empty if the team is ineligible.
    fixtures: tuple[Fixture, ...] = ()
    ineligibility: Ineligibility | None = None


def list_counted_teams(member: Member, calendar: Calendar) -> dict[int, int]:
    """Return the team of each counted pick in `member.picks`, by ascending gameweek."""
    return {
        number: pick.team_id
        for number, pick in sorted(member.picks.items())
        if pick.team_id is not None
        and not pick.is_void
        and (pick.verdict is not None or calendar.gameweeks[number].is_playable)
    }


def get_used_team_ids(member: Member, calendar: Calendar, gameweek: int) -> set[int]:
    """Return the teams already used in the cycle that a pick for `gameweek` belongs to."""
    counted = list_counted_teams(member, calendar).items()
    earlier = [*member.earlier_team_ids, *(team for number, team in counted if number < gameweek)]
    cycle_index = len(earlier) % CYCLE_LENGTH
    # A repick can follow a later gameweek's lock, and that locked pick cannot be cleared.
    locked_later = [
        team for number, team in counted if number > gameweek and member.picks[number].locked_at
    ]
    return {*earlier[len(earlier) - cycle_index :], *locked_later[: CYCLE_LENGTH - 1 - cycle_index]}


def list_team_options(
    member: Member, calendar: Calendar, gameweek: Gameweek, now: datetime, cutoff: datetime
) -> list[TeamOption]:
    """Return every team in name order. Only fixtures that kick off after `cutoff` qualify."""
    used_team_ids = get_used_team_ids(member, calendar, gameweek.number)
    return [
        get_team_option(team.id, used_team_ids, gameweek, now, cutoff) for team in calendar.teams
    ]


def list_eligible_options(
    member: Member, calendar: Calendar, gameweek: Gameweek, cutoff: datetime
) -> list[TeamOption]:
    options = list_team_options(member, calendar, gameweek, cutoff, cutoff)
    return [option for option in options if option.fixtures]


def clear_illegal_picks(member: Member, calendar: Calendar) -> Member:
    """Clear each unlocked pick whose team an earlier round now uses."""
    team_ids = [*member.earlier_team_ids, *(pick.team_id for pick in member.picks.values())]
    # A pick can be illegal only if its team is repeated, which is rare and cheaper to check.
    if len(set(team_ids)) == len(team_ids):
        return member
    for number, pick in sorted(member.picks.items()):
        is_unlocked = pick.locked_at is None and not pick.is_void
        if is_unlocked and pick.team_id in get_used_team_ids(member, calendar, number):
            member = member.without_pick(number)
    return member


def get_team_option(
    team_id: int, used_team_ids: set[int], gameweek: Gameweek, now: datetime, cutoff: datetime
) -> TeamOption:
    if team_id in used_team_ids:
        return TeamOption(team_id, ineligibility=Ineligibility.USED)
    listed = gameweek.fixtures_by_team_id.get(team_id, [])
    playable = [fixture for fixture in listed if fixture.is_playable]
    if pickable := tuple(fixture for fixture in playable if fixture.kickoff > cutoff):
        return TeamOption(team_id, pickable)
    if not listed:
        ineligibility = Ineligibility.NO_FIXTURE
    elif not playable:
        ineligibility = Ineligibility.POSTPONED
    elif playable[-1].kickoff <= now:
        ineligibility = Ineligibility.KICKED_OFF
    else:
        ineligibility = Ineligibility.KICKOFF_TOO_SOON
    return TeamOption(team_id, ineligibility=ineligibility)
