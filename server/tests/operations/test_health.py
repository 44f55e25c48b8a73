from sqlalchemy import text

from tests.support.api import start_test_api


def test_running_server_is_healthy(api):
    response = api.client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "scheduler": "ok", "disk": "ok", "push": "ok"}


def test_head_request_returns_200(api):
    assert api.client.head("/health").status_code == 200


def test_unreadable_database_fails_the_check(tmp_path):
    with start_test_api(tmp_path) as api:
        api.run_transaction(
            lambda transaction: transaction.session.execute(text("DROP TABLE users"))
        )

        response = api.client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "failed")


def test_low_disk_space_fails_the_check(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "min_free_disk_mb", 10**9)

    response = api.client.get("/health")

    assert (response.status_code, response.json()["disk"]) == (503, "low")
