"""Changes an account's email address, given a code from the current address and from the new one.

Whether the new address is in use is checked last, so only someone who reads its mail learns it.
"""

from koupe.auth.code_verification import consume_codes
from koupe.auth.codes import Recipient
from koupe.auth.models import DeviceSession
from koupe.auth.schemas import EmailChangeInput
from koupe.auth.service import find_user_by_email, is_email_deleted, revoke_sessions
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import InvalidInputError, UnauthenticatedError
from koupe.users.models import User
from koupe.users.schemas import Account
from koupe.users.service import get_account


def list_recipients(
    _transaction: Transaction, user: User, *, new_email: str
) -> tuple[list[Recipient], Language]:
    """The new address is first, so that nothing is sent if it is undeliverable."""
    if new_email == user.email:
        raise InvalidInputError({"email": "email_unchanged"})
    current_recipient, new_recipient = _build_recipients(user, new_email)
    return [new_recipient, current_recipient], user.language


def change_email(
    transaction: Transaction, user: User, *, body: EmailChangeInput, session_id: str
) -> Account | InvalidInputError:
    """Return the error of a wrong code, since raising it would roll back the count of attempts."""
    if body.email == user.email:
        # A retry after a lost response.
        return get_account(transaction, user)
    current_recipient, new_recipient = _build_recipients(user, body.email)
    entries = {
        "currentCode": (current_recipient, body.current_code),
        "newCode": (new_recipient, body.new_code),
    }
    if errors := consume_codes(transaction, body.challenge_id, entries):
        return InvalidInputError(errors)
    if find_user_by_email(transaction, body.email) or is_email_deleted(transaction, body.email):
        raise InvalidInputError({"email": "email_taken"})
    user.email = body.email
    revoke_sessions(transaction, DeviceSession.user_id == user.id, DeviceSession.id != session_id)
    return get_account(transaction, user)


def _build_recipients(user: User, new_email: str) -> tuple[Recipient, Recipient]:
    if user.email is None:
        raise UnauthenticatedError
    # Both codes are valid for this account and this new address only.
    purpose = f"email-change {user.id} {new_email}"
    current_recipient = Recipient(
        user.email,
        purpose,
        field_name="currentEmail",
        message_name="current_email",
        message_parameters={"new_email": new_email},
    )
    return current_recipient, Recipient(new_email, purpose, message_name="new_email")
