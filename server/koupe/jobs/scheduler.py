"""Runs the background jobs. Their state is in the database, so overdue work runs at start-up."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partial

from apscheduler.events import EVENT_JOB_MAX_INSTANCES, JobSubmissionEvent
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.schedulers.base import STATE_RUNNING

from koupe.db.database import Database
from koupe.db.transaction import OutboxKind, Transaction
from koupe.jobs import (
    broadcasts,
    deadlines,
    due_times,
    emails,
    lifecycle,
    message_alerts,
    passed_starts,
    pushes,
    queue_alerts,
    rebooking,
    reminders,
    retention,
)
from koupe.mailer import Mailer
from koupe.notifications.push import PushGateway
from koupe.privacy.deactivation import continue_deactivation

# Below the ERROR level APScheduler logs every run, and every run that max_instances skips.
logging.getLogger("apscheduler").setLevel(logging.ERROR)

JOB_DEFAULTS = {"max_instances": 1, "coalesce": True, "misfire_grace_time": None}
SKIPPED_RUN_DELAY = timedelta(milliseconds=100)
CLOCK_CHECK_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class Job:
    """Jobs run independently, so a slow SMTP server or relay delays only its own."""

    # Returns whether it should be called again at once.
    run_batch: Callable[[], Awaitable[bool]]
    interval: timedelta
    # A commit that queues work of this kind starts the job at once.
    outbox_kind: OutboxKind | None = None


def build_jobs(database: Database, mailer: Mailer, push_gateway: PushGateway) -> list[Job]:
    """Build the jobs, each before those that it creates work for."""
    write = database.run_write_transaction
    second, minute = timedelta(seconds=1), timedelta(minutes=1)
    return [
        Job(partial(write, due_times.clamp_due_times), minute),
        Job(partial(write, lifecycle.revoke_expired_sessions), minute),
        Job(partial(write, continue_deactivation), minute, "deactivation"),
        Job(partial(write, lifecycle.expire_requests), minute),
        Job(partial(write, passed_starts.notify_passed_starts), minute),
        Job(partial(write, lifecycle.complete_appointments), minute),
        Job(partial(write, deadlines.expire_proposals), minute),
        Job(partial(write, deadlines.end_dispute_periods), minute),
        Job(partial(write, reminders.create_reminders), minute),
        Job(partial(write, queue_alerts.notify_moderators), minute),
        Job(partial(write, rebooking.prompt_unanswered_invitations), minute),
        Job(partial(write, rebooking.send_rebooking_reminders), minute),
        Job(partial(write, broadcasts.broadcast_next_request), 5 * second, "broadcast"),
        Job(partial(write, message_alerts.queue_message_alerts), second),
        Job(partial(pushes.send_due_pushes, database, push_gateway), second, "push"),
        Job(partial(emails.send_due_emails, database, mailer), 10 * second, "email"),
        Job(partial(retention.erase_expired_data, database), 10 * minute),
        Job(partial(retention.erase_orphaned_files, database), timedelta(hours=24)),
    ]


class JobScheduler:
    def __init__(self, jobs: list[Job]) -> None:
        self._jobs = {str(index): job for index, job in enumerate(jobs)}
        self._running_tasks: set[asyncio.Task[None]] = set()
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults=JOB_DEFAULTS)
        self._scheduler.add_listener(self._reschedule_skipped_run, EVENT_JOB_MAX_INSTANCES)

    @property
    def is_running(self) -> bool:
        return bool(self._scheduler.running)

    def start(self, *, is_paused: bool) -> None:
        for job_id, job in self._jobs.items():
            self._scheduler.add_job(
                self._run_job,
                "interval",
                args=[job],
                id=job_id,
                seconds=job.interval.total_seconds(),
                next_run_time=datetime.now(UTC),
            )
        self._scheduler.start(paused=is_paused)
        self._clock_task = asyncio.create_task(self._monitor_clock())

    async def stop(self) -> None:
        """Wait for the running batches, which APScheduler's shutdown would cancel."""
        self._clock_task.cancel()
        await self._pause_and_wait()
        self._scheduler.shutdown()

    async def wake_outbox(self, transaction: Transaction) -> None:
        for job_id, job in self._jobs.items():
            if job.outbox_kind in transaction.outbox_kinds:
                self._schedule_run(job_id)

    async def run_all_jobs(self) -> None:
        """Run every job now, in order, until nothing is due. Calls must not overlap."""
        was_active = self._scheduler.state == STATE_RUNNING
        await self._pause_and_wait()
        try:
            for job in self._jobs.values():
                while await job.run_batch():
                    pass
        finally:
            if was_active:
                self._scheduler.resume()

    async def _run_job(self, job: Job) -> None:
        task = asyncio.create_task(self._run_batches(job))
        self._running_tasks.add(task)
        task.add_done_callback(self._running_tasks.discard)
        await task

    async def _run_batches(self, job: Job) -> None:
        while self._scheduler.state == STATE_RUNNING and await job.run_batch():
            pass

    async def _pause_and_wait(self) -> None:
        self._scheduler.pause()
        if self._running_tasks:
            await asyncio.wait(self._running_tasks)

    def _schedule_run(self, job_id: str, delay: timedelta = timedelta()) -> None:
        self._scheduler.modify_job(job_id, next_run_time=datetime.now(UTC) + delay)

    def _reschedule_skipped_run(self, event: JobSubmissionEvent) -> None:
        """The running instance may have read the database before the commit that woke the job."""
        self._schedule_run(event.job_id, SKIPPED_RUN_DELAY)

    async def _monitor_clock(self) -> None:
        """APScheduler's run times are wall-clock times, so a backward step would delay all jobs."""
        while True:
            previous_time = time.time()
            await asyncio.sleep(CLOCK_CHECK_INTERVAL_SECONDS)
            if time.time() < previous_time:
                for job_id in self._jobs:
                    self._schedule_run(job_id)
