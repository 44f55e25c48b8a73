"""Runs the background jobs. All their state is in the database, so each catches up at start-up."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from koupe.db.database import Database
from koupe.db.transaction import OutboxKind, Transaction
from koupe.jobs import broadcasts, emails, lifecycle, pushes, reminders, retention
from koupe.mailer import Mailer
from koupe.notifications.push import PushGateway

# At the INFO level APScheduler logs every run of every job.
logging.getLogger("apscheduler").setLevel(logging.WARNING)


@dataclass
class Job:
    """Jobs run independently, so a slow SMTP server or relay delays only its own."""

    # Returns whether it should be called again at once.
    run_batch: Callable[[], Awaitable[bool]]
    interval: timedelta
    # A commit that queues work of this kind starts the job at once.
    outbox_kind: OutboxKind | None = None
    is_queued: bool = False
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def build_jobs(database: Database, mailer: Mailer, push_gateway: PushGateway) -> list[Job]:
    """Build the jobs, each before those that it creates work for."""
    write = database.run_write_transaction
    second, minute = timedelta(seconds=1), timedelta(minutes=1)
    return [
        Job(partial(write, lifecycle.revoke_expired_sessions), minute),
        Job(partial(write, lifecycle.expire_requests), minute),
        Job(partial(write, lifecycle.complete_appointments), minute),
        Job(partial(write, reminders.create_reminders), minute),
        Job(partial(write, broadcasts.broadcast_next_request), 5 * second, "broadcast"),
        Job(partial(pushes.send_due_pushes, database, push_gateway), second, "push"),
        Job(partial(emails.send_due_emails, database, mailer), 10 * second, "email"),
        Job(partial(retention.erase_expired_data, database), 10 * minute),
        Job(partial(retention.erase_orphaned_files, database), timedelta(hours=24)),
    ]


class JobScheduler:
    def __init__(self, jobs: list[Job]) -> None:
        self._jobs = jobs
        self._is_stopping = False
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    @property
    def is_running(self) -> bool:
        return bool(self._scheduler.running)

    def start(self, *, is_paused: bool) -> None:
        for job in self._jobs:
            self._scheduler.add_job(
                self._enqueue_job,
                "interval",
                args=[job],
                seconds=job.interval.total_seconds(),
                next_run_time=datetime.now(UTC),
            )
        self._scheduler.start(paused=is_paused)

    async def stop(self) -> None:
        """Wait for the batches in flight, which APScheduler's shutdown would cancel."""
        self._is_stopping = True
        self._scheduler.pause()
        for job in self._jobs:
            await self._run_job(job)
        self._scheduler.shutdown()

    async def wake_outbox(self, transaction: Transaction) -> None:
        for job in self._jobs:
            if job.outbox_kind in transaction.outbox_kinds:
                await self._enqueue_job(job)

    async def run_all_jobs(self) -> None:
        """Run every job now, in order, until nothing is due."""
        for job in self._jobs:
            await self._run_job(job)

    async def _enqueue_job(self, job: Job) -> None:
        """Queue one run behind the current one, which may have read the database too early."""
        if not job.is_queued:
            job.is_queued = True
            self._scheduler.add_job(self._run_job, args=[job])

    async def _run_job(self, job: Job) -> None:
        async with job.lock:
            job.is_queued = False
            has_more_work = True
            while has_more_work and not self._is_stopping:
                has_more_work = await job.run_batch()
