"""Add sign-in codes, rate limits, usage events and user preferences"""

import sqlalchemy as sa
from alembic import op

revision = "acct01"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("counter_digest", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(
        op.f("ix_rate_limit_hits_counter_digest_expires_at"),
        "rate_limit_hits",
        ["counter_digest", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_digest", sa.LargeBinary(), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_digest"), "sign_in_codes", ["email_digest"], unique=False
    )
    op.create_table(
        "usage_events",
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("screen", "action", name="usagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "occurred_at", "kind", "name", name=op.f("pk_usage_events")
        ),
    )
    op.create_index(
        op.f("ix_usage_events_received_at"), "usage_events", ["received_at"], unique=False
    )
    op.add_column(
        "users",
        sa.Column("notify_lock_reminder", sa.Boolean(), server_default="true", nullable=False),
    )
    op.add_column(
        "users", sa.Column("notify_results", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column(
        "users", sa.Column("notify_game_start", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column(
        "users", sa.Column("notify_by_email", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column(
        "users", sa.Column("time_zone", sa.Text(), server_default="Europe/London", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("users", "time_zone")
    op.drop_column("users", "notify_by_email")
    op.drop_column("users", "notify_game_start")
    op.drop_column("users", "notify_results")
    op.drop_column("users", "notify_lock_reminder")
    op.drop_index(op.f("ix_usage_events_received_at"), table_name="usage_events")
    op.drop_table("usage_events")
    op.drop_index(op.f("ix_sign_in_codes_email_digest"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(
        op.f("ix_rate_limit_hits_counter_digest_expires_at"), table_name="rate_limit_hits"
    )
    op.drop_table("rate_limit_hits")
