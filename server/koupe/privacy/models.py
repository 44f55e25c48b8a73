from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, UserId


class PendingDeactivation(Base):
    """A suspended or deleted account that still has offers or appointments to close."""

    __tablename__ = "pending_deactivations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
