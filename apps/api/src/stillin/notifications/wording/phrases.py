"""The input and output of a wording function, and the phrases that several share."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from stillin.rules.enums import Absence, Outcome
from stillin.rules.events import Details

MAX_LISTED_COUNT = 4
VERB_BY_OUTCOME = {Outcome.WIN: "won", Outcome.DRAW: "drew", Outcome.LOSS: "lost"}


@dataclass(frozen=True, slots=True)
class NoticeText:
    title: str
    body: str


@dataclass(frozen=True, slots=True)
class NoticeFacts:
    details: Details
    team_name: str
    opponent_name: str | None
    # Names for `details.member_ids`, without the recipient's.
    other_member_names: Sequence[str]
    # `details.member_ids` includes the recipient.
    is_recipient_named: bool
    time_zone: ZoneInfo

    @property
    def gameweek_title(self) -> str:
        number = self.details.gameweek
        return "The next round" if number is None else f"Gameweek {number}"

    @property
    def gameweek_name(self) -> str:
        return self.gameweek_title.lower()

    @property
    def match_name(self) -> str:
        return f"Your {self.team_name} match{self._opponent_phrase}"

    def format_score(self) -> str | None:
        goals = (self.details.goals_for, self.details.goals_against)
        return None if None in goals else f"{goals[0]}–{goals[1]}"

    def format_time(self, instant: datetime) -> str:
        local = instant.astimezone(self.time_zone)
        return f"{local:%H:%M} on {local:%a} {local.day} {local:%b}"

    def describe_deadline(self, prefix: str) -> str:
        """Return the sentence `<prefix> <deadline>.`, or nothing if there is no deadline."""
        deadline = self.details.deadline
        return "" if deadline is None else f"{prefix} {self.format_time(deadline)}."

    def describe_reason(self) -> str:
        return f"The organiser’s reason: “{self.details.text}”" if self.details.text else ""

    def describe_result(self) -> str:
        details = self.details
        if details.outcome and details.outcome in VERB_BY_OUTCOME:
            return self._describe_match_result(details.outcome)
        if details.outcome is Outcome.POSTPONED:
            return f"{self.match_name} was postponed."
        if details.absence is Absence.MISSED:
            return "You didn’t make a pick."
        return "You had a bye, so no team was used."

    def _describe_match_result(self, outcome: Outcome) -> str:
        score = self.format_score()
        if score is None:
            return f"Your pick counts as a {outcome}."
        return f"{self.team_name} {VERB_BY_OUTCOME[outcome]} {score}{self._opponent_phrase}."

    @property
    def _opponent_phrase(self) -> str:
        return f" against {self.opponent_name}" if self.opponent_name else ""


def create_text(title: str, *sentences: str) -> NoticeText:
    """Join the non-empty `sentences` into the body."""
    return NoticeText(title, " ".join(filter(None, sentences)))


def format_list(items: Sequence[str]) -> str:
    if len(items) > MAX_LISTED_COUNT:
        listed = items[: MAX_LISTED_COUNT - 1]
        return f"{', '.join(listed)} and {len(items) - len(listed)} others"
    return " and ".join(filter(None, [", ".join(items[:-1]), *items[-1:]]))
