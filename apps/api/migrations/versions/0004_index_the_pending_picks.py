"""Index the pending picks"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_picks_pending",
        "picks",
        ["game_id", "gameweek"],
        postgresql_where=sa.text("outcome = 'pending'"),
    )
    # The index alone can count only rows that have been vacuumed. By default, new rows wait for
    # that until the table has grown by a fifth, which is longer than a round lasts.
    op.execute("ALTER TABLE picks SET (autovacuum_vacuum_insert_scale_factor = 0.002)")


def downgrade() -> None:
    op.execute("ALTER TABLE picks RESET (autovacuum_vacuum_insert_scale_factor)")
    op.drop_index("ix_picks_pending", table_name="picks")
