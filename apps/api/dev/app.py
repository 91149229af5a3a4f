"""Builds the development app: the real server with a settable clock and a fake mailer."""

from datetime import UTC, datetime

from apiflask import APIFlask
from flask_cors import CORS
from sqlalchemy import select

from dev.demo.builder import DemoBuilder
from dev.demo.clock import OffsetClock
from dev.demo.feed import DemoFeed, choose_first_kickoff
from dev.demo.simulation import Simulation
from dev.demo.state import DemoState, load_demo_state
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.routes import create_dev_blueprint, create_reset_blueprint
from dev.settings import DevSettings
from stillin.app import create_app
from stillin.db.engine import create_database_engine
from stillin.feed.live_source import LiveFixtureSource
from stillin.seasons.models import SeasonRecord
from stillin.settings import Settings
from stillin.web.request_context import get_runtime

PREVIEW_ORIGIN = r"http://(localhost|127\.0\.0\.1):\d+$"


class DatabaseNotEmptyError(Exception):
    """The demo cannot be created, because the database already holds another season."""


def create_dev_app(dev_settings: DevSettings, *, is_resettable: bool = False) -> APIFlask:
    settings, mailer = dev_settings.create_server_settings(), FakeMailer()
    if dev_settings.is_demo:
        app = create_demo_app(settings, mailer, datetime.now(UTC))
    else:
        clock = FakeClock(dev_settings.dev_now) if dev_settings.dev_now else OffsetClock()
        app = create_app(settings, clock, mailer, LiveFixtureSource(settings))
        app.register_blueprint(create_dev_blueprint(clock, mailer, None))
        if is_resettable:
            app.register_blueprint(create_reset_blueprint(mailer))
    CORS(
        app,
        origins=[PREVIEW_ORIGIN],
        expose_headers=["X-Server-Time", "Retry-After", "Content-Disposition"],
        max_age=600,
    )
    return app


def create_demo_app(settings: Settings, mailer: FakeMailer, today: datetime) -> APIFlask:
    """Return an app on the stored demo, which is first created around `today` if there is none."""
    stored_state = _load_stored_state(settings)
    first_kickoff = stored_state.first_kickoff if stored_state else choose_first_kickoff(today)
    clock = OffsetClock(stored_state.clock_offset if stored_state else today - datetime.now(UTC))
    feed = DemoFeed(first_kickoff, clock)
    app = create_app(settings, clock, mailer, feed)
    simulation = Simulation(get_runtime(app), clock, feed, first_kickoff)
    app.register_blueprint(create_dev_blueprint(clock, mailer, simulation))
    if stored_state is None:
        print("Creating the demo games. This happens once per database.", flush=True)
        # Flask allows no set-up after a first request, so the builder's requests get their own app.
        builder_app = create_app(settings, clock, mailer, feed)
        DemoBuilder(builder_app, clock, feed).build_games()
        get_runtime(builder_app).engine.dispose()
        simulation.save_state()
    return app


def _load_stored_state(settings: Settings) -> DemoState | None:
    engine = create_database_engine(settings.database_url)
    state = load_demo_state(engine)
    with engine.connect() as connection:
        has_season = connection.scalar(select(SeasonRecord.id)) is not None
    engine.dispose()
    if state is None and has_season:
        raise DatabaseNotEmptyError
    return state
