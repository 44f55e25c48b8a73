from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(primary_key=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeletedEmail(Base):
    """Makes signing in to a recently deleted account fail with a clear message."""

    __tablename__ = "deleted_emails"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
