from datetime import datetime

import pytest

from dev.demo.seed import DEMO_LOGINS, seed_demo_data
from koupe.enums import Language
from tests.support.api import start_test_api
from tests.support.factories import CENTERS, Actor, read_json
from tests.support.sign_in import sign_in
from tests.support.statistics import get_statistics

# In Athens and Amsterdam these times fall on either side of midnight, and of 13:00.
SEED_TIMES = {Language.EN: "2027-03-27T22:30Z", Language.EL: "2027-10-31T11:30Z"}
EACH_COUNTRY = pytest.mark.parametrize("country", ["gr", "nl"])


@pytest.fixture(scope="module", params=list(SEED_TIMES))
def language(request):
    return request.param


@pytest.fixture(scope="module")
def demo_api(language, tmp_path_factory):
    with start_test_api(tmp_path_factory.mktemp("demo")) as api:
        api.clock.set_time(datetime.fromisoformat(SEED_TIMES[language]))
        api.portal.call(seed_demo_data, api.context.database, api.clock, language)
        api.run_jobs()
        yield api


@pytest.fixture(scope="module")
def actors(demo_api):
    """The demo logins, keyed by the part of the address before the @."""
    sessions = {email: sign_in(demo_api, email) for email in DEMO_LOGINS}
    return {
        email.split("@")[0]: Actor(demo_api, session["user"]["id"], email, session["token"])
        for email, session in sessions.items()
    }


def collect_values(actor, path, name):
    return {item[name] for item in actor.list_items(path, limit=100)}


def collect_actions(actor):
    return {action for item in actor.list_items("/appointments") for action in item["actions"]}


def test_history_sends_no_push(demo_api):
    assert demo_api.push_gateway.pushes == []


def test_only_emails_are_the_sign_in_codes(demo_api, actors):
    assert len(demo_api.mailer.emails) == len(actors)


def test_athens_texts_are_in_the_demo_language(actors, language):
    bio = read_json(actors["professional.gr"].get("/me/profile"))["bio"]

    assert bio.startswith({Language.EN: "Colourist", Language.EL: "Έντεκα χρόνια"}[language])


def test_amsterdam_texts_are_in_dutch(actors):
    assert read_json(actors["professional.nl"].get("/me/profile"))["bio"].startswith("Al elf jaar")


@EACH_COUNTRY
def test_client_has_a_request_in_every_status(actors, country):
    statuses = collect_values(actors[f"client.{country}"], "/requests", "status")

    assert statuses == {"open", "booked", "cancelled", "expired"}


@EACH_COUNTRY
def test_professional_has_an_offer_in_every_status(actors, country):
    statuses = collect_values(actors[f"professional.{country}"], "/offers", "status")

    assert statuses == {"pending", "accepted", "declined", "withdrawn"}


@EACH_COUNTRY
@pytest.mark.parametrize(("role", "action"), [("professional", "complete"), ("client", "review")])
def test_an_ended_appointment_awaits_an_action(actors, country, role, action):
    assert action in collect_actions(actors[f"{role}.{country}"])


@EACH_COUNTRY
def test_newest_nearby_request_has_a_schedule_fit(actors, country):
    requests = actors[f"professional.{country}"].list_items("/requests/nearby")

    assert next(request for request in requests if not request["isDirect"])["hasScheduleFit"]


@EACH_COUNTRY
@pytest.mark.parametrize("service_type", ["cut", "colour", "styling"])
def test_capital_has_a_price_range(actors, country, service_type):
    response = actors[f"client.{country}"].get(
        "/requests/estimate", serviceType=service_type, **CENTERS[country.upper()]
    )

    assert read_json(response)["priceRange"]


@pytest.mark.parametrize("login", ["client.gr", "professional.nl"])
def test_inbox_has_two_unread_entries(actors, login):
    assert [item["isRead"] for item in actors[login].list_items("/notifications")].count(False) == 2


def test_moderation_queue_has_a_report_of_each_kind(actors):
    target_types = collect_values(actors["moderator"], "/moderation/reports", "targetType")

    assert target_types == {
        "request",
        "offer",
        "portfolio",
        "review",
        "reply",
        "person",
        "appointment",
    }


def test_moderation_queue_has_a_match_of_the_word_list(actors):
    assert True in collect_values(actors["moderator"], "/moderation/reports", "isAutomatic")


@pytest.mark.parametrize("login", ["client.gr", "professional.nl"])
def test_a_reschedule_proposal_awaits_an_answer(actors, login):
    proposals = [item["rescheduleProposal"] for item in actors[login].list_items("/appointments")]

    assert any(proposal and "accept" in proposal["actions"] for proposal in proposals)


def test_moderation_queue_has_a_dispute_from_each_country(actors):
    assert collect_values(actors["moderator"], "/moderation/disputes", "country") == {"GR", "NL"}


def test_pending_professional_has_an_image_and_a_pdf(actors):
    documents = read_json(actors["professional.pending"].get("/me/profile"))["documents"]

    assert {document["contentType"] for document in documents} == {"image/jpeg", "application/pdf"}


@EACH_COUNTRY
@pytest.mark.parametrize("role", ["client", "professional"])
def test_demo_login_has_an_unread_conversation(actors, role, country):
    assert read_json(actors[f"{role}.{country}"].get("/conversations"))["unreadCount"] > 0


@EACH_COUNTRY
def test_professional_is_invited_by_a_returning_client(actors, country):
    first_request = actors[f"professional.{country}"].list_items("/requests/nearby")[0]

    assert first_request["isDirect"]
    assert first_request["returningClientName"]


@EACH_COUNTRY
def test_professional_has_every_result(actors, country):
    statistics = get_statistics(actors[f"professional.{country}"])

    assert [name for name, value in statistics.items() if not value] == []


@EACH_COUNTRY
@pytest.mark.parametrize("name", ["salonName", "spokenLanguages", "priceRecord"])
def test_profile_has_its_optional_details(actors, country, name):
    assert read_json(actors[f"professional.{country}"].get("/me/profile"))[name]
