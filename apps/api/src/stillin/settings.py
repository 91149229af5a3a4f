"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    # The https address that users reach the server at, for links in invites and e-mails.
    public_url: str

    feed_fixtures_url: str
    feed_teams_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    mail_from: str

    is_ip_rate_limit_enabled: bool = True
    # The number of reverse proxies in front of the server. With 0, X-Forwarded-For is ignored.
    trusted_proxy_count: int = Field(default=0, ge=0)
