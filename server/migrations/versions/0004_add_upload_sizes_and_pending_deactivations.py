"""Add the size of an upload, and the accounts whose deactivation is unfinished.

Existing uploads get the size 0, so they do not count towards their owner's storage limit.
"""

import sqlalchemy as sa
from alembic import op

revision: str = "0004"
down_revision: str | None = "0003"


def upgrade() -> None:
    op.add_column(
        "uploads", sa.Column("byte_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_table(
        "pending_deactivations",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_deactivations_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pending_deactivations")),
    )
