from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from koupe.api.schemas import Id, Schema, remove_format_characters
from koupe.enums import Country, Language, Role
from koupe.users.schemas import Account, DisplayName, EmailAddress, PhoneNumber


def normalize_code(value: str) -> str:
    return "".join(remove_format_characters(value).split())


Code = Annotated[str, Field(min_length=1, max_length=40), AfterValidator(normalize_code)]


class CodeInput(Schema):
    email: EmailAddress
    language: Language
    challenge_id: Id | None = Field(
        None, description="For a resend: the new code supersedes this challenge's earlier codes."
    )


class CodeReceipt(Schema):
    challenge_id: str = Field(description="Differs from the given one if that one has ended.")
    resend_after_seconds: int


class SignInInput(Schema):
    challenge_id: Id
    email: EmailAddress
    code: Code
    language: Language | None = Field(None, description="Replaces the account's language.")


class SignUpInput(Schema):
    sign_up_token: str = Field(max_length=1000)
    role: Literal[Role.CLIENT, Role.PROFESSIONAL]
    country: Country
    language: Language
    display_name: DisplayName
    phone: PhoneNumber


class SignedIn(Schema):
    token: str
    user: Account


class SignUpRequired(Schema):
    sign_up_token: str


class EmailChangeCodesInput(Schema):
    email: EmailAddress = Field(description="The new address.")
    challenge_id: Id | None = Field(None, description="For a resend.")


class EmailChangeInput(Schema):
    challenge_id: Id
    email: EmailAddress = Field(description="The new address.")
    current_code: Code = Field(description="The code that was sent to the current address.")
    new_code: Code = Field(description="The code that was sent to the new address.")
