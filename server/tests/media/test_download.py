import pytest

from tests.support.api import get_error
from tests.support.builders import create_driver, create_order, update_order
from tests.support.media import JPEG_CONTENT, upload_image
from tests.support.ops import build_photo_op, build_signature_op, submit_ops


@pytest.fixture(params=["/media", "/dispatch/media"])
def download_media(request, driver_client, dispatch_client):
    client = driver_client if request.param == "/media" else dispatch_client
    return lambda remote_key: client.get(f"{request.param}/{remote_key}")


@pytest.fixture(params=[build_photo_op, build_signature_op])
async def attached_key(request, driver_client, assigned_order):
    remote_key = await upload_image(driver_client)
    await submit_ops(driver_client, request.param(assigned_order.id, remote_key))
    return remote_key


async def test_download_returns_the_uploaded_bytes(driver_client, download_media):
    response = await download_media(await upload_image(driver_client))

    assert response.content == JPEG_CONTENT


async def test_download_forbids_sniffing_and_caching(driver_client, download_media):
    response = await download_media(await upload_image(driver_client))

    assert response.headers["x-content-type-options"] == "nosniff"
    assert response.headers["cache-control"] == "no-store"


async def test_unknown_key_is_a_404(download_media):
    assert get_error(await download_media("0" * 64)) == (404, "media_not_found")


async def test_key_with_nul_is_a_422(download_media):
    assert get_error(await download_media("a%00")) == (422, "validation_error")


@pytest.mark.parametrize("path", ["/media", "/dispatch/media"])
async def test_download_requires_credentials(client, driver_client, path):
    response = await client.get(f"{path}/{await upload_image(driver_client)}")

    assert response.status_code == 401


async def test_dispatch_of_another_tenant_gets_a_404(other_dispatch_client, attached_key):
    response = await other_dispatch_client.get(f"/dispatch/media/{attached_key}")

    assert get_error(response) == (404, "media_not_found")


async def test_driver_of_another_tenant_gets_a_404(
    database, other_tenant, create_driver_client, attached_key
):
    foreign_client = await create_driver_client(await create_driver(database, other_tenant))

    response = await foreign_client.get(f"/media/{attached_key}")

    assert get_error(response) == (404, "media_not_found")


async def test_driver_of_another_order_gets_a_404(
    database, tenant, other_driver, other_driver_client, attached_key
):
    await create_order(database, tenant, other_driver)

    response = await other_driver_client.get(f"/media/{attached_key}")

    assert get_error(response) == (404, "media_not_found")


async def test_new_driver_of_the_order_can_download(
    database, other_driver, other_driver_client, assigned_order, attached_key
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)

    assert (await other_driver_client.get(f"/media/{attached_key}")).status_code == 200


async def test_former_driver_of_the_order_gets_a_404(
    database, other_driver, other_driver_client, assigned_order, attached_key
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)
    await update_order(database, assigned_order, assigned_driver_id=None)

    response = await other_driver_client.get(f"/media/{attached_key}")

    assert get_error(response) == (404, "media_not_found")


async def test_uploader_can_download_after_losing_the_order(
    database, driver_client, other_driver, assigned_order, attached_key
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)

    assert (await driver_client.get(f"/media/{attached_key}")).status_code == 200
