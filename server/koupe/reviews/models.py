from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId
from koupe.enums import ServiceType


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        Index(None, "professional_id", "created_at", "id"),
        Index(None, "professional_id", "hidden", "stars"),
    )

    id: Mapped[PrimaryKey]
    appointment_id: Mapped[str] = mapped_column(ForeignKey("appointments.id"), unique=True)
    professional_id: Mapped[UserId]
    client_id: Mapped[UserId] = mapped_column(index=True)
    service_type: Mapped[ServiceType]
    stars: Mapped[int]
    text: Mapped[str | None]
    # Null where the client did not answer.
    paid_agreed_price: Mapped[bool | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    reply_text: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    reply_hidden: Mapped[bool] = mapped_column(default=False)

    @property
    def has_visible_reply(self) -> bool:
        return self.reply_text is not None and not self.reply_hidden
