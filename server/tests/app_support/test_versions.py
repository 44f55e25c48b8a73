import pytest
from pydantic import ValidationError

from tests.support.api import build_test_settings, start_test_api

APP_STORE_URL = "https://apps.apple.com/app/id1"


@pytest.fixture(scope="module")
def strict_api(tmp_path_factory):
    settings = {"min_app_version": "1.9.0", "app_store_url": APP_STORE_URL}
    with start_test_api(tmp_path_factory.mktemp("api"), **settings) as api:
        yield api


def send_as_version(api, path, version):
    return api.client.get(path, headers={"Koupe-App-Version": version})


@pytest.mark.parametrize(
    ("version", "expected_code"),
    [
        ("1.8.12", "update_required"),
        ("1.9.0", "unauthenticated"),
        ("1.10.0", "unauthenticated"),
        ("", "unauthenticated"),
        ("latest", "unauthenticated"),
    ],
)
def test_only_older_version_must_update(strict_api, version, expected_code):
    assert send_as_version(strict_api, "/v1/me", version).json()["code"] == expected_code


def test_every_version_is_accepted_by_default(api):
    assert send_as_version(api, "/v1/me", "0.0.1").json()["code"] == "unauthenticated"


def test_outdated_app_can_read_support_links(strict_api):
    assert send_as_version(strict_api, "/v1/app/support", "1.0.0").json() == {
        "contactEmail": "support@example.com",
        "appStoreUrl": APP_STORE_URL,
        "playStoreUrl": None,
    }


def test_malformed_minimum_version_is_rejected_at_startup(tmp_path):
    with pytest.raises(ValidationError, match="min_app_version"):
        build_test_settings(tmp_path, min_app_version="v2")


def test_outdated_app_cannot_start_sign_in(strict_api):
    response = strict_api.client.post(
        "/v1/auth/codes",
        json={"email": "client@example.com", "language": "en"},
        headers={"Koupe-App-Version": "1.0.0"},
    )

    assert response.status_code == 426
