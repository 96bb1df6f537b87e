import pytest

from tests.support.api import get_error
from tests.support.builders import create_driver, create_tenant
from tests.support.requests import post_login


async def test_sign_in_returns_the_user(client, tenant, driver):
    response = await post_login(client)

    assert response.json()["user"] == {
        "id": str(driver.id),
        "tenantId": str(tenant.id),
        "username": "dana",
        "email": "dana@example.com",
        "displayName": "Dana Fox",
        "role": "driver",
        "companyPhoneLabel": "+1 (202) 555-0100",
    }


async def test_sign_in_returns_the_tenant(client, tenant, driver):
    response = await post_login(client)

    assert response.json()["tenant"] == {
        "id": str(tenant.id),
        "name": "Acme Supply",
        "currency": "USD",
        "currencyFractionDigits": 2,
        "dialablePhone": "+12025550100",
        "canSendEmail": True,
        "canSendSms": True,
    }


async def test_currency_without_minor_units_has_no_fraction_digits(client, database):
    await create_driver(database, await create_tenant(database, currency="JPY"), "dana")

    response = await post_login(client)

    assert response.json()["tenant"]["currencyFractionDigits"] == 0


@pytest.mark.parametrize(
    ("setting", "field"), [("smtp_url", "canSendEmail"), ("sms_gateway_url", "canSendSms")]
)
async def test_channel_without_a_setting_is_reported(client, settings, driver, setting, field):
    setattr(settings, setting, None)

    response = await post_login(client)

    assert response.json()["tenant"][field] is False


@pytest.mark.parametrize(
    "account_name", ["dana", " DANA ", "dana@example.com", "Dana@Example.COM "]
)
async def test_account_name_ignores_case_and_surrounding_spaces(client, driver, account_name):
    response = await post_login(client, account_name)

    assert response.json()["user"]["id"] == str(driver.id)


@pytest.mark.parametrize("password", ["wrong password", "x" * 73, "nul\x00byte"])
async def test_wrong_password_is_unauthorized(client, driver, password):
    response = await post_login(client, password=password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_account_gets_the_same_response_as_a_wrong_password(client, driver):
    unknown_account = await post_login(client, "nobody")
    wrong_password = await post_login(client, password="wrong password")

    assert unknown_account.json() == wrong_password.json()


async def test_inactive_account_is_forbidden(client, database, tenant):
    await create_driver(database, tenant, "dana", active=False)

    assert get_error(await post_login(client)) == (403, "account_inactive")


async def test_wrong_password_does_not_reveal_an_inactive_account(client, database, tenant):
    await create_driver(database, tenant, "dana", active=False)

    response = await post_login(client, password="wrong password")

    assert get_error(response) == (401, "invalid_credentials")
