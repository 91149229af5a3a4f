import pytest

from stillin.mail.compose import compose_message


@pytest.fixture
def compose(settings, clock):
    """Return a function that composes the sign-in mail, with any argument overridden."""

    def compose_sign_in_message(**overrides):
        arguments = {
            "recipient": "maya@example.com",
            "subject": "Your code",
            "template": "auth/templates/sign_in",
            "values": {"code": "042917", "lifetime_minutes": 10},
        }
        return compose_message(settings, clock.now(), **{**arguments, **overrides})

    return compose_sign_in_message
