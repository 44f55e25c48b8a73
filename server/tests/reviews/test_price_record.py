import pytest

from tests.support.factories import (
    create_client,
    create_moderator,
    create_professional,
    read_json,
)
from tests.support.moderation import apply_decision, send_report
from tests.support.statistics import complete_booking


def write_reviews(professional, answers):
    client = create_client(professional.api)
    reviews = []
    for answer in answers:
        appointment = complete_booking(client, professional)
        body = {"stars": 4, "paidAgreedPrice": answer}
        reviews.append(read_json(client.post(f"/appointments/{appointment['id']}/review", body)))
    return reviews


def get_price_record(professional):
    return read_json(professional.get(f"/professionals/{professional.id}"))["priceRecord"]


@pytest.mark.parametrize(
    ("answers", "expected_record"),
    [
        ([True] * 4, None),
        ([True] * 4 + [None], None),
        ([True] * 4 + [None, False], {"keptCount": 4, "answerCount": 5}),
    ],
)
def test_record_appears_from_five_answers(api, answers, expected_record):
    professional = create_professional(api)

    write_reviews(professional, answers)

    assert get_price_record(professional) == expected_record


def test_hidden_review_leaves_the_record(api):
    professional = create_professional(api)
    *_, review = write_reviews(professional, [True] * 5 + [False])
    report = read_json(send_report(professional, "review", review["id"]))

    apply_decision(create_moderator(api), f"reports/{report['id']}/hide")

    assert get_price_record(professional) == {"keptCount": 5, "answerCount": 5}
