from dataclasses import dataclass
from typing import Protocol


class FeedError(Exception):
    """The feed could not be fetched or was refused. The message names the cause."""


@dataclass(frozen=True)
class FeedDocuments:
    teams_json: bytes
    fixtures_json: bytes
    is_sample: bool = False


class FixtureSource(Protocol):
    def fetch_documents(self) -> FeedDocuments:
        """Return the current feed, or raise `FeedError`."""
