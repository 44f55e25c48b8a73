from datetime import time

import phonenumbers

from koupe.api.schemas import remove_format_characters
from koupe.db.transaction import Transaction
from koupe.enums import Country, Language, Role
from koupe.errors import InvalidInputError
from koupe.professionals.models import ProfessionalProfile
from koupe.users.models import NotificationPreferences, User
from koupe.users.schemas import (
    Account,
    AccountUpdate,
    NotificationSettings,
    NotificationSettingsUpdate,
)


def create_user(
    transaction: Transaction,
    *,
    email: str,
    role: Role,
    country: Country,
    language: Language,
    display_name: str,
    phone: str | None,
) -> User:
    user = transaction.insert(
        User(
            email=email,
            role=role,
            country=country,
            language=language,
            display_name=display_name,
            phone=phone and normalize_phone(phone, country),
            created_at=transaction.now,
        )
    )
    transaction.insert(NotificationPreferences(user_id=user.id))
    if role is Role.PROFESSIONAL:
        transaction.insert(
            ProfessionalProfile(user_id=user.id, country=country, area_saved_at=transaction.now)
        )
    return user


def get_account(transaction: Transaction, user: User) -> Account:
    preferences = transaction.session.get_one(NotificationPreferences, user.id)
    return Account(
        id=user.id,
        role=user.role,
        email=user.email,
        display_name=user.display_name,
        phone=user.phone,
        country=user.country,
        language=user.language,
        created_at=user.created_at,
        is_name_locked=_is_name_locked(transaction, user),
        notification_preferences=NotificationSettings.model_validate(preferences),
    )


def update_account(transaction: Transaction, user: User, *, body: AccountUpdate) -> Account:
    if body.display_name and body.display_name != user.display_name:
        if _is_name_locked(transaction, user):
            raise InvalidInputError({"displayName": "name_locked"})
        user.display_name = body.display_name
    if body.phone:
        user.phone = normalize_phone(body.phone, user.country)
    if body.language:
        user.language = body.language
    if body.notification_preferences:
        _update_preferences(transaction, user, body.notification_preferences)
    return get_account(transaction, user)


def normalize_phone(phone: str, country: Country) -> str:
    """Return `phone` in E.164. A number without a country prefix belongs to `country`."""
    try:
        number = phonenumbers.parse(remove_format_characters(phone), country)
    except phonenumbers.NumberParseException as error:
        raise InvalidInputError({"phone": "invalid_phone"}) from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidInputError({"phone": "invalid_phone"})
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _is_name_locked(transaction: Transaction, user: User) -> bool:
    if user.role is not Role.PROFESSIONAL:
        return False
    return transaction.session.get_one(ProfessionalProfile, user.id).is_submitted


def _update_preferences(
    transaction: Transaction, user: User, changes: NotificationSettingsUpdate
) -> None:
    preferences = transaction.session.get_one(NotificationPreferences, user.id)
    previous_quiet_hours = (preferences.quiet_from, preferences.quiet_to)
    for name, value in changes.model_dump(exclude_unset=True).items():
        setattr(preferences, name, value)
    # Stored quiet hours may have equal bounds, which must not block a change of another field.
    if (preferences.quiet_from, preferences.quiet_to) != previous_quiet_hours:
        _validate_quiet_hours(preferences.quiet_from, preferences.quiet_to)


def _validate_quiet_hours(quiet_from: time | None, quiet_to: time | None) -> None:
    if (quiet_from is None) != (quiet_to is None):
        raise InvalidInputError({"quietFrom" if quiet_from is None else "quietTo": "required"})
    if quiet_from is not None and quiet_from == quiet_to:
        raise InvalidInputError({"quietTo": "empty_period"})
