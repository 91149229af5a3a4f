from dataclasses import replace

from stillin.jobs.import_fixtures import import_fixtures
from stillin.jobs.registry import IMPORT_JOB, JOBS
from stillin.runtime import Runtime


def run_all_jobs(runtime: Runtime) -> None:
    """Import the feed whether or not a poll is due, then run every other job once."""
    for job in JOBS:
        (replace(job, function=import_fixtures) if job is IMPORT_JOB else job).run(runtime)
