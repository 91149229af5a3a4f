from pydantic import Field

from stillin.usage.models import UsageKind
from stillin.web.schemas import Instant, RequestSchema

MAX_EVENTS_PER_REQUEST = 50


class UsageEvent(RequestSchema):
    kind: UsageKind
    name: str = Field(
        pattern=r"^[A-Za-z0-9_./:()\[\]-]+$",
        max_length=80,
        description="An identifier or a route pattern, such as `savePick` or `games/[gameId]`.",
    )
    occurred_at: Instant


class UsageEventBatch(RequestSchema):
    events: list[UsageEvent] = Field(min_length=1, max_length=MAX_EVENTS_PER_REQUEST)
