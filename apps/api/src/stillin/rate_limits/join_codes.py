"""Limits guesses of join codes. Only lookups of unknown codes count."""

from datetime import timedelta

from stillin.rate_limits.client_address import list_client_counters
from stillin.rate_limits.limiter import Counter, Limit, check_limits, record_hits
from stillin.runtime import Context

MISSES_PER_USER = Limit("join_code_misses_per_user", 10, timedelta(minutes=15))
MISSES_PER_IP = Limit("join_code_misses_per_ip", 100, timedelta(minutes=15))


def check_join_code_guesses(context: Context, user_id: str | None) -> None:
    """Raise a 429 `ApiError` after too many misses. Call it before looking a code up.

    `user_id` is None for a visitor who is not signed in.
    """
    check_limits(context, _list_counters(context, user_id))


def record_join_code_miss(context: Context, user_id: str | None) -> None:
    """Count a miss and commit the transaction, which the failing request would roll back."""
    record_hits(context, _list_counters(context, user_id))
    context.db.commit()


def _list_counters(context: Context, user_id: str | None) -> list[Counter]:
    counters = list_client_counters(context, MISSES_PER_IP)
    if user_id is not None:
        counters.append(Counter(MISSES_PER_USER, user_id))
    return counters
