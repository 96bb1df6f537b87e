"""Installs the server into a new virtual environment, as docs/production.md describes."""

import subprocess
import sys
import venv
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_pip(python, *arguments):
    subprocess.run([python, "-m", "pip", "--quiet", "--retries=0", *arguments], check=True)


def build_wheel(directory):
    run_pip(sys.executable, "wheel", "--no-deps", f"--wheel-dir={directory}", SERVER_DIRECTORY)
    return next(directory.glob("*.whl"))


@pytest.fixture(scope="session", params=["wheel", "git"])
def installed_executable(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp(request.param)
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    requirement = build_wheel(directory) if request.param == "wheel" else git_url
    venv.create(directory / "venv", symlinks=True, with_pip=True)
    lock_file = SERVER_DIRECTORY / "requirements.txt"
    run_pip(directory / "venv/bin/python", "install", f"--requirement={lock_file}", requirement)
    return directory / "venv/bin/curbline"
