"""SQLAlchemy shares cached lambda criteria and aliases between threads, and so between users."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

from benchmarks.catalog import READS
from tests.support.statements import send_prepared_request, start_seeded_api

USER_COUNT = 4


def test_concurrent_reads_return_the_same_bodies_as_sequential_reads(tmp_path):
    with start_seeded_api(tmp_path) as (api, database), ThreadPoolExecutor(USER_COUNT) as executor:
        requests = [
            request
            for scenario in READS
            if scenario.is_frequent
            for request in database.prepare_requests(scenario, max_count=USER_COUNT)
        ]
        send = partial(send_prepared_request, api)

        concurrent_bodies = [response.content for response in executor.map(send, requests)]

        assert concurrent_bodies == [send(request).content for request in requests]
