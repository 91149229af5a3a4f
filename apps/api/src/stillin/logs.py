"""Structured logging: one JSON object per line, without codes, tokens or addresses."""

import logging
import re
import sys

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# The project's own events log no such values. These cover exceptions and libraries' messages.
SECRET_PATTERN = re.compile(
    "|".join(
        [
            # A join code or a claim or unsubscribe token in a path.
            r"(?:(?<=/join/)|(?<=/invites/)|(?<=/claim/)|(?<=/claims/)|(?<=/unsubscribe/))"
            r"[^\s/<\"']+",
            # An e-mail address, or the credentials in a URL.
            r"(?<![^\s<>()\"'=])[^\s<>()\"'=@]+@[^\s<>()\"']+",
            # A JWT.
            r"\beyJ[\w.-]+",
            # The row values in a PostgreSQL error.
            r"(?<=DETAIL:  ).+",
            # A client's IP address in a gunicorn message.
            r"(?<=\bip=)\S+",
        ]
    )
)
# Their INFO messages hold raw URLs and tokens, and APScheduler warns of every overlapping run.
LIBRARY_LOG_LEVELS = {
    "apscheduler": logging.ERROR,
    "engineio": logging.WARNING,
    "httpx": logging.WARNING,
    "socketio": logging.WARNING,
    # SQLAlchemy names a pool's logger after its class.
    "stillin.db.pool": logging.WARNING,
    "werkzeug": logging.WARNING,
}


def configure_logging() -> None:
    """Send the project's and the libraries' logs to standard error."""
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                redact_secrets,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name, level in LIBRARY_LOG_LEVELS.items():
        logging.getLogger(name).setLevel(level)


def redact_secrets(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: SECRET_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }
