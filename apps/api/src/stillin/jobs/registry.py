"""Every background job, and how often the scheduler runs it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from stillin.health.heartbeats import record_heartbeat
from stillin.jobs.advance_games import advance_games
from stillin.jobs.import_fixtures import import_fixtures_if_due
from stillin.jobs.prune import prune_expired_rows
from stillin.jobs.send_mail import send_mail
from stillin.jobs.send_reminders import send_reminders
from stillin.jobs.update_forecasts import update_forecasts
from stillin.runtime import Runtime


@dataclass(frozen=True)
class Job:
    name: str
    function: Callable[[Runtime], object]
    interval: timedelta
    # How many runs may overlap in one process.
    max_instance_count: int = 1

    def run(self, runtime: Runtime) -> None:
        self.function(runtime)
        with runtime.begin() as context:
            record_heartbeat(context, self.name)


IMPORT_JOB = Job("import_fixtures", import_fixtures_if_due, timedelta(seconds=10))
# In dependency order: each job can make work for those after it.
JOBS = (
    IMPORT_JOB,
    Job("advance_games", advance_games, timedelta(seconds=2)),
    Job("update_forecasts", update_forecasts, timedelta(seconds=30)),
    Job("send_reminders", send_reminders, timedelta(seconds=30)),
    # Overlapping runs send a backlog over several SMTP connections.
    Job("send_mail", send_mail, timedelta(seconds=5), max_instance_count=4),
    Job("prune", prune_expired_rows, timedelta(hours=1)),
)
