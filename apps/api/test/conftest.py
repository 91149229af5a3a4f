import gc
import os
import sys
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
import structlog
from psycopg import sql
from sqlalchemy import event, make_url

from dev.database import (
    DEFAULT_DATABASE_URL,
    connect_to_server,
    create_temporary_database,
    delete_all_rows,
)
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.feed_builder import FeedBuilder
from stillin.app import create_app
from stillin.db.engine import create_database_engine
from stillin.jobs.advance_games import advance_games
from stillin.jobs.import_fixtures import import_fixtures
from stillin.runtime import Runtime
from stillin.settings import Settings
from test.support.api_user import ApiUser
from test.support.game_driver import GameDriver
from test.support.season_driver import SeasonDriver

# A Monday. Gameweek 1 locks on the Saturday after it, at 11:30 UTC.
START_TIME = datetime(2026, 8, 10, 9, 0, tzinfo=UTC)
FIRST_KICKOFF = datetime(2026, 8, 15, 12, 30, tzinfo=UTC)


def pytest_configure():
    # The default formatter takes seconds to print the local variables of one traceback.
    renderer = structlog.dev.ConsoleRenderer.get_active()
    renderer.exception_formatter = structlog.dev.plain_traceback


def pytest_collection_finish():
    """Spare the garbage collector from scanning every imported module again and again."""
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)) as url:
        # No test crashes PostgreSQL, so a commit need not wait for the disk.
        statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        with connect_to_server(url) as connection:
            connection.execute(statement.format(sql.Identifier(make_url(url).database)))
        yield url


@pytest.fixture(autouse=True)
def advance_failures():
    """The errors that the engine logged and skipped. Any that remain fail the test."""
    errors = []
    with patch("stillin.games.progress.logger") as logger:
        logger.exception.side_effect = lambda *args, **kwargs: errors.append(sys.exception())
        yield errors
    if errors:
        raise errors[0]


@pytest.fixture
def settings(database_url):
    return create_settings(database_url)


def create_settings(database_url):
    return Settings(
        secret_key="test-secret-key-of-at-least-32-characters",
        database_url=database_url,
        public_url="https://stillin.example",
        feed_fixtures_url="unused",
        feed_teams_url="unused",
        smtp_host="127.0.0.1",
        mail_from="Still In <games@stillin.example>",
    )


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def feed():
    """Six teams: three fixtures in each of ten gameweeks, on Saturday at 12:30, 15:00, 17:30."""
    return FeedBuilder(FIRST_KICKOFF, team_count=6)


@pytest.fixture(scope="session")
def engine(database_url):
    """One engine for every test's app, so that connections and compiled SQL are reused."""
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def statements(engine):
    """The SQL statements that the test has executed."""
    executed = []

    def record_statement(_connection, _cursor, statement, *_):
        executed.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield executed
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def runtime(settings, clock, mailer, feed, engine):
    delete_all_rows(engine)
    with patch("stillin.runtime.create_database_engine", return_value=engine):
        return Runtime(settings, clock, mailer, feed)


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Built once, as compiling the routes takes longer than most tests."""
    app = create_app(
        create_settings(database_url), FakeClock(START_TIME), FakeMailer(), FeedBuilder(START_TIME)
    )
    app.testing = True
    return app


@pytest.fixture
def app(shared_app, runtime):
    """The shared app, on this test's `runtime`. To add a hook, use `create_sibling_app`."""
    with patch.dict(shared_app.extensions, stillin=runtime):
        yield shared_app


@pytest.fixture
def create_user(app):
    """Return a function that creates a signed-in user with the given display name."""
    return lambda display_name: ApiUser(app, display_name)


@pytest.fixture
def run_job(runtime):
    """Return a function that imports the feed and then advances every due game."""

    def run():
        import_fixtures(runtime)
        advance_games(runtime)

    return run


@pytest.fixture
def season(feed, clock, run_job):
    """The imported `feed`, with methods that play it."""
    run_job()
    return SeasonDriver(feed, clock, run_job)


@pytest.fixture
def create_game(season, create_user):
    """Return a function that creates an open game. The first of the names organises it."""

    def create(*display_names, **game_input):
        return GameDriver([create_user(name) for name in display_names], season, game_input)

    return create
