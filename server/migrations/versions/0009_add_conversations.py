"""Add conversations"""

import sqlalchemy as sa
from alembic import op

revision: str = "0009"
down_revision: str | None = "0008"


def upgrade() -> None:
    op.create_table(
        "conversations",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("request_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("history_version", sa.Integer(), nullable=False),
        sa.Column("previous_price_cents", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["users.id"], name=op.f("fk_conversations_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name=op.f("fk_conversations_professional_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_conversations_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "request_id",
            "professional_id",
            name=op.f("uq_conversations_request_id_professional_id"),
        ),
    )
    op.create_table(
        "conversation_participants",
        sa.Column("conversation_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(), nullable=True),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("read_at", sa.DateTime(), nullable=True),
        sa.Column("push_due_at", sa.DateTime(), nullable=True),
        sa.Column("email_due_at", sa.DateTime(), nullable=True),
        sa.Column("pushed_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_participants_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_participants_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "conversation_id", "user_id", name=op.f("pk_conversation_participants")
        ),
    )
    with op.batch_alter_table("conversation_participants", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_conversation_participants_email_due_at"),
            ["email_due_at"],
            unique=False,
            sqlite_where=sa.text("email_due_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_conversation_participants_push_due_at"),
            ["push_due_at"],
            unique=False,
            sqlite_where=sa.text("push_due_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_conversation_participants_user_id_last_activity_at_conversation_id"),
            ["user_id", "last_activity_at", "conversation_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_conversation_participants_user_id_unread_count"),
            ["user_id", "unread_count"],
            unique=False,
        )

    op.create_table(
        "messages",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("conversation_id", sa.String(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum(
                "client", "professional", "moderator", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column("photo_id", sa.String(), nullable=True),
        sa.Column(
            "quick_reply",
            sa.Enum(
                "ask_photo",
                "ask_included",
                "on_my_way",
                "running_late",
                "arrived",
                name="quickreply",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("idempotency_key", sa.String(), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "line_kind",
            sa.Enum(
                "offer_sent",
                "offer_changed",
                "offer_withdrawn",
                "booked",
                "reschedule_proposed",
                "reschedule_accepted",
                "reschedule_declined",
                "reschedule_withdrawn",
                "cancelled",
                name="linekind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=True),
        sa.Column("previous_price_cents", sa.Integer(), nullable=True),
        sa.Column("start", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    with op.batch_alter_table("appointments", schema=None) as batch_op:
        batch_op.add_column(sa.Column("cancelled_at", sa.DateTime(), nullable=True))

    with op.batch_alter_table("notification_preferences", schema=None) as batch_op:
        batch_op.add_column(sa.Column("messages", sa.Boolean(), server_default="1", nullable=False))
