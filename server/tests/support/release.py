"""The data directory of release 1.0.0."""

import shutil
from pathlib import Path

from tests.support.api import build_test_settings

RELEASE_DIRECTORY = Path(__file__).parents[1] / "upgrade/release_1_0_0"


def unpack_release(data_directory):
    shutil.unpack_archive(
        RELEASE_DIRECTORY / "data_directory.tar.gz", data_directory, filter="data"
    )
    return build_test_settings(data_directory)
