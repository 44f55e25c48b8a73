"""Add reschedules, disputes and the appointment's copy of the offer's message"""

import sqlalchemy as sa
from alembic import op

revision: str = "0011"
down_revision: str | None = "0010"


def upgrade() -> None:
    _add_appointment_columns()
    _create_proposals()
    _create_disputes()
    op.execute("UPDATE appointments SET message = (SELECT message FROM offers WHERE id = offer_id)")
    _recount_cancellations()


def _add_appointment_columns() -> None:
    for column in (
        sa.Column("message", sa.String()),
        sa.Column("previous_start", sa.DateTime()),
        sa.Column("reschedule_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("withheld_reason", sa.String()),
        sa.Column("dispute_deadline", sa.DateTime()),
        sa.Column("is_disputed", sa.Boolean(), nullable=False, server_default="0"),
        sa.Column("absent_role", sa.String(40)),
        sa.Column("is_counted_as_cancelled", sa.Boolean(), nullable=False, server_default="0"),
    ):
        op.add_column("appointments", column)
    op.create_index(
        "ix_appointments_dispute_deadline",
        "appointments",
        ["dispute_deadline"],
        sqlite_where=sa.text("dispute_deadline IS NOT NULL"),
    )


def _create_proposals() -> None:
    op.create_table(
        "reschedule_proposals",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("appointment_id", sa.String(), sa.ForeignKey("appointments.id"), nullable=False),
        sa.Column("proposed_by", sa.String(40), nullable=False),
        sa.Column("start", sa.DateTime(), nullable=False),
        sa.Column("message", sa.String()),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Index(
            "ix_reschedule_proposals_appointment_id_status_expires_at",
            "appointment_id",
            "status",
            "expires_at",
        ),
        sa.Index("ix_reschedule_proposals_status_expires_at", "status", "expires_at"),
    )


def _create_disputes() -> None:
    op.create_table(
        "disputes",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column(
            "appointment_id",
            sa.String(),
            sa.ForeignKey("appointments.id"),
            nullable=False,
            unique=True,
        ),
        sa.Column("opened_by", sa.String(40), nullable=False),
        sa.Column("text", sa.String()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("outcome", sa.String(40)),
        sa.Column("moderator_id", sa.String(), sa.ForeignKey("users.id")),
        sa.Column("decided_at", sa.DateTime()),
        sa.Index("ix_disputes_outcome_created_at_id", "outcome", "created_at", "id"),
    )


def _recount_cancellations() -> None:
    """Remove the no-shows that a professional reported from their count.

    The no-shows that clients reported are not added, because nobody could dispute them.
    """
    op.execute(
        """
        UPDATE appointments SET is_counted_as_cancelled = 1
        WHERE cancelled_by = 'professional' AND cancellation_reason_code IS NOT 'no_show'
        """
    )
    op.execute(
        """
        UPDATE professional_profiles SET cancelled_count = (
            SELECT count(*) FROM appointments
            WHERE professional_id = user_id AND is_counted_as_cancelled
        )
        """
    )
