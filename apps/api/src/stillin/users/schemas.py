from datetime import datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StrictBool

from stillin.web.schemas import DisplayName, RequestSchema, ResponseSchema

TIME_ZONE_NAMES = frozenset(available_timezones())


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone must be an IANA time zone name, such as Europe/London")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
PushToken = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=256)]


class User(ResponseSchema):
    id: str
    email: str
    display_name: str | None
    created_at: datetime
    share_usage: bool
    push_token: str | None
    notify_lock_reminder: bool
    notify_results: bool
    notify_game_start: bool
    notify_by_email: bool
    time_zone: str


class UserUpdate(RequestSchema):
    """An omitted field keeps its value."""

    # A default factory makes a field optional without a default in OpenAPI. Its value is unused.
    display_name: DisplayName = Field(default_factory=str)
    share_usage: StrictBool = Field(default_factory=bool)
    push_token: PushToken | None = Field(default_factory=lambda: None)
    notify_lock_reminder: StrictBool = Field(default_factory=bool)
    notify_results: StrictBool = Field(default_factory=bool)
    notify_game_start: StrictBool = Field(default_factory=bool)
    notify_by_email: StrictBool = Field(default_factory=bool)
    time_zone: TimeZoneName = Field(default_factory=str)
