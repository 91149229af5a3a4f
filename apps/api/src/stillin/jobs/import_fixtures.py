"""Fetches the feed and applies it whole or not at all."""

from dataclasses import dataclass

import structlog

from stillin.feed.importer import apply_feed
from stillin.feed.parser import parse_feed
from stillin.feed.polling import get_poll_interval
from stillin.feed.source import FeedError
from stillin.feed.state import claim_import, lock_feed_state, record_failure, record_success
from stillin.runtime import Runtime

logger = structlog.stdlib.get_logger()


@dataclass(frozen=True)
class ImportResult:
    is_changed: bool = False
    # The cause, if the feed could not be fetched or was refused.
    error: str | None = None


def import_fixtures(runtime: Runtime) -> ImportResult:
    """Import the feed now. A refusal is recorded and returned, not raised."""
    try:
        feed = parse_feed(runtime.fixture_source.fetch_documents())
        with runtime.begin() as context:
            state = lock_feed_state(context.db)
            is_changed = apply_feed(context, feed)
            now = context.clock.now()
            record_success(state, now, get_poll_interval(feed.matches.values(), now))
    except FeedError as error:
        with runtime.begin() as context:
            record_failure(lock_feed_state(context.db), context.clock.now(), str(error))
        logger.warning("feed_refused", cause=str(error))
        return ImportResult(error=str(error))
    return ImportResult(is_changed=is_changed)


def import_fixtures_if_due(runtime: Runtime) -> ImportResult | None:
    """Import the feed if a poll is due and no other worker has claimed it. Else return None."""
    with runtime.begin() as context:
        is_claimed = claim_import(context.db, context.clock.now())
    return import_fixtures(runtime) if is_claimed else None
