from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, UserId


class Favourite(Base):
    __tablename__ = "favourites"

    client_id: Mapped[UserId] = mapped_column(primary_key=True)
    professional_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


class RebookingReminder(Base):
    """Deleted when it is due."""

    __tablename__ = "rebooking_reminders"

    client_id: Mapped[UserId] = mapped_column(primary_key=True)
    professional_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    week_count: Mapped[int]
    due_at: Mapped[datetime] = mapped_column(index=True)
