"""Schedule the notice that an offer's start has passed"""

import sqlalchemy as sa
from alembic import op

revision: str = "0008"
down_revision: str | None = "0007"


def upgrade() -> None:
    op.add_column("offers", sa.Column("start_notice_due_at", sa.DateTime()))
    op.execute("UPDATE offers SET start_notice_due_at = proposed_start WHERE status = 'pending'")
    op.create_index(
        "ix_offers_start_notice_due_at",
        "offers",
        ["start_notice_due_at"],
        sqlite_where=sa.text("start_notice_due_at IS NOT NULL"),
    )
