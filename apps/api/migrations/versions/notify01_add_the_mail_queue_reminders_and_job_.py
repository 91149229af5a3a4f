"""Add the mail queue, reminders and job heartbeats"""

import sqlalchemy as sa
from alembic import op

revision = "notify01"
down_revision = "forecast"


def upgrade() -> None:
    op.create_table(
        "job_heartbeats",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_heartbeats")),
    )
    op.create_table(
        "latest_reminders",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("lead_hours", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_latest_reminders_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_latest_reminders")),
    )
    op.add_column(
        "notifications", sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "notifications",
        sa.Column("mail_failure_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.create_index(
        op.f("ix_notifications_mail_due_at"),
        "notifications",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_free_text",
        "notifications",
        ["game_id"],
        postgresql_where=sa.text("details ? 'text'"),
    )


def downgrade() -> None:
    op.drop_index("ix_notifications_free_text", table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_mail_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_column("notifications", "mail_failure_count")
    op.drop_column("notifications", "mail_due_at")
    op.drop_table("latest_reminders")
    op.drop_table("job_heartbeats")
