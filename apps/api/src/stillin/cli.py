"""The operator's commands: `flask --app stillin.cli --help`."""

from stillin.db.migrations import upgrade_database
from stillin.production import create_production_app
from stillin.web.request_context import get_runtime

app = create_production_app()


@app.cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending migrations, in one transaction."""
    upgrade_database(get_runtime().settings.database_url)
