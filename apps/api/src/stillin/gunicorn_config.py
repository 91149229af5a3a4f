"""Settings of the web process: `gunicorn --config python:stillin.gunicorn_config`.

`PORT` sets the loopback port, and `WEB_CONCURRENCY` the process count.
"""

import logging
import os
import resource

from stillin.logs import configure_logging

wsgi_app = "stillin.wsgi:app"
bind = f"127.0.0.1:{os.environ.get('PORT', '8000')}"

worker_class = "gevent"
# The worker applies gevent's patches and then imports the app. A preloaded psycopg would block
# the whole process on each query.
preload_app = False
# Every open socket counts, and at this limit the process stops accepting HTTP too.
worker_connections = 10_000
# Sockets never finish by themselves, so a stop always takes this long while any is open.
graceful_timeout = 10
# Its path is fixed per user, so two servers on one host would share it.
control_socket_disable = True

# gunicorn's messages go to the JSON handler, and its own plain-text copy is discarded.
configure_logging()
logging.getLogger("gunicorn.error").handlers = list(logging.getLogger().handlers)
errorlog = os.devnull


def on_starting(_arbiter: object) -> None:
    # The usual soft limit of 1,024 descriptors is far below `worker_connections`.
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(
        resource.RLIMIT_NOFILE, (min(hard_limit, 3 * worker_connections), hard_limit)
    )
