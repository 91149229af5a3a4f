"""Reminds members who have not picked, 24 hours and 2 hours before the lock."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, or_, select

from stillin.batches import split_into_batches
from stillin.db.bulk import upsert_rows
from stillin.games.models import GameRecord, MemberRecord
from stillin.notifications.models import LatestReminderRecord
from stillin.notifications.reminders import select_members_without_pick
from stillin.notifications.writer import NewNotification, write_notifications
from stillin.rules.events import Details, NoticeType
from stillin.runtime import Context, Runtime
from stillin.seasons.models import GameweekRecord

# Each reminder is due from its lead time until the next shorter one.
LEAD_HOURS = (2, 24)
GAME_BATCH_SIZE = 20


def send_reminders(runtime: Runtime) -> None:
    for lead_hours in LEAD_HOURS:
        with runtime.begin() as context:
            now = context.clock.now()
            due_members = select_members_without_pick(now).where(_is_due(now, lead_hours))
            game_ids = context.db.scalars(
                due_members.with_only_columns(MemberRecord.game_id).distinct()
            ).all()
        for batch in split_into_batches(game_ids, GAME_BATCH_SIZE):
            with runtime.begin() as context:
                _remind_games(context, batch, lead_hours)


def _remind_games(context: Context, game_ids: Sequence[str], lead_hours: int) -> None:
    now = context.clock.now()
    # The row lock excludes other workers and pick writers. A game that is due to advance may
    # hold a stale `pick_gameweek`, so it waits for the next run, as does a locked one.
    locked_game_ids = context.db.scalars(
        select(GameRecord.id)
        .where(
            GameRecord.id.in_(game_ids), or_(GameRecord.due_at.is_(None), GameRecord.due_at > now)
        )
        .with_for_update(skip_locked=True)
    ).all()
    members = context.db.execute(
        select_members_without_pick(now)
        .where(GameRecord.id.in_(locked_game_ids), _is_due(now, lead_hours))
        .order_by(MemberRecord.join_sequence)
    ).all()
    reminders = [
        {"member_id": each.id, "gameweek": each.number, "lead_hours": lead_hours, "sent_at": now}
        for each in members
    ]
    upsert_rows(context.db, LatestReminderRecord, reminders)
    notifications = [
        NewNotification(
            each.user_id,
            each.game_id,
            NoticeType.LOCK_REMINDER,
            Details(gameweek=each.number, deadline=each.lock_at),
        )
        for each in members
    ]
    write_notifications(context, notifications)


def _is_due(now: datetime, lead_hours: int) -> ColumnElement[bool]:
    lead_time = timedelta(hours=lead_hours)
    nearer_lead_time = timedelta(
        hours=max([0, *(each for each in LEAD_HOURS if each < lead_hours)])
    )
    is_reminded = exists().where(
        LatestReminderRecord.member_id == MemberRecord.id,
        LatestReminderRecord.gameweek == GameweekRecord.number,
        LatestReminderRecord.lead_hours <= lead_hours,
        # A reminder is repeated only if the lock has since moved later by over its lead time.
        LatestReminderRecord.sent_at >= GameweekRecord.lock_at - 2 * lead_time,
    )
    return and_(
        GameweekRecord.lock_at > now + nearer_lead_time,
        GameweekRecord.lock_at <= now + lead_time,
        ~is_reminded,
    )
