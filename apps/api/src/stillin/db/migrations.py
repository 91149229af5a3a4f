from pathlib import Path

from alembic import command
from alembic.config import Config

PROJECT_DIRECTORY = Path(__file__).parents[3]


def create_alembic_config(database_url: str) -> Config:
    return Config(PROJECT_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
