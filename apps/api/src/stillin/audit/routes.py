from stillin.audit.schemas import AuditPage, AuditQuery
from stillin.audit.service import get_audit_page
from stillin.auth.guard import get_user_id
from stillin.games.access import get_access
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("audit", __name__)


@blueprint.get("/games/<id:game_id>/audit")
@blueprint.input(AuditQuery, location="query")
@blueprint.output_model(AuditPage)
def list_audit_entries(game_id: str, query_data: AuditQuery) -> AuditPage:
    context = get_context()
    return get_audit_page(context, get_access(context, game_id, get_user_id()), query_data)
