from datetime import timedelta

import pytest

from tests.support.factories import (
    AMSTERDAM,
    PREMISES,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    create_upload,
    list_stored_upload_ids,
    read_error,
    read_field_errors,
    read_json,
    send_acceptance,
)

DUTCH_POSITION = {"premisesLat": AMSTERDAM["lat"], "premisesLng": AMSTERDAM["lng"]}


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"bio": "x" * 1000}, {}),
        ({"bio": "x" * 1001}, {"bio": "too_long"}),
        ({"bio": ""}, {"bio": "required"}),
        ({"services": []}, {"services": "required"}),
        ({"areaRadiusKm": 0}, {"areaRadiusKm": "too_low"}),
        ({"areaRadiusKm": 1}, {}),
        ({"areaRadiusKm": 50}, {}),
        ({"areaRadiusKm": 51}, {"areaRadiusKm": "too_high"}),
        ({"areaLat": 52.37, "areaLng": 4.89}, {"areaLat": "outside_own_country"}),
        (PREMISES | DUTCH_POSITION, {"premisesLat": "outside_own_country"}),
        (PREMISES | {"premisesAddress": None}, {"premisesAddress": "required"}),
        ({"premisesAddress": "Skoufa 30"}, {"premisesLat": "required"}),
        ({"avatarId": "unknown"}, {"avatarId": "upload_missing"}),
    ],
)
def test_profile_limits(api, body, expected):
    assert read_field_errors(create_professional(api).put("/me/profile", body)) == expected


def change_area_five_times(professional):
    for radius_km in range(1, 6):
        read_json(professional.put("/me/profile", {"areaRadiusKm": radius_km}))


@pytest.mark.parametrize(
    ("verification", "wait_days", "radius_km", "expected"),
    [
        ("verified", 29, 6, (429, "area_change_limit")),
        ("verified", 30, 6, (200, None)),
        ("verified", 0, 5, (200, None)),
        ("unsubmitted", 0, 6, (200, None)),
    ],
)
def test_verified_area_changes_at_most_five_times_in_30_days(
    api, verification, wait_days, radius_km, expected
):
    professional = create_professional(api, verification=verification)
    change_area_five_times(professional)
    api.clock.advance(timedelta(days=wait_days))

    assert read_error(professional.put("/me/profile", {"areaRadiusKm": radius_km})) == expected


def test_replacing_the_avatar_deletes_the_old_file(api):
    professional = create_professional(api)
    old, new = (create_upload(professional, "avatar") for _ in range(2))

    for upload in (old, new):
        professional.put("/me/profile", {"avatarId": upload["id"]})

    assert list_stored_upload_ids(api) == {new["id"]}


def test_premises_with_a_pending_offer_cannot_be_removed(api):
    professional = create_professional(api, **PREMISES)
    create_offer(professional, create_request(create_client(api)), placeType="premises")

    response = professional.put("/me/profile", dict.fromkeys(PREMISES))

    assert read_field_errors(response) == {"premisesAddress": "premises_in_use"}


def test_premises_change_invalidates_the_version_of_premises_offers(api):
    client, professional = create_client(api), create_professional(api, **PREMISES)
    offer = create_offer(professional, create_request(client), placeType="premises")

    professional.put("/me/profile", PREMISES | {"premisesLat": 38.02})

    assert read_error(send_acceptance(client, offer)) == (409, "offer_changed")


def test_public_profile_has_no_contacts_or_exact_location(api):
    professional = create_professional(api, sharesPhone=True, **PREMISES)

    response = create_client(api).get(f"/professionals/{professional.id}")

    assert read_json(response)["premisesLocality"]
    private_values = [professional.email, "+306912345678", *map(str, PREMISES.values())]
    assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize(
    ("create_viewer", "expected_status"), [(create_client, 404), (create_moderator, 200)]
)
def test_unverified_profile_is_not_public(api, create_viewer, expected_status):
    professional = create_professional(api, verification="pending")

    response = create_viewer(api).get(f"/professionals/{professional.id}")

    assert response.status_code == expected_status
