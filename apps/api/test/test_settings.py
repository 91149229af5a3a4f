import re
from pathlib import Path

import pytest

from stillin.settings import Settings, load_settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
    "DATABASE_URL": "postgresql://stillin:hunter2@localhost/stillin",
    "PUBLIC_URL": "https://stillin.example/",
    "FEED_FIXTURES_URL": "fixtures.json",
    "FEED_TEAMS_URL": "teams.json",
    "SMTP_HOST": "smtp.stillin.example",
    "MAIL_FROM": "Still In <games@stillin.example>",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name in map(str.upper, Settings.model_fields):
        monkeypatch.setenv(name, REQUIRED_VARIABLES.get(name, ""))


def get_exit_message():
    with pytest.raises(SystemExit) as raised:
        load_settings()
    return raised.value.code


def test_defaults_are_safe():
    settings = load_settings()

    assert settings.smtp_security == "starttls"
    assert settings.trusted_proxy_count == 0
    assert settings.is_ip_rate_limit_enabled


def test_public_url_loses_its_trailing_slash():
    assert load_settings().public_url == "https://stillin.example"


def test_representation_holds_no_secret():
    assert not re.search("hunter2|test-secret", repr(load_settings()))


def test_fingerprints_are_comma_separated_in_any_case(monkeypatch):
    first, second = ":".join(["AB"] * 32), ":".join(["CD"] * 32)
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", f"{first}, {second.lower()}")

    assert load_settings().android_certificate_fingerprints == (first, second)


def test_one_line_names_every_missing_variable(monkeypatch):
    for name in REQUIRED_VARIABLES:
        monkeypatch.delenv(name)

    assert get_exit_message() == (
        f"Still In cannot start: missing {', '.join(REQUIRED_VARIABLES)}. "
        "See apps/api/.env.example."
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "hunter2"),
        ("DATABASE_URL", "postgresql://stillin:hunter2/stillin"),
        ("DATABASE_URL", "mysql://stillin:hunter2@localhost/stillin"),
        ("PUBLIC_URL", "stillin.example/hunter2"),
        ("SMTP_PORT", "hunter2"),
        ("SMTP_SECURITY", "hunter2"),
        ("SMTP_PASSWORD", "hunter2"),
        ("MAIL_FROM", "hunter2"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("APPLE_APP_ID", "hunter2"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "hunter2"),
        ("APP_STORE_URL", "javascript:hunter2"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    message = get_exit_message()

    assert name in message
    assert not re.search("hunter2|\n", message)


def test_smtp_username_needs_a_password(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "stillin")

    assert "SMTP_PASSWORD" in get_exit_message()


def test_example_file_lists_every_setting():
    example = (Path(__file__).parents[1] / ".env.example").read_text()

    names = re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE)

    gunicorn_names = ["PORT", "WEB_CONCURRENCY"]
    assert sorted(names) == sorted([*map(str.upper, Settings.model_fields), *gunicorn_names])
