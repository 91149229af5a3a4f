from datetime import datetime

from stillin.picks.schemas import OwnPickView, TeamOptionList, TeamOptionView
from stillin.rules.calendar import Calendar, Gameweek
from stillin.rules.eligibility import list_team_options
from stillin.rules.picking import get_pick_window
from stillin.rules.settlement import get_provisional_result
from stillin.rules.state import Game, Member, Pick, Plan, Rules
from stillin.seasons.views import create_fixture_view


def get_pick_view_values(
    pick: Pick, lives_lost: int, gameweek: Gameweek, rules: Rules
) -> dict[str, object]:
    """Return the fields of `PickView` but for the ids, for the schemas that extend it."""
    outcome, verdict = get_provisional_result(pick, gameweek, lives_lost, rules)
    return {
        "gameweek": pick.gameweek,
        "team_id": pick.team_id,
        "fixture_id": pick.fixture_id,
        "source": pick.source,
        "absence": pick.absence,
        "outcome": pick.outcome,
        "verdict": pick.verdict,
        "provisional_outcome": outcome,
        "provisional_verdict": verdict,
        "locked_at": pick.locked_at,
        "repick_closes_at": pick.repick_closes_at,
        "is_entered_by_organiser": pick.is_entered_by_organiser,
        "is_overridden": pick.is_overridden,
        "is_reinstated": pick.is_reinstated,
    }


def format_pick_id(member_id: str, gameweek: int) -> str:
    return f"{member_id}-{gameweek}"


def create_own_pick_view(
    pick: Pick, member_id: str, lives_lost: int, rules: Rules, calendar: Calendar, now: datetime
) -> OwnPickView:
    gameweek = calendar.gameweeks[pick.gameweek]
    values = get_pick_view_values(pick, lives_lost, gameweek, rules)
    values["id"], values["member_id"] = format_pick_id(member_id, pick.gameweek), member_id
    fixture = gameweek.fixtures_by_id[pick.fixture_id] if pick.fixture_id else None
    values["fixture"] = create_fixture_view(fixture, calendar, now) if fixture else None
    return OwnPickView.model_validate(values)


def create_option_list(
    game: Game, member: Member, calendar: Calendar, number: int, now: datetime, plan: Plan | None
) -> TeamOptionList:
    window = get_pick_window(game, member, calendar, number, now)
    gameweek = calendar.gameweeks[number]
    views = {each.id: create_fixture_view(each, calendar, now) for each in gameweek.fixtures}
    return TeamOptionList(
        items=[
            TeamOptionView(
                team_id=option.team_id,
                ineligibility=option.ineligibility,
                fixtures=[
                    views[fixture.id]
                    for fixture in option.fixtures
                    or gameweek.fixtures_by_team_id.get(option.team_id, [])
                ],
            )
            for option in list_team_options(member, calendar, gameweek, now, window.kickoff_cutoff)
        ],
        closes_at=window.closes_at,
        is_repick=window.is_repick,
        planned_team_id=plan.team_id if plan else None,
        planned_fixture_id=plan.fixture_id if plan else None,
    )
