import socket
import ssl
from threading import Event

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.processes import LOOPBACK_HOST, find_free_port
from repless_api.config import SmtpSettings
from repless_api.mail import MailDeliveryError, SmtpMailer
from tests.helpers import EMAIL, ApiClient
from tests.smtp_server import run_smtp_server

SENDER = "Repless <sign-in@repless.test>"


def create_mailer(port, security="none", timeout_sec=30, **credentials):
    settings = SmtpSettings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=port,
        smtp_security=security,
        mail_from=SENDER,
        **credentials,
    )
    return SmtpMailer(settings, timeout_sec)


def send_test_mail(mailer):
    mailer.send_mail(EMAIL, "Subject", "Body")


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate authority the mailer trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


def test_message_has_the_required_headers(inbox):
    send_test_mail(create_mailer(inbox.port))
    [message] = inbox.messages
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, EMAIL, "Subject")
    assert message["Date"]
    assert message["Message-ID"].endswith("@repless.test>")


def test_mailer_authenticates_after_starttls(tls_context):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"password"))

    with run_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=authenticate
    ) as inbox:
        send_test_mail(
            create_mailer(inbox.port, "starttls", smtp_username="user", smtp_password="password")
        )
    assert len(inbox.messages) == 1


def test_mailer_supports_implicit_tls(tls_context):
    with run_smtp_server(ssl_context=tls_context) as inbox:
        send_test_mail(create_mailer(inbox.port, "tls"))
    assert len(inbox.messages) == 1


def test_mailer_rejects_an_untrusted_certificate(tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    with run_smtp_server(tls_context=tls_context) as inbox, pytest.raises(MailDeliveryError):
        send_test_mail(create_mailer(inbox.port, "starttls"))


def test_mailer_does_not_fall_back_to_plain_text(inbox):
    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        send_test_mail(create_mailer(inbox.port, "starttls"))


def test_refused_connection_is_a_delivery_error():
    with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
        send_test_mail(create_mailer(find_free_port()))


def test_server_that_never_responds_is_a_delivery_error():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, pytest.raises(MailDeliveryError):
        send_test_mail(create_mailer(listener.getsockname()[1], timeout_sec=0.1))


def test_timeout_covers_name_resolution(monkeypatch):
    resolution_finished = Event()
    monkeypatch.setattr(socket, "getaddrinfo", lambda *_arguments: resolution_finished.wait(30))
    with pytest.raises(MailDeliveryError, match="TimeoutError"):
        send_test_mail(create_mailer(find_free_port(), timeout_sec=0.1))
    resolution_finished.set()


def test_rejected_recipient_is_logged_without_the_address(create_test_app, inbox, caplog):
    inbox.rejects_recipients = True
    ApiClient(create_test_app(create_mailer(inbox.port))).request_code()
    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text
