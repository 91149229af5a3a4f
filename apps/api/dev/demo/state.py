"""Keeps the demo's calendar and clock across restarts, in a schema that migrations ignore."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Engine, text

CREATE_TABLE = text(
    "CREATE SCHEMA IF NOT EXISTS dev;"
    "CREATE TABLE IF NOT EXISTS dev.demo (first_kickoff timestamptz, clock_offset interval)"
)


@dataclass(frozen=True)
class DemoState:
    first_kickoff: datetime
    clock_offset: timedelta


def load_demo_state(engine: Engine) -> DemoState | None:
    with engine.begin() as connection:
        connection.execute(CREATE_TABLE)
        row = connection.execute(text("SELECT first_kickoff, clock_offset FROM dev.demo")).first()
    return DemoState(row.first_kickoff, row.clock_offset) if row else None


def save_demo_state(engine: Engine, state: DemoState) -> None:
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM dev.demo"))
        connection.execute(
            text("INSERT INTO dev.demo VALUES (:first_kickoff, :clock_offset)"), vars(state)
        )
