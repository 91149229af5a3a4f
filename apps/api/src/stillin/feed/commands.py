"""The operator's `flask feed` commands."""

import re
from collections.abc import Callable

import click
from apiflask import APIBlueprint

from stillin.feed.corrections import (
    CorrectionError,
    FixtureQuery,
    clear_correction,
    correct_result,
    postpone_fixture,
)
from stillin.feed.report import describe_feed, describe_fixtures
from stillin.jobs.import_fixtures import import_fixtures
from stillin.runtime import Context
from stillin.seasons.models import FixtureRecord
from stillin.web.request_context import get_runtime

SCORE_PATTERN = re.compile(r"\s*([0-9]{1,2})\s*[-–:]\s*([0-9]{1,2})\s*")

blueprint = APIBlueprint("feed", __name__, enable_openapi=False, cli_group="feed")
blueprint.cli.help = "Import, inspect and correct fixtures."

gameweek_option = click.option(
    "--gameweek", type=int, help="The fixture's gameweek, if HOME hosts AWAY twice."
)


@blueprint.cli.command("import")
def run_import() -> None:
    """Import the feed now."""
    result = import_fixtures(get_runtime())
    if result.error:
        raise click.ClickException(result.error)
    click.echo("Imported changes." if result.is_changed else "No changes.")


@blueprint.cli.command("status")
def print_status() -> None:
    """Show the last import, and the overdue, undated and corrected fixtures."""
    with get_runtime().begin() as context:
        click.echo("\n".join(describe_feed(context.db, context.clock.now())))


@blueprint.cli.command("correct")
@click.argument("home")
@click.argument("away")
@click.argument("score")
@gameweek_option
def run_correct(home: str, away: str, score: str, gameweek: int | None) -> None:
    """Set the result of HOME v AWAY to SCORE, such as 2-1."""
    goals = SCORE_PATTERN.fullmatch(score)
    if goals is None:
        raise click.BadParameter("expected home and away goals, such as 2-1.", param_hint="SCORE")
    query = FixtureQuery(home, away, gameweek)
    _run_correction(lambda context: correct_result(context, query, int(goals[1]), int(goals[2])))


@blueprint.cli.command("postpone")
@click.argument("home")
@click.argument("away")
@gameweek_option
def run_postpone(home: str, away: str, gameweek: int | None) -> None:
    """Postpone HOME v AWAY for its current gameweek."""
    _run_correction(lambda context: postpone_fixture(context, FixtureQuery(home, away, gameweek)))


@blueprint.cli.command("clear")
@click.argument("home")
@click.argument("away")
@gameweek_option
def run_clear(home: str, away: str, gameweek: int | None) -> None:
    """Remove the correction of HOME v AWAY and follow the feed again."""
    _run_correction(lambda context: clear_correction(context, FixtureQuery(home, away, gameweek)))


def _run_correction(apply_correction: Callable[[Context], int]) -> None:
    try:
        with get_runtime().begin() as context:
            fixture_id = apply_correction(context)
            (description,) = describe_fixtures(context.db, FixtureRecord.id == fixture_id)
    except CorrectionError as error:
        raise click.ClickException(str(error)) from error
    click.echo(description)
