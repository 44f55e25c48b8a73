"""Outgoing email."""

import re
from contextlib import closing, suppress
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import anyio
from email_validator import EmailNotValidError, ValidatedEmail, validate_email

from koupe.errors import EmailUnavailableError
from koupe.settings import Settings

# Their sum is below the app's 15 s timeout, so that the app receives the server's response.
SMTP_TIMEOUT_SECONDS = 10
QUIT_TIMEOUT_SECONDS = 1
# RFC 2047 syntax, which header parsers decode into a different address.
ENCODED_WORD_PATTERN = re.compile(r"=\?.*\?.*\?")
AUTHENTICATION_REQUIRED_CODE = 530


@dataclass(frozen=True)
class CalendarInvitation:
    # The METHOD property of `content`, which its media type must repeat (RFC 6047).
    method: str
    content: bytes


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str | None = None
    invitation: CalendarInvitation | None = None


class RecipientRejectedError(Exception):
    """The recipient's address is permanently undeliverable, so a retry cannot succeed."""


class Mailer(Protocol):
    async def send(self, email: Email) -> None:
        """Deliver `email`, or raise RecipientRejectedError or EmailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        try:
            message = self._build_message(email)
        except EmailNotValidError as error:
            raise RecipientRejectedError from error
        with closing(self._create_client()) as client:
            try:
                # aiosmtplib's own timeout applies to each command, not to the whole exchange.
                with anyio.fail_after(SMTP_TIMEOUT_SECONDS):
                    await client.connect()
                    await _send_message(client, message)
            except (aiosmtplib.SMTPException, OSError) as error:
                raise EmailUnavailableError from error
            # The server has accepted the message, so a failed QUIT is not a failed delivery.
            with (
                anyio.move_on_after(QUIT_TIMEOUT_SECONDS),
                suppress(aiosmtplib.SMTPException, OSError),
            ):
                await client.quit()

    def _create_client(self) -> aiosmtplib.SMTP:
        settings, password = self._settings, self._settings.smtp_password
        return aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )

    def _build_message(self, email: Email) -> EmailMessage:
        sender = _build_address(self._settings.smtp_sender, display_name="Koupé")
        message = EmailMessage()
        message["From"] = sender
        message["To"] = _build_address(email.recipient)
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(email.text)
        if email.html:
            message.add_alternative(email.html, subtype="html")
        if email.invitation:
            _add_invitation(message, email.invitation)
        return message


def _add_invitation(message: EmailMessage, invitation: CalendarInvitation) -> None:
    """Mail programs with a calendar process the alternative; others offer the attachment."""
    parameters = {"method": invitation.method, "charset": "utf-8"}
    message.add_alternative(invitation.content, "text", "calendar", params=parameters)
    message.add_attachment(invitation.content, "application", "ics", filename="koupe.ics")


def parse_address(address: str) -> ValidatedEmail:
    """Raise EmailNotValidError unless `address` can be written to a header unchanged."""
    if ENCODED_WORD_PATTERN.search(address):
        raise EmailNotValidError("The address contains an encoded word.")
    return validate_email(address, check_deliverability=False)


def _build_address(address: str, *, display_name: str = "") -> Address:
    """Encode the domain as punycode, so that only a non-ASCII local part needs SMTPUTF8."""
    parts = parse_address(address)
    return Address(display_name, parts.local_part, parts.ascii_domain)


async def _send_message(client: aiosmtplib.SMTP, message: EmailMessage) -> None:
    try:
        await client.send_message(message)
    except aiosmtplib.SMTPNotSupported as error:
        # The local part is not ASCII, and the server lacks SMTPUTF8.
        raise RecipientRejectedError from error
    except aiosmtplib.SMTPRecipientsRefused as error:
        if _is_recipient_failure(error.recipients[0]):
            raise RecipientRejectedError from error
        raise


def _is_recipient_failure(reply: aiosmtplib.SMTPRecipientRefused) -> bool:
    """530 and the 5.7.x policy codes, such as a denied relay, indicate a configuration error."""
    if reply.code == AUTHENTICATION_REQUIRED_CODE or reply.message.startswith("5.7."):
        return False
    return reply.code >= 500
