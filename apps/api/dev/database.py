"""Creates and drops databases on the PostgreSQL server that an address names."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import Engine, delete, make_url
from sqlalchemy.exc import ArgumentError

from stillin.db.all_models import metadata
from stillin.db.base import generate_id
from stillin.db.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/stillin_dev"


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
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


@contextmanager
def copy_database(database_url: str) -> Iterator[str]:
    """Yield the address of a copy of a database that has no open connection, then drop it."""
    name = f"stillin_temporary_{generate_id()}"
    names = map(sql.Identifier, [name, make_url(database_url).database or ""])
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(*names))
    copy_url = _replace_database_name(database_url, name)
    try:
        yield copy_url
    finally:
        drop_database(copy_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(delete(table))


@contextmanager
def exit_on_database_error(database_url: str) -> Iterator[None]:
    """Exit with one line of advice if `database_url` is malformed or PostgreSQL refuses."""
    try:
        printable_url = make_url(database_url).render_as_string(hide_password=True)
    except (ArgumentError, ValueError):
        sys.exit("DATABASE_URL must have the form postgresql://user:password@host:port/database.")
    try:
        yield
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at {printable_url}: start it, or set DATABASE_URL to a server "
            f"where you can create databases ({str(error).splitlines()[0]})."
        )


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[tuple[object, ...]]:
    maintenance_url = _replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
