from apiflask import APIFlask

from stillin.auth.guard import require_session
from stillin.clock import Clock
from stillin.feed.source import FixtureSource
from stillin.mail.mailer import Mailer
from stillin.rate_limits.client_address import register_proxy_fix
from stillin.runtime import Runtime
from stillin.settings import Settings
from stillin.web.blueprints import register_blueprints
from stillin.web.converters import BoundedIntegerConverter, IdConverter, TextConverter
from stillin.web.error_handlers import register_error_handlers
from stillin.web.json_request import JsonRequest
from stillin.web.request_context import register_runtime
from stillin.web.request_log import RouteLoggingApp, register_request_log

MAX_BODY_BYTES = 64 * 1024


def create_app(
    settings: Settings, clock: Clock, mailer: Mailer, fixture_source: FixtureSource
) -> APIFlask:
    app = create_routing_app()
    register_request_log(app)
    register_runtime(app, Runtime(settings, clock, mailer, fixture_source))
    register_error_handlers(app)
    register_proxy_fix(app, settings.trusted_proxy_count)
    app.before_request(require_session)
    return app


def create_routing_app() -> APIFlask:
    """Return an app with its routes and no dependencies, which is enough to generate OpenAPI."""
    app = RouteLoggingApp("stillin", title="Still In", version="1", docs_path=None, spec_path=None)
    app.config.update(MAX_CONTENT_LENGTH=MAX_BODY_BYTES, OPENAPI_VERSION="3.1.0")
    app.request_class = JsonRequest
    app.url_map.converters.update(id=IdConverter, int=BoundedIntegerConverter, text=TextConverter)
    register_blueprints(app)
    return app
