from contextlib import contextmanager

from stillin.app import create_app
from stillin.settings import Settings
from stillin.web.request_context import get_runtime


def override_settings(settings, **overrides):
    return Settings(**{**dict(settings), **overrides})


@contextmanager
def create_sibling_app(runtime, **setting_overrides):
    """Yield a second app on the database of `runtime`, as another process would run it."""
    settings = override_settings(runtime.settings, **setting_overrides)
    app = create_app(settings, runtime.clock, runtime.mailer, runtime.fixture_source)
    try:
        yield app
    finally:
        get_runtime(app).engine.dispose()
