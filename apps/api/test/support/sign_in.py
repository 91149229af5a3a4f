import re

from dev.fake_mailer import get_plain_text
from stillin.web.blueprints import API_PREFIX

EMAIL = "maya@example.com"


class SignInClient:
    """Drives the public sign-in routes, and reads the codes from the mail that they send."""

    def __init__(self, app, mailer):
        self.app = app
        self.mailer = mailer

    def request_code(self, email=EMAIL, **request_options):
        return self._post("/auth/codes", {"email": email}, request_options)

    def submit_code(self, code, email=EMAIL, **request_options):
        return self._post("/auth/sessions", {"email": email, "code": code}, request_options)

    def receive_code(self, email=EMAIL):
        assert self.request_code(email).status_code == 202
        return re.search(r"\d{6}", get_plain_text(self.mailer.list_messages_to(email)[0]))[0]

    def sign_in(self, email=EMAIL):
        response = self.submit_code(self.receive_code(email), email)
        assert response.status_code == 200
        return response.json

    def _post(self, path, body, request_options):
        return self.app.test_client().post(API_PREFIX + path, json=body, **request_options)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
