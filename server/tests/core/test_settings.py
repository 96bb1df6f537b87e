import httpx2
import pytest
from pydantic import ValidationError

from curbline.app import create_app
from curbline.core.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgres://curbline:hunter2@db.invalid/curbline?sslmode=require",
    "JWT_SECRET": "hunter2-" * 4,
    "PUBLIC_URL": "https://curbline.example.com/",
    "MEDIA_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.setenv(field_name.upper(), REQUIRED_VARIABLES.get(field_name.upper(), ""))


async def fetch_allowed_origin(origin):
    transport = httpx2.ASGITransport(create_app(Settings()))
    headers = {"Origin": origin, "Access-Control-Request-Method": "GET"}
    async with httpx2.AsyncClient(transport=transport) as client:
        response = await client.options("http://api/orders", headers=headers)
    return response.headers.get("Access-Control-Allow-Origin")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://db.invalid/curbline"),
        ("JWT_SECRET", "x" * 31),
        ("PUBLIC_URL", "curbline.example.com"),
        ("SMTP_URL", "https://mail.invalid"),
        ("SMS_GATEWAY_URL", "sms.invalid"),
    ],
)
def test_invalid_variable_is_refused(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_empty_variable_counts_as_unset():
    assert Settings().smtp_url is None


def test_public_url_has_no_trailing_slash():
    assert Settings().public_url == "https://curbline.example.com"


def test_settings_repr_hides_secrets():
    assert "hunter2" not in repr(Settings())


async def test_no_origin_is_allowed_by_default():
    assert await fetch_allowed_origin("https://a.example.com") is None


async def test_listed_origin_is_allowed(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com/")

    assert await fetch_allowed_origin("https://b.example.com") == "https://b.example.com"
