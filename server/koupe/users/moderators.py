from collections.abc import Sequence

from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.users.models import User


def list_moderator_ids(transaction: Transaction) -> Sequence[str]:
    return transaction.session.scalars(
        select(User.id).where(User.role == Role.MODERATOR, User.deletion_requested_at.is_(None))
    ).all()


def emit_moderation_change(transaction: Transaction) -> None:
    """Emit `moderation:changed` to every moderator."""
    transaction.emit("moderation:changed", list_moderator_ids(transaction), {})
