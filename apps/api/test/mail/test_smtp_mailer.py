import socket
import ssl
from contextlib import ExitStack
from types import SimpleNamespace

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from stillin.mail.mailer import MailDeliveryError, MailRejectedError
from stillin.mail.smtp_mailer import SmtpMailer
from test.support.app_factory import override_settings

HOST = "127.0.0.1"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.client_addresses = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.quit_reply = "221 Bye"

    async def handle_recipient(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_data(self, server, session, envelope):
        self.envelopes.append(envelope)
        self.client_addresses.append(session.peer)
        return self.data_reply

    async def handle_quit(self, server, session, envelope):
        return self.quit_reply


def authenticate(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"stillin", b"secret"), handled=False)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def create_tls_context(authority, host=HOST):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return context


@pytest.fixture
def authority(tmp_path, monkeypatch):
    """A certificate authority that the mailer trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def start_server(handler):
    """Return a function that starts an SMTP server on loopback and returns its port."""
    hooks = SimpleNamespace(
        handle_RCPT=handler.handle_recipient,
        handle_DATA=handler.handle_data,
        handle_QUIT=handler.handle_quit,
    )
    with ExitStack() as stack:

        def start(**options):
            controller = Controller(hooks, HOST, find_free_port(), server_hostname=HOST, **options)
            controller.start()
            stack.callback(controller.stop)
            return controller.port

        yield start


@pytest.fixture
def open_session(settings):
    def open_for_port(port, security, **overrides):
        overrides.update(smtp_host=HOST, smtp_port=port, smtp_security=security)
        return SmtpMailer(override_settings(settings, **overrides)).open_session()

    return open_for_port


@pytest.fixture
def send(open_session, compose):
    def send_message(port, security, **overrides):
        with open_session(port, security, **overrides) as session:
            session.send(compose())

    return send_message


@pytest.fixture
def login_port(start_server, authority):
    return start_server(
        tls_context=create_tls_context(authority),
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    )


def test_delivers_without_encryption(start_server, send, handler):
    send(start_server(), "none")

    [envelope] = handler.envelopes
    assert envelope.mail_from == "games@stillin.example"
    assert envelope.rcpt_tos == ["maya@example.com"]
    assert b"042917" in envelope.content


def test_delivers_over_starttls_with_a_login(login_port, send, handler):
    send(login_port, "starttls", smtp_username="stillin", smtp_password="secret")

    assert len(handler.envelopes) == 1


def test_delivers_over_implicit_tls(start_server, authority, send, handler):
    send(start_server(ssl_context=create_tls_context(authority)), "tls")

    assert len(handler.envelopes) == 1


def test_messages_of_a_session_share_a_connection(start_server, open_session, compose, handler):
    with open_session(start_server(), "none") as session:
        session.send(compose())
        session.send(compose())

    first_address, second_address = handler.client_addresses
    assert first_address == second_address


def test_session_sends_again_after_the_server_ends_its_connection(
    start_server, open_session, compose, handler
):
    with open_session(start_server(), "none") as session:
        handler.recipient_reply = "421 Too many messages"
        with pytest.raises(MailDeliveryError):
            session.send(compose())
        handler.recipient_reply = "250 OK"
        session.send(compose())

    assert len(handler.envelopes) == 1


def test_session_never_sends_without_encryption_after_a_failed_starttls(
    start_server, open_session, compose, handler
):
    with open_session(start_server(), "starttls") as session:
        for _ in range(2):
            with pytest.raises(MailDeliveryError, match="STARTTLS"):
                session.send(compose())

    assert handler.envelopes == []


def test_accepted_message_is_delivered_although_quit_fails(start_server, send, handler):
    handler.quit_reply = "451 Local error"

    send(start_server(), "none")

    assert len(handler.envelopes) == 1


def test_wrong_password_fails(login_port, send):
    with pytest.raises(MailDeliveryError, match="535"):
        send(login_port, "starttls", smtp_username="stillin", smtp_password="wrong")


def test_server_without_starttls_receives_nothing(start_server, send, handler):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        send(start_server(), "starttls")

    assert handler.envelopes == []


@pytest.mark.parametrize(
    ("security", "option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
class TestCertificateVerification:
    def test_unknown_authority_fails(self, start_server, send, security, option):
        port = start_server(**{option: create_tls_context(trustme.CA())})

        with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
            send(port, security)

    def test_other_host_name_fails(self, start_server, authority, send, security, option):
        port = start_server(**{option: create_tls_context(authority, "other.example")})

        with pytest.raises(MailDeliveryError, match="mismatch"):
            send(port, security)


def test_closed_port_fails(send):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind((HOST, 0))
        with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
            send(unlistening_socket.getsockname()[1], "none")


def test_silent_server_times_out(send):
    with (
        socket.create_server((HOST, 0)) as listener,
        pytest.raises(MailDeliveryError, match="timed out"),
    ):
        send(listener.getsockname()[1], "none", smtp_timeout_seconds=0.05)


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("reply_code", "expected_class"), [(451, MailDeliveryError), (550, MailRejectedError)]
)
def test_only_a_permanent_refusal_is_a_rejection_and_neither_names_the_address(
    start_server, send, handler, reply_name, reply_code, expected_class
):
    setattr(handler, reply_name, f"{reply_code} maya@example.com is unavailable")

    with pytest.raises(MailDeliveryError) as raised:
        send(start_server(), "none")

    assert raised.type is expected_class
    assert "maya" not in str(raised.value)
