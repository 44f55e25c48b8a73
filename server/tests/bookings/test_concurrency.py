"""Races over real HTTP connections, against a database file."""

import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from tests.support.factories import (
    TOMORROW,
    build_offer_body,
    build_request_body,
    create_client,
    create_offer,
    create_professional,
    create_request,
    list_notification_kinds,
    read_error,
    read_json,
    send_acceptance,
)
from tests.support.live_server import start_live_api

ROUND_COUNT = 5


@pytest.fixture(scope="module")
def live_api(tmp_path_factory):
    with start_live_api(tmp_path_factory.mktemp("api"), is_scheduler_paused=True) as api:
        yield api


def run_concurrently(calls):
    """Start the calls together, each on its own thread, and return their results in order."""
    barrier = threading.Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def test_one_of_50_concurrent_acceptances_succeeds(live_api):
    client = create_client(live_api)
    request = create_request(client)
    offers = [create_offer(create_professional(live_api), request) for _ in range(50)]

    responses = run_concurrently([partial(send_acceptance, client, offer) for offer in offers])

    assert Counter(map(read_error, responses)) == {(201, None): 1, (409, "request_closed"): 49}
    assert len(client.list_items("/appointments")) == 1


@pytest.mark.parametrize("_round", range(ROUND_COUNT))
def test_concurrent_overlapping_acceptances_book_the_professional_once(live_api, _round):
    professional = create_professional(live_api)
    clients = [create_client(live_api) for _ in range(2)]
    offers = [
        create_offer(
            professional, create_request(client), proposedStart=f"{TOMORROW}T{start}+02:00"
        )
        for client, start in zip(clients, ("10:00", "10:30"), strict=True)
    ]

    responses = run_concurrently(
        [partial(send_acceptance, *pair) for pair in zip(clients, offers, strict=True)]
    )

    results = [read_error(response) for response in responses]
    assert sorted(results) == [(201, None), (409, "professional_unavailable")]
    rejected_client = clients[1 - results.index((201, None))]
    assert rejected_client.list_items("/requests")[0]["status"] == "open"
    assert list_notification_kinds(rejected_client)[-1] == "offer_withdrawn"


@pytest.mark.parametrize("_round", range(ROUND_COUNT))
def test_acceptance_concurrent_with_an_edit_never_books_the_new_price(live_api, _round):
    client, professional = create_client(live_api), create_professional(live_api)
    request = create_request(client)
    offer = create_offer(professional, request, priceCents=4000)

    acceptance, _edit = run_concurrently(
        [
            partial(send_acceptance, client, offer),
            partial(professional.put, f"/offers/{offer['id']}", build_offer_body(priceCents=6000)),
        ]
    )

    [shown_offer] = client.list_items(f"/requests/{request['id']}/offers")
    assert (read_error(acceptance), shown_offer["priceCents"]) in [
        ((201, None), 4000),
        ((409, "offer_changed"), 6000),
    ]


def test_concurrent_retries_create_one_request(live_api):
    client = create_client(live_api)
    send = partial(client.post, "/requests", build_request_body(), headers={"Idempotency-Key": "1"})

    responses = run_concurrently([send] * 10)

    [request] = client.list_items("/requests")
    assert {read_json(response)["id"] for response in responses} == {request["id"]}


def test_concurrent_offers_of_one_professional_create_one_offer(live_api):
    request = create_request(create_client(live_api))
    path = f"/requests/{request['id']}/offers"

    responses = run_concurrently(
        [partial(create_professional(live_api).post, path, build_offer_body())] * 10
    )

    assert Counter(map(read_error, responses)) == {(201, None): 1, (409, "offer_exists"): 9}
