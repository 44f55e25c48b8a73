"""Limits on the codes sent to one mailbox: from one network, and from all networks together."""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from koupe.auth.models import SignInCode
from koupe.auth.tokens import compute_keyed_hash
from koupe.db.transaction import Transaction
from koupe.errors import ResendTooSoonError, SignInLimitError
from koupe.settings import Settings

IPV6_PREFIX_LENGTH = 64
# 16 bits distinguish the few networks of one mailbox, but cannot identify an IP address.
NETWORK_TAG_LENGTH = 4
GMAIL_DOMAINS = ("gmail.com", "googlemail.com")


def get_network(host: str) -> str:
    """Return an IPv4 address itself, and an IPv6 address's /64, which one subscriber controls."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


def compute_mailbox_hash(settings: Settings, email: str) -> str:
    """Return one hash for all aliases of a mailbox: `+tag` variants, and Gmail's optional dots."""
    local_part, _, domain = email.rpartition("@")
    local_part = local_part.partition("+")[0]
    if domain in GMAIL_DOMAINS:
        local_part, domain = local_part.replace(".", ""), GMAIL_DOMAINS[0]
    return compute_keyed_hash(settings, f"{local_part}@{domain}")


def compute_network_tag(settings: Settings, mailbox_hash: str, network: str) -> str:
    return compute_keyed_hash(settings, f"{mailbox_hash} {network}")[:NETWORK_TAG_LENGTH]


def check_send_limits(
    transaction: Transaction, mailbox_codes: list[SignInCode], *, network_tag: str
) -> None:
    """Raise unless another code may follow `mailbox_codes`, which are those of the last hour."""
    settings = transaction.settings
    if len(mailbox_codes) >= (limit := settings.codes_per_mailbox_per_hour):
        raise SignInLimitError(f"The limit codes_per_mailbox_per_hour={limit} is reached.")
    network_codes = [row for row in mailbox_codes if row.network_tag == network_tag]
    if len(network_codes) >= settings.codes_per_hour:
        raise SignInLimitError(f"The limit codes_per_hour={settings.codes_per_hour} is reached.")
    resend_delay = timedelta(seconds=settings.code_resend_seconds)
    # A negative age follows a backward clock step.
    if any(timedelta() <= transaction.now - row.created_at < resend_delay for row in network_codes):
        raise ResendTooSoonError(
            f"A code was sent less than code_resend_seconds={settings.code_resend_seconds} ago."
        )
