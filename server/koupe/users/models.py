from datetime import date, datetime, time

from sqlalchemy import (
    ColumnElement,
    Index,
    SQLColumnExpression,
    UniqueConstraint,
    select,
    union_all,
)
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId
from koupe.enums import Country, Language, Role
from koupe.translations import MessageCatalog

MESSAGES = MessageCatalog("koupe.users")


class User(Base):
    """A deleted account keeps its row, without personal data, for other people's history."""

    __tablename__ = "users"
    __table_args__ = (Index(None, "role", "suspended_at", "id"),)

    id: Mapped[PrimaryKey]
    role: Mapped[Role]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    phone: Mapped[str | None] = mapped_column(index=True)
    country: Mapped[Country]
    language: Mapped[Language]
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def is_active(self) -> bool:
        return self.suspended_at is None and self.deletion_requested_at is None

    def get_full_name(self, language: Language) -> str:
        return self.display_name or MESSAGES.translate(f"former_{self.role}", language)

    def get_short_name(self, language: Language) -> str:
        """Return the first name and the last name's initial."""
        if not self.display_name:
            return self.get_full_name(language)
        first_name, *other_names = self.display_name.split()
        return f"{first_name} {other_names[-1][0]}." if other_names else first_name


class NotificationPreferences(Base):
    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    new_requests: Mapped[bool] = mapped_column(default=True)
    offers: Mapped[bool] = mapped_column(default=True)
    messages: Mapped[bool] = mapped_column(default=True, server_default="1")
    reminders: Mapped[bool] = mapped_column(default=True)
    email: Mapped[bool] = mapped_column(default=True)
    only_my_services: Mapped[bool] = mapped_column(default=False)
    # Wall-clock values in the zone of the user's country.
    quiet_from: Mapped[time | None]
    quiet_to: Mapped[time | None]
    paused_until: Mapped[date | None]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"),)

    id: Mapped[PrimaryKey]
    blocker_id: Mapped[UserId]
    blocked_id: Mapped[UserId] = mapped_column(index=True)
    # The request that the block was made from, which identifies a client whose name is unknown.
    request_id: Mapped[str | None]
    created_at: Mapped[datetime]


def build_unblocked_condition(
    user_id: str, other_user_id: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Build the condition that neither of the two users has blocked the other."""
    return other_user_id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == user_id),
            select(Block.blocker_id).where(Block.blocked_id == user_id),
        )
    )
