from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from stillin.games.models import MemberRecord
from stillin.users.models import UserRecord

FORMER_PLAYER_NAME = "Former player"
UNNAMED_PLAYER_NAME = "New player"

# Needs `members` outer-joined to `users`.
MEMBER_NAME = func.coalesce(
    UserRecord.display_name,
    MemberRecord.guest_name,
    case((MemberRecord.user_id.is_(None), FORMER_PLAYER_NAME), else_=UNNAMED_PLAYER_NAME),
)


def load_member_names(db: Session, game_id: str) -> dict[str, str]:
    rows = db.execute(
        select(MemberRecord.id, MEMBER_NAME)
        .outerjoin(UserRecord, UserRecord.id == MemberRecord.user_id)
        .where(MemberRecord.game_id == game_id)
    )
    return dict(rows.all())
