"""Picks and repicks that the organiser enters for a member (rule 6.5)."""

from dataclasses import replace

from stillin.games.access import Access
from stillin.games.loading import load_game_for_member
from stillin.games.models import MemberRecord
from stillin.games.saving import save_games
from stillin.organiser.access import get_player
from stillin.organiser.schemas import MemberPickList
from stillin.picks.schemas import OwnPickView, PickInput, TeamOptionList
from stillin.picks.views import create_option_list, create_own_pick_view
from stillin.realtime.events import GameEvent, publish_game_events
from stillin.rules.entered_picks import require_no_hidden_pick
from stillin.rules.errors import RuleViolationError
from stillin.rules.events import AuditAction, AuditEvent, Details, Notice, NoticeType
from stillin.rules.picking import place_pick
from stillin.rules.state import Game
from stillin.rules.visibility import is_pick_visible
from stillin.runtime import Context


def list_visible_picks(context: Context, access: Access, member_id: str) -> MemberPickList:
    game = load_game_for_member(context.db, access.game, get_player(context, access, member_id))
    member, calendar, now = game.get_member(member_id), access.calendar, context.clock.now()
    is_own = member_id == access.member.id
    return MemberPickList(
        items=[
            create_own_pick_view(pick, member_id, member.lives_lost, game.rules, calendar, now)
            for number, pick in sorted(member.picks.items(), reverse=True)
            if is_pick_visible(
                pick, calendar.gameweeks[number], now, is_own=is_own, is_viewer_organiser=True
            )
        ]
    )


def list_member_options(
    context: Context, access: Access, member_id: str, gameweek: int
) -> TeamOptionList:
    game = _load_member_game(context, access, get_player(context, access, member_id), gameweek)
    member, now = game.get_member(member_id), context.clock.now()
    return create_option_list(game, member, access.calendar, gameweek, now, plan=None)


def save_member_pick(
    context: Context, access: Access, member_id: str, gameweek: int, choice: PickInput
) -> OwnPickView:
    member = get_player(context, access, member_id)
    before = _load_member_game(context, access, member, gameweek)
    calendar, now = access.calendar, context.clock.now()
    after = place_pick(
        before,
        calendar,
        now,
        member_id=member_id,
        gameweek=gameweek,
        team_id=choice.team_id,
        fixture_id=choice.fixture_id,
        is_entered_by_organiser=True,
    )
    pick = after.get_member(member_id).picks[gameweek]
    if after.members != before.members:
        # The log is public, so only the member's notice names the team.
        details = Details(gameweek=gameweek, source=pick.source)
        event = AuditEvent(AuditAction.PICK_ENTERED, details, access.member.id, member_id)
        deadline = pick.repick_closes_at or calendar.gameweeks[gameweek].lock_at
        private_details = replace(details, team_id=pick.team_id, deadline=deadline)
        notice = Notice(NoticeType.PICK_ENTERED, member_id, private_details)
        save_games(context, [(before, after.with_audit_event(event).with_notices(notice))])
    return create_own_pick_view(pick, member_id, member.lives_lost, after.rules, calendar, now)


def save_pick_permission(context: Context, access: Access, is_allowed: bool) -> None:
    """Set whether the organiser may enter the caller's picks."""
    if access.member.allows_organiser_picks != is_allowed:
        access.member.allows_organiser_picks = is_allowed
        context.db.flush()
        publish_game_events(context.db, [(GameEvent.GAME_STATE, access.game.id)])


def _load_member_game(
    context: Context, access: Access, member: MemberRecord, gameweek: int
) -> Game:
    is_allowed = member.guest_name is not None or member.allows_organiser_picks
    if not is_allowed or member.id == access.member.id:
        message = "The member has not allowed the organiser to enter their picks."
        raise RuleViolationError("organiser_picks_not_allowed", message)
    game = load_game_for_member(context.db, access.game, member)
    require_no_hidden_pick(game.get_member(member.id), gameweek)
    return game
