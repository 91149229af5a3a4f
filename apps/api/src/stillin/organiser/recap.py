"""The recap of a settled round, which any member can share."""

from collections import Counter

from stillin.games.access import Access
from stillin.games.loading import load_whole_game
from stillin.members.names import load_member_names
from stillin.organiser.schemas import NamedMember, PopularPick, RecapEntry, RecapView
from stillin.rules.calendar import Calendar
from stillin.rules.enums import MemberStatus, Verdict
from stillin.rules.errors import RuleViolationError
from stillin.rules.notices import describe_pick
from stillin.rules.state import Member, Pick
from stillin.runtime import Context


def get_recap_view(context: Context, access: Access, number: int) -> RecapView:
    game, calendar = load_whole_game(context.db, access.game), access.calendar
    current = game.find_round(number)
    if current is None or not current.has_result:
        raise RuleViolationError("round_not_settled", f"Gameweek {number} has no settled round.")
    names = load_member_names(context.db, game.id)
    players = [each for each in game.members if each.status is not MemberStatus.REMOVED]
    players.sort(key=lambda each: names[each.id].casefold())
    picks = {each.id: each.picks.get(number, Pick(number)) for each in players}
    played_numbers = [each.gameweek for each in game.rounds if each.has_result]
    members_left = [
        each
        for each in players
        if each.eliminated_gameweek is None or each.eliminated_gameweek > number
    ]

    def create_named_member(member: Member) -> NamedMember:
        return NamedMember(id=member.id, display_name=names[member.id])

    def create_entry(member: Member) -> RecapEntry:
        pick = picks[member.id]
        details = describe_pick(pick, calendar)
        # `Member.is_out_by_organiser` is also set for an eliminated member's deleted account.
        is_out_by_result = pick.verdict is Verdict.OUT and not pick.is_reinstated
        return RecapEntry(
            id=member.id,
            display_name=names[member.id],
            team_id=details.team_id,
            opponent_id=details.opponent_id,
            goals_for=details.goals_for,
            goals_against=details.goals_against,
            outcome=details.outcome,
            absence=details.absence,
            is_overridden=pick.is_overridden,
            is_out_by_organiser=member.eliminated_gameweek == number and not is_out_by_result,
        )

    return RecapView(
        game_name=access.game.name,
        gameweek=number,
        round_number=played_numbers.index(number) + 1,
        is_all_out=current.is_all_out,
        player_count=len(players),
        members_out=[create_entry(each) for each in players if each.eliminated_gameweek == number],
        lives_lost=[
            create_entry(each) for each in players if picks[each.id].verdict is Verdict.LIFE_LOST
        ],
        popular_pick=_find_popular_pick(list(picks.values()), calendar),
        members_left=[create_named_member(each) for each in members_left],
        winners=[
            create_named_member(each)
            for each in players
            if each.status is MemberStatus.WINNER and number == played_numbers[-1]
        ],
        next_gameweek=game.pick_gameweek,
        next_lock_at=calendar.gameweeks[game.pick_gameweek].lock_at if game.pick_gameweek else None,
    )


def _find_popular_pick(picks: list[Pick], calendar: Calendar) -> PopularPick | None:
    counts = Counter(pick.team_id for pick in picks if pick.verdict is not None)
    team = max(calendar.teams, key=lambda each: counts[each.id])
    return PopularPick(team_id=team.id, pick_count=counts[team.id]) if counts[team.id] else None
