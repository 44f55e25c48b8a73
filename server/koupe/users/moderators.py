from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.users.models import User

MODERATOR_IDS_QUERY = select(User.id).where(
    User.role == Role.MODERATOR, User.deletion_requested_at.is_(None)
)


def emit_moderation_change(transaction: Transaction) -> None:
    """Make every moderator's open lists refetch."""
    transaction.emit("moderation:changed", transaction.fetch_values(MODERATOR_IDS_QUERY), {})
