import pytest

from tests.support.factories import create_appointment, read_json


@pytest.mark.parametrize(
    ("headers", "names_zone"),
    [({"Koupe-Utc-Offset": "120"}, False), ({"Koupe-Utc-Offset": "60"}, True), ({}, True)],
)
def test_zone_is_named_unless_device_is_in_it(api, client, professional, headers, names_zone):
    create_appointment(client, professional)
    authorization = {"Authorization": f"Bearer {professional.token}"}

    inbox = read_json(api.client.get("/v1/notifications", headers=authorization | headers))

    assert ("Athens time" in inbox["items"][0]["body"]) is names_zone
