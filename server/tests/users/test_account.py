import pytest

from koupe.enums import Country, Language, Role
from koupe.errors import InvalidInputError
from koupe.users.models import User
from koupe.users.service import normalize_phone
from tests.support.factories import create_client, create_professional, read_field_errors, read_json


@pytest.mark.parametrize(
    ("country", "phone", "expected"),
    [
        ("NL", "06-12345678", "+31612345678"),
        ("NL", "0031 6 12345678", "+31612345678"),
        ("NL", "+31 (0)6 1234 5678", "+31612345678"),
        ("GR", "691 234 5678", "+306912345678"),
        ("GR", "\u202a+30 691 234 5678\u202c", "+306912345678"),
        ("GR", "+31 6 12345678", "+31612345678"),
        ("NL", "+30 691 234 5678", "+306912345678"),
    ],
)
def test_phone_is_normalized_to_e164(country, phone, expected):
    assert normalize_phone(phone, Country(country)) == expected


@pytest.mark.parametrize("phone", [" ", "12", "call me", "06-12345678"])
def test_invalid_greek_phone_is_rejected(phone):
    with pytest.raises(InvalidInputError):
        normalize_phone(phone, Country.GR)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Eleni Papadaki", "Eleni P."),
        ("Sanne de Vries", "Sanne V."),
        ("Ελένη", "Ελένη"),
        (None, "Former client"),
    ],
)
def test_short_name_is_first_name_and_initial(name, expected):
    assert User(role=Role.CLIENT, display_name=name).get_short_name(Language.EN) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("x" * 80, {}),
        ("x" * 81, {"displayName": "too_long"}),
        (" \n ", {"displayName": "required"}),
        ("\u200b \u200b", {"displayName": "required"}),
    ],
)
def test_name_limits(api, name, expected):
    response = create_client(api).patch("/me", {"displayName": name})

    assert read_field_errors(response) == expected


def test_name_keeps_markup_and_quotes_on_one_line(api):
    response = create_client(api).patch("/me", {"displayName": '<b>Eleni</b>\r\n"O\'Neil"'})

    assert read_json(response)["displayName"] == '<b>Eleni</b> "O\'Neil"'


@pytest.mark.parametrize(
    ("verification", "expected"),
    [
        ("unsubmitted", {}),
        ("rejected", {}),
        ("pending", {"displayName": "name_locked"}),
        ("verified", {"displayName": "name_locked"}),
    ],
)
def test_name_is_read_only_while_pending_or_verified(api, verification, expected):
    professional = create_professional(api, verification=verification)

    assert read_field_errors(professional.patch("/me", {"displayName": "Other"})) == expected


def test_update_changes_only_the_given_editable_fields(api):
    client = create_client(api)
    before = read_json(client.get("/me"))

    client.patch("/me", {"language": "el", "role": "moderator", "country": "NL"})

    assert read_json(client.get("/me")) == before | {"language": "el"}


def test_rejected_update_saves_nothing(api):
    client = create_client(api, name="Eleni")

    client.patch("/me", {"displayName": "Other", "phone": "12"})

    assert read_json(client.get("/me"))["displayName"] == "Eleni"
