from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base


class QuotaUsage(Base):
    __tablename__ = "quota_usages"
    __table_args__ = (Index(None, "subject", "quota", "expires_at"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    subject: Mapped[str]
    quota: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
