"""The dependencies of one process (`Runtime`) and of one transaction (`Context`)."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy.orm import Session

from stillin.clock import Clock
from stillin.db.engine import create_database_engine
from stillin.feed.source import FixtureSource
from stillin.mail.mailer import Mailer
from stillin.seasons.calendars import CalendarCache
from stillin.settings import Settings


@dataclass(frozen=True)
class Context:
    db: Session
    clock: Clock
    settings: Settings
    calendars: CalendarCache


class Runtime:
    def __init__(
        self, settings: Settings, clock: Clock, mailer: Mailer, fixture_source: FixtureSource
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.mailer = mailer
        self.fixture_source = fixture_source
        self.engine = create_database_engine(settings.database_url)
        self.calendars = CalendarCache()

    def create_context(self) -> Context:
        """Return a context whose session the caller must commit and close."""
        db = Session(self.engine, expire_on_commit=False)
        return Context(db, self.clock, self.settings, self.calendars)

    @contextmanager
    def begin(self) -> Iterator[Context]:
        """Run one transaction: commit on success, roll back on an exception."""
        context = self.create_context()
        with context.db, context.db.begin():
            yield context
