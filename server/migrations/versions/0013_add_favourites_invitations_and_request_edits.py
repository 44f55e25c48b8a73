"""Add favourites, invitations and request edits"""

import sqlalchemy as sa
from alembic import op

revision: str = "0013"
down_revision: str | None = "0012"


def upgrade() -> None:
    _add_request_columns()
    op.create_table(
        "request_announcements",
        sa.Column("request_id", sa.String(), sa.ForeignKey("requests.id"), primary_key=True),
        sa.Column("professional_ids", sa.JSON(), nullable=False),
    )
    op.create_table(
        "favourites",
        sa.Column("client_id", sa.String(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column(
            "professional_id", sa.String(), sa.ForeignKey("users.id"), primary_key=True, index=True
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_table(
        "rebooking_reminders",
        sa.Column("client_id", sa.String(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column(
            "professional_id", sa.String(), sa.ForeignKey("users.id"), primary_key=True, index=True
        ),
        sa.Column("week_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(), nullable=False, index=True),
    )


def _add_request_columns() -> None:
    required_columns = {
        "notes": sa.JSON(),
        "pin_saved_at": sa.DateTime(),
        "is_direct": sa.Boolean(),
        "is_invitation_declined": sa.Boolean(),
        "is_returning_client": sa.Boolean(),
        "version": sa.Integer(),
    }
    optional_columns = {
        "person_count": sa.Integer(),
        "invited_professional_id": sa.String(),
        "prompt_due_at": sa.DateTime(),
        "reposted_from_id": sa.String(),
    }
    for name, column_type in (required_columns | optional_columns).items():
        op.add_column("requests", sa.Column(name, column_type))
    op.execute(
        """
        UPDATE requests SET notes = '[]', pin_saved_at = created_at, version = 1,
            is_direct = 0, is_invitation_declined = 0, is_returning_client = 0
        """
    )
    with op.batch_alter_table("requests") as batch_op:
        for name in required_columns:
            batch_op.alter_column(name, nullable=False)
    _create_partial_index(["invited_professional_id", "status"])
    _create_partial_index(["prompt_due_at"])
    _create_partial_index(["reposted_from_id"], is_unique=True)


def _create_partial_index(columns: list[str], *, is_unique: bool = False) -> None:
    op.create_index(
        f"ix_requests_{'_'.join(columns)}",
        "requests",
        columns,
        unique=is_unique,
        sqlite_where=sa.text(f"{columns[0]} IS NOT NULL"),
    )
