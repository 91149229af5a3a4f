from datetime import datetime
from enum import StrEnum

from pydantic import Field

from stillin.web.schemas import ResponseSchema


class HealthStatus(StrEnum):
    OK = "ok"
    DEGRADED = "degraded"
    DOWN = "down"


class HealthCheck(ResponseSchema):
    is_ok: bool
    last_success_at: datetime | None


class HealthReport(ResponseSchema):
    status: HealthStatus
    database: HealthCheck
    job: HealthCheck
    feed: HealthCheck
    overdue_job_names: list[str] = Field(description="Jobs that have not completed recently.")
