"""The operator's commands on the development database: `npm run dev:cli -- --help`."""

from dev.app import create_dev_app
from dev.database import create_database_if_missing, exit_on_database_error
from dev.settings import load_dev_settings
from stillin.db.migrations import upgrade_database

dev_settings = load_dev_settings()
database_url = dev_settings.get_database_url()
with exit_on_database_error(database_url):
    create_database_if_missing(database_url)
upgrade_database(database_url)

app = create_dev_app(dev_settings)
