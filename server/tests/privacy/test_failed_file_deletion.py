import pytest

from koupe.uploads.storage import get_file_path
from tests.support.events import record_events
from tests.support.factories import create_client, create_request, create_upload


@pytest.fixture
def client(api):
    """A client with an upload whose file cannot be unlinked, because it is a directory."""
    client = create_client(api)
    path = get_file_path(api.context.settings, create_upload(client)["id"])
    path.unlink()
    path.mkdir()
    return client


def test_deletion_returns_204(client):
    assert client.delete("/me").status_code == 204


def test_deletion_publishes_its_events(api, client):
    create_request(client)

    with record_events(api) as events:
        client.delete("/me")

    assert ("request:changed", client.id) in events


def test_deletion_erases_the_other_files(api, client):
    path = get_file_path(api.context.settings, create_upload(client)["id"])

    client.delete("/me")

    assert not path.exists()
