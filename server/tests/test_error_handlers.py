import pytest

from tests.support.factories import create_client, read_error, read_field_errors


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/unknown", (404, "not_found")), ("DELETE", "/requests", (405, "method_not_allowed"))],
)
def test_routing_failure_has_the_error_format(api, method, path, expected):
    assert read_error(create_client(api).request(method, path)) == expected


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[]"])
def test_malformed_json_is_invalid_input(api, content):
    response = create_client(api).request(
        "POST", "/requests", content=content, headers={"Content-Type": "application/json"}
    )

    assert read_field_errors(response) == {"body": "invalid"}


def test_missing_fields_are_named_in_camel_case(api):
    response = create_client(api).post("/requests", {})

    assert read_field_errors(response)["serviceType"] == "required"
