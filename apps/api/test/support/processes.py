"""Runs the production entry points as real processes."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx

TIMEOUT_SECONDS = 60


def create_environment(settings, **overrides):
    return {
        **os.environ,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": settings.public_url,
        "FEED_FIXTURES_URL": settings.feed_fixtures_url,
        "FEED_TEAMS_URL": settings.feed_teams_url,
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM": settings.mail_from,
        "WEB_CONCURRENCY": "1",
        **overrides,
    }


@contextmanager
def run_process(arguments, environment, log_path, **options):
    with log_path.open("w") as log_file:
        command = [sys.executable, "-m", *arguments]
        process = subprocess.Popen(command, env=environment, stderr=log_file, **options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


@contextmanager
def run_web_process(environment, log_path):
    """Yield the address of a gunicorn process on a free loopback port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["gunicorn", "--config", "python:stillin.gunicorn_config"]
        arguments += ["--bind", f"fd://{listener.fileno()}", "--graceful-timeout", "1"]
        with run_process(arguments, environment, log_path, pass_fds=[listener.fileno()]):
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            httpx.get(f"{url}/healthz", timeout=TIMEOUT_SECONDS, trust_env=False)
            yield url


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, "The condition was not met in time."
        time.sleep(0.02)
