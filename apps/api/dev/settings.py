"""The development server's environment variables, and the server settings that follow."""

from pydantic import AwareDatetime, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.database import DEFAULT_DATABASE_URL
from stillin.feed.live_source import SAMPLE_FIXTURES_PATH, SAMPLE_TEAMS_PATH
from stillin.settings import Settings


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str | None = None
    api_host: str = "127.0.0.1"
    port: int = Field(default=4000, ge=0, le=65535)
    public_url: str | None = None
    feed_fixtures_url: str = str(SAMPLE_FIXTURES_PATH)
    feed_teams_url: str = str(SAMPLE_TEAMS_PATH)
    # Stops the clock, and turns off the demo, the scheduler and the per-IP rate limits.
    dev_now: AwareDatetime | None = None

    @property
    def is_demo(self) -> bool:
        return self.dev_now is None and self.feed_fixtures_url == str(SAMPLE_FIXTURES_PATH)

    def get_database_url(self) -> str:
        """By default the demo has its own database, so that another feed cannot disturb it."""
        return self.database_url or DEFAULT_DATABASE_URL + ("" if self.is_demo else "_feed")

    def create_server_settings(self) -> Settings:
        return Settings(
            secret_key=SecretStr("development-only-secret-key-0123456789"),
            database_url=self.get_database_url(),
            public_url=self.public_url or f"http://localhost:{self.port}",
            feed_fixtures_url=self.feed_fixtures_url,
            feed_teams_url=self.feed_teams_url,
            smtp_host="localhost",
            mail_from="Still In <games@stillin.example>",
            is_ip_rate_limit_enabled=self.dev_now is None,
        )


def load_dev_settings() -> DevSettings:
    """Read the environment, or exit with one line that names the first bad variable."""
    try:
        return DevSettings()
    except ValidationError as error:
        detail = error.errors()[0]
        raise SystemExit(f"{str(detail['loc'][0]).upper()}: {detail['msg']}.") from None
