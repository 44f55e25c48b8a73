"""A data set with every kind of user and an existing id for every kind of resource."""

from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from pathlib import PurePosixPath

from tests.support.api import Api
from tests.support.appointments import create_dispute, create_proposal, send_cancellation
from tests.support.conversations import create_message, open_conversation
from tests.support.documents import upload_pdf
from tests.support.email_change import request_email_change
from tests.support.factories import (
    ATHENS,
    PREMISES,
    Actor,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    create_review,
    create_upload,
    move_clock_to,
    offset_north,
    read_json,
    send_acceptance,
)
from tests.support.moderation import (
    add_portfolio_image,
    apply_decision,
    create_applicant,
    send_report,
)
from tests.support.notifications import create_second_session
from tests.support.schedules import create_busy_period
from tests.support.sign_in import request_code, sign_in
from tests.support.snapshots import Snapshot

# The per-address counter is in memory, so a snapshot cannot reset it.
SCENARIO_SETTINGS = {"sign_in_calls_per_ip_per_hour": 100_000}

ENDED_DAY, UPCOMING_DAY = "2027-01-13", "2027-01-15"
# Values that occur nowhere else, so that a search of a response can find them.
OWNER_SURNAME, OWNER_PHONE = "Vlachopoulou", "+306977001122"
BOOKED_LOCATION = {
    "addressText": "Ymittou 131",
    "addressDetails": "Third floor",
    "lat": 37.968813,
    "lng": 23.748217,
}
OPEN_LOCATION = {
    "addressText": "Spefsippou 27",
    "addressDetails": "Green doorbell",
    "lat": 37.978419,
    "lng": 23.743611,
}
OFFERER_PRICE_CENTS, ACCEPTED_PRICE_CENTS = 73_317, 58_129
REPORTER_SURNAME = "Karagianni"


@dataclass
class Scenario:
    api: Api
    actors: dict[str, Actor]
    # Maps a name, such as `open_request`, to that resource's id.
    ids: dict[str, str]
    revoked_tokens: dict[str, str]
    # The body that confirms the pending change of the owner's email address.
    email_change: dict[str, str]
    snapshot: Snapshot


@contextmanager
def create_scenario(api):
    actors = _create_actors(api)
    ids = {name: actor.id for name, actor in actors.items()}
    ids |= _create_past_appointments(actors["owner"], actors["accepted"])
    ids |= _create_no_shows(actors["owner"], actors["accepted"])
    ids |= _create_requests(actors)
    start = f"{UPCOMING_DAY}T15:00+02:00"
    ids["proposal"] = create_proposal(actors["accepted"], {"id": ids["appointment"]}, start)["id"]
    ids |= _create_conversation(actors, ids["open_request"])
    ids |= _create_direct_request(actors)
    ids |= _create_profile_files(actors)
    ids |= _create_moderation_cases(actors)
    email_change = request_email_change(actors["owner"])
    # Ends the delay before the owner can request further codes.
    api.clock.advance(timedelta(minutes=1))
    ids |= _create_account_resources(actors)
    revoked_tokens = {name: _create_revoked_token(actor) for name, actor in actors.items()}
    api.run_jobs()
    with closing(Snapshot(api)) as snapshot:
        yield Scenario(api, actors, ids, revoked_tokens, email_change, snapshot)


def _create_actors(api):
    owner = create_client(api, name=f"Maria {OWNER_SURNAME}")
    read_json(owner.patch("/me", {"phone": OWNER_PHONE}))
    return {
        "owner": owner,
        "other": create_client(api),
        "offerer": create_professional(api),
        "accepted": create_professional(api, **PREMISES),
        "distant": create_professional(api, areaLat=offset_north(ATHENS, 40)["lat"]),
        "unverified": create_professional(api, verification="unsubmitted"),
        "moderator": create_moderator(api),
        "applicant": create_applicant(api),
        "reporter": create_professional(api, name=f"Anna {REPORTER_SURNAME}"),
    }


def _create_past_appointments(owner, accepted):
    review = create_review(owner, accepted, text="A fine cut.")
    request = create_request(owner, date=ENDED_DAY, **BOOKED_LOCATION)
    offer = create_offer(accepted, request, proposedStart=f"{ENDED_DAY}T10:00+02:00")
    appointment = read_json(send_acceptance(owner, offer))
    move_clock_to(owner.api, appointment["end"], minutes=5)
    return {"review": review["id"], "ended_appointment": appointment["id"]}


def _create_no_shows(owner, accepted):
    def report_no_show(start_time):
        request = create_request(owner, date=ENDED_DAY, **BOOKED_LOCATION)
        offer = create_offer(accepted, request, proposedStart=f"{ENDED_DAY}T{start_time}+02:00")
        appointment = read_json(send_acceptance(owner, offer))
        move_clock_to(owner.api, appointment["start"])
        return read_json(send_cancellation(accepted, appointment, reasonCode="no_show"))

    return {
        "no_show": report_no_show("11:10")["id"],
        "dispute": create_dispute(owner, report_no_show("11:15"))["id"],
    }


