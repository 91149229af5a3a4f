"""Measures the forecast and Suggest: `python -m stillin.forecast.backtest HISTORY_DIRECTORY`."""

from collections.abc import Sequence
from pathlib import Path
from statistics import fmean

import click

from stillin.forecast.accuracy import score_base_rates, score_model, tune_parameters
from stillin.forecast.model import DEFAULT_PARAMETERS, Parameters
from stillin.forecast.survival import measure_survival
from stillin.history.parser import HistoryError, HistorySeason, read_seasons
from stillin.seasons.league import format_season


@click.command()
@click.argument("history_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option(
    "--first-test-year",
    default=2023,
    show_default=True,
    help="Start year of the first season that is held out from tuning.",
)
@click.option("--tune", is_flag=True, help="Choose the parameters again, on the earlier seasons.")
def run_backtest(history_directory: Path, first_test_year: int, tune: bool) -> None:
    """Score the forecast and Suggest on the history files in HISTORY_DIRECTORY."""
    try:
        seasons = [season for season in read_seasons([history_directory]) if season.results]
    except HistoryError as error:
        raise click.ClickException(str(error)) from error
    training_seasons = [season for season in seasons if season.start_year < first_test_year]
    test_seasons = [season for season in seasons if season.start_year >= first_test_year]
    min_training_count = 2 if tune else 1
    if len(training_seasons) < min_training_count or not test_seasons:
        raise click.ClickException(
            f"history_directory needs at least {min_training_count} season(s) before "
            f"first_test_year={first_test_year} and 1 from it on; "
            f"found {len(training_seasons)} and {len(test_seasons)}"
        )

    parameters = DEFAULT_PARAMETERS
    if tune:
        parameters, training_score = tune_parameters(training_seasons)
        click.echo(f"Score on {_format_span(training_seasons[1:])}: {training_score:.4f}")
    click.echo(parameters)
    _print_accuracy(seasons, test_seasons, parameters)
    _print_survival(seasons, test_seasons, parameters)


def _print_accuracy(
    seasons: Sequence[HistorySeason], test_seasons: Sequence[HistorySeason], parameters: Parameters
) -> None:
    click.echo(f"\n{'Ranked probability score':<26}{'matches':>8}{'model':>9}{'base rates':>12}")
    for group in [*([season] for season in test_seasons), test_seasons]:
        model = [score for season in group for score in score_model(seasons, season, parameters)]
        base = [score for season in group for score in score_base_rates(seasons, season)]
        click.echo(
            f"{_format_span(group):<26}{len(model):>8}{fmean(model):>9.4f}{fmean(base):>12.4f}"
        )


def _print_survival(
    seasons: Sequence[HistorySeason], test_seasons: Sequence[HistorySeason], parameters: Parameters
) -> None:
    click.echo(f"\n{'Mean rounds survived':<26}{'starts':>8}{'Suggest':>9}{'random':>12}")
    figures = {each.start_year: measure_survival(seasons, each, parameters) for each in seasons}
    for group in [*([season] for season in seasons), test_seasons, seasons]:
        suggested = [count for each in group for count in figures[each.start_year].suggested]
        random = [count for each in group for count in figures[each.start_year].random]
        click.echo(
            f"{_format_span(group):<26}{len(suggested):>8}"
            f"{fmean(suggested):>9.2f}{fmean(random):>12.2f}"
        )


def _format_span(seasons: Sequence[HistorySeason]) -> str:
    years = sorted({seasons[0].start_year, seasons[-1].start_year})
    return " to ".join(map(format_season, years))


if __name__ == "__main__":
    run_backtest()
