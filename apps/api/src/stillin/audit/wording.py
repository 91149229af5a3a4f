"""The sentence of each audit entry, in a player's words.

A template holds only the server's own words. Names replace its placeholders after it is split,
so no user's text is ever parsed.
"""

from collections.abc import Mapping
from string import Formatter

from stillin.audit.models import AuditEntryRecord
from stillin.audit.schemas import AuditSegment
from stillin.notifications.wording.games import LABEL_BY_FIELD
from stillin.notifications.wording.phrases import format_list
from stillin.notifications.wording.results import OVERRIDE_NAME_BY_OUTCOME
from stillin.rules.enums import MemberStatus, PickSource
from stillin.rules.events import AuditAction, Details

NAME_PLACEHOLDERS = ("actor", "target", "subject", "members")

TEMPLATE_BY_ACTION = {
    AuditAction.ROUND_VOIDED: "{actor} voided gameweek {gameweek}.",
    AuditAction.WIN_SHARED: "{actor} ended the game as a shared win.",
    AuditAction.GAME_CANCELLED: "{actor} cancelled the game.",
    AuditAction.GAME_EDITED: "{actor} changed {fields}.",
    AuditAction.JOIN_CODE_RESET: "{actor} reset the join code.",
    AuditAction.ORGANISER_CHANGED: "{actor} handed the game to {target}.",
    AuditAction.NOTE_EDITED: "{actor} edited the private note on {target}.",
    AuditAction.GUEST_ADDED: "{actor} added {target} as a guest.",
    AuditAction.GUEST_INVITED: "{actor} made a link for {target} to claim their entry.",
    AuditAction.GUEST_INVITE_REVOKED: "{actor} cancelled the claim link for {target}.",
    AuditAction.GUEST_CLAIMED: "{actor} claimed their guest entry.",
    AuditAction.PICK_ENTERED: "{actor} entered a {pick} for {target} in gameweek {gameweek}.",
    AuditAction.REMINDER_SENT: "{actor} reminded {members} to pick for gameweek {gameweek}.",
    AuditAction.ANNOUNCEMENT_CHANGED: "{actor} posted an announcement.",
    AuditAction.REMATCH_CREATED: "{actor} set up a new game to play again.",
    AuditAction.ACCOUNT_DELETED: "A player deleted their account.",
    AuditAction.STATUS_CHANGED: "{actor} put {target} back in{byes}.",
    AuditAction.OUTCOME_OVERRIDDEN: (
        "{actor} changed {target}’s gameweek {gameweek} result to {outcome}{team}."
    ),
    AuditAction.RESULT_CORRECTED: (
        "{actor} applied a corrected result{score} to gameweek {gameweek}."
    ),
}
TEMPLATE_BY_STATUS = {
    MemberStatus.ELIMINATED: "{actor} marked {target} as out.",
    MemberStatus.REMOVED: "{actor} removed {target} from the game.",
}
STANDING_BY_STATUS = {
    MemberStatus.ALIVE: " {subject} is in{byes}.",
    MemberStatus.ELIMINATED: " {subject} is out.",
}
SERVER_TEMPLATE_BY_ACTION = {
    AuditAction.RESULT_CORRECTED: (
        "A result was corrected{score}, so gameweek {gameweek} was settled again."
    ),
    AuditAction.ORGANISER_CHANGED: "{target} took over as organiser.",
    AuditAction.GAME_CANCELLED: "The game was cancelled.",
}
# For these actions, `Details.member_ids` holds the winners that the action made.
WINNER_ACTIONS = (
    AuditAction.STATUS_CHANGED,
    AuditAction.OUTCOME_OVERRIDDEN,
    AuditAction.ROUND_VOIDED,
    AuditAction.WIN_SHARED,
)


def render_segments(
    entry: AuditEntryRecord, member_names: Mapping[str | None, str], team_names: Mapping[int, str]
) -> list[AuditSegment]:
    """Return the entry's sentence. `member_names` has a default for a member who has left."""
    details = entry.details
    is_own = entry.actor_member_id is not None and entry.actor_member_id == entry.target_member_id
    template = _choose_template(entry)
    if is_own:
        template = template.replace("{target}’s", "their own").replace("{target}", "themselves")
    target_name = member_names[entry.target_member_id]
    values = {
        "actor": member_names[entry.actor_member_id],
        "target": target_name,
        "subject": target_name,
        "members": format_list(sorted(member_names[each] for each in details.member_ids)),
        "gameweek": str(details.gameweek),
        "fields": format_list([LABEL_BY_FIELD[each] for each in details.changed_fields]),
        "pick": "repick" if details.source is PickSource.REPICK else "pick",
        "outcome": OVERRIDE_NAME_BY_OUTCOME[details.outcome] if details.outcome else "",
        "team": f" with {team_names[details.team_id]}" if details.team_id else "",
        "score": _format_score(details, team_names),
        "byes": _format_byes(details),
    }
    segments: list[AuditSegment] = []
    for literal, placeholder, _, _ in Formatter().parse(template):
        _append_text(segments, literal, is_name=False)
        if placeholder:
            _append_text(segments, values[placeholder], is_name=placeholder in NAME_PLACEHOLDERS)
    return segments


def format_detail(entry: AuditEntryRecord, segments: list[AuditSegment]) -> str:
    """Return the sentence of `segments`, followed by the organiser's reason if there is one."""
    sentence = "".join(segment.text for segment in segments)
    if entry.details.text is None or entry.action is AuditAction.ANNOUNCEMENT_CHANGED:
        return sentence
    return f"{sentence} Reason: “{entry.details.text}”"


def _choose_template(entry: AuditEntryRecord) -> str:
    action, details = entry.action, entry.details
    template = TEMPLATE_BY_ACTION[action]
    if entry.actor_member_id is None:
        template = SERVER_TEMPLATE_BY_ACTION.get(action, template)
    if action is AuditAction.STATUS_CHANGED and details.status:
        template = TEMPLATE_BY_STATUS.get(details.status, template)
    if action is AuditAction.OUTCOME_OVERRIDDEN and details.status:
        template += STANDING_BY_STATUS.get(details.status, "")
    if action is AuditAction.ANNOUNCEMENT_CHANGED and details.text is None:
        return "{actor} took the announcement down."
    if action is AuditAction.RESULT_CORRECTED and details.member_ids:
        return template + " It affects {members}."
    if action in WINNER_ACTIONS and details.member_ids:
        is_shared = len(details.member_ids) > 1
        return template + (" {members} are the winners." if is_shared else " {members} wins.")
    return template


def _append_text(segments: list[AuditSegment], text: str, *, is_name: bool) -> None:
    if segments and not is_name and not segments[-1].is_name:
        segments[-1].text += text
    elif text:
        segments.append(AuditSegment(text=text, is_name=is_name))


def _format_score(details: Details, team_names: Mapping[int, str]) -> str:
    if details.team_id is None or details.opponent_id is None or details.goals_for is None:
        return ""
    home, away = team_names[details.team_id], team_names[details.opponent_id]
    return f" ({home} {details.goals_for}–{details.goals_against} {away})"


def _format_byes(details: Details) -> str:
    if not details.bye_count:
        return ""
    return ", with 1 bye" if details.bye_count == 1 else f", with {details.bye_count} byes"
