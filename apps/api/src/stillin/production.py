"""Chooses the production adapters, for the web, worker and command-line entry points."""

from apiflask import APIFlask

from stillin.app import create_app
from stillin.clock import SystemClock
from stillin.feed.live_source import LiveFixtureSource
from stillin.logs import configure_logging
from stillin.mail.smtp_mailer import SmtpMailer
from stillin.settings import load_settings


def create_production_app() -> APIFlask:
    configure_logging()
    settings = load_settings()
    return create_app(settings, SystemClock(), SmtpMailer(settings), LiveFixtureSource(settings))
