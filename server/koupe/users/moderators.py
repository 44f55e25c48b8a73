from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.users.models import User


def emit_moderation_change(transaction: Transaction) -> None:
    """Emit `moderation:changed` to every moderator."""
    moderator_ids = transaction.session.scalars(
        select(User.id).where(User.role == Role.MODERATOR, User.deletion_requested_at.is_(None))
    )
    transaction.emit("moderation:changed", moderator_ids, {})
