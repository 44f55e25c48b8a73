"""Add the draft id of a request"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.add_column("requests", sa.Column("draft_id", sa.String(), nullable=True))
    op.create_index(
        op.f("ix_requests_draft_id_client_id"),
        "requests",
        ["draft_id", "client_id"],
        unique=True,
        sqlite_where=sa.text("draft_id IS NOT NULL"),
    )
