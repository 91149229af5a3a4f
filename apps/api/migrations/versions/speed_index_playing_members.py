"""Index playing members by game and status."""

import sqlalchemy as sa
from alembic import op

revision = "speed"
down_revision = "joinseq"


def upgrade() -> None:
    op.create_index(
        "ix_members_game_id_status",
        "members",
        ["game_id", "status"],
        postgresql_where=sa.text("is_playing"),
    )


def downgrade() -> None:
    op.drop_index("ix_members_game_id_status", "members")
