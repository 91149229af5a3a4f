from stillin.db.bulk import upsert_rows
from stillin.health.models import JobHeartbeatRecord
from stillin.runtime import Context


def record_heartbeat(context: Context, job_name: str) -> None:
    row = {"job_name": job_name, "completed_at": context.clock.now()}
    upsert_rows(context.db, JobHeartbeatRecord, [row])
