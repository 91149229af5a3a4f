"""SQL expressions that make a frequent statement cheaper."""

from enum import StrEnum

from sqlalchemy import ColumnElement, literal_column


def inline_enum(value: StrEnum) -> ColumnElement[str]:
    """Write `value` into the SQL text.

    With a bound parameter in its place, a prepared statement cannot use a partial index, and
    PostgreSQL then plans it again on every execution.
    """
    return literal_column(f"'{value}'")
