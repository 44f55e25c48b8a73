from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId


class CalendarFeed(Base):
    """A professional's iCalendar feed. Its token is derived from `id`, and is never stored."""

    __tablename__ = "calendar_feeds"

    id: Mapped[PrimaryKey]
    professional_id: Mapped[UserId] = mapped_column(unique=True)
    created_at: Mapped[datetime]
