"""Settings. In production each field is read from the upper-case environment variable."""

from typing import Literal, Self

from pydantic import BaseModel, Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

DATABASE_DRIVER = "postgresql+psycopg"
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver. Raise ValueError unless it is PostgreSQL."""
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        raise ValueError("must have the form postgresql://user:password@host/database") from None
    if url.drivername not in ("postgres", "postgresql", DATABASE_DRIVER):
        raise ValueError("must start with postgres:// or postgresql://")
    if not url.database:
        raise ValueError("must include a database name")
    return url.set(drivername=DATABASE_DRIVER)


class AppSettings(BaseModel):
    database_url: str = Field(repr=False)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "repless"
    secret_key: SecretStr
    trusted_proxy_count: int = Field(default=0, ge=0)
    # The default is high because carrier NAT puts many phones behind one IP address.
    sign_in_requests_per_client_hour: int = Field(default=600, ge=1)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        parse_database_url(database_url)
        return database_url


class SmtpSettings(BaseModel):
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(pattern=r"^.+@.+$")

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class ProductionSettings(BaseSettings, AppSettings, SmtpSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


def load_production_settings() -> ProductionSettings:
    """Read the environment. Exit with the names, never the values, of the invalid variables."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            f"  {str(detail['loc'][0]).upper() if detail['loc'] else 'SMTP'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
