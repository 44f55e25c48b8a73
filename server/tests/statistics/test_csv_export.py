import codecs
import csv

import pytest

from koupe.statistics.export import escape_formula
from tests.support.factories import create_client, create_professional
from tests.support.statistics import book_appointment, complete_booking


def read_rows(professional):
    text = professional.get("/me/statistics/export").content.decode("utf-8-sig")
    return list(csv.DictReader(text.splitlines(), delimiter=";"))


def test_file_starts_with_a_byte_order_mark(api):
    response = create_professional(api).get("/me/statistics/export")

    assert response.content.startswith(codecs.BOM_UTF8)


def test_row_has_local_time_and_a_decimal_comma(api):
    professional = create_professional(api, language="el")
    appointment = complete_booking(
        create_client(api, name="Ελένη Παπαδάκη"), professional, priceCents=123405
    )

    assert read_rows(professional) == [
        {
            "Ημερομηνία": "2027-01-12",
            "Ώρα": "10:00",
            "Λεπτά": "60",
            "Υπηρεσία": "Κούρεμα",
            "Πελάτης": "Ελένη Π.",
            "Χώρος": "Στον χώρο του πελάτη",
            "Περιοχή": appointment["locality"],
            "Συμφωνημένη τιμή (EUR)": "1234,05",
        }
    ]


def test_scheduled_appointment_is_left_out(api):
    professional = create_professional(api)
    book_appointment(create_client(api), professional)

    assert read_rows(professional) == []


def test_client_name_cannot_become_a_formula(api):
    professional = create_professional(api)
    complete_booking(create_client(api, name="=SUM(H2;H3)"), professional)

    assert read_rows(professional)[0]["Client"] == "'=SUM(H2;H3)"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("+30", "'+30"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("＝1", "'＝1"),
        (" =1", "' =1"),
        ("Ann,=1", "Ann,'=1"),
        ('Ann;"=1', "Ann;'\"=1"),
        ("Anne-Marie D.", "Anne-Marie D."),
        ("Pangrati, Athens", "Pangrati, Athens"),
    ],
)
def test_only_the_start_of_a_formula_is_escaped(text, expected_text):
    assert escape_formula(text) == expected_text
