"""The web page of a guest's claim link."""

from apiflask import APIBlueprint
from flask import Response

from stillin.auth.guard import public
from stillin.errors import ApiError
from stillin.organiser.claims import get_claim_view
from stillin.pages.rendering import render_link_page, render_page
from stillin.web.request_context import get_context

blueprint = APIBlueprint("claim_pages", __name__, enable_openapi=False)


@blueprint.get("/claim/<token>")
@public
def get_claim_page(token: str) -> Response:
    context = get_context()
    claim = get_claim_view(context, token, user_id=None)
    if claim.refusal is not None:
        raise ApiError(410, claim.refusal, "The claim link can no longer be used.")
    values = {"claim": claim, "token": token}
    return render_link_page(context.settings, "organiser/templates/claim.html", values)


@blueprint.errorhandler(ApiError)
def render_invalid_claim_page(error: ApiError) -> Response:
    return render_page("organiser/templates/invalid_claim.html", {}, error.status)
