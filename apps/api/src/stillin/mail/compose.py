from collections.abc import Mapping
from datetime import datetime
from email.headerregistry import BaseHeader, HeaderRegistry
from email.message import EmailMessage
from email.policy import default
from email.utils import format_datetime, make_msgid
from functools import cache, lru_cache
from urllib.parse import urlsplit

from stillin.settings import Settings
from stillin.templating import render_template


class CachingHeaderRegistry(HeaderRegistry):
    """The standard registry defines a class and parses the value anew on each use of a header."""

    def __init__(self) -> None:
        super().__init__()
        self._get_class = cache(super().__getitem__)
        self._parse_header = lru_cache(maxsize=64)(super().__call__)

    def __getitem__(self, name: str) -> type[BaseHeader]:
        return self._get_class(name)

    def __call__(self, name: str, value: str) -> BaseHeader:
        return self._parse_header(name, value)


# Seven-bit bodies pass through any relay. Refolding would turn a long URL into encoded words.
MESSAGE_POLICY = default.clone(
    cte_type="7bit", refold_source="none", header_factory=CachingHeaderRegistry()
)


def compose_message(
    settings: Settings,
    now: datetime,
    *,
    recipient: str,
    subject: str,
    template: str,
    values: Mapping[str, object],
    unsubscribe_url: str | None = None,
) -> EmailMessage:
    """Build a message from `<template>.txt` and `<template>.html`.

    `template` is a path relative to the package. The two files extend `mail/templates/layout.txt`
    and `layout.html`, and receive `values`, `subject` and `unsubscribe_url`.
    """
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = _escape_header_text(subject)
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    if unsubscribe_url is not None:
        message.set_raw("List-Unsubscribe", f"<{unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    template_values = {"subject": subject, "unsubscribe_url": unsubscribe_url, **values}
    message.set_content(render_template(f"{template}.txt", template_values))
    message.add_alternative(render_template(f"{template}.html", template_values), subtype="html")
    return message


def _escape_header_text(text: str) -> str:
    """Join lines, and break RFC 2047 encoded words, which could decode to a line end."""
    return " ".join(text.split()).replace("=?", "=\N{WORD JOINER}?")
