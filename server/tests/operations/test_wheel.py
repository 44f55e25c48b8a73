import subprocess
from pathlib import Path
from zipfile import ZipFile

import pytest

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def wheel_paths(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--quiet", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    with ZipFile(next(output_directory.glob("*.whl"))) as wheel:
        return {Path(name) for name in wheel.namelist()}


@pytest.mark.parametrize(
    "pattern",
    [
        "migrations/**/*.py",
        "koupe/**/*.py",
        "koupe/**/*.toml",
        "koupe/**/*.txt",
        "koupe/places/data/*",
        "koupe/legal/templates/*",
    ],
)
def test_wheel_contains_the_runtime_files(wheel_paths, pattern):
    expected = {path.relative_to(SERVER_DIRECTORY) for path in SERVER_DIRECTORY.glob(pattern)}

    assert expected
    assert expected <= wheel_paths


def test_wheel_contains_no_development_code(wheel_paths):
    directories = {path.parts[0] for path in wheel_paths if ".dist-info" not in path.parts[0]}

    assert directories == {"koupe", "migrations"}
