from datetime import timedelta

import pytest

from tests.support.factories import (
    AMSTERDAM,
    TODAY,
    create_client,
    create_request,
    create_upload,
    move_clock_to,
    read_error,
    read_field_errors,
)
from tests.support.requests import cancel_request, send_request


def test_new_request_is_listed_as_open_with_its_photos(api):
    client = create_client(api)
    photos = [create_upload(client) for _ in range(2)]

    create_request(client, photoIds=[photo["id"] for photo in photos])

    [request] = client.list_items("/requests")
    assert (request["status"], request["offerCount"], request["photos"]) == ("open", 0, photos)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"serviceType": "massage"}, {"serviceType": "invalid"}),
        ({"description": "💇" * 1000}, {}),
        ({"description": "💇" * 1001}, {"description": "too_long"}),
        ({"photoIds": list("123456")}, {"photoIds": "too_long"}),
        ({"date": "2027-01-10"}, {"date": "date_out_of_range"}),
        ({"date": "2027-03-12"}, {}),
        ({"date": "2027-03-13"}, {"date": "date_out_of_range"}),
        ({"date": TODAY, "timeFrom": "08:00", "timeTo": "10:01"}, {}),
        ({"date": TODAY, "timeFrom": "08:00", "timeTo": "10:00"}, {"timeTo": "time_passed"}),
        ({"date": TODAY, "timeFrom": "08:00", "timeTo": "10:00", **AMSTERDAM}, {}),
        ({"timeFrom": "14:00", "timeTo": "14:00"}, {"timeTo": "window_reversed"}),
        ({"timeFrom": "15:00", "timeTo": "14:00"}, {"timeTo": "window_reversed"}),
        ({"timeFrom": "10:00+02:00"}, {"timeFrom": "invalid"}),
        ({"addressText": " "}, {"addressText": "required"}),
        ({"addressDetails": "x" * 201}, {"addressDetails": "too_long"}),
        ({"travelRadiusKm": 1}, {"travelRadiusKm": "too_low"}),
        ({"travelRadiusKm": 2}, {}),
        ({"travelRadiusKm": 30}, {}),
        ({"travelRadiusKm": 31}, {"travelRadiusKm": "too_high"}),
        ({"lat": 91}, {"lat": "too_high"}),
    ],
)
def test_request_limits(api, overrides, expected):
    assert read_field_errors(send_request(create_client(api), **overrides)) == expected


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [(50.7706, 6.0181, "NL"), (36.1497, 29.5934, "GR")],
    ids=["Vaals", "Kastellorizo"],
)
def test_country_is_that_of_the_pin(api, lat, lng, expected):
    assert create_request(create_client(api), lat=lat, lng=lng)["country"] == expected


@pytest.mark.parametrize(
    ("lat", "lng"), [(50.7753, 6.0839), (36.2020, 29.6380)], ids=["Aachen", "Kas"]
)
def test_pin_across_the_border_is_a_field_error(api, lat, lng):
    response = send_request(create_client(api), lat=lat, lng=lng)

    assert read_field_errors(response) == {"lat": "outside_service_countries"}


def test_today_is_the_date_in_the_zone_of_the_pin(api):
    client = create_client(api)
    move_clock_to(api, "2027-01-11T22:30Z")
    window = {"date": TODAY, "timeFrom": "23:00", "timeTo": "23:59"}

    assert read_field_errors(send_request(client, **window)) == {"date": "date_out_of_range"}
    assert read_field_errors(send_request(client, **window, **AMSTERDAM)) == {}


@pytest.mark.parametrize(
    ("window", "expected"),
    [
        ({"timeFrom": "03:30"}, {"timeFrom": "time_skipped"}),
        ({"timeFrom": "01:00", "timeTo": "03:30"}, {"timeTo": "time_skipped"}),
        ({"timeFrom": "03:30", **AMSTERDAM}, {}),
    ],
)
def test_time_that_daylight_saving_skips_is_a_field_error(api, window, expected):
    move_clock_to(api, "2027-03-20T12:00Z")

    response = send_request(create_client(api), date="2027-03-28", **window)

    assert read_field_errors(response) == expected


def test_hair_details_are_saved_for_colour(api):
    details = {"hairLength": "long", "hairTexture": "curly", "colorHistory": "bleached"}

    request = create_request(create_client(api), serviceType="colour", **details)

    assert {name: request[name] for name in details} == details


def test_color_history_is_dropped_for_other_services(api):
    request = create_request(create_client(api), serviceType="cut", colorHistory="dyed")

    assert request["colorHistory"] is None


def test_eleventh_open_request_is_rejected(api):
    client = create_client(api)
    for _ in range(10):
        create_request(client)

    assert read_error(send_request(client)) == (409, "open_request_limit")


def test_expired_request_does_not_count_as_open(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "max_open_requests", 1)
    client = create_client(api)
    create_request(client, date=TODAY)
    api.clock.advance(timedelta(hours=4))

    assert send_request(client).status_code == 201


def test_cancelled_request_counts_against_the_daily_limit(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "requests_per_day", 1)
    client = create_client(api)
    cancel_request(client, create_request(client))

    assert read_error(send_request(client)) == (429, "daily_request_limit")


def test_midnight_as_time_to_is_the_end_of_the_day(api):
    request = create_request(create_client(api), timeFrom="20:00", timeTo="00:00")

    assert request["timeTo"] == "23:59"
