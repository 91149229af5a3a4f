import smtplib
import ssl
from email.message import EmailMessage
from urllib.parse import urlsplit

from stillin.mail.mailer import MailDeliveryError, MailRejectedError
from stillin.settings import Settings


class SmtpMailer:
    """Sends each message over its own connection, so one instance serves concurrent requests."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send(self, message: EmailMessage) -> None:
        # Errors omit the server's reply text, which can quote the recipient's address.
        try:
            with self._connect() as connection:
                self._start_session(connection)
                connection.send_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            reply_code = min(code for code, _text in error.recipients.values())
            raise _create_refusal_error("recipient", reply_code) from None
        except smtplib.SMTPDataError as error:
            raise _create_refusal_error("message", error.smtp_code) from None
        except smtplib.SMTPResponseException as error:
            raise MailDeliveryError(f"{type(error).__name__}: reply {error.smtp_code}") from None
        except OSError as error:
            raise MailDeliveryError(f"{type(error).__name__}: {error}") from None

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        local_hostname = urlsplit(self._settings.public_url).hostname
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, local_hostname, timeout=timeout, context=self._tls_context
            )
        return smtplib.SMTP(host, port, local_hostname, timeout=timeout)

    def _start_session(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_security == "starttls":
            connection.starttls(context=self._tls_context)
        if settings.smtp_username is not None and settings.smtp_password is not None:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())


def _create_refusal_error(refused_part: str, reply_code: int) -> MailDeliveryError:
    error_class = MailRejectedError if reply_code >= 500 else MailDeliveryError
    return error_class(f"SMTP server refused the {refused_part} with reply {reply_code}")
