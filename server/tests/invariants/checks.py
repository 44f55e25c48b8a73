"""The invariants that are checked after every step, whether or not the jobs have run."""

from itertools import combinations
from statistics import fmean

import pytest


def check_appointments_do_not_overlap(state):
    # A disputed cancellation freed its time, even if a moderator later completed the appointment.
    appointments = [
        row for row in state.appointments if row.status != "cancelled" and not row.is_disputed
    ]
    for first, second in combinations(appointments, 2):
        if first.professional_id == second.professional_id:
            assert first.end <= second.start or second.end <= first.start


def check_pending_offers_do_not_overlap_appointments(state):
    for offer in state.pending_offers:
        for row in state.scheduled_appointments:
            if row.professional_id == offer.professional_id:
                assert offer.proposed_end <= row.start or row.end <= offer.proposed_start


def check_only_booked_requests_have_one_accepted_offer(state):
    booked_ids = [request.id for request in state.requests.values() if request.status == "booked"]
    accepted_ids = [offer.request_id for offer in state.offers if offer.status == "accepted"]
    assert sorted(accepted_ids) == sorted(booked_ids)


def check_appointments_equal_accepted_offers(state):
    assert {row.offer_id: (row.price_cents, row.start, row.end) for row in state.appointments} == {
        offer.id: (offer.price_cents, offer.proposed_start, offer.proposed_end)
        for offer in state.offers
        if offer.status == "accepted"
    }


def check_pending_offers_have_open_requests(state):
    for offer in state.offers:
        request = state.requests[offer.request_id]
        assert offer.status != "pending" or request.status == "open"
        assert not offer.is_pending(state.now) or request.is_open(state.now)


def check_hidden_items_are_closed(state):
    assert not any(row.hidden for row in [*state.open_requests, *state.pending_offers])


def check_offer_counts(state):
    counted_ids = [
        offer.request_id
        for offer in state.offers
        if offer.status != "withdrawn" and not offer.hidden
    ]
    for request in state.requests.values():
        assert request.offer_count == counted_ids.count(request.id)


def check_offerer_ids(state):
    for request in state.requests.values():
        offerer_ids = {row.professional_id for row in state.offers if row.request_id == request.id}
        assert set(request.offerer_ids) == offerer_ids


def check_appointment_counts(state):
    for profile in state.profiles:
        rows = [row for row in state.appointments if row.professional_id == profile.user_id]
        assert profile.completed_count == sum(row.status == "completed" for row in rows)
        assert profile.cancelled_count == sum(_is_professionals_fault(state, row) for row in rows)


def _is_professionals_fault(state, appointment):
    outcomes = {dispute.appointment_id: dispute.outcome for dispute in state.disputes}
    if outcome := outcomes.get(appointment.id):
        return outcome == "professional_absent"
    if appointment.cancellation_reason_code == "no_show":
        is_undisputed = appointment.dispute_deadline is None and not appointment.is_disputed
        return appointment.cancelled_by == "client" and is_undisputed
    return (
        appointment.cancelled_by == "professional"
        and appointment.cancellation_reason_code != "agreed"
    )


def check_appointments_have_at_most_one_pending_proposal(state):
    pending_ids = [proposal.appointment_id for proposal in state.pending_proposals]
    upcoming_ids = {row.id for row in state.scheduled_appointments if row.start > state.now}
    assert len(pending_ids) == len(set(pending_ids))
    assert set(pending_ids) <= upcoming_ids


def check_ratings(state):
    for profile in state.profiles:
        stars = [
            review.stars
            for review in state.reviews
            if review.professional_id == profile.user_id and not review.hidden
        ]
        assert profile.rating_count == len(stars)
        assert profile.rating_avg == (pytest.approx(fmean(stars)) if stars else None)


def check_reviewed_appointments_are_completed(state):
    completed_ids = {row.id for row in state.appointments if row.status == "completed"}
    assert {review.appointment_id for review in state.reviews} <= completed_ids


def check_blocked_pairs_have_no_pending_offer(state):
    blocked_pairs = [{block.blocker_id, block.blocked_id} for block in state.blocks]
    for offer in state.pending_offers:
        assert {offer.professional_id, state.get_client_id(offer)} not in blocked_pairs


def check_inactive_users_have_nothing_open(state):
    upcoming = [row for row in state.scheduled_appointments if row.end > state.now]
    assert state.inactive_user_ids.isdisjoint(
        {
            *state.signed_in_user_ids,
            *(request.client_id for request in state.open_requests),
            *(offer.professional_id for offer in state.pending_offers),
            *(user_id for row in upcoming for user_id in row.party_ids),
        }
    )


def check_deleted_users_have_no_personal_data(state):
    deleted_ids = {user.id for user in state.users.values() if user.deletion_requested_at}
    assert deleted_ids.isdisjoint(
        {
            *state.notified_user_ids,
            *(user.id for user in state.users.values() if user.email or user.display_name),
            *(row.client_id for row in state.requests.values() if row.lat or row.description),
            *(row.client_id for row in state.appointments if row.address_text),
            *(offer.professional_id for offer in state.offers if offer.message),
        }
    )


def check_terminal_statuses_do_not_change(previous_state, state):
    statuses = _get_statuses(state)
    # A client's no-show report can cancel a completed appointment, and a dispute can complete it.
    reopenable_ids = {
        row.id
        for row in state.appointments
        if row.is_disputed or row.cancellation_reason_code == "no_show"
    }
    for row_id, previous_status in _get_statuses(previous_state).items():
        if previous_status not in ("open", "pending", "scheduled") and row_id not in reopenable_ids:
            assert statuses[row_id] == previous_status


def _get_statuses(state):
    """Include expiry that the job has not stored yet."""
    return {
        **{row.id: row.get_status(state.now) for row in [*state.requests.values(), *state.offers]},
        **{row.id: row.get_status(state.now) for row in state.proposals},
        **{row.id: row.status for row in state.appointments},
    }


STATE_CHECKS = (
    check_appointments_do_not_overlap,
    check_pending_offers_do_not_overlap_appointments,
    check_only_booked_requests_have_one_accepted_offer,
    check_appointments_equal_accepted_offers,
    check_pending_offers_have_open_requests,
    check_hidden_items_are_closed,
    check_offer_counts,
    check_offerer_ids,
    check_appointment_counts,
    check_appointments_have_at_most_one_pending_proposal,
    check_ratings,
    check_reviewed_appointments_are_completed,
    check_blocked_pairs_have_no_pending_offer,
    check_inactive_users_have_nothing_open,
    check_deleted_users_have_no_personal_data,
)
