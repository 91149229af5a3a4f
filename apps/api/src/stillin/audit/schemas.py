from datetime import datetime

from pydantic import Field

from stillin.rules.events import AuditAction
from stillin.web.schemas import RequestSchema, ResponseSchema


class AuditQuery(RequestSchema):
    cursor: str | None = Field(None, pattern="^[0-9]{1,18}$")
    limit: int = Field(50, ge=1, le=100)
    rulings_only: bool = Field(False, description="Only entries that change the state of play.")


class AuditSegment(ResponseSchema):
    text: str
    is_name: bool


class AuditEntry(ResponseSchema):
    id: str
    game_id: str
    action: AuditAction
    at: datetime
    detail: str = Field(description="A plain sentence, followed by the reason if there is one.")
    segments: list[AuditSegment] = Field(
        description="The sentence, split so that names can be bold."
    )
    reason: str | None = Field(description="The organiser's reason, or an announcement's text.")
    gameweek: int | None
    actor_id: str | None = Field(description="A user id. Null for the server or a former player.")
    actor_name: str | None
    target_member_id: str | None
    target_name: str | None
    affects_actor: bool = Field(description="It changed the organiser's own status or outcome.")


class AuditPage(ResponseSchema):
    """Newest first."""

    items: list[AuditEntry]
    next_cursor: str | None
