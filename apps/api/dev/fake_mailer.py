from contextlib import nullcontext
from email.message import EmailMessage
from typing import Self


class FakeMailer:
    """Stores messages in memory instead of sending them."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    def open_session(self) -> nullcontext[Self]:
        return nullcontext(self)

    def send(self, message: EmailMessage) -> None:
        self.messages.append(message)

    def list_messages_to(self, address: str) -> list[EmailMessage]:
        """Return the messages to `address`, newest first."""
        recipient = address.strip().lower()
        return [message for message in reversed(self.messages) if message["To"] == recipient]


def get_plain_text(message: EmailMessage) -> str:
    body = message.get_body(("plain",))
    return "" if body is None else str(body.get_content())
