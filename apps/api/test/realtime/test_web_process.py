import json
from concurrent.futures import ThreadPoolExecutor

import httpx
from sqlalchemy import text

from test.support.processes import TIMEOUT_SECONDS, wait_until

COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def send_get(url):
    return httpx.get(url, timeout=TIMEOUT_SECONDS, trust_env=False)


def test_polling_transport_is_refused(server_urls):
    assert send_get(f"{server_urls[0]}/socket.io/?EIO=4&transport=polling").status_code == 400


def test_blocked_query_delays_no_other_request(server_urls, runtime):
    def is_query_blocked():
        with runtime.begin() as context:
            return context.db.scalar(COUNT_BLOCKED_QUERIES) > 0

    with ThreadPoolExecutor() as executor, runtime.begin() as context:
        context.db.execute(text("LOCK TABLE job_heartbeats"))
        executor.submit(send_get, f"{server_urls[0]}/healthz")
        wait_until(is_query_blocked)

        assert send_get(f"{server_urls[0]}/api/v1/me").status_code == 401


def test_log_is_json_and_names_routes_instead_of_paths(server_urls, log_directory):
    send_get(f"{server_urls[1]}/api/v1/invites/K7M2QP")

    log = (log_directory / "second.log").read_text()
    last_event = [json.loads(line) for line in log.splitlines()][-1]
    assert last_event["route"].startswith("/api/v1/invites/<")
    assert last_event["status"] == 401
    assert "K7M2QP" not in log
