import pytest

from test.support.sign_in import SignInClient


@pytest.fixture
def client(app, mailer):
    return SignInClient(app, mailer)
