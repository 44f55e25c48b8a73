"""One country's demo accounts."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.demo.content import PEOPLE, REPUTATION, PersonContent, ProfessionalContent
from dev.demo.files import upload_document, upload_photo
from koupe.db.transaction import Transaction
from koupe.enums import Country, Language, Role
from koupe.professionals import portfolio, verification
from koupe.professionals.models import DocumentKind, ProfessionalProfile, VerificationStatus
from koupe.professionals.schemas import PortfolioInput, ProfileUpdate
from koupe.professionals.service import update_profile
from koupe.uploads.models import UploadPurpose
from koupe.users.models import User
from koupe.users.service import create_user

AREA_RADIUS_KM = 10
ACCOUNT_AGE = timedelta(days=200)
PENDING_VERIFICATION_AGE = timedelta(hours=5)


@dataclass(frozen=True)
class Market:
    """`present` is the real time; `transaction.now` is moved into the past to write history.

    `language` is that of the market's texts, and `account_language` that of its users' app.
    """

    transaction: Transaction
    present: datetime
    country: Country
    language: Language
    account_language: Language
    clients: dict[str, User]
    professionals: dict[str, User]


def create_market(
    transaction: Transaction, country: Country, *, present: datetime, language: Language
) -> Market:
    """`language` applies to every account and to the Athens texts. Amsterdam's are in Dutch."""
    people = PEOPLE[country]
    market = Market(
        transaction,
        present,
        country,
        language=language if country is Country.GR else Language.NL,
        account_language=language,
        clients={},
        professionals={},
    )
    transaction.now = present - ACCOUNT_AGE
    for key, client in people.clients.items():
        market.clients[key] = _create_account(market, client, Role.CLIENT)
    for key, professional in people.professionals.items():
        is_pending = key == "pending"
        transaction.now = present - (PENDING_VERIFICATION_AGE if is_pending else ACCOUNT_AGE)
        user = market.professionals[key] = _create_account(market, professional, Role.PROFESSIONAL)
        _fill_profile(market, key, professional)
        _fill_portfolio(market, key)
        if is_pending:
            _submit_verification(transaction, user, name=professional.name[Language.EN])
        else:
            # A verified professional's documents are past their retention period.
            profile = transaction.session.get_one(ProfessionalProfile, user.id)
            profile.verification = VerificationStatus.VERIFIED
    return market


def _create_account(market: Market, person: PersonContent, role: Role) -> User:
    mailbox = person.name[Language.EN].lower().replace(" ", ".")
    return create_user(
        market.transaction,
        email=person.email or f"{mailbox}@example.com",
        role=role,
        country=market.country,
        language=market.account_language,
        display_name=person.name[market.language],
        phone=PEOPLE[market.country].phone,
    )


def _fill_profile(market: Market, key: str, content: ProfessionalContent) -> None:
    transaction, user = market.transaction, market.professionals[key]
    body = ProfileUpdate(
        bio=content.bio[market.language],
        salon_name=content.salon_name.get(market.language),
        spoken_languages=content.languages,
        services=REPUTATION.professionals[key].services,
        area_lat=content.lat,
        area_lng=content.lng,
        area_radius_km=AREA_RADIUS_KM,
    )
    if content.avatar:
        body.avatar_id = upload_photo(transaction, user, content.avatar, UploadPurpose.AVATAR)
    if content.premises:
        body.premises_address = content.premises[market.language]
        body.premises_lat, body.premises_lng = content.lat, content.lng
        body.shares_phone = True
    update_profile(transaction, user, body=body)


def _fill_portfolio(market: Market, key: str) -> None:
    transaction, user = market.transaction, market.professionals[key]
    # A portfolio lists the newest image first.
    for name in reversed(REPUTATION.professionals[key].portfolio):
        transaction.now += timedelta(minutes=1)
        body = PortfolioInput(
            upload_id=upload_photo(transaction, user, name, UploadPurpose.PORTFOLIO),
            caption=REPUTATION.captions.get(name, {}).get(market.language),
        )
        portfolio.add_image(transaction, user, body=body)


def _submit_verification(transaction: Transaction, user: User, *, name: str) -> None:
    upload_ids = {
        DocumentKind.ID: upload_document(
            transaction, user, title="Identity card", name=name, file_format="JPEG"
        ),
        DocumentKind.LICENCE: upload_document(
            transaction, user, title="Hairdressing licence", name=name, file_format="PDF"
        ),
    }
    for kind, upload_id in upload_ids.items():
        verification.save_document(transaction, user, kind=kind, upload_id=upload_id)
    verification.submit_verification(transaction, user)
