import asyncio
from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.settings import build_dev_settings
from koupe.notifications.models import Notification
from koupe.users.models import User
from tests.support.api import START_TIME, Api
from tests.support.database import count_rows
from tests.support.factories import create_client, create_request
from tests.support.notifications import list_inbox_kinds, notify_actor


@contextmanager
def start_dev_api(data_directory, *, caller_address="127.0.0.1"):
    settings = build_dev_settings(data_directory)
    asyncio.run(prepare_database(settings, has_demo_data=False))
    app = create_dev_app(settings)
    with TestClient(app, client=(caller_address, 50000)) as client:
        yield Api(app, client, client.portal)


@pytest.fixture
def dev_api(tmp_path):
    with start_dev_api(tmp_path) as api:
        yield api


def set_clock(api, now):
    assert api.client.put("/dev/clock", json={"now": now.isoformat()}).is_success


def test_moderator_signs_in_with_the_recorded_code(dev_api):
    email = "moderator@example.com"
    receipt = dev_api.client.post("/v1/auth/codes", json={"email": email, "language": "en"}).json()

    [recorded] = dev_api.client.get("/dev/emails", params={"recipient": email}).json()

    body = {"challengeId": receipt["challengeId"], "email": email, "code": recorded["subject"][:6]}
    assert dev_api.client.post("/v1/auth/sessions", json=body).json()["user"]["role"] == "moderator"


def test_database_with_users_is_not_seeded_again(dev_api):
    asyncio.run(prepare_database(dev_api.context.settings, has_demo_data=True))

    assert (count_rows(dev_api, User), count_rows(dev_api, Notification)) == (1, 0)


def test_recorded_pushes_are_listed_for_one_user_oldest_first(dev_api):
    client = create_client(dev_api)
    notify_actor(create_client(dev_api))
    notify_actor(client, "verification_rejected")
    notify_actor(client, "verification_approved")
    dev_api.run_jobs()

    pushes = dev_api.client.get("/dev/pushes", params={"userId": client.id}).json()

    kinds = [push["data"]["kind"] for push in pushes]
    assert kinds == ["verification_rejected", "verification_approved"]


def test_setting_the_clock_runs_due_jobs(dev_api):
    set_clock(dev_api, START_TIME)
    client = create_client(dev_api)
    create_request(client)

    set_clock(dev_api, START_TIME + timedelta(days=2))

    assert list_inbox_kinds(client) == ["request_expired"]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/dev/emails?recipient=a"), ("GET", "/dev/pushes?userId=a"), ("PUT", "/dev/clock")],
)
def test_dev_routes_are_hidden_from_other_hosts(tmp_path, method, path):
    with start_dev_api(tmp_path, caller_address="192.0.2.1") as api:
        assert api.client.request(method, path).status_code == 404


def test_dev_routes_are_not_in_the_openapi_document(dev_api):
    assert [path for path in dev_api.app.openapi()["paths"] if path.startswith("/dev")] == []


def test_production_app_has_no_dev_routes(api):
    assert api.client.get("/dev/emails?recipient=a").status_code == 404


@pytest.mark.parametrize("path", ["/v1/me", "/socket.io/"])
@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8082", True), ("http://example.com", False)]
)
def test_cors_allows_only_the_local_preview(dev_api, path, origin, is_allowed):
    response = dev_api.client.get(path, headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) is is_allowed


def test_production_app_allows_no_cors(api):
    response = api.client.get("/v1/me", headers={"Origin": "http://localhost:8082"})

    assert "access-control-allow-origin" not in response.headers
