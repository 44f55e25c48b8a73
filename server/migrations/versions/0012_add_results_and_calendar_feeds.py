"""Add deciding factors, price answers, salon names, spoken languages and calendar feeds"""

import sqlalchemy as sa
from alembic import op

revision: str = "0012"
down_revision: str | None = "0011"


def upgrade() -> None:
    _add_columns()
    _create_tables()
    op.create_index(
        "ix_appointments_earnings",
        "appointments",
        ["professional_id", "status", "start", "price_cents"],
    )
    op.create_index(
        "ix_appointments_visits", "appointments", ["professional_id", "client_id", "status", "end"]
    )
    op.create_index(
        "ix_requests_demand", "requests", ["country", "created_at", "grid_lat", "grid_lng"]
    )


def _add_columns() -> None:
    op.add_column("reviews", sa.Column("paid_agreed_price", sa.Boolean()))
    for column in (
        sa.Column("salon_name", sa.String()),
        sa.Column("spoken_languages", sa.JSON(), nullable=False, server_default="[]"),
        sa.Column("price_answer_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("price_kept_count", sa.Integer(), nullable=False, server_default="0"),
    ):
        op.add_column("professional_profiles", column)


def _create_tables() -> None:
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column(
            "professional_id", sa.String(), sa.ForeignKey("users.id"), nullable=False, unique=True
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_table(
        "factor_answers",
        sa.Column(
            "appointment_id", sa.String(), sa.ForeignKey("appointments.id"), primary_key=True
        ),
        sa.Column("client_id", sa.String(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("factor", sa.String(40), nullable=False),
    )
    op.create_table(
        "factor_totals",
        sa.Column("professional_id", sa.String(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("factor", sa.String(40), primary_key=True),
        sa.Column("published_count", sa.Integer(), nullable=False),
        sa.Column("pending_count", sa.Integer(), nullable=False),
    )
