from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId


class UploadPurpose(StrEnum):
    REQUEST = auto()
    PORTFOLIO = auto()
    AVATAR = auto()
    DOCUMENT = auto()


class Upload(Base):
    __tablename__ = "uploads"
    __table_args__ = (Index(None, "parent_id", "created_at"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[UploadPurpose]
    content_type: Mapped[str]
    # The request, portfolio item, profile or document that uses the file; null while unused.
    parent_id: Mapped[str | None]
    created_at: Mapped[datetime]
