"""Loads notifications with the current names of what they mention, in a fixed number of queries."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session, aliased

from stillin.games.models import GameRecord, MemberRecord
from stillin.members.names import FORMER_PLAYER_NAME, MEMBER_NAME
from stillin.notifications.models import NotificationRecord
from stillin.notifications.wording.catalogue import WORDING_BY_TYPE
from stillin.notifications.wording.phrases import NoticeFacts, NoticeText
from stillin.rules.enums import GameState
from stillin.rules.events import Details, NoticeType
from stillin.seasons.models import TeamRecord
from stillin.users.models import UserRecord

RematchRecord = aliased(GameRecord)
SELECT_NOTIFICATIONS = (
    select(
        NotificationRecord.id,
        NotificationRecord.user_id,
        NotificationRecord.game_id,
        NotificationRecord.type,
        NotificationRecord.details,
        NotificationRecord.created_at,
        NotificationRecord.read_at,
        GameRecord.name,
        RematchRecord.join_code,
    )
    .join(GameRecord, GameRecord.id == NotificationRecord.game_id)
    .outerjoin(
        RematchRecord,
        and_(
            RematchRecord.id == GameRecord.rematch_game_id,
            RematchRecord.state == GameState.OPEN,
            NotificationRecord.type == NoticeType.REMATCH_INVITE,
        ),
    )
    .order_by(NotificationRecord.id.desc())
)


@dataclass(frozen=True, slots=True)
class StoredNotification:
    id: int
    user_id: str
    game_id: str
    type: NoticeType
    details: Details
    created_at: datetime
    read_at: datetime | None
    game_name: str
    rematch_join_code: str | None


@dataclass(frozen=True, slots=True)
class NamedMember:
    user_id: str | None
    name: str


# Stands for a member whose row has been deleted, as on leaving an open game.
DELETED_MEMBER = NamedMember(None, FORMER_PLAYER_NAME)


@dataclass(frozen=True)
class Renderer:
    team_names: Mapping[int | None, str]
    members: Mapping[str, NamedMember]

    def render_text(self, notification: StoredNotification, time_zone: str) -> NoticeText:
        details = notification.details
        members = [self.members.get(member_id, DELETED_MEMBER) for member_id in details.member_ids]
        other_names = [each.name for each in members if each.user_id != notification.user_id]
        facts = NoticeFacts(
            details=details,
            team_name=self.team_names.get(details.team_id, "your team"),
            opponent_name=self.team_names.get(details.opponent_id),
            other_member_names=sorted(other_names, key=str.casefold),
            is_recipient_named=len(other_names) < len(members),
            time_zone=ZoneInfo(time_zone),
        )
        return WORDING_BY_TYPE[notification.type](facts)


def load_notifications(
    db: Session, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[StoredNotification]:
    """Return the notifications that match `conditions`, newest first."""
    rows = db.execute(SELECT_NOTIFICATIONS.where(*conditions).limit(limit))
    return [StoredNotification(*row) for row in rows]


def load_renderer(db: Session, notifications: Sequence[StoredNotification]) -> Renderer:
    team_rows = db.execute(select(TeamRecord.id, TeamRecord.name))
    member_ids = {member_id for each in notifications for member_id in each.details.member_ids}
    member_rows = db.execute(
        select(MemberRecord.id, MemberRecord.user_id, MEMBER_NAME.label("name"))
        .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
        .where(MemberRecord.id.in_(member_ids))
    )
    return Renderer(
        team_names={row.id: row.name for row in team_rows},
        members={row.id: NamedMember(row.user_id, row.name) for row in member_rows},
    )
