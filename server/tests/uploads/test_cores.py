import os
import subprocess
import sys

import pytest

SCRIPT = """
import asyncio, os, sys
from koupe.uploads.cores import run_on_other_core
os.sched_setaffinity(0, {int(sys.argv[1])})
print(*asyncio.run(run_on_other_core(lambda: os.sched_getaffinity(0))))
"""


def test_image_work_leaves_the_core_of_a_pinned_server():
    if sys.platform != "linux" or len(os.sched_getaffinity(0)) < 2:
        pytest.skip("CPU affinity needs Linux and two cores.")
    main_core = str(min(os.sched_getaffinity(0)))

    output = subprocess.check_output([sys.executable, "-c", SCRIPT, main_core], text=True)

    assert main_core not in output.split()
