import pytest

from koupe.enums import Country, Language
from koupe.errors import InvalidStateError
from koupe.moderation.moderators import create_moderator
from tests.support.factories import create_client
from tests.support.sign_in import sign_in

DETAILS = {"display_name": "Nikos Raptis", "country": Country.GR, "language": Language.EL}


def test_moderator_signs_in_with_normalized_email(api):
    api.run_transaction(create_moderator, email=" Nikos@Example.com ", **DETAILS)

    assert sign_in(api, "nikos@example.com")["user"]["role"] == "moderator"


def test_email_in_use_raises(api):
    with pytest.raises(InvalidStateError, match="already has a client account"):
        api.run_transaction(create_moderator, email=create_client(api).email, **DETAILS)


def test_malformed_email_raises(api):
    with pytest.raises(ValueError, match="expected an email address"):
        api.run_transaction(create_moderator, email="nikos", **DETAILS)