def _create_requests(actors):
    owner, start = actors["owner"], f"{UPCOMING_DAY}T10:00+02:00"
    terms = {"proposedStart": start, "priceCents": OFFERER_PRICE_CENTS}
    booked_request = _create_request_with_photo(owner, BOOKED_LOCATION)
    open_request = _create_request_with_photo(owner, OPEN_LOCATION)
    accepted_offer = create_offer(
        actors["accepted"], booked_request, proposedStart=start, priceCents=ACCEPTED_PRICE_CENTS
    )
    create_offer(actors["offerer"], booked_request, **terms)
    return {
        "booked_request": booked_request["id"],
        "booked_photo": booked_request["photos"][0]["id"],
        "appointment": read_json(send_acceptance(owner, accepted_offer))["id"],
        "open_request": open_request["id"],
        "open_photo": open_request["photos"][0]["id"],
        "pending_offer": create_offer(actors["offerer"], open_request, **terms)["id"],
    }


def _create_direct_request(actors):
    fields = OPEN_LOCATION | {"invitedProfessionalId": actors["distant"].id}
    request = _create_request_with_photo(actors["owner"], fields)
    return {"direct_request": request["id"], "direct_photo": request["photos"][0]["id"]}


def _create_request_with_photo(client, location):
    photo_ids = [create_upload(client)["id"]]
    return create_request(client, date=UPCOMING_DAY, photoIds=photo_ids, **location)


def _create_conversation(actors, request_id):
    owner = actors["owner"]
    conversation = open_conversation(actors["offerer"], request_id)
    create_message(actors["offerer"], conversation)
    message = create_message(owner, conversation, photoId=create_upload(owner, "message")["id"])
    return {
        "conversation": conversation["id"],
        "message": message["id"],
        "message_photo": message["photo"]["id"],
    }


def _create_profile_files(actors):
    accepted, unverified = actors["accepted"], actors["unverified"]
    avatar_id = create_upload(accepted, "avatar")["id"]
    read_json(accepted.put("/me/profile", {"avatarId": avatar_id}))
    document_id, pdf_id = create_upload(unverified, "document")["id"], upload_pdf(unverified)
    for kind, upload_id in (("id", pdf_id), ("licence", document_id)):
        unverified.put(f"/me/verification/documents/{kind}", {"uploadId": upload_id})
    portfolio_item = add_portfolio_image(accepted)
    return {
        "avatar": avatar_id,
        "document": document_id,
        "pdf_document": pdf_id,
        "licence": "licence",
        "portfolio_item": portfolio_item["id"],
        "portfolio_image": portfolio_item["image"]["id"],
        "unverified_image": add_portfolio_image(unverified)["image"]["id"],
        "unused_photo": create_upload(actors["owner"])["id"],
        "unused_image": create_upload(accepted, "portfolio")["id"],
        "unused_document": create_upload(unverified, "document")["id"],
    }


def _create_moderation_cases(actors):
    owner, moderator, reporter = actors["owner"], actors["moderator"], actors["reporter"]
    reported_request = _create_request_with_photo(owner, OPEN_LOCATION)
    hidden_request = _create_request_with_photo(owner, OPEN_LOCATION)
    hidden_entry = add_portfolio_image(actors["accepted"])
    for target_type, item in (("request", hidden_request), ("portfolio", hidden_entry)):
        report = read_json(send_report(reporter, target_type, item["id"]))
        apply_decision(moderator, f"reports/{report['id']}/hide")
    suspended_account = create_client(owner.api)
    apply_decision(moderator, f"accounts/{suspended_account.id}/suspend")
    return {
        "report": read_json(send_report(reporter, "request", reported_request["id"]))["id"],
        "reported_photo": reported_request["photos"][0]["id"],
        "hidden_request": hidden_request["id"],
        "hidden_photo": hidden_request["photos"][0]["id"],
        "hidden_image": hidden_entry["image"]["id"],
        "hidden_item": moderator.list_items("/moderation/hidden-items")[0]["id"],
        "suspended": suspended_account.id,
    }


def _create_account_resources(actors):
    owner = actors["owner"]
    block = {"targetType": "professional", "targetId": create_professional(owner.api).id}
    challenge = request_code(owner.api)
    feed_url = read_json(actors["accepted"].put("/me/calendar-feed"))["url"]
    return {
        "feed_token": PurePosixPath(feed_url).stem,
        "busy_period": create_busy_period(actors["accepted"], "20:00", "21:00", day=UPCOMING_DAY)[
            "id"
        ],
        "block": read_json(owner.post("/me/blocks", block))["id"],
        "notification": owner.list_items("/notifications")[0]["id"],
        "sign_up_token": sign_in(owner.api, "newcomer@example.com")["signUpToken"],
        "challenge": challenge.id,
        "code": challenge.code,
    }


def _create_revoked_token(actor):
    session = create_second_session(actor)
    assert session.delete("/auth/sessions/current").status_code == 204
    return session.token
