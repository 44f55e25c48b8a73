import asyncio
import itertools
from datetime import timedelta
from types import SimpleNamespace

from koupe.jobs import scheduler as scheduler_module
from koupe.jobs.scheduler import Job, JobScheduler

LONG_INTERVAL = timedelta(days=1)
TRANSACTION_WITH_WORK = SimpleNamespace(outbox_kinds={"push"})


class ControlledJob:
    """Each batch waits until the test releases it."""

    def __init__(self):
        self.starts = asyncio.Queue()
        self.results = asyncio.Queue()
        self.finished_count = 0

    async def run_batch(self):
        self.starts.put_nowait(True)
        result = await self.results.get()
        self.finished_count += 1
        if isinstance(result, Exception):
            raise result
        return result

    async def wait_for_start(self):
        await asyncio.wait_for(self.starts.get(), timeout=10)


async def start_first_batch(interval=LONG_INTERVAL):
    job = ControlledJob()
    scheduler = JobScheduler([Job(job.run_batch, interval, outbox_kind="push")])
    scheduler.start(is_paused=False)
    await job.wait_for_start()
    return scheduler, job


async def finish_batch_and_stop(scheduler, job, *, has_more_work=False):
    stop_task = asyncio.create_task(scheduler.stop())
    await asyncio.sleep(0)
    job.results.put_nowait(has_more_work)
    await asyncio.wait_for(stop_task, timeout=10)
    return job.finished_count


def test_wake_during_a_batch_runs_the_job_again():
    async def run_scenario():
        scheduler, job = await start_first_batch()
        await scheduler.wake_outbox(TRANSACTION_WITH_WORK)
        # Lets APScheduler process the wake-up while the batch is still running.
        await asyncio.sleep(0)
        job.results.put_nowait(False)
        await job.wait_for_start()
        return await finish_batch_and_stop(scheduler, job)

    assert asyncio.run(run_scenario()) == 2


def test_job_that_raised_runs_again_at_its_interval():
    async def run_scenario():
        scheduler, job = await start_first_batch(timedelta(milliseconds=10))
        job.results.put_nowait(OSError("The disk is full."))
        await job.wait_for_start()
        return await finish_batch_and_stop(scheduler, job)

    assert asyncio.run(run_scenario()) == 2


def test_stop_finishes_the_current_batch_and_starts_no_other():
    async def run_scenario():
        scheduler, job = await start_first_batch()
        return await finish_batch_and_stop(scheduler, job, has_more_work=True)

    assert asyncio.run(run_scenario()) == 1


def test_backward_clock_step_runs_the_job_again(monkeypatch):
    timestamps = itertools.chain([3600], itertools.repeat(0))
    monkeypatch.setattr(scheduler_module, "time", SimpleNamespace(time=lambda: next(timestamps)))
    monkeypatch.setattr(scheduler_module, "CLOCK_CHECK_INTERVAL_SECONDS", 0.05)

    async def run_scenario():
        scheduler, job = await start_first_batch()
        job.results.put_nowait(False)
        await job.wait_for_start()
        return await finish_batch_and_stop(scheduler, job)

    assert asyncio.run(run_scenario()) == 2
