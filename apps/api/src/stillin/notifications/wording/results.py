"""Notices about a round's result and later changes to it."""

from stillin.notifications.wording.phrases import NoticeFacts, NoticeText, create_text, format_list
from stillin.rules.enums import MemberStatus, Outcome, Verdict

OVERRIDE_NAME_BY_OUTCOME = {
    Outcome.WIN: "a win",
    Outcome.DRAW: "a draw",
    Outcome.LOSS: "a loss",
    Outcome.POSTPONED: "postponed",
    Outcome.VOID: "a bye",
}
SENTENCE_BY_STATUS = {
    MemberStatus.ALIVE: "You’re still in.",
    MemberStatus.ELIMINATED: "You’re out.",
    MemberStatus.WINNER: "You’re a winner.",
}


def describe_round_result(facts: NoticeFacts) -> NoticeText:
    details = facts.details
    result = facts.describe_result()
    next_lock = facts.describe_deadline("The next round locks at")
    survivors = _describe_alive_count(details.alive_count)
    match details.verdict:
        case Verdict.OUT | Verdict.ALL_OUT if details.status is MemberStatus.WINNER:
            all_out = "Everyone left went out together, so you share the win."
            return create_text(f"Everyone went out in {facts.gameweek_name}", result, all_out)
        case Verdict.OUT:
            return create_text(f"You’re out in {facts.gameweek_name}", result, survivors)
        case Verdict.LIFE_LOST:
            lives = _describe_lives(details.lives_left)
            return create_text(
                f"You lost a life in {facts.gameweek_name}", result, lives, next_lock
            )
        case Verdict.ALL_OUT:
            all_out = "Everyone left went out together, so you all stay in."
            return create_text(
                f"Everyone’s back in after {facts.gameweek_name}", result, all_out, next_lock
            )
        case _:
            return create_text(
                f"You’re through {facts.gameweek_name}", result, survivors, next_lock
            )


def describe_void_round(facts: NoticeFacts) -> NoticeText:
    return create_text(
        f"{facts.gameweek_title} doesn’t count",
        "Nobody goes out, and no team is used.",
        facts.describe_deadline("The next round locks at"),
        facts.describe_reason(),
    )


def describe_correction(facts: NoticeFacts) -> NoticeText:
    return create_text(
        f"A result in {facts.gameweek_name} was corrected",
        _describe_corrected_score(facts),
        "The round has been settled again.",
        _describe_affected_members(facts),
        facts.describe_reason(),
    )


def describe_pending_correction(facts: NoticeFacts) -> NoticeText:
    return create_text(
        f"A result in {facts.gameweek_name} was corrected",
        _describe_corrected_score(facts),
        _describe_affected_members(facts),
        "A later round has locked, so nothing changes unless the organiser applies it.",
    )


def describe_status_change(facts: NoticeFacts) -> NoticeText:
    reason = facts.describe_reason()
    match facts.details.status:
        case MemberStatus.REMOVED:
            return create_text("You’ve been removed", "You’re no longer in this game.", reason)
        case MemberStatus.ELIMINATED:
            return create_text("You’re out", "The organiser marked you as out.", reason)
        case _:
            return create_text(
                "You’re back in",
                "The organiser put you back in the game.",
                _describe_byes(facts.details.bye_count),
                facts.describe_deadline("Picks lock at"),
                reason,
            )


def describe_override(facts: NoticeFacts) -> NoticeText:
    outcome, status = facts.details.outcome, facts.details.status
    outcome_name = OVERRIDE_NAME_BY_OUTCOME.get(outcome) if outcome else None
    return create_text(
        f"Your result in {facts.gameweek_name} has changed",
        f"It now counts as {outcome_name}." if outcome_name else "The organiser changed it.",
        SENTENCE_BY_STATUS.get(status, "") if status else "",
        facts.describe_reason(),
    )


def _describe_alive_count(alive_count: int | None) -> str:
    return f"There are {alive_count} players left." if alive_count and alive_count > 1 else ""


def _describe_lives(lives_left: int | None) -> str:
    if not lives_left:
        return "You’re still in, with no extra lives left."
    noun = "life" if lives_left == 1 else "lives"
    return f"You’re still in, with {lives_left} extra {noun} left."


def _describe_byes(bye_count: int | None) -> str:
    if bye_count == 1:
        return "The round you missed counts as a bye."
    return f"The {bye_count} rounds you missed count as byes." if bye_count else ""


def _describe_corrected_score(facts: NoticeFacts) -> str:
    score, opponent_name = facts.format_score(), facts.opponent_name
    return f"It’s now {facts.team_name} {score} {opponent_name}." if score and opponent_name else ""


def _describe_affected_members(facts: NoticeFacts) -> str:
    names = [*(["you"] if facts.is_recipient_named else []), *facts.other_member_names]
    return f"It affects {format_list(names)}." if names else ""
