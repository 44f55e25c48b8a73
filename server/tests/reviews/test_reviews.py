import pytest

from tests.support.factories import (
    create_appointment,
    create_client,
    create_professional,
    create_review,
    list_notification_kinds,
    move_clock_to,
    read_error,
    read_field_errors,
    read_json,
)


@pytest.fixture
def ended_appointment(api, client, professional):
    appointment = create_appointment(client, professional)
    move_clock_to(api, appointment["end"])
    return appointment


def send_review(client, appointment, **overrides):
    return client.post(f"/appointments/{appointment['id']}/review", {"stars": 4, **overrides})


def send_reply(professional, review, text="Thank you!"):
    return professional.post(f"/reviews/{review['id']}/reply", {"text": text})


def test_unrated_professional_has_no_average(client, professional):
    profile = read_json(client.get(f"/professionals/{professional.id}"))

    assert (profile["ratingAvg"], profile["ratingCount"]) == (None, 0)


def test_each_review_updates_the_rating(client, professional):
    for stars in (5, 4):
        create_review(client, professional, stars=stars)

    profile = read_json(client.get(f"/professionals/{professional.id}"))

    assert (profile["ratingAvg"], profile["ratingCount"]) == (4.5, 2)
    assert profile["ratingDistribution"] == [0, 0, 0, 1, 1]


def test_review_shows_first_name_and_initial(client, professional):
    create_review(client, professional, text="Lovely.")

    [review] = professional.list_items(f"/professionals/{professional.id}/reviews")

    assert (review["authorName"], review["text"]) == ("Eleni P.", "Lovely.")


@pytest.mark.parametrize("is_marked_completed", [False, True])
def test_reviewed_appointment_is_completed_once(
    client, professional, ended_appointment, is_marked_completed
):
    if is_marked_completed:
        read_json(professional.post(f"/appointments/{ended_appointment['id']}/complete"))

    read_json(send_review(client, ended_appointment))

    [detail] = client.list_items("/appointments")
    assert (detail["status"], detail["professional"]["completedCount"]) == ("completed", 1)


def test_second_review_is_rejected(client, ended_appointment):
    send_review(client, ended_appointment)

    assert read_error(send_review(client, ended_appointment)) == (409, "already_reviewed")


def test_review_before_the_end_is_rejected(client, professional):
    response = send_review(client, create_appointment(client, professional))

    assert read_error(response) == (409, "invalid_state")


def test_review_more_than_30_days_after_completion_is_rejected(
    api, client, professional, ended_appointment
):
    professional.post(f"/appointments/{ended_appointment['id']}/complete")
    move_clock_to(api, ended_appointment["end"], days=30, seconds=1)

    assert read_error(send_review(client, ended_appointment)) == (409, "invalid_state")


def test_only_the_client_of_the_appointment_can_review(api, ended_appointment):
    assert send_review(create_client(api), ended_appointment).status_code == 404


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"stars": 0}, {"stars": "too_low"}),
        ({"stars": 1, "text": "x" * 1000}, {}),
        ({"stars": 6}, {"stars": "too_high"}),
        ({"text": "x" * 1001}, {"text": "too_long"}),
    ],
)
def test_review_limits(client, ended_appointment, overrides, expected):
    assert read_field_errors(send_review(client, ended_appointment, **overrides)) == expected


def test_reply_is_public(api, client, professional):
    send_reply(professional, create_review(client, professional))

    [review] = create_client(api).list_items(f"/professionals/{professional.id}/reviews")

    assert review["reply"]["text"] == "Thank you!"


def test_review_notifies_the_professional(client, professional):
    create_review(client, professional)

    assert list_notification_kinds(professional)[-1] == "new_review"


def test_reply_notifies_the_client(client, professional):
    send_reply(professional, create_review(client, professional))

    assert list_notification_kinds(client)[-1] == "review_reply"


def test_second_reply_is_rejected(client, professional):
    review = create_review(client, professional)
    send_reply(professional, review)

    assert read_error(send_reply(professional, review, "Again")) == (409, "invalid_state")


def test_only_the_reviewed_professional_can_reply(api, client, professional):
    review = create_review(client, professional)

    assert send_reply(create_professional(api), review).status_code == 404


def test_appointment_shows_reply(client, professional):
    send_reply(professional, create_review(client, professional))

    [appointment] = client.list_items("/appointments")

    assert appointment["review"]["reply"]["text"] == "Thank you!"


def test_reply_notification_links_to_appointment(client, professional):
    send_reply(professional, create_review(client, professional))

    [appointment] = client.list_items("/appointments")

    assert client.list_items("/notifications")[0]["appointmentId"] == appointment["id"]
