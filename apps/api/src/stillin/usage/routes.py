import click
from apiflask import APIBlueprint

from stillin.auth.guard import get_user_id
from stillin.usage.schemas import UsageEventBatch
from stillin.usage.service import RETENTION_DAYS, store_usage_events, summarise_usage
from stillin.users.service import lock_user
from stillin.web.request_context import get_context

blueprint = APIBlueprint("usage", __name__, cli_group="usage")


@blueprint.post("/usage/events")
@blueprint.input(UsageEventBatch, arg_name="body")
@blueprint.output({}, status_code=204)
def create_usage_events(body: UsageEventBatch) -> str:
    """Record screen and action names.

    Events are discarded while `shareUsage` is off, and beyond the user's daily limit.
    """
    context = get_context()
    store_usage_events(context, lock_user(context, get_user_id()), body.events)
    return ""


@blueprint.cli.command("summary")
@click.option(
    "--days", "day_count", type=click.IntRange(1, RETENTION_DAYS), default=30, show_default=True
)
def print_usage_summary(day_count: int) -> None:
    """Print the number of events and of users for each screen and action."""
    click.echo(f"{'events':>8}  {'users':>8}  {'kind':<6}  name")
    for total in summarise_usage(get_context(), day_count):
        click.echo(f"{total.event_count:>8}  {total.user_count:>8}  {total.kind:<6}  {total.name}")
