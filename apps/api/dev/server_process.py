"""Prepares the database, and serves the development app until SIGINT or SIGTERM."""

import logging
import signal
import socket
import sys
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack

import gevent
import structlog
from gevent.pywsgi import WSGIServer

from dev.app import DatabaseNotEmptyError, create_dev_app
from dev.database import (
    create_database_if_missing,
    create_temporary_database,
    drop_database,
    exit_on_database_error,
)
from dev.settings import DevSettings, load_dev_settings
from stillin.db.migrations import upgrade_database
from stillin.jobs.scheduler import start_scheduler
from stillin.realtime.server import create_socket_server
from stillin.web.request_context import get_runtime


def run_server() -> None:
    arguments, dev_settings = _parse_arguments(), load_dev_settings()
    # SystemExit unwinds the stack below, also during start-up.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(stop_signal, sys.exit, 0)
    _set_log_level(logging.INFO if arguments.verbose else logging.WARNING)
    # It warns of every run that overlaps the previous one.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)

    with ExitStack() as cleanup:
        # Binding first keeps --reset from dropping the database of a server that is running.
        listener = cleanup.enter_context(_create_listener(dev_settings))
        dev_settings.port = listener.getsockname()[1]
        dev_settings.database_url = _prepare_database(dev_settings, arguments, cleanup)
        try:
            app = create_dev_app(dev_settings, is_resettable=arguments.temporary)
        except DatabaseNotEmptyError:
            sys.exit(
                "The database holds another season: set DATABASE_URL to a new one, or add --reset."
            )
        create_socket_server(app, "gevent")
        if dev_settings.dev_now is None:
            cleanup.callback(start_scheduler(get_runtime(app)).shutdown, wait=False)
        # Dropping a temporary database ends the sockets' connection, which logs a warning.
        cleanup.callback(_set_log_level, logging.ERROR)
        print(f"The API is ready at http://{dev_settings.api_host}:{dev_settings.port}", flush=True)
        WSGIServer(listener, app, log=None).serve_forever()


def _parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="npm run dev:api --")
    parser.add_argument("--verbose", action="store_true", help="log every request and job")
    database = parser.add_mutually_exclusive_group()
    database.add_argument("--reset", action="store_true", help="drop the database first")
    database.add_argument(
        "--temporary", action="store_true", help="use a new database, and drop it at exit"
    )
    return parser.parse_args()


def _set_log_level(level: int) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(level))


def _create_listener(dev_settings: DevSettings) -> socket.socket:
    host, port = dev_settings.api_host, dev_settings.port
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: stop what uses it, or set PORT ({error}).")
    # gevent writes a response's headers and body separately, and Nagle's algorithm delays the body.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def _prepare_database(dev_settings: DevSettings, arguments: Namespace, cleanup: ExitStack) -> str:
    """Return the address of a migrated database."""
    database_url = dev_settings.get_database_url()
    with exit_on_database_error(database_url):
        if arguments.temporary:
            return cleanup.enter_context(create_temporary_database(database_url))
        if arguments.reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    upgrade_database(database_url)
    return database_url
