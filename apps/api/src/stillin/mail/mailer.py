from email.message import EmailMessage
from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailRejectedError(MailDeliveryError):
    """The mail server permanently refused this one message or its recipient."""


class Mailer(Protocol):
    def send(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `MailDeliveryError`."""
