"""The consequence of a ruling, for the confirmation that precedes it."""

from stillin.games.access import Access
from stillin.games.progress import preview_change
from stillin.members.names import load_member_names
from stillin.organiser import rulings
from stillin.organiser.access import get_player
from stillin.organiser.schemas import ConsequenceView, NamedMember, RulingPreviewInput, RulingType
from stillin.organiser.validation import require_field
from stillin.rules.consequences import compare_games
from stillin.rules.enums import GameState, MemberStatus, Outcome
from stillin.rules.errors import RuleViolationError
from stillin.runtime import Context


def get_consequence_view(
    context: Context, access: Access, request: RulingPreviewInput
) -> ConsequenceView:
    ruling = _create_ruling(context, access, request)
    try:
        before, after = preview_change(context, access.game, ruling.change)
    except RuleViolationError as error:
        return ConsequenceView(refusal=error.code, state=access.game.state)
    consequence = compare_games(before, after)
    names = load_member_names(context.db, after.id)
    target = after.get_member(ruling.target.id) if ruling.target else None

    def list_named_members(member_ids: tuple[str, ...]) -> list[NamedMember]:
        return [NamedMember(id=each, display_name=names[each]) for each in member_ids]

    return ConsequenceView(
        refusal=None,
        has_changed=consequence.has_changed,
        state=after.state,
        is_reopening=(before.state, after.state) == (GameState.FINISHED, GameState.ACTIVE),
        winners=list_named_members(consequence.winner_ids),
        members_out=list_named_members(consequence.out_ids),
        members_back_in=list_named_members(consequence.returning_ids),
        bye_count=consequence.bye_count,
        status=target.status if target else None,
        lives_left=after.rules.extra_lives - target.lives_lost if target else None,
        affects_organiser=access.member.id in consequence.affected_ids,
    )


def _create_ruling(context: Context, access: Access, request: RulingPreviewInput) -> rulings.Ruling:
    match request.type:
        case RulingType.STATUS:
            member = get_player(context, access, require_field(request.member_id, "memberId"))
            status = MemberStatus(require_field(request.status, "status"))
            return rulings.create_status_ruling(member, status, reason="")
        case RulingType.OVERRIDE:
            return rulings.create_override_ruling(
                get_player(context, access, require_field(request.member_id, "memberId")),
                require_field(request.gameweek, "gameweek"),
                Outcome(require_field(request.outcome, "outcome")),
                request.team_id,
                reason="",
            )
        case RulingType.CORRECTION:
            gameweek = require_field(request.gameweek, "gameweek")
            return rulings.create_correction_ruling(gameweek, reason=None)
        case RulingType.VOID_ROUND:
            gameweek = require_field(request.gameweek, "gameweek")
            return rulings.create_void_ruling(gameweek, reason="")
        case RulingType.SHARED_WIN:
            return rulings.create_shared_win_ruling(reason="")
        case RulingType.CANCELLATION:
            return rulings.create_cancellation_ruling(reason="")
