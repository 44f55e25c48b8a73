import json

import pytest

from tests.support.accounts import download_export
from tests.support.factories import create_client, create_professional, read_error, read_json
from tests.support.statistics import book_appointment, get_statistics, lose_offer, send_factor

FIRST_STEP = ["time", "price", "time", "portfolio", "time"]
FIRST_TOTALS = {"time": 3, "portfolio": 1, "price": 1}


def lose_offers(professional, factors):
    return [lose_offer(professional, factor) for factor in factors]


def get_totals(professional):
    return {row["factor"]: row["count"] for row in get_statistics(professional)["lostOfferFactors"]}


def get_question(client, appointment):
    return read_json(client.get(f"/appointments/{appointment['id']}/deciding-factor"))


@pytest.mark.parametrize(
    ("factors", "expected_totals"),
    [
        (FIRST_STEP[:4], {}),
        (FIRST_STEP, FIRST_TOTALS),
        (FIRST_STEP + ["place"] * 4, FIRST_TOTALS),
        (FIRST_STEP + ["place"] * 4 + ["price"], FIRST_TOTALS | {"place": 4, "price": 2}),
    ],
)
def test_totals_change_in_steps_of_five(professional, factors, expected_totals):
    lose_offers(professional, factors)

    assert get_totals(professional) == expected_totals


@pytest.mark.parametrize("deleted_index", [0, -1])
def test_deleting_a_client_changes_no_total(professional, deleted_index):
    clients = lose_offers(professional, [*FIRST_STEP, "place"])

    clients[deleted_index].delete("/me")

    assert get_totals(professional) == FIRST_TOTALS


def test_data_export_has_no_unpublished_answer(professional):
    lose_offers(professional, [*FIRST_STEP, "place"])

    rows = json.loads(download_export(professional)["lost-offer-factors.json"])
    assert dict(row.values() for row in rows) == FIRST_TOTALS


def test_winner_gets_no_answers(api, professional):
    competitor = create_professional(api)
    for hour, factor in enumerate(FIRST_STEP, start=10):
        client = create_client(api)
        appointment = book_appointment(
            client, professional, time=f"{hour}:00", competitors=[competitor]
        )
        send_factor(client, appointment, factor)

    assert (get_totals(professional), get_totals(competitor)) == ({}, FIRST_TOTALS)


def test_repeated_answer_counts_once(api, professional):
    client = create_client(api)
    appointment = book_appointment(client, create_professional(api), competitors=[professional])

    statuses = {send_factor(client, appointment, "price").status_code for _ in range(5)}

    assert (statuses, get_totals(professional)) == ({204}, {})


def test_answer_cannot_change(api, professional):
    client = create_client(api)
    appointment = book_appointment(client, professional)
    send_factor(client, appointment, "price")

    assert read_error(send_factor(client, appointment, "time")) == (409, "invalid_state")


def test_question_returns_the_answer(api, professional):
    client = create_client(api)
    appointment = book_appointment(client, professional, competitors=[create_professional(api)])

    send_factor(client, appointment, "reviews")

    assert get_question(client, appointment) == {"isApplicable": True, "factor": "reviews"}


def test_question_does_not_apply_to_the_only_offer(api, professional):
    client = create_client(api)

    assert not get_question(client, book_appointment(client, professional))["isApplicable"]
