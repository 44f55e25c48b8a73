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
    challenge_id: Mapped[str] = mapped_column(index=True)
    email_hash: Mapped[str]
    mailbox_hash: Mapped[str] = mapped_column(index=True)
    network_tag: Mapped[str]
    code_hash: Mapped[str]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    # The Idempotency-Key of the call that sent the code, and of the call that consumed it.
    send_key_hash: Mapped[str | None]
    use_key_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform | None]
    # An IANA name, such as Europe/Athens.
    time_zone: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeletedEmail(Base):
    """Until `expires_at`, sign-in with a deleted account's address raises AccountDeletedError."""

    __tablename__ = "deleted_emails"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
