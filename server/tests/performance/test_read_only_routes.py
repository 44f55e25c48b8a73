from fastapi.testclient import TestClient

from benchmarks.catalog import READS
from koupe.app import create_read_app
from tests.support.statements import send_prepared_request, start_seeded_api


def test_every_read_scenario_succeeds_without_write_access(tmp_path):
    with start_seeded_api(tmp_path) as (api, database):
        app = create_read_app(
            settings=api.context.settings,
            mailer=api.mailer,
            push_gateway=api.push_gateway,
            clock=api.clock,
        )
        requests = [database.prepare_requests(scenario, max_count=1)[0] for scenario in READS]
        with TestClient(app) as api.client:
            failed_urls = [
                request.url
                for request in requests
                if request.method == "GET" and not send_prepared_request(api, request).is_success
            ]

    assert failed_urls == []
