import json
from datetime import timedelta
from threading import Event

from sqlalchemy import func, select

from stillin.health.models import JobHeartbeatRecord
from stillin.jobs.registry import JOBS
from stillin.jobs.run_all import run_all_jobs
from stillin.jobs.scheduler import start_scheduler
from stillin.mail.mailer import MailDeliveryError
from test.support.notices import write_notice
from test.support.processes import create_environment, run_process, wait_until


def test_one_run_starts_a_game_and_mails_its_notices(create_game, season, runtime, clock, mailer):
    game = create_game("Ann", "Bob")
    clock.set_time(season.get_lock_time(1) - timedelta(hours=2))

    run_all_jobs(runtime)

    assert [each["Subject"] for each in mailer.list_messages_to(game.organiser.email)] == [
        "Office League: The game has started",
        "Office League: Make your pick for gameweek 1",
    ]


def test_hanging_feed_and_mail_server_delay_no_game(create_game, runtime, clock, feed, mailer):
    game = create_game("Ann", "Bob")
    write_notice(game, "Ann")
    documents = feed.fetch_documents()
    feed_entered, mailer_entered, released = Event(), Event(), Event()

    def fetch_documents():
        feed_entered.set()
        released.wait()
        return documents

    def send(_message):
        mailer_entered.set()
        released.wait()
        raise MailDeliveryError("timed out")

    feed.fetch_documents, mailer.send = fetch_documents, send
    clock.advance(timedelta(days=1))
    scheduler = start_scheduler(runtime)
    try:
        wait_until(lambda: feed_entered.is_set() and mailer_entered.is_set())
        clock.set_time(game.deadline)

        wait_until(lambda: "gameStarted" in game.list_notice_types("Bob"))
    finally:
        released.set()
        scheduler.shutdown()


def test_worker_process_runs_every_job_and_stops_on_sigterm(settings, runtime, tmp_path):
    def count_heartbeats():
        with runtime.begin() as context:
            return context.db.scalar(select(func.count()).select_from(JobHeartbeatRecord))

    log_path = tmp_path / "worker.log"
    with run_process(["stillin.worker"], create_environment(settings), log_path) as process:
        wait_until(lambda: count_heartbeats() == len(JOBS))

    events = [json.loads(line)["event"] for line in log_path.read_text().splitlines()]
    assert (process.returncode, events[-1]) == (0, "worker_stopped")
