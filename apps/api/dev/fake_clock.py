from datetime import UTC, datetime, timedelta


class FakeClock:
    """A clock that stands still until it is set or advanced."""

    def __init__(self, now: datetime) -> None:
        self.set_time(now)

    def now(self) -> datetime:
        return self._now

    def set_time(self, now: datetime) -> None:
        self._now = now.astimezone(UTC)

    def advance(self, duration: timedelta) -> None:
        self._now += duration
