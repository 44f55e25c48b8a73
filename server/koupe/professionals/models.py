from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, Locality, PrimaryKey, UserId
from koupe.enums import Country, DecisionReason
from koupe.geometry import Position, snap_to_grid, to_position

MAX_AREA_RADIUS_KM = 50
DOCUMENT_RETENTION = timedelta(days=30)


class VerificationStatus(StrEnum):
    UNSUBMITTED = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class DocumentKind(StrEnum):
    ID = auto()
    LICENCE = auto()


class SpokenLanguage(StrEnum):
    """ISO 639-1 codes of the languages most spoken in Greece and the Netherlands."""

    EL = auto()
    NL = auto()
    EN = auto()
    DE = auto()
    FR = auto()
    ES = auto()
    IT = auto()
    PT = auto()
    SQ = auto()
    BG = auto()
    RO = auto()
    PL = auto()
    RU = auto()
    UK = auto()
    TR = auto()
    AR = auto()


class ProfessionalProfile(Base):
    __tablename__ = "professional_profiles"
    __table_args__ = (
        Index(
            "ix_professional_profiles_area",
            *("verification", "country", "area_lat", "area_lng", "area_radius_km"),
            *("area_grid_lat", "area_grid_lng", "area_saved_at", "user_id"),
        ),
        Index(None, "verification", "submitted_at", "user_id"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    country: Mapped[Country]
    bio: Mapped[str] = mapped_column(default="")
    avatar_id: Mapped[str | None]
    services: Mapped[list[str]] = mapped_column(default=list)
    salon_name: Mapped[str | None]
    spoken_languages: Mapped[list[str]] = mapped_column(server_default="[]")
    shares_phone: Mapped[bool] = mapped_column(default=False)

    premises_address: Mapped[str | None]
    premises_lat: Mapped[float | None]
    premises_lng: Mapped[float | None]
    is_premises_pin_exact: Mapped[bool | None]
    premises_locality: Mapped[Locality | None]

    area_lat: Mapped[float | None]
    area_lng: Mapped[float | None]
    # The grid position of the area's centre, which counts of covering professionals use.
    area_grid_lat: Mapped[float | None]
    area_grid_lng: Mapped[float | None]
    area_radius_km: Mapped[int | None]
    area_locality: Mapped[Locality | None]
    # The time of the last area change, initially the sign-up time.
    area_saved_at: Mapped[datetime]

    verification: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.UNSUBMITTED)
    submitted_at: Mapped[datetime | None]
    rejection_reason_code: Mapped[DecisionReason | None]
    rejection_reason: Mapped[str | None]

    rating_avg: Mapped[float | None]
    rating_count: Mapped[int] = mapped_column(default=0)
    # The visible reviews that say whether the agreed price was paid, and those that say it was.
    price_answer_count: Mapped[int] = mapped_column(server_default="0")
    price_kept_count: Mapped[int] = mapped_column(server_default="0")
    completed_count: Mapped[int] = mapped_column(default=0)
    cancelled_count: Mapped[int] = mapped_column(default=0)

    @property
    def area_center(self) -> Position | None:
        return to_position(self.area_lat, self.area_lng)

    @area_center.setter
    def area_center(self, center: Position | None) -> None:
        self.area_lat, self.area_lng = center or (None, None)
        self.area_grid_lat, self.area_grid_lng = snap_to_grid(center) if center else (None, None)

    @property
    def premises_position(self) -> Position | None:
        return to_position(self.premises_lat, self.premises_lng)

    @property
    def is_verified(self) -> bool:
        return self.verification is VerificationStatus.VERIFIED

    def can_offer_in(self, country: Country) -> bool:
        return self.is_verified and self.country is country

    @property
    def is_submitted(self) -> bool:
        """Whether `verification` is pending or verified, which locks the name and documents."""
        return self.verification in (VerificationStatus.PENDING, VerificationStatus.VERIFIED)


class PortfolioItem(Base):
    __tablename__ = "portfolio_items"
    __table_args__ = (Index(None, "professional_id", "created_at"),)

    id: Mapped[PrimaryKey]
    professional_id: Mapped[UserId]
    upload_id: Mapped[str]
    caption: Mapped[str | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class VerificationDocument(Base):
    __tablename__ = "verification_documents"
    __table_args__ = (UniqueConstraint("professional_id", "kind"),)

    id: Mapped[PrimaryKey]
    professional_id: Mapped[UserId]
    kind: Mapped[DocumentKind]
    upload_id: Mapped[str]
    content_type: Mapped[str]
    submitted_at: Mapped[datetime]
    # DOCUMENT_RETENTION after the upload or the decision; null while a decision is pending.
    erase_at: Mapped[datetime | None] = mapped_column(index=True)
