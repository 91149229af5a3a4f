"""What the rules report besides the new state: notices for members, and audit events."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from stillin.rules.enums import Absence, EndReason, MemberStatus, Outcome, PickSource, Verdict


class NoticeType(StrEnum):
    GAME_STARTED = "gameStarted"
    GAME_CANCELLED = "gameCancelled"
    GAME_FINISHED = "gameFinished"
    GAME_REOPENED = "gameReopened"
    START_MOVED = "startMoved"
    LOCK_REMINDER = "lockReminder"
    SCHEDULE_CHANGED = "scheduleChanged"
    PICK_POSTPONED = "pickPostponed"
    PICK_ASSIGNED = "pickAssigned"
    PICK_CLEARED = "pickCleared"
    REPICK_NEEDED = "repickNeeded"
    ROUND_RESULT = "roundResult"
    ROUND_VOID = "roundVoid"
    RESULT_CORRECTED = "resultCorrected"
    CORRECTION_PENDING = "correctionPending"
    STATUS_CHANGED = "statusChanged"
    OUTCOME_OVERRIDDEN = "outcomeOverridden"
    PICK_ENTERED = "pickEntered"
    GAME_EDITED = "gameEdited"
    ORGANISER_CHANGED = "organiserChanged"
    ORGANISER_REMINDER = "organiserReminder"
    ANNOUNCEMENT = "announcement"
    REMATCH_INVITE = "rematchInvite"


class AuditAction(StrEnum):
    STATUS_CHANGED = "statusChanged"
    OUTCOME_OVERRIDDEN = "outcomeOverridden"
    RESULT_CORRECTED = "resultCorrected"
    ROUND_VOIDED = "roundVoided"
    WIN_SHARED = "winShared"
    GAME_CANCELLED = "gameCancelled"
    GAME_EDITED = "gameEdited"
    JOIN_CODE_RESET = "joinCodeReset"
    ORGANISER_CHANGED = "organiserChanged"
    NOTE_EDITED = "noteEdited"
    GUEST_ADDED = "guestAdded"
    GUEST_INVITED = "guestInvited"
    GUEST_INVITE_REVOKED = "guestInviteRevoked"
    GUEST_CLAIMED = "guestClaimed"
    PICK_ENTERED = "pickEntered"
    REMINDER_SENT = "reminderSent"
    ANNOUNCEMENT_CHANGED = "announcementChanged"
    REMATCH_CREATED = "rematchCreated"
    ACCOUNT_DELETED = "accountDeleted"


@dataclass(frozen=True, slots=True)
class Details:
    """The values that a notice or an audit entry is rendered from.

    Members appear by id and never by name, so that a deleted account leaves no name behind.
    """

    gameweek: int | None = None
    team_id: int | None = None
    opponent_id: int | None = None
    fixture_id: int | None = None
    goals_for: int | None = None
    goals_against: int | None = None
    source: PickSource | None = None
    outcome: Outcome | None = None
    absence: Absence | None = None
    verdict: Verdict | None = None
    status: MemberStatus | None = None
    end_reason: EndReason | None = None
    lives_left: int | None = None
    alive_count: int | None = None
    bye_count: int | None = None
    # The lock, or the close of the repick window, that the member must act by.
    deadline: datetime | None = None
    # The new kickoff of the member's own fixture.
    kickoff: datetime | None = None
    # Gameweeks whose lock moved.
    moved_gameweeks: tuple[int, ...] = ()
    # Winners, or the members that a correction affects.
    member_ids: tuple[str, ...] = ()
    changed_fields: tuple[str, ...] = ()
    # Free text from the organiser: a reason or an announcement.
    text: str | None = None


@dataclass(frozen=True, slots=True)
class Notice:
    type: NoticeType
    # None addresses every member who is not removed, including an organiser who does not play.
    member_id: str | None
    details: Details


@dataclass(frozen=True, slots=True)
class AuditEvent:
    action: AuditAction
    details: Details
    # None when the server acted by itself.
    actor_member_id: str | None = None
    target_member_id: str | None = None
    # The action changed the organiser's own status or outcome.
    affects_actor: bool = False
