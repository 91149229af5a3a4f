"""Removes a user's name and address from the free text of games (rule 7.2)."""

from collections.abc import Sequence
from dataclasses import replace

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from stillin.audit.models import AuditEntryRecord
from stillin.db.bulk import update_rows
from stillin.games.models import GameRecord, MemberRecord
from stillin.games.schemas import GameName
from stillin.members.names import MEMBER_NAME
from stillin.notifications.models import DETAILS_ADAPTER, NotificationRecord
from stillin.rules.events import Details
from stillin.users.models import UserRecord
from stillin.users.redactor import Redactor, list_name_words

HAS_FREE_TEXT = text("details ? 'text'")
HAS_NOTE = MemberRecord.status_reason.is_not(None) | MemberRecord.organiser_note.is_not(None)
GAME_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(GameName)
GENERIC_GAME_NAME = "Last Man Standing"


def redact_games(
    db: Session, user: UserRecord, game_ids: Sequence[str], member_ids: Sequence[str]
) -> None:
    """Redact the locked games `game_ids`, in which `user` is the members `member_ids`."""
    terms = [term for term in (user.email, user.display_name) if term]
    other_names = db.scalars(
        select(MEMBER_NAME)
        .select_from(MemberRecord)
        .outerjoin(UserRecord)
        .where(MemberRecord.game_id.in_(game_ids), MemberRecord.id.not_in(member_ids))
        .distinct()
    ).all()
    redactor = Redactor(terms, other_names)
    # In a reason about the user, one word of the name refers to them too. Elsewhere it may not.
    word_redactor = Redactor(terms + list_name_words(user.display_name or ""), other_names)

    for game in db.scalars(select(GameRecord).where(GameRecord.id.in_(game_ids))):
        game.name = _redact_game_name(redactor, game.name)
        game.announcement = game.announcement and redactor.redact(game.announcement)
        game.end_note = game.end_note and redactor.redact(game.end_note)
    for member in db.scalars(
        select(MemberRecord).where(MemberRecord.game_id.in_(game_ids), HAS_NOTE)
    ):
        selected = word_redactor if member.id in member_ids else redactor
        member.status_reason = member.status_reason and selected.redact(member.status_reason)
        member.organiser_note = member.organiser_note and redactor.redact(member.organiser_note)
    for entry in db.scalars(
        select(AuditEntryRecord).where(AuditEntryRecord.game_id.in_(game_ids), HAS_FREE_TEXT)
    ):
        selected = word_redactor if entry.target_member_id in member_ids else redactor
        entry.details = _redact_details(selected, entry.details)
    _redact_notifications(db, redactor, game_ids)


def _redact_game_name(redactor: Redactor, name: str) -> str:
    try:
        return GAME_NAME_ADAPTER.validate_python(redactor.redact(name))
    except ValidationError:
        # The replacement made the name too long.
        return GENERIC_GAME_NAME


def _redact_notifications(db: Session, redactor: Redactor, game_ids: Sequence[str]) -> None:
    notifications = db.execute(
        select(NotificationRecord.id, NotificationRecord.details).where(
            NotificationRecord.game_id.in_(game_ids), HAS_FREE_TEXT
        )
    )
    rows = [
        {
            "id": notification_id,
            "details": DETAILS_ADAPTER.dump_python(redacted, exclude_defaults=True),
        }
        for notification_id, details in notifications
        if (redacted := _redact_details(redactor, details)) != details
    ]
    update_rows(db, NotificationRecord, rows)


def _redact_details(redactor: Redactor, details: Details) -> Details:
    return replace(details, text=details.text and redactor.redact(details.text))
