from datetime import UTC, datetime

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from stillin.jobs.registry import JOBS
from stillin.runtime import Runtime


def start_scheduler(runtime: Runtime) -> BackgroundScheduler:
    """Run every job now and then at its interval, until the result's `shutdown` is called."""
    # With a thread for every possible run, a job that hangs delays no other.
    executor = ThreadPoolExecutor(sum(job.max_instance_count for job in JOBS))
    scheduler = BackgroundScheduler(executors={"default": executor}, timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            job.run,
            "interval",
            args=[runtime],
            name=job.name,
            seconds=job.interval.total_seconds(),
            # APScheduler keeps real time, whichever clock the jobs read.
            next_run_time=datetime.now(UTC),
            max_instances=job.max_instance_count,
            coalesce=True,
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler
