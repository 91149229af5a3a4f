"""Public pages and files: the invite page, its assets, and the app link associations."""

from pathlib import Path

from apiflask import APIBlueprint, abort
from flask import Response, jsonify, send_from_directory
from sqlalchemy import select

from stillin.auth.guard import public
from stillin.errors import ApiError
from stillin.games.models import GameRecord
from stillin.pages.rendering import render_link_page, render_page
from stillin.rate_limits.join_codes import check_join_code_guesses, record_join_code_miss
from stillin.rules.join_codes import parse_join_code
from stillin.web.request_context import get_context, get_runtime

ASSET_DIRECTORY = Path(__file__).parent / "assets"
ASSET_MAX_AGE_SECONDS = 24 * 60 * 60

blueprint = APIBlueprint("pages", __name__, enable_openapi=False)


@blueprint.get("/join/<path:code>")
@public
def get_invite_page(code: str) -> Response:
    context = get_context()
    check_join_code_guesses(context, user_id=None)
    join_code = parse_join_code(code)
    game_name = context.db.scalar(select(GameRecord.name).where(GameRecord.join_code == join_code))
    if game_name is None:
        record_join_code_miss(context, user_id=None)
        return render_page("pages/templates/unknown_invite.html", {}, 404)
    values = {"game_name": game_name, "join_code": join_code}
    return render_link_page(context.settings, "pages/templates/invite.html", values)


@blueprint.errorhandler(ApiError)
def render_rate_limit_page(error: ApiError) -> Response:
    """Render the guess limit, which is the only `ApiError` that these routes raise."""
    response = render_page("pages/templates/too_many_guesses.html", {}, error.status)
    response.headers.update(error.headers)
    return response


@blueprint.get("/assets/<name>")
@public
def get_asset(name: str) -> Response:
    return send_from_directory(ASSET_DIRECTORY, name, max_age=ASSET_MAX_AGE_SECONDS)


@blueprint.get("/.well-known/apple-app-site-association")
@public
def get_apple_association() -> Response:
    app_id = get_runtime().settings.apple_app_id
    if app_id is None:
        abort(404)
    components = [{"/": "/join/*"}, {"/": "/claim/*"}, {"/": "/games/*"}]
    return jsonify(applinks={"details": [{"appIDs": [app_id], "components": components}]})


@blueprint.get("/.well-known/assetlinks.json")
@public
def get_android_association() -> Response:
    settings = get_runtime().settings
    if not settings.android_certificate_fingerprints:
        abort(404)
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
