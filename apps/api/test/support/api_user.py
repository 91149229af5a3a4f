from stillin.auth.sessions import create_session_token
from stillin.db.base import generate_id
from stillin.users.models import UserRecord
from stillin.web.blueprints import API_PREFIX
from stillin.web.request_context import get_runtime


class ApiUser:
    """A signed-in user. Paths are relative to the API prefix."""

    def __init__(self, app, display_name):
        self.app = app
        self.id = generate_id()
        self.email = f"{self.id}@example.com"
        self.display_name = display_name
        with get_runtime(app).begin() as context:
            now = context.clock.now()
            context.db.add(
                UserRecord(id=self.id, email=self.email, display_name=display_name, created_at=now)
            )
            context.db.flush()
            self.token = create_session_token(context, self.id)

    def request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.app.test_client().open(
            API_PREFIX + path, method=method, json=body, headers=headers
        )

    def request_json(self, method, path, body=None):
        """Send a request that must succeed, and return its JSON body."""
        response = self.request(method, path, body)
        assert response.status_code < 300, response.text
        return response.get_json(silent=True)

    def get_json(self, path):
        return self.request_json("GET", path)


def get_refusal(response):
    """Return the (status, error code) pair of a refused request."""
    return response.status_code, response.json["error"]["code"]
