import asyncio

import pytest

from tests.support.api import get_error
from tests.support.builders import PASSWORD, PASSWORD_HASH, create_driver
from tests.support.requests import post_driver, post_login


async def test_new_driver_is_active_and_off_the_clock(dispatch_client):
    created_driver = (await post_driver(dispatch_client, password=PASSWORD)).json()

    assert (await dispatch_client.get("/dispatch/drivers")).json()["drivers"] == [
        {
            "id": created_driver["id"],
            "username": "dana",
            "email": "dana@example.com",
            "displayName": "Dana Fox",
            "active": True,
            "shift": {"onClock": False, "sharing": False, "changedAt": None},
            "lastLocation": None,
        }
    ]


@pytest.mark.parametrize("password", ["8 chars!", " spaces kept ", "é" * 36])
async def test_new_driver_signs_in_with_the_password(dispatch_client, client, password):
    await post_driver(dispatch_client, password=password)

    assert (await post_login(client, password=password)).status_code == 200


@pytest.mark.parametrize("prefix", ["$2a$", "$2b$", "$2y$"])
async def test_imported_hash_keeps_the_existing_password(dispatch_client, client, prefix):
    await post_driver(dispatch_client, passwordHash=PASSWORD_HASH.replace("$2b$", prefix))

    assert (await post_login(client)).status_code == 200


async def test_upsert_matches_the_username_in_any_case(dispatch_client, driver):
    response = await post_driver(dispatch_client, username=" DANA ", displayName="Dana Wolf")

    assert response.json()["id"] == str(driver.id)
    assert response.json()["displayName"] == "Dana Wolf"


async def test_username_can_be_the_drivers_own_email(dispatch_client, client):
    await post_driver(dispatch_client, username="dana@example.com", password=PASSWORD)

    assert (await post_login(client, "dana@example.com")).status_code == 200


@pytest.mark.parametrize("fields", [{}, {"password": PASSWORD}, {"passwordHash": PASSWORD_HASH}])
async def test_unchanged_credentials_sign_nobody_out(dispatch_client, driver_client, fields):
    (await post_driver(dispatch_client, **fields)).raise_for_status()

    assert (await driver_client.get("/orders")).status_code == 200


@pytest.mark.parametrize("fields", [{"password": "a new password"}, {"active": False}])
async def test_new_password_or_deactivation_signs_the_driver_out(
    dispatch_client, driver_client, fields
):
    await post_driver(dispatch_client, **fields)

    assert get_error(await driver_client.get("/orders")) == (401, "invalid_token")


async def test_reactivation_does_not_restore_a_revoked_session(dispatch_client, driver_client):
    await post_driver(dispatch_client, active=False)
    await post_driver(dispatch_client, active=True)

    assert get_error(await driver_client.get("/orders")) == (401, "invalid_token")


async def test_omitted_active_does_not_reactivate_a_driver(dispatch_client, database, tenant):
    await create_driver(database, tenant, "dana", active=False)

    assert (await post_driver(dispatch_client)).json()["active"] is False


@pytest.mark.parametrize(
    ("username", "email"),
    [
        ("dana", "new@example.com"),
        ("new", "DANA@example.com"),
        ("dana@example.com", "new@example.com"),
    ],
)
async def test_account_name_is_unique_across_tenants(
    other_dispatch_client, driver, username, email
):
    response = await post_driver(
        other_dispatch_client, username=username, email=email, password=PASSWORD
    )

    assert get_error(response) == (409, "account_conflict")


async def test_driver_cannot_take_the_email_of_another(dispatch_client, driver, other_driver):
    response = await post_driver(dispatch_client, email="omar@example.com")

    assert get_error(response) == (409, "account_conflict")


async def test_concurrent_upserts_create_one_driver(dispatch_client):
    requests = [post_driver(dispatch_client, passwordHash=PASSWORD_HASH) for _ in range(5)]

    responses = await asyncio.gather(*requests)

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({}, id="no credential"),
        pytest.param({"password": PASSWORD, "passwordHash": PASSWORD_HASH}, id="two credentials"),
        pytest.param({"password": "7 chars"}, id="short password"),
        pytest.param({"password": "é" * 37}, id="password above 72 bytes"),
        pytest.param({"passwordHash": PASSWORD_HASH[:-1]}, id="truncated hash"),
        pytest.param({"passwordHash": "$2b$04$" + "z" * 53}, id="malformed salt"),
        pytest.param({"passwordHash": PASSWORD_HASH.replace("$04$", "$31$")}, id="excessive cost"),
        pytest.param({"password": PASSWORD, "email": "dana"}, id="invalid email"),
        pytest.param({"password": PASSWORD, "username": " "}, id="blank username"),
    ],
)
async def test_invalid_new_driver_is_refused(dispatch_client, fields):
    assert get_error(await post_driver(dispatch_client, **fields)) == (422, "validation_error")
