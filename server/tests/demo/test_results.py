import pytest

from dev.demo.seed import seed_demo_data
from tests.support.factories import Actor, read_json
from tests.support.sign_in import sign_in
from tests.support.statistics import get_statistics


@pytest.fixture(scope="module")
def demo_api(module_api):
    module_api.portal.call(seed_demo_data, module_api.context.database, module_api.clock)
    return module_api


@pytest.fixture(scope="module", params=["gr", "nl"])
def professional(request, demo_api):
    email = f"professional.{request.param}@example.com"
    session = sign_in(demo_api, email)
    return Actor(demo_api, session["user"]["id"], email, session["token"])


def test_professional_has_every_result(professional):
    assert [name for name, value in get_statistics(professional).items() if not value] == []


@pytest.mark.parametrize("name", ["salonName", "spokenLanguages", "priceRecord"])
def test_profile_has_its_optional_details(professional, name):
    assert read_json(professional.get("/me/profile"))[name]
