"""One transaction per request: committed before a successful reply, otherwise rolled back."""

from flask import Flask, Response, current_app, g

from stillin.runtime import Context, Runtime


def register_runtime(app: Flask, runtime: Runtime) -> None:
    app.extensions["stillin"] = runtime
    app.after_request(_finish_request)
    app.teardown_appcontext(_close_context)


def get_runtime(app: Flask | None = None) -> Runtime:
    runtime: Runtime = (app or current_app).extensions["stillin"]
    return runtime


def get_context() -> Context:
    if "context" not in g:
        g.context = get_runtime().create_context()
    context: Context = g.context
    return context


def _finish_request(response: Response) -> Response:
    if "context" in g and response.status_code < 400:
        get_context().db.commit()
    server_time = get_runtime().clock.now().isoformat(timespec="milliseconds")
    response.headers["X-Server-Time"] = server_time.replace("+00:00", "Z")
    return response


def _close_context(_error: BaseException | None) -> None:
    if "context" in g:
        get_context().db.close()
