from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id, generate_id
from stillin.rules.enums import (
    AllOutRule,
    DrawRule,
    EndReason,
    GameState,
    MemberStatus,
    NoPickRule,
    PostponeRule,
    Role,
)


class GameRecord(Base):
    """Stores `rules.state.Game`, which documents the columns that they share."""

    __tablename__ = "games"
    __table_args__ = (
        CheckConstraint("extra_lives BETWEEN 0 AND 2", name="extra_lives_range"),
        CheckConstraint("(state IN ('open', 'active')) = (end_reason IS NULL)", name="end_reason"),
    )

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id)
    season_id: Mapped[int] = mapped_column(ForeignKey("seasons.id"), index=True)
    name: Mapped[str]
    join_code: Mapped[Id] = mapped_column(unique=True)
    join_deadline: Mapped[datetime]
    created_at: Mapped[datetime]

    draw_rule: Mapped[DrawRule]
    no_pick_rule: Mapped[NoPickRule]
    postpone_rule: Mapped[PostponeRule]
    all_out_rule: Mapped[AllOutRule]
    extra_lives: Mapped[int]

    state: Mapped[GameState]
    end_reason: Mapped[EndReason | None]
    earliest_gameweek: Mapped[int]
    start_gameweek: Mapped[int]
    next_gameweek: Mapped[int]
    pick_gameweek: Mapped[int | None]
    calendar_revision: Mapped[int]
    due_at: Mapped[datetime | None] = mapped_column(index=True)

    # The organiser's reason for a cancellation or a shared win.
    end_note: Mapped[str | None]
    announcement: Mapped[str | None]
    announced_at: Mapped[datetime | None]
    rematch_game_id: Mapped[Id | None] = mapped_column(ForeignKey("games.id", ondelete="SET NULL"))


class MemberRecord(Base):
    """One entry in a game. A guest and a deleted account have no `user_id`."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("game_id", "user_id"),
        Index(
            "uq_members_organiser",
            "game_id",
            unique=True,
            postgresql_where=text("role = 'organiser'"),
        ),
        # Counts a game's players without reading their rows.
        Index(None, "game_id", "status", postgresql_where=text("is_playing")),
        CheckConstraint("user_id IS NULL OR guest_name IS NULL", name="guest_has_no_user"),
    )

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id)
    game_id: Mapped[Id] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    user_id: Mapped[Id | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    guest_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(server_default=Role.PLAYER.value)
    is_playing: Mapped[bool] = mapped_column(server_default="true")
    joined_at: Mapped[datetime]
    # Orders members, including those with the same `joined_at`.
    join_sequence: Mapped[int] = mapped_column(BigInteger, Identity())

    status: Mapped[MemberStatus] = mapped_column(server_default=MemberStatus.ALIVE.value)
    lives_lost: Mapped[int] = mapped_column(server_default="0")
    eliminated_gameweek: Mapped[int | None]
    is_out_by_organiser: Mapped[bool] = mapped_column(server_default="false")
    # The organiser's reason for the latest status change.
    status_reason: Mapped[str | None]

    organiser_note: Mapped[str | None]
    uses_plan_fallback: Mapped[bool] = mapped_column(server_default="false")
    allows_organiser_picks: Mapped[bool] = mapped_column(server_default="false")

    @hybrid_property
    def has_access(self) -> bool:
        """A removed member sees only that they were removed, unless they organise the game."""
        return (self.status != MemberStatus.REMOVED) | (self.role == Role.ORGANISER)


class RoundRecord(Base):
    """Stores `rules.state.Round`."""

    __tablename__ = "rounds"

    game_id: Mapped[Id] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    gameweek: Mapped[int] = mapped_column(primary_key=True)
    locked_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]
    is_void: Mapped[bool]
    is_all_out: Mapped[bool]
    has_pending_correction: Mapped[bool]
