"""Order members by join sequence."""

import sqlalchemy as sa
from alembic import op

revision = "joinseq"
down_revision = "notify01"


def upgrade() -> None:
    op.add_column(
        "members", sa.Column("join_sequence", sa.BigInteger(), sa.Identity(), nullable=False)
    )


def downgrade() -> None:
    op.drop_column("members", "join_sequence")
