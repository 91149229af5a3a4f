from stillin.notifications.writer import NewNotification, write_notifications
from stillin.rules.events import Details, NoticeType
from stillin.web.request_context import get_runtime


def write_notice(game, *names, notice_type=NoticeType.ANNOUNCEMENT, **details):
    """Write one notification to each of the named members of a `GameDriver`."""
    notifications = [
        NewNotification(game.users[name].id, game.id, notice_type, Details(**details))
        for name in names
    ]
    with get_runtime(game.organiser.app).begin() as context:
        write_notifications(context, notifications)
