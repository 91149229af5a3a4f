"""Multi-row writes as one statement with one JSON parameter, whatever the row count."""

from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, inspect, text
from sqlalchemy.orm import Session

from stillin.db.base import Base

# Every row of one call has the same keys, which are column names.
Rows = Sequence[Mapping[str, object]]

INSERT = "INSERT INTO {table} ({columns}) SELECT {columns} FROM {source}"
UPSERT = INSERT + " ON CONFLICT ({keys}) DO UPDATE SET {assignments}"
UPDATE = "UPDATE {table} SET {assignments} FROM {source} WHERE {key_match}"
DELETE = "DELETE FROM {table} USING {source} WHERE {key_match}"


def insert_rows(db: Session, model: type[Base], rows: Rows) -> None:
    _execute(db, INSERT, model, rows)


def upsert_rows(db: Session, model: type[Base], rows: Rows) -> None:
    _execute(db, UPSERT, model, rows)


def update_rows(db: Session, model: type[Base], rows: Rows) -> None:
    _execute(db, UPDATE, model, rows)


def delete_rows(db: Session, model: type[Base], rows: Rows) -> None:
    _execute(db, DELETE, model, rows)


def _execute(db: Session, template: str, model: type[Base], rows: Rows) -> None:
    if rows:
        statement = _build_statement(template, model, tuple(rows[0]))
        db.flush()
        db.connection().execute(statement, {"rows": to_json(rows).decode()})


@cache
def _build_statement(template: str, model: type[Base], columns: tuple[str, ...]) -> TextClause:
    table = model.__tablename__
    keys = [column.name for column in inspect(model).primary_key]
    # The alias matches the pseudo-table of ON CONFLICT, so that one SET list serves both forms.
    source = f"json_populate_recordset(NULL::{table}, CAST(:rows AS json)) AS excluded"
    return text(
        template.format(
            table=table,
            source=source,
            columns=", ".join(columns),
            keys=", ".join(keys),
            assignments=", ".join(
                f"{name} = excluded.{name}" for name in columns if name not in keys
            ),
            key_match=" AND ".join(f"{table}.{key} = excluded.{key}" for key in keys),
        )
    )
