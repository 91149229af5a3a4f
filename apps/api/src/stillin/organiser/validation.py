from typing import TypeVar

from stillin.rules.errors import RuleViolationError

T = TypeVar("T")


def require_field(value: T | None, name: str) -> T:
    """Return the value of a request field that another field makes required, or raise a 422."""
    if value is None:
        raise RuleViolationError("invalid_input", f"{name} is required.", name)
    return value
