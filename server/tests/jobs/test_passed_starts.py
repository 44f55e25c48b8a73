from tests.support.factories import (
    LATER_START,
    OFFER_START,
    WINDOW_END,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_json,
)
from tests.support.notifications import list_inbox_kinds, list_push_kinds, run_jobs_at
from tests.support.offers import send_offer_edit


def create_pending_offer(api):
    professional = create_professional(api)
    return professional, create_offer(professional, create_request(create_client(api)))


def count_notices(professional):
    return list_inbox_kinds(professional).count("offer_start_passed")


def postpone_offer(professional, offer):
    read_json(send_offer_edit(professional, offer, proposedStart=LATER_START))


def test_passed_start_is_pushed_once(api):
    professional, _ = create_pending_offer(api)

    run_jobs_at(api, OFFER_START)
    api.run_jobs()

    assert list_push_kinds(professional).count("offer_start_passed") == 1


def test_notice_links_to_the_request(api):
    professional, offer = create_pending_offer(api)

    run_jobs_at(api, OFFER_START)

    assert professional.list_items("/notifications")[0]["requestId"] == offer["requestId"]


def test_edit_postpones_the_notice(api):
    professional, offer = create_pending_offer(api)
    postpone_offer(professional, offer)

    run_jobs_at(api, OFFER_START)

    assert count_notices(professional) == 0


def test_each_new_start_has_its_own_notice(api):
    professional, offer = create_pending_offer(api)
    run_jobs_at(api, OFFER_START)
    postpone_offer(professional, offer)

    run_jobs_at(api, LATER_START)

    assert count_notices(professional) == 2


def test_offer_on_an_expired_request_has_no_notice(api):
    professional, _ = create_pending_offer(api)

    run_jobs_at(api, WINDOW_END)

    assert count_notices(professional) == 0


def test_accepted_offer_has_no_notice(api):
    professional = create_professional(api)
    create_appointment(create_client(api), professional)

    run_jobs_at(api, OFFER_START)

    assert count_notices(professional) == 0
