from contextlib import AbstractContextManager
from email.message import EmailMessage
from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailRejectedError(MailDeliveryError):
    """The mail server permanently refused this one message or its recipient."""


class MailSession(Protocol):
    def send(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `MailDeliveryError`. The session stays usable."""


class Mailer(Protocol):
    def open_session(self) -> AbstractContextManager[MailSession]:
        """Return a session for one thread. Its messages share a connection."""
