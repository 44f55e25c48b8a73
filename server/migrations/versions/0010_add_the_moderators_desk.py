"""Add account lookups, reports without a reporter, and the overview's indexes"""

import sqlalchemy as sa
from alembic import op

revision: str = "0010"
down_revision: str | None = "0009"


def upgrade() -> None:
    op.create_table(
        "account_lookups",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("moderator_id", sa.String(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("subject_id", sa.String(), sa.ForeignKey("users.id"), nullable=True),
        sa.Column("method", sa.String(40), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_index("ix_account_lookups_created_at", "account_lookups", ["created_at"])
    op.create_index(
        "ix_account_lookups_subject_id_created_at_id",
        "account_lookups",
        ["subject_id", "created_at", "id"],
    )
    with op.batch_alter_table("reports") as batch_op:
        batch_op.alter_column("reporter_id", existing_type=sa.String(), nullable=True)
    op.create_index("ix_users_phone", "users", ["phone"])
    op.create_index(
        "ix_requests_overview",
        "requests",
        ["created_at", "id", "country", "locality", "status", "notified_count", "hidden"],
    )
    op.create_index(
        "ix_offers_request_id_created_at_professional_id",
        "offers",
        ["request_id", "created_at", "professional_id"],
    )
