from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, UserId


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    body_hash: Mapped[str]
    resource_id: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
