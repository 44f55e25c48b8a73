from koupe.auth.service import find_user_by_email
from koupe.db.transaction import Transaction
from koupe.enums import Country, Language, Role
from koupe.errors import InvalidStateError
from koupe.users.models import User
from koupe.users.schemas import normalize_email
from koupe.users.service import create_user


def create_moderator(
    transaction: Transaction, *, email: str, display_name: str, country: Country, language: Language
) -> User:
    """Raise ValueError for a malformed `email`, and InvalidStateError for one that is in use."""
    email = normalize_email(email)
    if existing_user := find_user_by_email(transaction, email):
        raise InvalidStateError(f"email={email} already has a {existing_user.role} account.")
    return create_user(
        transaction,
        email=email,
        role=Role.MODERATOR,
        country=country,
        language=language,
        display_name=display_name,
        phone=None,
    )
