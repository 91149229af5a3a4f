from datetime import UTC, datetime, timedelta


class OffsetClock:
    """A clock that runs at the real rate, `offset` ahead of the real time."""

    def __init__(self, offset: timedelta = timedelta()) -> None:
        self.offset = offset

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, now: datetime) -> None:
        self.offset = now - datetime.now(UTC)
