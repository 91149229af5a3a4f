"""Settings, read from environment variables of the same name in upper case.

`.env.example` describes each one.
"""

import re
from email.utils import parseaddr
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

FINGERPRINT_PATTERN = re.compile(r"([0-9A-F]{2}:){31}[0-9A-F]{2}")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str = Field(repr=False)
    public_url: str

    feed_fixtures_url: str
    feed_teams_url: str

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    mail_from: str

    is_ip_rate_limit_enabled: bool = True
    trusted_proxy_count: int = Field(default=0, ge=0)

    apple_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")
    android_package_name: str = "app.stillin.mobile"
    android_certificate_fingerprints: Annotated[tuple[str, ...], NoDecode] = ()
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        message = "must have the form postgresql://user:password@host:port/database"
        try:
            backend_name = make_url(value).get_backend_name()
        except (ArgumentError, ValueError):
            # The parser's own message can quote the password.
            raise ValueError(message) from None
        if backend_name not in {"postgres", "postgresql"}:
            raise ValueError(message)
        return value

    @field_validator("public_url")
    @classmethod
    def normalise_public_url(cls, value: str) -> str:
        origin = value.strip().rstrip("/")
        if not re.fullmatch(r"https?://[^\s/?#@]+", origin):
            raise ValueError("must be an origin without a path, such as https://example.com")
        return origin

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_login(cls, value: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        username = info.data.get("smtp_username")
        if (value is None) != (username is None):
            raise ValueError("must be set together with SMTP_USERNAME")
        if value is not None and not f"{username}{value.get_secret_value()}".isascii():
            raise ValueError("must be ASCII, as must SMTP_USERNAME")
        return value

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, value: str) -> str:
        if not re.fullmatch(r"[!-~]+@[!-~]+", parseaddr(value)[1]):
            raise ValueError("must be an e-mail address, such as Still In <games@example.com>")
        return value.strip()

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def parse_fingerprints(cls, value: str | tuple[str, ...]) -> tuple[str, ...]:
        items = value.split(",") if isinstance(value, str) else value
        fingerprints = tuple(item.strip().upper() for item in items)
        if not all(FINGERPRINT_PATTERN.fullmatch(each) for each in fingerprints):
            raise ValueError("must be comma-separated SHA-256 fingerprints, such as 14:6D:…:E5")
        return fingerprints


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each bad variable but no value."""
    try:
        return Settings()
    except ValidationError as error:
        raise SystemExit(_describe_problems(error)) from None


def _describe_problems(error: ValidationError) -> str:
    missing_names, problems = [], []
    for detail in error.errors():
        name = str(detail["loc"][0]).upper()
        if detail["type"] == "missing":
            missing_names.append(name)
        else:
            problems.append(f"{name}: {detail['msg'].removeprefix('Value error, ')}")
    if missing_names:
        problems.insert(0, f"missing {', '.join(missing_names)}")
    return f"Still In cannot start: {'; '.join(problems)}. See apps/api/.env.example."
