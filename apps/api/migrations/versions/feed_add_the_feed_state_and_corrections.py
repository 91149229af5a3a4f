"""Add the feed state and corrections"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "feed"
down_revision = "acct01"


def upgrade() -> None:
    op.create_table(
        "feed_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_feed_state_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_state")),
    )
    op.create_table(
        "fixture_corrections",
        sa.Column("fixture_id", sa.Integer(), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("corrected_match", postgresql.JSONB(), nullable=False),
        sa.Column("feed_match", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_fixture_corrections_fixture_id")
        ),
        sa.PrimaryKeyConstraint("fixture_id", name=op.f("pk_fixture_corrections")),
    )


def downgrade() -> None:
    op.drop_table("fixture_corrections")
    op.drop_table("feed_state")
