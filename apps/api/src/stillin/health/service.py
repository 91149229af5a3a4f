"""Reports whether the database, the worker's jobs and the feed are current."""

from datetime import timedelta

from sqlalchemy import select

from stillin.errors import DATABASE_UNAVAILABLE_ERRORS
from stillin.feed.state import get_feed_status
from stillin.health.models import JobHeartbeatRecord
from stillin.health.schemas import HealthCheck, HealthReport, HealthStatus
from stillin.jobs.registry import JOBS
from stillin.runtime import Context, Runtime

# How long after its scheduled time a job counts as overdue.
GRACE_PERIOD = timedelta(minutes=3)

UNKNOWN = HealthCheck(is_ok=False, last_success_at=None)
DATABASE_DOWN = HealthReport(
    status=HealthStatus.DOWN, database=UNKNOWN, job=UNKNOWN, feed=UNKNOWN, overdue_job_names=[]
)


def check_health(runtime: Runtime) -> HealthReport:
    try:
        with runtime.begin() as context:
            return _create_report(context)
    except DATABASE_UNAVAILABLE_ERRORS:
        return DATABASE_DOWN


def _create_report(context: Context) -> HealthReport:
    now = context.clock.now()
    heartbeats = context.db.scalars(select(JobHeartbeatRecord))
    completed_at = {heartbeat.job_name: heartbeat.completed_at for heartbeat in heartbeats}
    overdue_job_names = [
        job.name
        for job in JOBS
        if job.name not in completed_at
        or now > completed_at[job.name] + job.interval + GRACE_PERIOD
    ]
    job = HealthCheck(
        is_ok=not overdue_job_names, last_success_at=max(completed_at.values(), default=None)
    )
    feed_status = get_feed_status(context.db)
    feed = HealthCheck(
        is_ok=not feed_status.is_stale(now), last_success_at=feed_status.last_success_at
    )
    return HealthReport(
        status=HealthStatus.OK if job.is_ok and feed.is_ok else HealthStatus.DEGRADED,
        database=HealthCheck(is_ok=True, last_success_at=now),
        job=job,
        feed=feed,
        overdue_job_names=overdue_job_names,
    )
