from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from email import message_from_bytes, policy

import pytest

from dev.fake_mailer import FakeMailer, get_plain_text
from stillin.jobs.send_mail import MAX_CONSECUTIVE_FAILURE_COUNT, send_mail
from stillin.jobs.send_reminders import send_reminders
from stillin.mail.mailer import MailDeliveryError, MailRejectedError
from stillin.notifications.mail_queue import FIRST_RETRY_DELAY, LEASE_DURATION, lease_due_mail
from stillin.rules.events import NoticeType
from test.support.notices import write_notice
from test.support.season_driver import A


class FaultyMailer(FakeMailer):
    """Raises the error that `errors` holds for the recipient, and runs `on_send` first."""

    def __init__(self):
        super().__init__()
        self.errors = {}
        self.attempt_count = 0
        self.on_send = lambda: None

    def send(self, message):
        self.attempt_count += 1
        self.on_send()
        if message["To"] in self.errors:
            raise self.errors[message["To"]]
        super().send(message)


@pytest.fixture
def mailer():
    return FaultyMailer()


@pytest.fixture
def reminded_game(game, season, runtime, mailer):
    """A game whose 2-hour reminders are written and not yet mailed."""
    season.advance_to(season.get_lock_time(1) - timedelta(hours=2))
    send_mail(runtime)
    mailer.messages.clear()
    send_reminders(runtime)
    return game


def list_recipients(mailer, game):
    names = {user.email: name for name, user in game.users.items()}
    return [names[message["To"]] for message in mailer.messages]


def test_notification_is_mailed_once_as_text_and_html(reminded_game, runtime, mailer):
    send_mail(runtime)
    send_mail(runtime)

    [message] = mailer.list_messages_to(reminded_game.users["Ann"].email)
    assert message["Subject"] == "Office League: Make your pick for gameweek 1"
    for body in (get_plain_text(message), message.get_body(("html",)).get_content()):
        assert "Picks lock at 12:30 on Sat 15 Aug." in body
        assert f"https://stillin.example/games/{reminded_game.id}" in body
        assert "https://stillin.example/unsubscribe/" in body


@pytest.mark.parametrize("switch", ["notifyByEmail", "notifyLockReminder"])
def test_switch_drops_the_mail(reminded_game, runtime, mailer, switch):
    reminded_game.users["Ann"].request_json("PATCH", "/me", {switch: False})

    send_mail(runtime)

    assert list_recipients(mailer, reminded_game) == ["Bob"]


def test_reminder_is_dropped_after_a_pick(reminded_game, runtime, mailer):
    reminded_game.save_picks(1, Ann=A)

    send_mail(runtime)

    assert list_recipients(mailer, reminded_game) == ["Bob"]


def test_reminder_is_dropped_after_the_lock(reminded_game, runtime, mailer, clock):
    clock.advance(timedelta(hours=2))

    send_mail(runtime)

    assert mailer.messages == []


def test_delayed_reminder_gives_the_current_lock(reminded_game, season, runtime, mailer):
    season.feed.get_fixture(1, A).kickoff += timedelta(hours=1)
    season.run_job()

    send_mail(runtime)

    assert "Picks lock at 13:30" in get_plain_text(mailer.messages[0])


def test_repick_request_goes_first_unless_its_window_has_closed(game, runtime, mailer, clock):
    repick = NoticeType.REPICK_NEEDED
    write_notice(game, "Ann")
    write_notice(game, "Ann", notice_type=repick, deadline=clock.now())
    write_notice(game, "Bob", notice_type=repick, deadline=clock.now() + timedelta(hours=1))

    send_mail(runtime)

    assert list_recipients(mailer, game) == ["Bob", "Ann"]


def test_outage_ends_the_run_and_loses_nothing(game, runtime, mailer, clock):
    write_notice(game, *["Ann"] * 60)
    mailer.errors = {game.users["Ann"].email: MailDeliveryError()}
    send_mail(runtime)
    assert mailer.attempt_count == MAX_CONSECUTIVE_FAILURE_COUNT

    mailer.errors = {}
    clock.advance(FIRST_RETRY_DELAY)
    send_mail(runtime)

    assert len(mailer.messages) == 60


def test_retry_delay_doubles_up_to_a_limit(game, runtime, mailer, clock):
    write_notice(game, "Ann")
    mailer.errors = {game.users["Ann"].email: MailDeliveryError()}
    start_time, attempt_minutes = clock.now(), []
    mailer.on_send = lambda: attempt_minutes.append((clock.now() - start_time).seconds / 60)

    for _ in range(62):
        send_mail(runtime)
        clock.advance(FIRST_RETRY_DELAY)

    assert attempt_minutes == [0, 0.5, 1.5, 3.5, 7.5, 15.5, 30.5]


def test_rejected_address_blocks_no_other_and_is_not_retried(game, runtime, mailer, clock):
    write_notice(game, *["Ann"] * 5, "Bob")
    mailer.errors = {game.users["Ann"].email: MailRejectedError()}

    send_mail(runtime)
    clock.advance(timedelta(hours=1))
    send_mail(runtime)

    assert list_recipients(mailer, game) == ["Bob"]
    assert mailer.attempt_count == 6


def test_mail_of_a_killed_worker_is_sent_when_its_lease_expires(game, runtime, mailer, clock):
    write_notice(game, "Ann")
    with runtime.begin() as context:
        lease_due_mail(context, 1)
    send_mail(runtime)
    assert mailer.messages == []

    clock.advance(LEASE_DURATION)
    send_mail(runtime)

    assert len(mailer.messages) == 1


def test_slow_run_releases_its_rows_before_the_lease_expires(game, runtime, mailer, clock):
    write_notice(game, "Ann", "Bob")
    mailer.on_send = lambda: clock.advance(LEASE_DURATION / 2)

    send_mail(runtime)
    assert list_recipients(mailer, game) == ["Ann"]
    send_mail(runtime)
    assert list_recipients(mailer, game) == ["Ann", "Bob"]


def test_no_database_connection_is_held_during_delivery(game, runtime, mailer):
    write_notice(game, "Ann")
    connection_counts = []
    mailer.on_send = lambda: connection_counts.append(runtime.engine.pool.checkedout())

    send_mail(runtime)

    assert connection_counts == [0]


def test_concurrent_workers_send_each_message_once(game, runtime, mailer):
    write_notice(game, *["Ann"] * 110)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_mail, [runtime] * 3))

    assert len(mailer.messages) == 110


def test_user_text_stays_text(create_game, runtime, mailer):
    game = create_game("Ann", name="<b>=?utf-8?q?=0D=0ABcc:_x?= 🏆")
    write_notice(game, "Ann", text="<script>1</script>\nBcc: x@example.com")

    send_mail(runtime)

    message = message_from_bytes(mailer.messages[0].as_bytes(), policy=policy.default)
    html = message.get_body(("html",)).get_content()
    assert message["Bcc"] is None
    assert "\n" not in message["Subject"]
    assert "<script>" not in html
    assert "&lt;b&gt;" in html
