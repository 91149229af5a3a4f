"""Exits with one line of advice unless the server at `DATABASE_URL` accepts a connection."""

import os

from dev.database import DEFAULT_DATABASE_URL, connect_to_server, exit_on_database_error

if __name__ == "__main__":
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    with exit_on_database_error(database_url):
        connect_to_server(database_url).close()
