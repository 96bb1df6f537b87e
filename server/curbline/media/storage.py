"""Reads and writes the files in MEDIA_DIRECTORY. Every call blocks, so run it in a thread."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import structlog

from curbline.core.errors import UnavailableError

logger = structlog.get_logger(__name__)


def get_media_path(media_directory: Path, remote_key: str) -> Path:
    return media_directory / remote_key[:2] / remote_key


def read_media(media_directory: Path, remote_key: str) -> bytes:
    with _convert_storage_errors():
        return get_media_path(media_directory, remote_key).read_bytes()


def write_media(media_directory: Path, remote_key: str, content: bytes) -> None:
    """Return once the file and its directory entries are on disk."""
    path = get_media_path(media_directory, remote_key)
    with _convert_storage_errors():
        path.parent.mkdir(parents=True, exist_ok=True)
        _write_file_atomically(path, content)
        _sync_directory(path.parent)
        _sync_directory(media_directory)


def _write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        with temporary_path.open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@contextmanager
def _convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("media_storage_failed", reason=error.strerror)
        message = f"MEDIA_DIRECTORY is unavailable: {error.strerror}"
        raise UnavailableError("storage_unavailable", message) from error
