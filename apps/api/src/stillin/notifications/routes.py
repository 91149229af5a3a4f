from stillin.auth.guard import get_user, get_user_id, preload_user
from stillin.notifications import inbox
from stillin.notifications.schemas import (
    MarkReadRequest,
    NotificationPage,
    NotificationQuery,
    UnreadCount,
)
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@preload_user
@blueprint.input(NotificationQuery, location="query", arg_name="query")
@blueprint.output_model(NotificationPage)
def list_notifications(query: NotificationQuery) -> NotificationPage:
    """List the user's notifications, newest first."""
    return inbox.load_page(get_context(), get_user(), query)


@blueprint.post("/notifications/<id:notification_id>/read")
@blueprint.output_model(UnreadCount)
def mark_notification_read(notification_id: str) -> UnreadCount:
    """Mark one notification as read."""
    return inbox.mark_read(get_context(), get_user_id(), notification_id)


@blueprint.post("/notifications/read")
@blueprint.input(MarkReadRequest, arg_name="body")
@blueprint.output_model(UnreadCount)
def mark_notifications_read(body: MarkReadRequest) -> UnreadCount:
    """Mark a notification and all older ones as read."""
    return inbox.mark_read_up_to(get_context(), get_user_id(), int(body.up_to_id))
