from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stillin.db.base import Base, Id


class PlanRecord(Base):
    __tablename__ = "plans"

    member_id: Mapped[Id] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    gameweek: Mapped[int] = mapped_column(primary_key=True)
    team_id: Mapped[int] = mapped_column(ForeignKey("teams.id"))
    # The preferred fixture when the team plays more than once in the gameweek.
    fixture_id: Mapped[int | None] = mapped_column(ForeignKey("fixtures.id"))
