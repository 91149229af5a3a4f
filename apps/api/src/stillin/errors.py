from collections.abc import Mapping

from sqlalchemy import exc

# PostgreSQL is unreachable or aborted the transaction, or the pool had no free connection in time.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)


class ApiError(Exception):
    """A refusal that is not a game rule. It is sent as the API's error body with `status`."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        fields: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = dict(fields or {})
        self.headers = dict(headers or {})
