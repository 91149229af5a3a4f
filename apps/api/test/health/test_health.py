import socket
from datetime import timedelta

from stillin.app import create_app
from stillin.feed.source import FeedError
from stillin.feed.state import STALE_AFTER
from stillin.jobs.run_all import run_all_jobs


def get_summary(app):
    response = app.test_client().get("/healthz")
    checks = [name for name in ("database", "job", "feed") if response.json[name]["isOk"]]
    return response.status_code, response.json["status"], checks


def test_server_without_a_worker_is_degraded(app):
    assert get_summary(app) == (200, "degraded", ["database"])


def test_server_is_ok_after_the_jobs_run(app, runtime):
    run_all_jobs(runtime)

    assert get_summary(app) == (200, "ok", ["database", "job", "feed"])


def test_stopped_worker_is_reported(app, runtime, clock):
    run_all_jobs(runtime)
    clock.advance(timedelta(minutes=5))

    assert get_summary(app) == (200, "degraded", ["database", "feed"])
    assert "advance_games" in app.test_client().get("/healthz").json["overdueJobNames"]


def test_failing_feed_is_reported(app, runtime, clock, feed):
    def fail():
        raise FeedError("unreachable")

    run_all_jobs(runtime)
    feed.fetch_documents = fail
    clock.advance(STALE_AFTER + timedelta(seconds=1))
    run_all_jobs(runtime)

    assert get_summary(app) == (200, "degraded", ["database", "job"])


def test_unreachable_database_gives_503(settings, clock, mailer, feed):
    with socket.socket() as unlistened:
        unlistened.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{unlistened.getsockname()[1]}/stillin"
        app = create_app(
            settings.model_copy(update={"database_url": database_url}), clock, mailer, feed
        )

        assert get_summary(app) == (503, "down", [])
