"""The development server: `python -m dev.server [--reset]`."""

import argparse
import sys

import psycopg
from sqlalchemy import make_url

from dev.app import DatabaseNotEmptyError, create_dev_app
from dev.database import create_database_if_missing, drop_database
from dev.settings import DevSettings
from stillin.db.migrations import upgrade_database
from stillin.jobs.scheduler import start_scheduler
from stillin.realtime.server import create_socket_server
from stillin.web.request_context import get_runtime


def prepare_database(database_url: str, is_reset: bool) -> None:
    try:
        if is_reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)}: start it, or set DATABASE_URL to "
            f"a server where you can create databases ({cause})."
        )
    upgrade_database(database_url)


def run_server() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    dev_settings = DevSettings()
    prepare_database(dev_settings.get_database_url(), parser.parse_args().reset)
    try:
        app = create_dev_app(dev_settings)
    except DatabaseNotEmptyError:
        sys.exit(
            "The database holds another season: set DATABASE_URL to a new one, or add --reset."
        )
    socket_server = create_socket_server(app, "threading")
    if dev_settings.dev_now is None:
        start_scheduler(get_runtime(app))
    socket_server.run(
        app, host=dev_settings.api_host, port=dev_settings.port, allow_unsafe_werkzeug=True
    )


if __name__ == "__main__":
    run_server()
