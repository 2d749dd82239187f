"""Delivery of sign-in codes."""

import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from repless_api.config import SmtpSettings

# Below the app's request timeout of 10 s.
DELIVERY_TIMEOUT_SEC = 7.0


class MailDeliveryError(Exception):
    """The message was not accepted for delivery. Holds no address and no message content."""


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, timeout_sec: float = DELIVERY_TIMEOUT_SEC) -> None:
        self._settings = settings
        self._timeout_sec = timeout_sec
        self._tls_context = ssl.create_default_context()

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = self._build_message(recipient, subject, body)
        # smtplib's timeout applies per socket operation and not to DNS resolution. Waiting for a
        # thread bounds the whole delivery.
        executor = ThreadPoolExecutor(max_workers=1)
        try:
            executor.submit(self._deliver_message, message).result(self._timeout_sec)
        except OSError as error:
            # Includes SMTPException and TimeoutError. Their text can quote the recipient.
            raise MailDeliveryError(type(error).__name__) from None
        finally:
            executor.shutdown(wait=False)

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.mail_from)
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body)
        return message

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=self._timeout_sec, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=self._timeout_sec)
