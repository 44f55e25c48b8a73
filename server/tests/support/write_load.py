"""Books appointments from many connections, and records what the server acknowledged."""

import asyncio
import itertools
from datetime import UTC, datetime, timedelta

import aiohttp

from tests.support.factories import (
    build_offer_body,
    build_request_body,
    create_client,
    create_professional,
)
from tests.support.notifications import register_push_token

RAISED_LIMITS = dict.fromkeys(("max_open_requests", "requests_per_day", "offers_per_day"), 100_000)
CLIENT_COUNT = 8
PROFESSIONAL_COUNT = 2
# The request, its offers and the acceptance.
BOOKING_WRITE_COUNT = PROFESSIONAL_COUNT + 2
SLOT_MINUTES = 15
SLOTS_PER_DAY = 56


class WriteLoad:
    def __init__(self, server):
        self.server = server
        self.clients = [create_client(server) for _ in range(CLIENT_COUNT)]
        self.professionals = [create_professional(server) for _ in range(PROFESSIONAL_COUNT)]
        for actor in self.clients + self.professionals:
            register_push_token(actor, token=actor.id)
        self.acknowledged_ids = {"requests": set(), "offers": set(), "appointments": set()}
        # Requests without offers stay open, so the outbox never drops their alerts.
        self.open_request_ids = set()
        self._slot_indexes = itertools.count()

    def open_session(self):
        """Without a pool limit, each concurrent task has a connection of its own."""
        return aiohttp.ClientSession(
            str(self.server.client.base_url),
            connector=aiohttp.TCPConnector(limit=0),
            timeout=aiohttp.ClientTimeout(total=60),
            raise_for_status=True,
        )

    async def post_request(self, session):
        client, start = self._allocate_slot()
        request = await self._create_request(session, client, start)
        self.open_request_ids.add(request["id"])

    async def book_appointment(self, session):
        """Post a request, offer as each professional, and accept the last offer."""
        client, start = self._allocate_slot()
        request = await self._create_request(session, client, start)
        body = build_offer_body(proposedStart=start.isoformat(), durationMin=SLOT_MINUTES)
        for professional in self.professionals:
            path = f"/requests/{request['id']}/offers"
            offer = await self._create(session, professional, path, body, table="offers")
        path, body = f"/offers/{offer['id']}/accept", {"version": offer["version"]}
        await self._create(session, client, path, body, table="appointments")

    async def read_nearby_requests(self, session):
        headers = _build_headers(self.professionals[0])
        async with session.get("/v1/requests/nearby", headers=headers) as response:
            await response.read()

    async def write_until_killed(self, *, writer_count, booking_count, delay_seconds):
        """Kill the server `delay_seconds` after it has made `booking_count` more bookings."""
        appointment_ids = self.acknowledged_ids["appointments"]
        target_count = len(appointment_ids) + booking_count
        async with self.open_session() as session, asyncio.TaskGroup() as task_group:
            writers = [
                task_group.create_task(self._write(session, offset=index % BOOKING_WRITE_COUNT))
                for index in range(writer_count)
            ]
            while len(appointment_ids) < target_count:
                assert not any(writer.done() for writer in writers), "A connection was lost."
                await asyncio.sleep(0.005)
            await asyncio.sleep(delay_seconds)
            self.server.kill()

    async def _write(self, session, *, offset):
        """Start with `offset` extra writes, so that a kill interrupts every step of a booking."""
        try:
            for _ in range(offset):
                await self.post_request(session)
            while True:
                await self.book_appointment(session)
                await self.post_request(session)
        except (aiohttp.ClientConnectionError, aiohttp.ClientPayloadError):
            return

    def _allocate_slot(self):
        """Return a client and a start time that overlaps no other slot."""
        index = next(self._slot_indexes)
        day_index, slot_index = divmod(index, SLOTS_PER_DAY)
        first_start = datetime.now(UTC).replace(hour=6, minute=0, second=0, microsecond=0)
        start = first_start + timedelta(days=3 + day_index, minutes=SLOT_MINUTES * slot_index)
        return self.clients[index % CLIENT_COUNT], start

    async def _create_request(self, session, client, start):
        body = build_request_body(date=start.date().isoformat())
        return await self._create(session, client, "/requests", body, table="requests")

    async def _create(self, session, actor, path, body, *, table):
        async with session.post(f"/v1{path}", json=body, headers=_build_headers(actor)) as response:
            resource = await response.json()
        self.acknowledged_ids[table].add(resource["id"])
        return resource


def _build_headers(actor):
    return {"Authorization": f"Bearer {actor.token}"}
