"""The operator's commands: `flask --app stillin.cli --help`."""

from stillin.production import create_production_app

app = create_production_app()
