"""Chooses the production adapters, for the web, worker and command-line entry points."""

import gc

from apiflask import APIFlask

from stillin.app import create_app
from stillin.clock import SystemClock
from stillin.feed.live_source import LiveFixtureSource
from stillin.logs import configure_logging
from stillin.mail.smtp_mailer import SmtpMailer
from stillin.settings import load_settings


def create_production_app() -> APIFlask:
    # Full collections then skip the imported modules, which are most of the heap and never freed.
    gc.freeze()
    configure_logging()
    settings = load_settings()
    return create_app(settings, SystemClock(), SmtpMailer(settings), LiveFixtureSource(settings))
