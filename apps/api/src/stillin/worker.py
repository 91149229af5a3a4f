"""The worker process: `python -m stillin.worker`. Any number may run at once."""

import signal
from threading import Event

import structlog

from stillin.jobs.scheduler import start_scheduler
from stillin.production import create_production_app
from stillin.web.request_context import get_runtime

logger = structlog.get_logger()


def run_worker() -> None:
    """Run the jobs until a stop signal, then let those in progress finish."""
    runtime = get_runtime(create_production_app())
    stop_requested = Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda _number, _frame: stop_requested.set())
    scheduler = start_scheduler(runtime)
    logger.info("worker_started")
    stop_requested.wait()
    scheduler.shutdown()
    logger.info("worker_stopped")


if __name__ == "__main__":
    run_worker()
