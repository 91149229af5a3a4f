from collections.abc import Mapping

from flask import Response

from stillin.settings import Settings
from stillin.templating import render_template

# A page's address holds a join code or a token, so it is not cached, indexed or sent as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def render_page(template: str, values: Mapping[str, object], status: int = 200) -> Response:
    """Render `template`, which extends `pages/templates/layout.html`."""
    return Response(render_template(template, values), status, PAGE_HEADERS, mimetype="text/html")


def render_link_page(settings: Settings, template: str, values: Mapping[str, object]) -> Response:
    """Render the page of a shared link, which has a preview image and the stores' buttons."""
    urls = {
        "public_url": settings.public_url,
        "app_store_url": settings.app_store_url,
        "play_store_url": settings.play_store_url,
    }
    return render_page(template, {**urls, **values})
