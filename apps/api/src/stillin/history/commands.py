from pathlib import Path

import click
from apiflask import APIBlueprint

from stillin.history.parser import HistoryError, read_seasons
from stillin.history.results import save_history_results
from stillin.insights.cache import refresh_insights
from stillin.web.request_context import get_runtime

blueprint = APIBlueprint("history", __name__, enable_openapi=False, cli_group="history")


@blueprint.cli.command("import")
@click.argument("paths", nargs=-1, required=True, type=click.Path(exists=True, path_type=Path))
def import_history(paths: tuple[Path, ...]) -> None:
    """Import past seasons from history files or directories. One refused file stops all."""
    try:
        seasons = read_seasons(paths)
    except HistoryError as error:
        raise click.ClickException(f"Nothing was imported.\n{error}") from error
    results = [result for season in seasons for result in season.results]
    with get_runtime().begin() as context:
        changed_count = save_history_results(context.db, results)
        if changed_count:
            refresh_insights(context, include_current=True)
    click.echo(
        f"Seasons: {len(seasons)}. Results: {len(results)}. New or changed: {changed_count}."
    )
