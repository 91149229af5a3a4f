from datetime import timedelta

from sqlalchemy import func, select

from stillin.auth.models import SessionRecord, SignInCodeRecord
from stillin.jobs.prune import NOTIFICATION_RETENTION, prune_expired_rows
from stillin.notifications.models import NotificationRecord
from stillin.rate_limits.models import RateLimitHitRecord
from test.support.notices import write_notice

MODELS = (SignInCodeRecord, RateLimitHitRecord, SessionRecord, NotificationRecord)


def list_populated_models(runtime):
    prune_expired_rows(runtime)
    with runtime.begin() as context:
        return [
            each for each in MODELS if context.db.scalar(select(func.count()).select_from(each))
        ]


def test_rows_are_pruned_only_once_they_expire(create_game, runtime, clock):
    game = create_game("Ann")
    write_notice(game, "Ann")
    game.organiser.request_json("POST", "/auth/codes", {"email": "ann@example.com"})
    assert list_populated_models(runtime) == list(MODELS)

    clock.advance(timedelta(days=2))
    assert list_populated_models(runtime) == [SessionRecord, NotificationRecord]

    clock.advance(NOTIFICATION_RETENTION)
    assert list_populated_models(runtime) == []
