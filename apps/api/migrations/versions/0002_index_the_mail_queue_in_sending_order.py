"""Index the mail queue in sending order"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

IS_QUEUED = "mail_due_at IS NOT NULL"
IS_URGENT = "type IN ('lockReminder', 'organiserReminder', 'repickNeeded', 'pickCleared')"


def upgrade() -> None:
    op.drop_index("ix_notifications_mail_due_at", table_name="notifications")
    op.create_index(
        "ix_notifications_mail",
        "notifications",
        ["mail_due_at", "id"],
        postgresql_where=sa.text(IS_QUEUED),
    )
    op.create_index(
        "ix_notifications_urgent_mail",
        "notifications",
        ["mail_due_at", "id"],
        postgresql_where=sa.text(f"{IS_QUEUED} AND {IS_URGENT}"),
    )


def downgrade() -> None:
    op.drop_index("ix_notifications_urgent_mail", table_name="notifications")
    op.drop_index("ix_notifications_mail", table_name="notifications")
    op.create_index(
        "ix_notifications_mail_due_at",
        "notifications",
        ["mail_due_at"],
        postgresql_where=sa.text(IS_QUEUED),
    )
