import pytest

from tests.support.factories import move_clock_to


@pytest.mark.parametrize("path", ["/health", "/v1/me"])
def test_date_header_is_the_time_of_the_injected_clock(api, path):
    move_clock_to(api, "2027-03-01T12:00:30+02:00")

    assert api.client.get(path).headers["Date"] == "Mon, 01 Mar 2027 10:00:30 GMT"
