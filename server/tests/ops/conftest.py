from functools import partial

import pytest

from tests.support.api import fetch_dispatch_order
from tests.support.media import upload_image


@pytest.fixture
def fetch_stored_order(dispatch_client, assigned_order):
    """Read `assigned_order` as dispatch, which sees it whoever it is assigned to."""
    return partial(fetch_dispatch_order, dispatch_client, assigned_order.id)


@pytest.fixture
async def remote_key(driver_client):
    return await upload_image(driver_client)
