from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id
from stillin.db.json_type import TypedJson
from stillin.rules.enums import Absence, Outcome, PickSource, Verdict
from stillin.rules.state import ReplacedPick


class PickRecord(Base):
    """Stores `rules.state.Pick`. The primary key allows one counted pick per gameweek."""

    __tablename__ = "picks"
    __table_args__ = (
        Index(None, "game_id", "gameweek"),
        # Counts who has picked without reading their rows, which lie far apart.
        Index(
            "ix_picks_pending", "game_id", "gameweek", postgresql_where=text("outcome = 'pending'")
        ),
        CheckConstraint("(team_id IS NULL) <> (absence IS NULL)", name="team_or_absence"),
    )

    member_id: Mapped[Id] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    gameweek: Mapped[int] = mapped_column(primary_key=True)
    game_id: Mapped[Id] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    team_id: Mapped[int | None] = mapped_column(ForeignKey("teams.id"))
    fixture_id: Mapped[int | None] = mapped_column(ForeignKey("fixtures.id"))
    source: Mapped[PickSource | None]
    absence: Mapped[Absence | None]
    outcome: Mapped[Outcome | None]
    verdict: Mapped[Verdict | None]
    locked_at: Mapped[datetime | None]
    is_postponed: Mapped[bool]
    repick_closes_at: Mapped[datetime | None]
    # NULL instead of an empty array, which spares nearly every row a JSON parse.
    replaced_picks: Mapped[tuple[ReplacedPick, ...] | None] = mapped_column(
        TypedJson(TypeAdapter(tuple[ReplacedPick, ...]))
    )
    is_entered_by_organiser: Mapped[bool]
    is_overridden: Mapped[bool]
    is_reinstated: Mapped[bool]
