from datetime import datetime
from typing import Annotated

from pydantic import Field

from stillin.notifications.categories import NotificationCategory
from stillin.rules.events import NoticeType
from stillin.web.schemas import RequestSchema, ResponseSchema

# Eighteen digits fit a bigint.
NOTIFICATION_ID_PATTERN = "[0-9]{1,18}"

NotificationId = Annotated[str, Field(pattern=f"^{NOTIFICATION_ID_PATTERN}$")]


class NotificationQuery(RequestSchema):
    cursor: NotificationId | None = None
    limit: int = Field(default=30, ge=1, le=100)


class MarkReadRequest(RequestSchema):
    up_to_id: NotificationId = Field(description="This notification and all older ones are marked.")


class Notification(ResponseSchema):
    id: str
    type: NoticeType
    title: str
    body: str
    game_id: str
    game_name: str
    gameweek: int | None
    join_code: str | None = Field(description="For `rematchInvite`, the new game's code.")
    created_at: datetime
    is_read: bool
    category: NotificationCategory
    is_alert_allowed: bool = Field(description="Whether the user's switch for `category` is on.")


class UnreadCount(ResponseSchema):
    unread_count: int


class NotificationPage(UnreadCount):
    items: list[Notification]
    next_cursor: str | None
