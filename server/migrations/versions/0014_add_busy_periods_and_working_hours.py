"""Add busy periods, working hours, and the version of an offer that its client has seen"""

import sqlalchemy as sa
from alembic import op

revision: str = "0014"
down_revision: str | None = "0013"


def upgrade() -> None:
    op.add_column("offers", sa.Column("seen_version", sa.Integer()))
    op.create_table(
        "busy_periods",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column("start", sa.DateTime(), nullable=False),
        sa.Column("end", sa.DateTime(), nullable=False),
        sa.Column("label", sa.String()),
        sa.Column("address_text", sa.String()),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.PrimaryKeyConstraint("id", name="pk_busy_periods"),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name="fk_busy_periods_professional_id"
        ),
    )
    op.create_index("ix_busy_periods_end", "busy_periods", ["end"])
    op.create_index(
        "ix_busy_periods_professional_id_end_start",
        "busy_periods",
        ["professional_id", "end", "start"],
    )
    op.create_table(
        "working_periods",
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("time_from", sa.Time(), nullable=False),
        sa.Column("time_to", sa.Time(), nullable=False),
        sa.PrimaryKeyConstraint(
            "professional_id", "weekday", "time_from", name="pk_working_periods"
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name="fk_working_periods_professional_id"
        ),
    )
