import hmac

from stillin.settings import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> bytes:
    """Return the HMAC-SHA256 of `value`. Digests of different `purpose` are unrelated."""
    secret_key = settings.secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256")
