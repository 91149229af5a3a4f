"""Creates and drops databases on the PostgreSQL server that an address names."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from stillin.db.base import generate_id
from stillin.db.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/stillin_dev"


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the address of a new, migrated database beside `database_url`, then drop it."""
    name = f"stillin_temporary_{generate_id()}"
    temporary_url = _replace_database_name(database_url, name)
    create_database_if_missing(temporary_url)
    try:
        upgrade_database(temporary_url)
        yield temporary_url
    finally:
        drop_database(temporary_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection[tuple[object, ...]]:
    maintenance_url = _replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
