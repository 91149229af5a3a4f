from sqlalchemy import text

from stillin.db.all_models import metadata
from stillin.seasons.calendars import CalendarCache


class DatabaseSnapshot:
    """Every row and sequence value, and the time, so that a test can replay from one state."""

    def __init__(self, runtime):
        self.runtime = runtime
        self.time = runtime.clock.now()
        with runtime.engine.connect() as connection:
            self.rows_by_table = {
                table.name: connection.scalar(text(f"SELECT json_agg(t)::text FROM {table.name} t"))
                for table in metadata.sorted_tables
            }
            self.sequence_values = connection.execute(
                text("SELECT sequencename, coalesce(last_value, 1) FROM pg_sequences")
            ).all()

    def restore(self):
        self.runtime.clock.set_time(self.time)
        self.runtime.calendars = CalendarCache()
        with self.runtime.engine.begin() as connection:
            for name in reversed(self.rows_by_table):
                connection.execute(text(f"DELETE FROM {name}"))
            for name, rows in self.rows_by_table.items():
                source = f"json_populate_recordset(NULL::{name}, CAST(:rows AS json))"
                connection.execute(
                    text(f"INSERT INTO {name} SELECT * FROM {source}"), {"rows": rows}
                )
            for name, value in self.sequence_values:
                connection.execute(text(f"SELECT setval('{name}', {value})"))
