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
    MESSAGE = auto()


class Upload(Base):
    __tablename__ = "uploads"
    __table_args__ = (Index(None, "parent_id", "created_at"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[UploadPurpose]
    content_type: Mapped[str]
    # The size of the file and its thumbnail, which counts towards the owner's storage limit.
    byte_count: Mapped[int] = mapped_column(server_default="0")
    # The request, portfolio item, profile, document or message that uses it; null while unused.
    parent_id: Mapped[str | None]
    created_at: Mapped[datetime]
