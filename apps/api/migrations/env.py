"""Alembic's entry point. The address is DATABASE_URL unless the caller passes `database_url`."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from stillin.db.all_models import metadata
from stillin.db.engine import create_database_engine
from stillin.db.json_type import TypedJson


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    if kind == "type" and isinstance(item, TypedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection, target_metadata=metadata, render_item=render_item)
    context.run_migrations()
engine.dispose()
