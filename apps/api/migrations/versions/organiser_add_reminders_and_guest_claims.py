"""Add the organiser's reminders and guest claims"""

import sqlalchemy as sa
from alembic import op

revision = "organiser"
down_revision = "feed"


def upgrade() -> None:
    op.create_table(
        "organiser_reminders",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_organiser_reminders_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "gameweek", name=op.f("pk_organiser_reminders")),
    )
    op.create_table(
        "guest_claims",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_guest_claims_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_guest_claims")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_guest_claims_token_digest")),
    )


def downgrade() -> None:
    op.drop_table("guest_claims")
    op.drop_table("organiser_reminders")
