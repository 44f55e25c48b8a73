from dataclasses import dataclass

import pytest

from tests.support.factories import (
    Actor,
    create_appointment,
    create_client,
    create_professional,
    move_clock_to,
    read_json,
)
from tests.support.notifications import (
    list_inbox_kinds,
    list_push_kinds,
    run_jobs_at,
    set_preferences,
)

START = "2027-01-12T13:00+02:00"
FIRST_REMINDER = "2027-01-11T13:00+02:00"
SECOND_REMINDER = "2027-01-12T11:00+02:00"
END = "2027-01-12T14:00+02:00"
PROMPT = "2027-01-12T15:00+02:00"


@dataclass
class Booking:
    client: Actor
    professional: Actor
    appointment_id: str

    def cancel_appointment(self):
        read_json(self.professional.post(f"/appointments/{self.appointment_id}/cancel", {}))

    def create_review(self):
        read_json(self.client.post(f"/appointments/{self.appointment_id}/review", {"stars": 5}))


def create_booking(api):
    client, professional = create_client(api), create_professional(api)
    appointment = create_appointment(client, professional, proposedStart=START)
    return Booking(client, professional, appointment["id"])


def count_reminders(actor):
    return list_push_kinds(actor).count("appointment_reminder")


def count_prompts(actor):
    return list_push_kinds(actor).count("review_prompt")


@pytest.mark.parametrize(
    ("time", "expected_count"),
    [
        ("2027-01-11T12:59+02:00", 0),
        (FIRST_REMINDER, 1),
        ("2027-01-11T13:59+02:00", 1),
        ("2027-01-11T14:00+02:00", 0),
        (SECOND_REMINDER, 1),
        ("2027-01-12T12:00+02:00", 0),
        (START, 0),
    ],
)
def test_reminder_is_sent_only_within_an_hour_of_its_due_time(api, time, expected_count):
    booking = create_booking(api)

    run_jobs_at(api, time)

    assert count_reminders(booking.client) == expected_count


def test_both_parties_get_each_reminder_once(api):
    booking = create_booking(api)

    for time in (FIRST_REMINDER, SECOND_REMINDER):
        run_jobs_at(api, time)
        api.run_jobs()

    assert (count_reminders(booking.client), count_reminders(booking.professional)) == (2, 2)


def test_reminder_that_was_due_before_the_booking_is_skipped(api):
    move_clock_to(api, "2027-01-11T13:10+02:00")
    booking = create_booking(api)

    api.run_jobs()

    assert count_reminders(booking.client) == 0


def test_disabled_reminders_are_not_pushed(api):
    booking = create_booking(api)
    set_preferences(booking.client, reminders=False)

    run_jobs_at(api, FIRST_REMINDER)
    run_jobs_at(api, PROMPT)

    assert (count_reminders(booking.client), count_prompts(booking.client)) == (0, 0)


def test_cancellation_stops_reminders_and_the_prompt(api):
    booking = create_booking(api)
    booking.cancel_appointment()

    for time in (FIRST_REMINDER, SECOND_REMINDER, PROMPT):
        run_jobs_at(api, time)

    assert {"appointment_reminder", "review_prompt"}.isdisjoint(list_inbox_kinds(booking.client))


def test_one_prompt_is_sent_to_the_client_only(api):
    booking = create_booking(api)

    run_jobs_at(api, PROMPT)
    api.run_jobs()

    assert (count_prompts(booking.client), count_prompts(booking.professional)) == (1, 0)


@pytest.mark.parametrize(
    ("time", "expected_count"),
    [(END, 0), ("2027-01-13T14:59+02:00", 1), ("2027-01-13T15:00+02:00", 0)],
)
def test_prompt_is_sent_only_within_a_day_of_its_due_time(api, time, expected_count):
    booking = create_booking(api)

    run_jobs_at(api, time)

    assert count_prompts(booking.client) == expected_count


def test_review_stops_the_prompt(api):
    booking = create_booking(api)
    run_jobs_at(api, END)
    booking.create_review()

    run_jobs_at(api, PROMPT)

    assert "review_prompt" not in list_inbox_kinds(booking.client)


@pytest.mark.parametrize(
    ("retry_time", "expected_attempts"),
    [("2027-01-12T11:01+02:00", 2), ("2027-01-12T12:30+02:00", 1), (PROMPT, 1)],
)
def test_failed_reminder_is_retried_unless_it_is_late(
    api, fail_pushes, retry_time, expected_attempts
):
    fail_pushes(failure_count=1)
    booking = create_booking(api)
    run_jobs_at(api, SECOND_REMINDER)

    run_jobs_at(api, retry_time)

    assert count_reminders(booking.client) == expected_attempts


def test_failed_reminder_is_not_retried_after_a_cancellation(api, fail_pushes):
    fail_pushes(failure_count=1)
    booking = create_booking(api)
    run_jobs_at(api, SECOND_REMINDER)
    booking.cancel_appointment()

    run_jobs_at(api, "2027-01-12T11:01+02:00")

    assert count_reminders(booking.client) == 1


def test_failed_prompt_is_not_retried_after_a_review(api, fail_pushes):
    fail_pushes(failure_count=1)
    booking = create_booking(api)
    run_jobs_at(api, PROMPT)
    booking.create_review()

    run_jobs_at(api, "2027-01-12T15:01+02:00")

    assert count_prompts(booking.client) == 1
