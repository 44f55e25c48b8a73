from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, UserId


class DecidingFactor(StrEnum):
    PRICE = auto()
    TIME = auto()
    REVIEWS = auto()
    PORTFOLIO = auto()
    PLACE = auto()


class FactorAnswer(Base):
    """What decided a client's booking. No professional's response is computed from these rows."""

    __tablename__ = "factor_answers"

    appointment_id: Mapped[str] = mapped_column(ForeignKey("appointments.id"), primary_key=True)
    client_id: Mapped[UserId] = mapped_column(index=True)
    factor: Mapped[DecidingFactor]


class FactorTotal(Base):
    """Counts the answers on a professional's lost offers.

    It refers to no client or request, so a deletion, block or hiding cannot change it by one.
    """

    __tablename__ = "factor_totals"

    professional_id: Mapped[UserId] = mapped_column(primary_key=True)
    factor: Mapped[DecidingFactor] = mapped_column(primary_key=True)
    published_count: Mapped[int]
    # Never returned or exported.
    pending_count: Mapped[int]
