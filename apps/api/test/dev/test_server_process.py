import os
import socket
import subprocess
from pathlib import Path

import httpx

from test.support.processes import TIMEOUT_SECONDS

COMMAND = [Path(__file__).parents[4] / "scripts/run-python", "-m", "dev.server", "--temporary"]


def test_reads_a_feed_relative_to_the_calling_directory_and_stops_on_sigterm(
    database_url, feed, tmp_path
):
    documents = feed.fetch_documents()
    (tmp_path / "teams.json").write_bytes(documents.teams_json)
    (tmp_path / "fixtures.json").write_bytes(documents.fixtures_json)
    environment = {
        **os.environ,
        "INIT_CWD": str(tmp_path),
        "DATABASE_URL": database_url,
        "PORT": "0",
        "DEV_NOW": "2026-08-10T09:00:00Z",
        "FEED_TEAMS_URL": "teams.json",
        "FEED_FIXTURES_URL": "fixtures.json",
    }

    with subprocess.Popen(COMMAND, env=environment, stdout=subprocess.PIPE, text=True) as process:
        try:
            url = process.stdout.readline().split()[-1]
            with httpx.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                client.post("/dev/job")
                health = client.get("/healthz").json()
        finally:
            process.terminate()

    assert health["feed"] == {"isOk": True, "lastSuccessAt": "2026-08-10T09:00:00Z"}
    assert process.returncode == 0


def test_an_unreachable_database_gets_one_line_without_its_password():
    # A socket that is bound but not listening refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://user:hunter2@127.0.0.1:{reserved_socket.getsockname()[1]}/db"
        environment = {**os.environ, "DATABASE_URL": database_url, "PORT": "0"}
        result = subprocess.run(COMMAND, env=environment, capture_output=True, text=True)

    [message] = result.stderr.splitlines()
    assert "start it, or set DATABASE_URL" in message
    assert "hunter2" not in message
    assert result.returncode == 1
