from apiflask import APIBlueprint

from stillin.auth.guard import public
from stillin.health.schemas import HealthReport, HealthStatus
from stillin.health.service import check_health
from stillin.web.request_context import get_runtime

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/healthz")
@public
@blueprint.output(HealthReport)
def get_health() -> tuple[HealthReport, int, dict[str, str]]:
    """Reply 503 only without a database: a stale job or feed is no reason to stop routing here."""
    report = check_health(get_runtime())
    status_code = 503 if report.status is HealthStatus.DOWN else 200
    return report, status_code, {"Cache-Control": "no-store"}
