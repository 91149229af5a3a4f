import gzip
import ssl
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest
import trustme

from stillin.feed.live_source import (
    MAX_DOCUMENT_BYTES,
    SAMPLE_FIXTURES_PATH,
    SAMPLE_TEAMS_PATH,
    LiveFixtureSource,
)
from stillin.feed.source import FeedError

CONTENT = b'{"teams": []}'


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        if self.path == "/feed":
            self.send_reply(200, CONTENT)
        elif self.path == "/redirect":
            self.send_reply(302, headers={"Location": "/feed"})
        elif self.path == "/insecure-redirect":
            location = f"http://127.0.0.1:{self.server.server_port}/feed"
            self.send_reply(302, headers={"Location": location})
        elif self.path == "/large":
            body = gzip.compress(bytes(MAX_DOCUMENT_BYTES + 1), compresslevel=1)
            self.send_reply(200, body, {"Content-Encoding": "gzip"})
        elif self.path == "/trickle":
            self.trickle_header()
        else:
            self.send_reply(503)

    def send_reply(self, status, body=b"", headers=None):
        self.send_response(status)
        for name, value in {"Content-Length": len(body), **(headers or {})}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def trickle_header(self):
        with suppress(OSError):
            self.wfile.write(b"HTTP/1.1 200 OK\r\nX-Padding: ")
            while not self.server.stop_event.wait(0.02):
                self.wfile.write(b"x")


@pytest.fixture
def server_url(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with ThreadingHTTPServer(("127.0.0.1", 0), FeedHandler) as server:
        server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        server.stop_event = Event()
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield f"https://127.0.0.1:{server.server_port}"
        server.stop_event.set()
        server.shutdown()


@pytest.fixture
def fetch_documents(settings):
    def fetch_documents(location, **options):
        locations = {"feed_teams_url": str(SAMPLE_TEAMS_PATH), "feed_fixtures_url": str(location)}
        return LiveFixtureSource(settings.model_copy(update=locations), **options).fetch_documents()

    return fetch_documents


@pytest.mark.parametrize("path", ["/feed", "/redirect"])
def test_reads_an_https_address(server_url, fetch_documents, path):
    documents = fetch_documents(server_url + path)

    assert (documents.fixtures_json, documents.is_sample) == (CONTENT, False)


@pytest.mark.parametrize(
    ("path", "cause"),
    [
        ("/unavailable?key=secret", "the server answered HTTP 503"),
        ("/insecure-redirect", "the address and its redirects must use https"),
        ("/large", "the document is larger than 16 MB"),
    ],
)
def test_failure_names_the_setting_and_cause(server_url, fetch_documents, path, cause):
    with pytest.raises(FeedError) as error:
        fetch_documents(server_url + path)

    assert str(error.value) == f"FEED_FIXTURES_URL could not be read: {cause}."


def test_timeout_covers_a_reply_that_never_ends(server_url, fetch_documents):
    with pytest.raises(FeedError, match="timed out"):
        fetch_documents(server_url + "/trickle", timeout_seconds=0.3)


def test_untrusted_certificate_is_refused(server_url, fetch_documents, tmp_path):
    trustme.CA().cert_pem.write_to_path(tmp_path / "ca.pem")

    with pytest.raises(FeedError, match="CERTIFICATE_VERIFY_FAILED"):
        fetch_documents(server_url + "/feed")


def test_missing_file_is_a_feed_error(fetch_documents, tmp_path):
    with pytest.raises(FeedError, match="No such file"):
        fetch_documents(tmp_path / "missing.json")


def test_seed_is_the_sample_by_a_relative_path(fetch_documents, monkeypatch):
    monkeypatch.chdir(SAMPLE_FIXTURES_PATH.parent)

    assert fetch_documents("fixtures.json").is_sample
