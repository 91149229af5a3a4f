import smtplib
import ssl
from contextlib import AbstractContextManager, closing, suppress
from email.message import EmailMessage
from urllib.parse import urlsplit

from stillin.mail.mailer import MailDeliveryError, MailRejectedError, MailSession
from stillin.settings import Settings


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def open_session(self) -> AbstractContextManager[MailSession]:
        return closing(SmtpSession(self._settings, self._tls_context))


class SmtpSession:
    """Sends messages over one connection, which the first opens and any failure ends."""

    def __init__(self, settings: Settings, tls_context: ssl.SSLContext) -> None:
        self._settings = settings
        self._tls_context = tls_context
        self._connection: smtplib.SMTP | None = None

    def send(self, message: EmailMessage) -> None:
        try:
            if self._connection is None:
                self._connection = self._connect()
                self._log_in(self._connection)
            self._connection.send_message(message)
        except OSError as error:
            self.close()
            raise _convert_error(error) from None

    def close(self) -> None:
        connection, self._connection = self._connection, None
        if connection is not None:
            # The messages are already accepted, so a failed QUIT must not have them sent again.
            with closing(connection), suppress(OSError):
                connection.quit()

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        local_hostname = urlsplit(self._settings.public_url).hostname
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, local_hostname, timeout=timeout, context=self._tls_context
            )
        return smtplib.SMTP(host, port, local_hostname, timeout=timeout)

    def _log_in(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_security == "starttls":
            connection.starttls(context=self._tls_context)
        if settings.smtp_username is not None and settings.smtp_password is not None:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())


def _convert_error(error: OSError) -> MailDeliveryError:
    """The result omits the server's reply text, which can quote the recipient's address."""
    match error:
        case smtplib.SMTPRecipientsRefused(recipients=recipients):
            return _create_refusal_error("recipient", min(code for code, _ in recipients.values()))
        case smtplib.SMTPDataError(smtp_code=reply_code):
            return _create_refusal_error("message", reply_code)
        case smtplib.SMTPResponseException(smtp_code=reply_code):
            return MailDeliveryError(f"{type(error).__name__}: reply {reply_code}")
        case _:
            return MailDeliveryError(f"{type(error).__name__}: {error}")


def _create_refusal_error(refused_part: str, reply_code: int) -> MailDeliveryError:
    error_class = MailRejectedError if reply_code >= 500 else MailDeliveryError
    return error_class(f"SMTP server refused the {refused_part} with reply {reply_code}")
