"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "deleted_emails",
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_deleted_emails")),
    )
    with op.batch_alter_table("deleted_emails", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_deleted_emails_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "quota_usages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("quota", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quota_usages")),
    )
    with op.batch_alter_table("quota_usages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_quota_usages_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_quota_usages_subject_quota_expires_at"),
            ["subject", "quota", "expires_at"],
            unique=False,
        )

    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    with op.batch_alter_table("sign_in_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_created_at"), ["created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_email_hash"), ["email_hash"], unique=False
        )

    op.create_table(
        "users",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "client", "professional", "moderator", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column(
            "country",
            sa.Enum("GR", "NL", name="country", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "el", "nl", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_users_role_suspended_at_id"),
            ["role", "suspended_at", "id"],
            unique=False,
        )

    op.create_table(
        "blocks",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("blocker_id", sa.String(), nullable=False),
        sa.Column("blocked_id", sa.String(), nullable=False),
        sa.Column("request_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    with op.batch_alter_table("blocks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_blocks_blocked_id"), ["blocked_id"], unique=False)

    op.create_table(
        "device_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_device_sessions_push_token")),
    )
    with op.batch_alter_table("device_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_device_sessions_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_device_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("body_hash", sa.String(), nullable=False),
        sa.Column("resource_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    with op.batch_alter_table("idempotency_records", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_idempotency_records_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("new_requests", sa.Boolean(), nullable=False),
        sa.Column("offers", sa.Boolean(), nullable=False),
        sa.Column("reminders", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Boolean(), nullable=False),
        sa.Column("only_my_services", sa.Boolean(), nullable=False),
        sa.Column("quiet_from", sa.Time(), nullable=True),
        sa.Column("quiet_to", sa.Time(), nullable=True),
        sa.Column("paused_until", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "new_request",
                "request_expired",
                "new_offer",
                "offer_changed",
                "offer_withdrawn",
                "offer_declined",
                "appointment_booked",
                "appointment_cancelled",
                "appointment_reminder",
                "review_prompt",
                "new_review",
                "review_reply",
                "verification_approved",
                "verification_rejected",
                "item_hidden",
                "item_restored",
                "report_resolved",
                "account_suspended",
                "suspension_lifted",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("email_due_at", sa.DateTime(), nullable=True),
        sa.Column("email_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_created_at"), ["created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_email_due_at"),
            ["email_due_at"],
            unique=False,
            sqlite_where=sa.text("email_due_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_push_due_at"),
            ["push_due_at"],
            unique=False,
            sqlite_where=sa.text("push_due_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_created_at_id"),
            ["user_id", "created_at", "id"],
            unique=False,
            sqlite_where=sa.text("kind != 'new_request'"),
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_is_read_kind"),
            ["user_id", "is_read", "kind"],
            unique=False,
            sqlite_where=sa.text("is_read = 0"),
        )

    op.create_table(
        "portfolio_items",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column("upload_id", sa.String(), nullable=False),
        sa.Column("caption", sa.String(), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name=op.f("fk_portfolio_items_professional_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portfolio_items")),
    )
    with op.batch_alter_table("portfolio_items", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_portfolio_items_professional_id_created_at"),
            ["professional_id", "created_at"],
            unique=False,
        )

    op.create_table(
        "professional_profiles",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "country",
            sa.Enum("GR", "NL", name="country", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("bio", sa.String(), nullable=False),
        sa.Column("avatar_id", sa.String(), nullable=True),
        sa.Column("services", sa.JSON(), nullable=False),
        sa.Column("shares_phone", sa.Boolean(), nullable=False),
        sa.Column("premises_address", sa.String(), nullable=True),
        sa.Column("premises_lat", sa.Double(), nullable=True),
        sa.Column("premises_lng", sa.Double(), nullable=True),
        sa.Column("premises_locality", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("area_lat", sa.Double(), nullable=True),
        sa.Column("area_lng", sa.Double(), nullable=True),
        sa.Column("area_radius_km", sa.Integer(), nullable=True),
        sa.Column("area_locality", sa.JSON(none_as_null=True), nullable=True),
        sa.Column(
            "verification",
            sa.Enum(
                "unsubmitted",
                "pending",
                "verified",
                "rejected",
                name="verificationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(), nullable=True),
        sa.Column("rejection_reason", sa.String(), nullable=True),
        sa.Column("rating_avg", sa.Double(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("completed_count", sa.Integer(), nullable=False),
        sa.Column("cancelled_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_professional_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_professional_profiles")),
    )
    with op.batch_alter_table("professional_profiles", schema=None) as batch_op:
        batch_op.create_index(
            "ix_professional_profiles_area",
            ["verification", "country", "area_lat", "area_lng", "area_radius_km", "user_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_professional_profiles_verification_submitted_at_user_id"),
            ["verification", "submitted_at", "user_id"],
            unique=False,
        )

    op.create_table(
        "reports",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("reporter_id", sa.String(), nullable=False),
        sa.Column("author_id", sa.String(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "request",
                "offer",
                "portfolio",
                "review",
                "reply",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(), nullable=False),
        sa.Column(
            "reason_code",
            sa.Enum(
                "spam",
                "offensive",
                "off_topic",
                "misleading",
                "copied",
                "personal_data",
                name="violation",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("reported_text", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "resolved", name="reportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reports_author_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reports_author_id"), ["author_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_reports_reporter_id"), ["reporter_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_reports_status_created_at_id"),
            ["status", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_reports_target_id_target_type_status"),
            ["target_id", "target_type", "status"],
            unique=False,
        )

    op.create_table(
        "requests",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column(
            "service_type",
            sa.Enum(
                "cut",
                "colour",
                "styling",
                "treatment",
                "other",
                name="servicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column(
            "hair_length",
            sa.Enum(
                "short",
                "medium",
                "long",
                "very_long",
                name="hairlength",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "hair_texture",
            sa.Enum(
                "straight",
                "wavy",
                "curly",
                "coily",
                name="hairtexture",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "color_history",
            sa.Enum(
                "natural", "dyed", "bleached", name="colorhistory", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time_from", sa.Time(), nullable=False),
        sa.Column("time_to", sa.Time(), nullable=False),
        sa.Column("starts_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("address_text", sa.String(), nullable=True),
        sa.Column("address_details", sa.String(), nullable=True),
        sa.Column("grid_lat", sa.Double(), nullable=True),
        sa.Column("grid_lng", sa.Double(), nullable=True),
        sa.Column("locality", sa.JSON(none_as_null=True), nullable=False),
        sa.Column(
            "country",
            sa.Enum("GR", "NL", name="country", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "place_preference",
            sa.Enum(
                "client", "premises", "either", name="placepreference", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("travel_radius_km", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "booked",
                "cancelled",
                "expired",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("offer_count", sa.Integer(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("needs_broadcast", sa.Boolean(), nullable=False),
        sa.Column("notified_count", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("erase_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_requests_client_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
    )
    with op.batch_alter_table("requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_requests_client_id_created_at_id"),
            ["client_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_requests_erase_at"),
            ["erase_at"],
            unique=False,
            sqlite_where=sa.text("erase_at IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_requests_nearby",
            ["country", "status", "created_at", "id", "lat", "lng", "expires_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_requests_needs_broadcast"),
            ["needs_broadcast"],
            unique=False,
            sqlite_where=sa.text("needs_broadcast = 1"),
        )

    op.create_table(
        "uploads",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "request",
                "portfolio",
                "avatar",
                "document",
                name="uploadpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("parent_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    with op.batch_alter_table("uploads", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_uploads_owner_id"), ["owner_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_uploads_parent_id_created_at"), ["parent_id", "created_at"], unique=False
        )

    op.create_table(
        "verification_documents",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("id", "licence", name="documentkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("upload_id", sa.String(), nullable=False),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(), nullable=False),
        sa.Column("erase_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["users.id"],
            name=op.f("fk_verification_documents_professional_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_documents")),
        sa.UniqueConstraint(
            "professional_id", "kind", name=op.f("uq_verification_documents_professional_id_kind")
        ),
    )
    with op.batch_alter_table("verification_documents", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_verification_documents_erase_at"), ["erase_at"], unique=False
        )

    op.create_table(
        "decisions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "approve_verification",
                "reject_verification",
                "keep_item",
                "dismiss_report",
                "hide_item",
                "restore_item",
                "suspend_account",
                "lift_suspension",
                name="decisionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.String(), nullable=False),
        sa.Column("subject_id", sa.String(), nullable=False),
        sa.Column("report_id", sa.String(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("is_in_effect", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_decisions_moderator_id")
        ),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_decisions_report_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["users.id"], name=op.f("fk_decisions_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decisions")),
    )
    with op.batch_alter_table("decisions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_decisions_kind_is_in_effect_created_at_id"),
            ["kind", "is_in_effect", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_decisions_subject_id"), ["subject_id"], unique=False)

    op.create_table(
        "offers",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("request_id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("proposed_start", sa.DateTime(), nullable=False),
        sa.Column(
            "place_type",
            sa.Enum("client", "premises", name="placetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("message", sa.String(), nullable=True),
        sa.Column("is_different_time", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                name="offerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "close_reason",
            sa.Enum(
                "other_offer_chosen",
                "request_cancelled",
                "expired",
                "hidden",
                "withdrawn",
                "schedule_conflict",
                "unavailable",
                name="offerclosereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "service_type",
            sa.Enum(
                "cut",
                "colour",
                "styling",
                "treatment",
                "other",
                name="servicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name=op.f("fk_offers_professional_id")
        ),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_offers_request_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    with op.batch_alter_table("offers", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_offers_professional_id_service_type_created_at"),
            ["professional_id", "service_type", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_offers_professional_id_status"),
            ["professional_id", "status"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_offers_request_id_professional_id_status"),
            ["request_id", "professional_id", "status"],
            unique=False,
        )
        batch_op.create_index(
            "uq_offers_unclosed",
            ["request_id", "professional_id"],
            unique=True,
            sqlite_where=sa.text("close_reason IS NULL"),
        )

    op.create_table(
        "appointments",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("request_id", sa.String(), nullable=False),
        sa.Column("offer_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column(
            "service_type",
            sa.Enum(
                "cut",
                "colour",
                "styling",
                "treatment",
                "other",
                name="servicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("start", sa.DateTime(), nullable=False),
        sa.Column("end", sa.DateTime(), nullable=False),
        sa.Column(
            "place_type",
            sa.Enum("client", "premises", name="placetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("address_text", sa.String(), nullable=True),
        sa.Column("address_details", sa.String(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("locality", sa.JSON(none_as_null=True), nullable=False),
        sa.Column(
            "country",
            sa.Enum("GR", "NL", name="country", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("grid_lat", sa.Double(), nullable=True),
        sa.Column("grid_lng", sa.Double(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "completed",
                "cancelled",
                name="appointmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum(
                "client", "professional", "moderator", name="role", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "cancellation_reason_code",
            sa.Enum(
                "plans_changed",
                "illness",
                "no_show",
                "account_closed",
                name="cancellationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cancellation_reason", sa.String(), nullable=True),
        sa.Column("next_reminder_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["users.id"], name=op.f("fk_appointments_client_id")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_appointments_offer_id")),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name=op.f("fk_appointments_professional_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_appointments_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_appointments_offer_id")),
        sa.UniqueConstraint("request_id", name=op.f("uq_appointments_request_id")),
    )
    with op.batch_alter_table("appointments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_appointments_client_id_start_id"),
            ["client_id", "start", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_appointments_client_id_status_end"),
            ["client_id", "status", "end"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_appointments_next_reminder_at"),
            ["next_reminder_at"],
            unique=False,
            sqlite_where=sa.text("next_reminder_at IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_appointments_prices",
            [
                "country",
                "service_type",
                "created_at",
                "grid_lat",
                "grid_lng",
                "status",
                "price_cents",
                "professional_id",
            ],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_appointments_professional_id_start_id"),
            ["professional_id", "start", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_appointments_professional_id_status_end"),
            ["professional_id", "status", "end"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_appointments_status_end"), ["status", "end"], unique=False
        )

    op.create_table(
        "reviews",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("appointment_id", sa.String(), nullable=False),
        sa.Column("professional_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column(
            "service_type",
            sa.Enum(
                "cut",
                "colour",
                "styling",
                "treatment",
                "other",
                name="servicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("reply_text", sa.String(), nullable=True),
        sa.Column("replied_at", sa.DateTime(), nullable=True),
        sa.Column("reply_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_reviews_appointment_id")
        ),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_reviews_client_id")),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name=op.f("fk_reviews_professional_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("appointment_id", name=op.f("uq_reviews_appointment_id")),
    )
    with op.batch_alter_table("reviews", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reviews_client_id"), ["client_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_reviews_professional_id_created_at_id"),
            ["professional_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_reviews_professional_id_hidden_stars"),
            ["professional_id", "hidden", "stars"],
            unique=False,
        )
