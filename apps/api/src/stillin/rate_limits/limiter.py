"""Sliding-window rate limits, stored in PostgreSQL so that every process shares them."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import BigInteger, delete, func, literal, select

from stillin.auth.digests import compute_digest
from stillin.errors import ApiError
from stillin.rate_limits.models import RateLimitHitRecord
from stillin.runtime import Context


@dataclass(frozen=True)
class Limit:
    name: str
    max_hit_count: int
    window: timedelta


@dataclass(frozen=True)
class Counter:
    """A limit as it applies to one e-mail address, IP address or user id."""

    limit: Limit
    subject: str


def check_limits(context: Context, counters: Sequence[Counter]) -> None:
    """Raise a 429 `ApiError` if any of `counters` is at its limit.

    Each counter stays locked until the transaction ends, so that the check and a later
    `record_hits` are atomic. List a client's counter first, for a consistent lock order.
    """
    delays = [_lock_and_get_delay(context, counter) for counter in counters]
    retry_after_seconds = math.ceil(max(delays, default=timedelta()).total_seconds())
    if retry_after_seconds > 0:
        raise ApiError(
            429,
            "rate_limited",
            f"Too many attempts. Retry after {retry_after_seconds} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def record_hits(context: Context, counters: Sequence[Counter]) -> list[int]:
    """Add one hit to each of `counters`, and return the ids of the hits."""
    now = context.clock.now()
    hits = [
        RateLimitHitRecord(
            counter_digest=_compute_counter_digest(context, counter),
            expires_at=now + counter.limit.window,
        )
        for counter in counters
    ]
    context.db.add_all(hits)
    context.db.flush()
    return [hit.id for hit in hits]


def delete_hits(context: Context, hit_ids: Sequence[int]) -> None:
    context.db.execute(delete(RateLimitHitRecord).where(RateLimitHitRecord.id.in_(hit_ids)))


def prune_rate_limit_hits(context: Context) -> None:
    now = context.clock.now()
    context.db.execute(delete(RateLimitHitRecord).where(RateLimitHitRecord.expires_at <= now))


def _lock_and_get_delay(context: Context, counter: Counter) -> timedelta:
    """Return the time until `counter` admits another hit. Zero or less means that it does now."""
    digest = _compute_counter_digest(context, counter)
    lock_key = int.from_bytes(digest[:8], signed=True)
    context.db.execute(select(func.pg_advisory_xact_lock(literal(lock_key, BigInteger))))
    blocking_hit_expiry = context.db.scalar(
        select(RateLimitHitRecord.expires_at)
        .where(RateLimitHitRecord.counter_digest == digest)
        .order_by(RateLimitHitRecord.expires_at.desc())
        .offset(counter.limit.max_hit_count - 1)
        .limit(1)
    )
    return timedelta() if blocking_hit_expiry is None else blocking_hit_expiry - context.clock.now()


def _compute_counter_digest(context: Context, counter: Counter) -> bytes:
    return compute_digest(context.settings, counter.limit.name, counter.subject)
