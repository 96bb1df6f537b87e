import errno
import os
import tempfile
from unittest.mock import Mock

import pytest

from curbline.media.storage import get_media_path
from tests.support.api import get_error
from tests.support.media import JPEG_CONTENT, post_media, upload_image


def create_failing_call(error_number):
    return Mock(side_effect=OSError(error_number, os.strerror(error_number)))


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


async def test_upload_syncs_the_file_and_then_its_directories(monkeypatch, driver_client, settings):
    synced_inodes = []
    monkeypatch.setattr(os, "fsync", lambda file: synced_inodes.append(os.fstat(file).st_ino))

    await upload_image(driver_client)

    [path] = list_files(settings.media_directory)
    expected_paths = [path, path.parent, settings.media_directory]
    assert synced_inodes == [expected_path.stat().st_ino for expected_path in expected_paths]


async def test_full_disk_is_a_503_that_leaves_no_file(monkeypatch, driver_client, settings):
    monkeypatch.setattr(os, "fsync", create_failing_call(errno.ENOSPC))

    response = await post_media(driver_client, JPEG_CONTENT)

    assert get_error(response) == (503, "storage_unavailable")
    assert list_files(settings.media_directory) == []


async def test_read_only_directory_is_a_503(monkeypatch, driver_client):
    # File permissions would not stop a test that runs as root.
    monkeypatch.setattr(os, "mkdir", create_failing_call(errno.EROFS))

    response = await post_media(driver_client, JPEG_CONTENT)

    assert get_error(response) == (503, "storage_unavailable")


async def test_large_upload_needs_no_temporary_directory(monkeypatch, driver_client):
    monkeypatch.setattr(tempfile, "TemporaryFile", create_failing_call(errno.ENOSPC))

    response = await post_media(driver_client, JPEG_CONTENT + bytes(2_000_000))

    assert response.status_code == 200


async def test_failed_repeat_upload_keeps_the_stored_file(monkeypatch, driver_client):
    remote_key = await upload_image(driver_client)
    monkeypatch.setattr(os, "fsync", create_failing_call(errno.ENOSPC))

    await post_media(driver_client, JPEG_CONTENT)

    assert (await driver_client.get(f"/media/{remote_key}")).content == JPEG_CONTENT


@pytest.fixture
async def missing_file_key(driver_client, settings):
    remote_key = await upload_image(driver_client)
    get_media_path(settings.media_directory, remote_key).unlink()
    return remote_key


async def test_download_of_a_missing_file_is_a_503(driver_client, missing_file_key):
    response = await driver_client.get(f"/media/{missing_file_key}")

    assert get_error(response) == (503, "storage_unavailable")


async def test_repeat_upload_restores_a_missing_file(driver_client, missing_file_key):
    await upload_image(driver_client)

    assert (await driver_client.get(f"/media/{missing_file_key}")).content == JPEG_CONTENT
