"""Notices about the game as a whole."""

from pydantic.alias_generators import to_snake

from stillin.notifications.wording.phrases import NoticeFacts, NoticeText, create_text, format_list
from stillin.rules.enums import EndReason

SENTENCE_BY_END_REASON = {
    EndReason.ALL_OUT: "Everyone left went out in the same round.",
    EndReason.SEASON_END: "The season is over.",
    EndReason.TOO_FEW_PLAYERS: "Fewer than two players had joined by the deadline.",
    EndReason.ORGANISER: "The organiser ended the game.",
    EndReason.NO_ORGANISER: "The organiser left, and there was nobody to take over.",
}
LABEL_BY_FIELD = {
    "name": "the name",
    "join_deadline": "the join deadline",
    "start_gameweek": "the first gameweek",
    "draw_rule": "the draw rule",
    "no_pick_rule": "the no-pick rule",
    "postpone_rule": "the postponement rule",
    "all_out_rule": "the everyone-out rule",
    "extra_lives": "the extra lives",
    "is_organiser_playing": "whether they play",
}


def describe_start(facts: NoticeFacts) -> NoticeText:
    return create_text("The game has started", "Joining has closed.", _describe_next_lock(facts))


def describe_moved_start(facts: NoticeFacts) -> NoticeText:
    return create_text(
        f"The game now starts in {facts.gameweek_name}",
        "A pick you made for an earlier gameweek no longer counts.",
        _describe_next_lock(facts),
    )


def describe_cancellation(facts: NoticeFacts) -> NoticeText:
    return create_text(
        "The game is cancelled",
        _describe_end_reason(facts) or "No more rounds will be played.",
        facts.describe_reason(),
    )


def describe_finish(facts: NoticeFacts) -> NoticeText:
    names = facts.other_member_names
    if facts.is_recipient_named and names:
        title, summary = "You share the win!", f"You won it with {format_list(names)}."
    elif facts.is_recipient_named:
        title, summary = "You’ve won!", "You’re the last one standing."
    elif len(names) == 1:
        title, summary = f"{names[0]} has won", f"{names[0]} is the last one standing."
    elif names:
        title, summary = "The win is shared", f"{format_list(names)} share the win."
    else:
        title, summary = "The game has finished", "Open it to see how it ended."
    return create_text(title, _describe_end_reason(facts), summary, facts.describe_reason())


def describe_reopening(facts: NoticeFacts) -> NoticeText:
    return create_text(
        "The game is back on",
        "A change to an earlier round means there’s no winner yet.",
        _describe_next_lock(facts),
    )


def describe_edit(facts: NoticeFacts) -> NoticeText:
    changed_fields = set(map(to_snake, facts.details.changed_fields))
    labels = [label for field, label in LABEL_BY_FIELD.items() if field in changed_fields]
    return create_text(
        "The game has changed", f"The organiser changed {format_list(labels) or 'its set-up'}."
    )


def describe_new_organiser(facts: NoticeFacts) -> NoticeText:
    if facts.is_recipient_named:
        return create_text("You’re now the organiser", "The game has been handed to you.")
    name = format_list(facts.other_member_names) or "Another player"
    return create_text("The game has a new organiser", f"{name} runs it from now on.")


def describe_announcement(facts: NoticeFacts) -> NoticeText:
    body = facts.details.text or "Open the game to read it."
    return create_text("A message from your organiser", body)


def describe_rematch(_facts: NoticeFacts) -> NoticeText:
    return create_text("Play again?", "A new game is open with the same rules, and you’re invited.")


def _describe_next_lock(facts: NoticeFacts) -> str:
    return facts.describe_deadline(f"Picks for {facts.gameweek_name} lock at")


def _describe_end_reason(facts: NoticeFacts) -> str:
    end_reason = facts.details.end_reason
    return SENTENCE_BY_END_REASON.get(end_reason, "") if end_reason else ""
