from collections import defaultdict

from sqlalchemy import select

from stillin.audit.models import AuditEntryRecord
from stillin.audit.schemas import AuditEntry, AuditPage, AuditQuery
from stillin.audit.wording import format_detail, render_segments
from stillin.games.access import Access
from stillin.games.models import MemberRecord
from stillin.members.names import FORMER_PLAYER_NAME, MEMBER_NAME
from stillin.rules.events import AuditAction
from stillin.runtime import Context
from stillin.users.models import UserRecord

RULING_ACTIONS = (
    AuditAction.STATUS_CHANGED,
    AuditAction.OUTCOME_OVERRIDDEN,
    AuditAction.RESULT_CORRECTED,
    AuditAction.ROUND_VOIDED,
    AuditAction.WIN_SHARED,
    AuditAction.GAME_CANCELLED,
    AuditAction.ACCOUNT_DELETED,
)


def get_audit_page(context: Context, access: Access, query: AuditQuery) -> AuditPage:
    records = _load_entries(context, access.game.id, query)
    names: dict[str | None, str] = defaultdict(lambda: FORMER_PLAYER_NAME)
    user_ids: dict[str | None, str | None] = {}
    for member_id, user_id, name in context.db.execute(
        select(MemberRecord.id, MemberRecord.user_id, MEMBER_NAME)
        .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
        .where(MemberRecord.game_id == access.game.id)
    ):
        names[member_id], user_ids[member_id] = name, user_id
    team_names = {team.id: team.name for team in access.calendar.teams}

    items = []
    for record in records[: query.limit]:
        segments = render_segments(record, names, team_names)
        items.append(
            AuditEntry(
                id=str(record.id),
                game_id=record.game_id,
                action=record.action,
                at=record.at,
                detail=format_detail(record, segments),
                segments=segments,
                reason=record.details.text,
                gameweek=record.details.gameweek,
                actor_id=user_ids.get(record.actor_member_id),
                actor_name=record.actor_member_id and names[record.actor_member_id],
                target_member_id=record.target_member_id,
                target_name=record.target_member_id and names[record.target_member_id],
                affects_actor=record.affects_actor,
            )
        )
    return AuditPage(items=items, next_cursor=items[-1].id if len(records) > query.limit else None)


def _load_entries(context: Context, game_id: str, query: AuditQuery) -> list[AuditEntryRecord]:
    """Load one entry more than `query.limit`, which shows whether a next page exists."""
    statement = select(AuditEntryRecord).where(AuditEntryRecord.game_id == game_id)
    if query.cursor is not None:
        statement = statement.where(AuditEntryRecord.id < int(query.cursor))
    if query.rulings_only:
        statement = statement.where(AuditEntryRecord.action.in_(RULING_ACTIONS))
    statement = statement.order_by(AuditEntryRecord.id.desc()).limit(query.limit + 1)
    return list(context.db.scalars(statement))
