"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    admin_key: SecretStr | None = None
    media_directory: Path
    operator_name: str
    operator_contact: str
    redis_url: str | None = Field(default=None, repr=False)

    # At most 32, so that requests waiting on a row lock never occupy all 40 worker threads.
    database_pool_size: int = Field(default=16, ge=1, le=32)
    access_token_lifetime_seconds: int = Field(default=15 * 60, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    address_rate_limit_multiplier: int = Field(default=1, ge=1)

    sms_gateway_url: HttpUrl | None = None
    sms_gateway_token: SecretStr | None = None
    sms_sender: str | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str | None = None

    @field_validator("secret_key", "admin_key")
    @classmethod
    def validate_secret(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret is None:
            return None
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
