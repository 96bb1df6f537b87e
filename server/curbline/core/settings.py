"""Settings, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Annotated

from pydantic import AnyHttpUrl, AnyUrl, Field, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """All that the migration, tenant and driver commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    public_url: str
    media_directory: Path
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    sms_gateway_url: AnyHttpUrl | None = Field(default=None, repr=False)
    cors_origins: Annotated[list[str], NoDecode] = []

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        if len(jwt_secret) < MIN_JWT_SECRET_LENGTH:
            raise ValueError(f"expected at least {MIN_JWT_SECRET_LENGTH} characters")
        return jwt_secret

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        return str(AnyHttpUrl(public_url)).rstrip("/")

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, list):
            return origins
        return [origin.strip().rstrip("/") for origin in origins.split(",") if origin.strip()]
