"""Make the waiting games of past seasons due, so that the job ends them"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        UPDATE games SET due_at = now()
        WHERE state = 'active' AND due_at IS NULL
            AND season_id IN (SELECT id FROM seasons WHERE is_superseded)
    """)


def downgrade() -> None:
    """A game may be due at any time, so there is nothing to undo."""
