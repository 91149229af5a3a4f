"""The web pages that the links in notification mail lead to."""

from apiflask import APIBlueprint
from flask import Response, request

from stillin.auth.guard import public
from stillin.notifications.unsubscribe import disable_mail, verify_unsubscribe_token
from stillin.pages.rendering import render_page
from stillin.web.request_context import get_context

blueprint = APIBlueprint("notification_pages", __name__, enable_openapi=False)


@blueprint.get("/games/<id:game_id>")
@public
def get_game_page(game_id: str) -> Response:
    """Link on to the app, since mail clients strip links with a custom scheme."""
    return render_page("notifications/templates/open_game.html", {"game_id": game_id})


@blueprint.route("/unsubscribe/<token>", methods=["GET", "POST"])
@public
def handle_unsubscribe(token: str) -> Response:
    """GET only asks, as mail scanners follow links. POST serves the form and RFC 8058."""
    context = get_context()
    user_id = verify_unsubscribe_token(context.settings, token)
    if user_id is None:
        return render_page("notifications/templates/unsubscribe_invalid.html", {}, 404)
    if request.method != "POST":
        return render_page("notifications/templates/unsubscribe_confirm.html", {})
    disable_mail(context, user_id)
    return render_page("notifications/templates/unsubscribe_done.html", {})
