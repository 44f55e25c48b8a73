"""Outgoing email."""

from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import anyio

from koupe.errors import EmailUnavailableError
from koupe.settings import Settings

# Shorter than the app's 15 s timeout, so that the person sees the server's error.
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send(self, email: Email) -> None:
        """Deliver `email`, or raise EmailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        settings, password = self._settings, self._settings.smtp_password
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            with anyio.fail_after(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(email),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailUnavailableError from error

    def _build_message(self, email: Email) -> EmailMessage:
        sender = Address("Koupé", addr_spec=self._settings.smtp_sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(email.text)
        return message
