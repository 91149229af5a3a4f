"""The web process's app. gunicorn imports it after gevent's patches: see `gunicorn_config`."""

from stillin.production import create_production_app
from stillin.realtime.server import create_socket_server

app = create_production_app()
create_socket_server(app, "gevent")
