from sqlalchemy import text


def dump_tables(runtime):
    """Return the text of every row of every table, in lower case, by table name."""
    with runtime.engine.connect() as connection:
        connection.execute(text("SET LOCAL bytea_output = 'escape'"))
        names = connection.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        ).all()
        return {
            name: "\n".join(connection.scalars(text(f"SELECT t::text FROM {name} t"))).lower()
            for name in names
        }


def list_tables_containing(runtime, value):
    return sorted(name for name, rows in dump_tables(runtime).items() if value.lower() in rows)


def count_rows(runtime, table_name):
    with runtime.engine.connect() as connection:
        return connection.scalar(text(f"SELECT count(*) FROM {table_name}"))
