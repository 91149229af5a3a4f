"""Reads the feed's two documents, each from an https address or a file."""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import httpx

from stillin.feed.clubs import SEED_DIRECTORY
from stillin.feed.source import FeedDocuments, FeedError
from stillin.settings import Settings

SAMPLE_TEAMS_PATH = SEED_DIRECTORY / "teams.json"
SAMPLE_FIXTURES_PATH = SEED_DIRECTORY / "fixtures.json"
TIMEOUT_SECONDS = 30.0
MAX_DOCUMENT_BYTES = 16 * 1024 * 1024
FILE_CHUNK_BYTES = 1024 * 1024


class LiveFixtureSource:
    def __init__(self, settings: Settings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._teams_location = settings.feed_teams_url
        self._fixtures_location = settings.feed_fixtures_url
        self._timeout_seconds = timeout_seconds

    def fetch_documents(self) -> FeedDocuments:
        return FeedDocuments(
            teams_json=self._fetch_document("FEED_TEAMS_URL", self._teams_location),
            fixtures_json=self._fetch_document("FEED_FIXTURES_URL", self._fixtures_location),
            is_sample=Path(self._fixtures_location).resolve() == SAMPLE_FIXTURES_PATH,
        )

    def _fetch_document(self, setting_name: str, location: str) -> bytes:
        # Messages name the setting, not its value, because an address can contain a key.
        try:
            return (
                self._download_document(location)
                if "://" in location
                else _read_file(Path(location))
            )
        except (TimeoutError, httpx.TimeoutException) as error:
            message = f"{setting_name} timed out after {self._timeout_seconds:g} seconds."
            raise FeedError(message) from error
        except (FeedError, OSError, httpx.HTTPError, httpx.InvalidURL) as error:
            raise FeedError(f"{setting_name} could not be read: {error}.") from error

    def _download_document(self, url: str) -> bytes:
        # httpx times each socket read, so a server that trickles bytes never times out.
        # Waiting on a thread bounds the total, and closing the client ends that thread.
        with (
            ThreadPoolExecutor(max_workers=1) as executor,
            httpx.Client(
                timeout=self._timeout_seconds,
                follow_redirects=True,
                event_hooks={"request": [_require_https]},
            ) as client,
        ):
            return executor.submit(_read_response, client, url).result(self._timeout_seconds)


def _require_https(request: httpx.Request) -> None:
    if request.url.scheme != "https":
        raise FeedError("the address and its redirects must use https")


def _read_response(client: httpx.Client, url: str) -> bytes:
    with client.stream("GET", url) as response:
        if not response.is_success:
            raise FeedError(f"the server answered HTTP {response.status_code}")
        return _join_chunks(response.iter_bytes())


def _read_file(path: Path) -> bytes:
    with path.open("rb") as file:
        return _join_chunks(iter(partial(file.read, FILE_CHUNK_BYTES), b""))


def _join_chunks(chunks: Iterable[bytes]) -> bytes:
    content = bytearray()
    for chunk in chunks:
        content += chunk
        if len(content) > MAX_DOCUMENT_BYTES:
            raise FeedError(f"the document is larger than {MAX_DOCUMENT_BYTES // 2**20} MB")
    return bytes(content)
