"""Mails notifications, at least once each. Any number of runs may overlap."""

from datetime import datetime, timedelta
from email.message import EmailMessage

import structlog

from stillin.mail.mailer import MailDeliveryError, MailRejectedError, MailSession
from stillin.notifications.mail import compose_messages
from stillin.notifications.mail_queue import lease_due_mail, schedule_mail_retry, set_mail_due_time
from stillin.runtime import Runtime

# A batch shares one SMTP connection. Providers limit the messages on each, commonly to 100.
BATCH_SIZE = 50
# Well below the lease, so that no other run takes a row that this one is still to send.
MAX_RUN_DURATION = timedelta(minutes=1)
# This many failures in a row indicate an outage, and end the run.
MAX_CONSECUTIVE_FAILURE_COUNT = 3

logger = structlog.get_logger()


def send_mail(runtime: Runtime) -> None:
    end_time = runtime.clock.now() + MAX_RUN_DURATION
    while (batch := _lease_batch(runtime)) is not None:
        with runtime.mailer.open_session() as session:
            unsent_ids = _send_batch(runtime, session, batch, end_time)
        if unsent_ids or runtime.clock.now() >= end_time:
            with runtime.begin() as context:
                set_mail_due_time(context, unsent_ids, context.clock.now())
            return


def _lease_batch(runtime: Runtime) -> dict[int, EmailMessage] | None:
    """Return the messages to send by notification id, or None if no row is due."""
    with runtime.begin() as context:
        notification_ids = lease_due_mail(context, BATCH_SIZE)
        if not notification_ids:
            return None
        messages = compose_messages(context, notification_ids)
        set_mail_due_time(context, set(notification_ids) - messages.keys(), None)
        return {each: messages[each] for each in notification_ids if each in messages}


def _send_batch(
    runtime: Runtime, session: MailSession, batch: dict[int, EmailMessage], end_time: datetime
) -> list[int]:
    """Send until `end_time` or an outage, and return the ids that were not attempted."""
    failure_count = 0
    for index, (notification_id, message) in enumerate(batch.items()):
        if failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT or runtime.clock.now() >= end_time:
            return list(batch)[index:]
        is_done = _send_message(runtime, session, notification_id, message)
        failure_count = 0 if is_done else failure_count + 1
    return []


def _send_message(
    runtime: Runtime, session: MailSession, notification_id: int, message: EmailMessage
) -> bool:
    """Attempt delivery, and return False if it will be retried."""
    try:
        session.send(message)
    except MailRejectedError as error:
        logger.warning("mail_rejected", notification_id=notification_id, error=str(error))
    except MailDeliveryError as error:
        logger.warning("mail_deferred", notification_id=notification_id, error=str(error))
        with runtime.begin() as context:
            schedule_mail_retry(context, notification_id)
        return False
    with runtime.begin() as context:
        set_mail_due_time(context, [notification_id], None)
    return True
