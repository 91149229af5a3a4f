"""Add history results and cached insights"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "forecast"
down_revision = "organiser"


def upgrade() -> None:
    op.create_table(
        "history_results",
        sa.Column("season_start_year", sa.Integer(), nullable=False),
        sa.Column("home_team_id", sa.Integer(), nullable=False),
        sa.Column("away_team_id", sa.Integer(), nullable=False),
        sa.Column("played_on", sa.Date(), nullable=False),
        sa.Column("home_goals", sa.Integer(), nullable=False),
        sa.Column("away_goals", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "season_start_year", "home_team_id", "away_team_id", name=op.f("pk_history_results")
        ),
    )
    op.create_table(
        "insights",
        sa.Column("season_id", sa.Integer(), nullable=False),
        sa.Column("season_revision", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("result_count", sa.Integer(), nullable=False),
        sa.Column("team_stats", postgresql.JSONB(), nullable=False),
        sa.Column("forecasts", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_insights_season_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("season_id", name=op.f("pk_insights")),
    )


def downgrade() -> None:
    op.drop_table("insights")
    op.drop_table("history_results")
