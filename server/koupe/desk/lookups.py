"""Finds accounts by email address or phone number, and records each lookup."""

from contextlib import suppress
from datetime import timedelta

from pydantic_core import PydanticCustomError
from sqlalchemy import ColumnElement, select

from koupe.api.schemas import remove_format_characters
from koupe.db.transaction import Transaction
from koupe.desk.accounts import build_found_account, build_moderated_account
from koupe.desk.schemas import LookupInput, LookupResult, ModeratedAccount
from koupe.enums import Country, Role
from koupe.errors import InvalidInputError
from koupe.moderation.models import AccountLookup, LookupMethod
from koupe.moderation.suspensions import get_moderated_user
from koupe.users.models import User
from koupe.users.schemas import normalize_email
from koupe.users.service import normalize_phone

MAX_MATCH_COUNT = 50
# An open account screen is refetched after each decision, which is not a new lookup.
VIEW_INTERVAL = timedelta(minutes=15)


def look_up_accounts(
    transaction: Transaction, moderator: User, *, body: LookupInput
) -> LookupResult:
    method, condition = _parse_query(remove_format_characters(body.query))
    users = transaction.session.scalars(
        select(User).where(condition, User.role != Role.MODERATOR).limit(MAX_MATCH_COUNT)
    ).all()
    for user in users:
        _record_lookup(transaction, moderator, method, subject_id=user.id)
    if not users:
        _record_lookup(transaction, moderator, method, subject_id=None)
    return LookupResult(accounts=[build_found_account(user, moderator.language) for user in users])


def view_account(transaction: Transaction, moderator: User, *, user_id: str) -> ModeratedAccount:
    user = get_moderated_user(transaction, user_id)
    recent_lookup = select(AccountLookup.id).where(
        AccountLookup.subject_id == user_id,
        AccountLookup.moderator_id == moderator.id,
        AccountLookup.created_at > transaction.now - VIEW_INTERVAL,
    )
    if transaction.session.scalar(recent_lookup) is None:
        _record_lookup(transaction, moderator, LookupMethod.ID, subject_id=user_id)
    return build_moderated_account(transaction, user, moderator.language)


def _parse_query(query: str) -> tuple[LookupMethod, ColumnElement[bool]]:
    if "@" in query:
        return LookupMethod.EMAIL, User.email == _parse_email(query)
    return LookupMethod.PHONE, User.phone.in_(_parse_phone(query))


def _parse_email(query: str) -> str:
    """Also accept what a mail program copies: `Name <address>` or `mailto:address`."""
    address = query.lower().rpartition("<")[2].removeprefix("mailto:").rstrip(">.,;")
    try:
        return normalize_email(address)
    except PydanticCustomError as error:
        raise InvalidInputError({"query": "invalid_email"}) from error


def _parse_phone(query: str) -> set[str]:
    """A number without a country prefix may belong to either country."""
    phones = set()
    for country in Country:
        with suppress(InvalidInputError):
            phones.add(normalize_phone(query, country))
    if not phones:
        raise InvalidInputError({"query": "invalid_phone"})
    return phones


def _record_lookup(
    transaction: Transaction, moderator: User, method: LookupMethod, *, subject_id: str | None
) -> None:
    transaction.session.add(
        AccountLookup(
            moderator_id=moderator.id,
            subject_id=subject_id,
            method=method,
            created_at=transaction.now,
        )
    )
