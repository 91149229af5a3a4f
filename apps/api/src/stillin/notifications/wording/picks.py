"""Notices about the member's own pick and its deadline."""

from stillin.notifications.wording.phrases import NoticeFacts, NoticeText, create_text, format_list
from stillin.rules.enums import PickSource


def describe_lock_reminder(facts: NoticeFacts) -> NoticeText:
    return create_text(
        f"Make your pick for {facts.gameweek_name}",
        "You haven’t picked a team yet.",
        facts.describe_deadline("Picks lock at"),
    )


def describe_organiser_reminder(facts: NoticeFacts) -> NoticeText:
    return create_text(
        "Your organiser is waiting for your pick",
        f"You haven’t picked a team for {facts.gameweek_name}.",
        facts.describe_deadline("Picks lock at"),
    )


def describe_schedule_change(facts: NoticeFacts) -> NoticeText:
    details = facts.details
    if details.kickoff is not None:
        return create_text(
            "Your match has moved",
            f"{facts.match_name} now kicks off at {facts.format_time(details.kickoff)}.",
            _describe_locks(facts),
        )
    title = "Lock times have changed" if details.moved_gameweeks[1:] else "A lock time has changed"
    return create_text(title, _describe_locks(facts) or "Check the fixtures for the new times.")


def describe_postponed_pick(facts: NoticeFacts) -> NoticeText:
    return create_text(
        "Your match is postponed",
        f"{facts.match_name} won’t be played in {facts.gameweek_name}.",
        facts.describe_deadline("You can change your pick until")
        or "Open the game to see what it means for you.",
        _describe_other_locks(facts),
    )


def describe_repick(facts: NoticeFacts) -> NoticeText:
    return create_text(
        "Pick another team",
        f"{facts.match_name} is postponed.",
        facts.describe_deadline("Repick by"),
        "If you don’t, you’ll get the first available team in the alphabet.",
    )


def describe_assigned_pick(facts: NoticeFacts) -> NoticeText:
    title = f"You’ve got {facts.team_name} for {facts.gameweek_name}"
    if facts.details.source is PickSource.PLAN:
        return create_text(title, "You didn’t pick in time, so your planned team was used.")
    return create_text(title, "You didn’t pick in time, so you got the first available team.")


def describe_cleared_pick(facts: NoticeFacts) -> NoticeText:
    return create_text(
        f"Pick again for {facts.gameweek_name}",
        f"A change to an earlier round means you can’t use {facts.team_name} now.",
        facts.describe_deadline("Choose another team by"),
    )


def describe_entered_pick(facts: NoticeFacts) -> NoticeText:
    return create_text(
        "Your organiser picked for you",
        f"You’ve got {facts.team_name} for {facts.gameweek_name}.",
        facts.describe_deadline("You can change it until"),
    )


def _describe_locks(facts: NoticeFacts) -> str:
    verb = "now locks" if facts.details.gameweek in facts.details.moved_gameweeks else "still locks"
    own_lock = facts.describe_deadline(f"{facts.gameweek_title} {verb} at")
    return " ".join(filter(None, [own_lock, _describe_other_locks(facts)]))


def _describe_other_locks(facts: NoticeFacts) -> str:
    details = facts.details
    numbers = [str(each) for each in details.moved_gameweeks if each != details.gameweek]
    if len(numbers) > 1:
        return f"Gameweeks {format_list(numbers)} have new lock times."
    return f"Gameweek {numbers[0]} has a new lock time." if numbers else ""
