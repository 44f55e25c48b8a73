import pytest

from tests.support.statements import start_seeded_api


@pytest.fixture(scope="module")
def seeded_api(tmp_path_factory):
    """An Api over a small benchmark dataset, and the ScenarioDatabase of that dataset."""
    with start_seeded_api(tmp_path_factory.mktemp("seeded")) as api_and_database:
        yield api_and_database
