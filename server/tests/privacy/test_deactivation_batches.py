import pytest

from koupe.appointments.models import Appointment
from koupe.offers.models import Offer
from koupe.privacy import deactivation
from koupe.privacy.models import PendingDeactivation
from tests.support.accounts import delete_account, suspend_account
from tests.support.database import count_rows, list_rows
from tests.support.factories import (
    create_appointment,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    list_notification_kinds,
)
from tests.support.moderation import apply_decision

BATCH_SIZE = 2
ITEM_COUNT = 5


@pytest.fixture(autouse=True)
def reduce_batch_size(monkeypatch):
    monkeypatch.setattr(deactivation, "BATCH_SIZE", BATCH_SIZE)


@pytest.fixture
def booked_professional(api, client):
    professional = create_professional(api)
    for hour in range(10, 10 + ITEM_COUNT):
        create_appointment(client, professional, proposedStart=f"2027-01-12T{hour}:00:00Z")
    return professional


def count_scheduled(api):
    return len(list_rows(api, Appointment, status="scheduled"))


@pytest.mark.parametrize("deactivate", [suspend_account, delete_account])
def test_first_transaction_cancels_one_batch(api, booked_professional, deactivate):
    deactivate(booked_professional)

    assert count_scheduled(api) == ITEM_COUNT - BATCH_SIZE


def test_access_is_revoked_before_the_batches_finish(booked_professional):
    suspend_account(booked_professional)

    assert booked_professional.get("/me").status_code == 401


@pytest.mark.parametrize("deactivate", [suspend_account, delete_account])
def test_job_notifies_the_client_once_for_each_appointment(
    api, client, booked_professional, deactivate
):
    deactivate(booked_professional)

    api.run_jobs()

    assert list_notification_kinds(client).count("appointment_cancelled") == ITEM_COUNT


def test_job_withdraws_the_remaining_offers(api, client):
    professional = create_professional(api)
    for _ in range(ITEM_COUNT):
        create_offer(professional, create_request(client))
    delete_account(professional)

    api.run_jobs()

    assert len(list_rows(api, Offer, status="withdrawn")) == ITEM_COUNT


def test_finished_deactivation_leaves_no_pending_row(api, booked_professional):
    delete_account(booked_professional)

    api.run_jobs()

    assert count_rows(api, PendingDeactivation) == 0


def test_lifting_the_suspension_stops_the_remaining_batches(api, booked_professional):
    suspend_account(booked_professional)
    apply_decision(create_moderator(api), f"accounts/{booked_professional.id}/lift")

    api.run_jobs()

    assert count_scheduled(api) == ITEM_COUNT - BATCH_SIZE
