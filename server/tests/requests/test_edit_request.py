import pytest
from sqlalchemy import delete

from koupe.requests.models import Announcement
from tests.support.factories import (
    AMSTERDAM,
    ATHENS,
    build_request_body,
    create_offer,
    create_professional,
    create_request,
    create_upload,
    list_stored_upload_ids,
    offset_north,
    read_error,
    read_field_errors,
    read_json,
)
from tests.support.notifications import list_inbox_kinds, list_push_kinds
from tests.support.requests import cancel_request, get_request, list_nearby_ids, send_edit

NORTH = offset_north(ATHENS, 15)


@pytest.fixture
def priced_request(client, professional):
    request = create_request(client, photoIds=[create_upload(client)["id"]])
    create_offer(professional, request)
    return read_json(send_edit(client, request, notes=["It was bleached in May."]))


@pytest.mark.parametrize(
    "changes",
    [
        {"serviceType": "colour", "colorHistory": "dyed"},
        {"description": "A fringe too.", "personCount": 3},
        {"date": "2027-01-20", "timeFrom": "08:00", "timeTo": "20:00"},
        {"placePreference": "premises", "travelRadiusKm": 5},
        {**AMSTERDAM, "addressText": "Dam 1"},
    ],
)
def test_anything_changes_without_offers(client, changes):
    request = create_request(client)

    edited = read_json(send_edit(client, request, **changes))

    assert edited.items() >= {**changes, "version": 2}.items()


def test_edit_moves_the_expiry(api, client):
    request = create_request(client, date="2027-01-20")

    send_edit(client, request, date="2027-01-11")
    api.clock.set_time(api.clock().replace(hour=12))

    assert get_request(client, request)["status"] == "expired"


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"timeTo": "09:00"}, {"timeTo": "window_reversed"}),
        ({"date": "2027-06-01"}, {"date": "date_out_of_range"}),
        ({"lat": 48.85}, {"lat": "outside_service_countries"}),
        ({"photoIds": ["missing"]}, {"photoIds": "upload_missing"}),
        ({"personCount": 7}, {"personCount": "too_high"}),
        ({"personCount": 0}, {"personCount": "too_low"}),
        ({"serviceType": None}, {"serviceType": "invalid"}),
    ],
)
def test_invalid_edit_changes_nothing(client, changes, expected):
    request = create_request(client)

    response = send_edit(client, request, description="Changed.", **changes)

    assert read_field_errors(response) == expected
    assert get_request(client, request) == request


def test_unchanged_values_keep_the_version(client):
    request = create_request(client)

    assert read_json(send_edit(client, request, **build_request_body()))["version"] == 1


def test_removed_photo_is_deleted(api, client):
    kept_id, removed_id = create_upload(client)["id"], create_upload(client)["id"]
    request = create_request(client, photoIds=[removed_id, kept_id])

    send_edit(client, request, photoIds=[kept_id])

    assert list_stored_upload_ids(api) == {kept_id}


def test_closed_request_cannot_be_edited(client):
    request = create_request(client)
    cancel_request(client, request)

    assert read_error(send_edit(client, request, personCount=2)) == (409, "request_closed")


def test_edits_count_against_the_daily_limit(api, client):
    request = create_request(client)
    for index in range(api.context.settings.requests_per_day - 1):
        read_json(send_edit(client, request, description=f"Edit {index}"))

    assert read_error(send_edit(client, request, personCount=2)) == (429, "daily_request_limit")


def test_each_professional_is_alerted_once(api, client, professional):
    northern = create_professional(api, areaLat=NORTH["lat"])
    request = create_request(client)
    for position in (NORTH, ATHENS, NORTH):
        api.run_jobs()
        send_edit(client, request, **position)
    api.run_jobs()

    assert list_push_kinds(professional) == list_push_kinds(northern) == ["new_request"]


def test_edit_of_a_request_from_before_announcements_alerts_nobody_again(api, client, professional):
    request = create_request(client)
    api.run_jobs()
    api.run_transaction(lambda transaction: transaction.session.execute(delete(Announcement)))

    send_edit(client, request, personCount=2)
    api.run_jobs()

    assert list_push_kinds(professional) == ["new_request"]


def test_moved_pin_leaves_the_previous_area(client, professional):
    request = create_request(client)

    send_edit(client, request, **NORTH)

    assert list_nearby_ids(professional) == []


@pytest.mark.parametrize(
    "changes",
    [
        {"description": "Something else."},
        {"date": "2027-01-20"},
        {"personCount": 2},
        {"photoIds": []},
        {"notes": ["It was never bleached."]},
        NORTH,
    ],
)
def test_priced_terms_cannot_change(client, priced_request, changes):
    assert read_error(send_edit(client, priced_request, **changes)) == (409, "request_has_offers")


def test_professional_with_an_offer_reads_the_note(professional, priced_request):
    assert get_request(professional, priced_request)["notes"] == ["It was bleached in May."]


def test_note_notifies_the_professional_with_an_offer(professional, priced_request):
    assert list_inbox_kinds(professional) == ["request_amended"]


def test_photo_can_be_added_with_offers(client, priced_request):
    photo_ids = [priced_request["photos"][0]["id"], create_upload(client)["id"]]

    edited = read_json(send_edit(client, priced_request, photoIds=photo_ids))

    assert [photo["id"] for photo in edited["photos"]] == photo_ids
