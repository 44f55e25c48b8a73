"""Kills a server under write load, repeatedly: `python -m scripts.crash_rounds`."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from tests.support.durability import VIOLATION_CHECKS, run_crash_rounds
from tests.support.server_process import start_server_process
from tests.support.write_load import RAISED_LIMITS, WriteLoad

# More rounds could exhaust the appointment slots within a request's 60-day lead time.
MAX_ROUND_COUNT = 30


def check_crash_recovery(
    round_count: Annotated[int, typer.Option(min=1, max=MAX_ROUND_COUNT)] = 20,
) -> None:
    """Exit with status 1 if an acknowledged write or a notification was lost."""
    with (
        TemporaryDirectory() as data_directory,
        start_server_process(Path(data_directory), **RAISED_LIMITS) as server,
    ):
        load = WriteLoad(server)
        run_crash_rounds(load, round_count=round_count)
        violations = {check.__name__: check(load) for check in VIOLATION_CHECKS}
    for table, resource_ids in load.acknowledged_ids.items():
        print(f"acknowledged {table}: {len(resource_ids)}")
    print(f"requests left open: {len(load.open_request_ids)}")
    pushes, emails = server.relay.messages, server.smtp_server.messages
    print(f"pushes: {len(pushes)}, distinct: {len({push['notif_id'] for push in pushes})}")
    print(f"emails: {len(emails)}")
    for name, values in violations.items():
        print(f"{name}: {values}")
    raise typer.Exit(int(any(violations.values())))


if __name__ == "__main__":
    typer.run(check_crash_recovery)
