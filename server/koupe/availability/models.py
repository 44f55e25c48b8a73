from datetime import datetime, time, timedelta

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from koupe.availability.intervals import Interval
from koupe.db.base import Base, PrimaryKey, UserId
from koupe.geometry import Position, to_position

# Measured from a busy period's end.
BUSY_PERIOD_RETENTION = timedelta(days=90)


class BusyPeriod(Base):
    """Time that a professional has blocked. Nobody else can read it."""

    __tablename__ = "busy_periods"
    __table_args__ = (Index(None, "professional_id", "end", "start"),)

    id: Mapped[PrimaryKey]
    professional_id: Mapped[UserId]
    start: Mapped[datetime]
    end: Mapped[datetime] = mapped_column(index=True)
    label: Mapped[str | None]
    address_text: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)

    @property
    def position(self) -> Position | None:
        return to_position(self.lat, self.lng)


class WorkingPeriod(Base):
    """Weekly wall-clock hours in the professional's country. A break separates two rows."""

    __tablename__ = "working_periods"

    professional_id: Mapped[UserId] = mapped_column(primary_key=True)
    # ISO 8601: 1 is Monday.
    weekday: Mapped[int] = mapped_column(primary_key=True)
    time_from: Mapped[time] = mapped_column(primary_key=True)
    # On the next day, unless it is later than `time_from`.
    time_to: Mapped[time]
