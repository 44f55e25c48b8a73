"""Record the sender of a notification"""

import sqlalchemy as sa
from alembic import op

revision: str = "0007"
down_revision: str | None = "0006"

# A new offer has its notification's time. A changed or withdrawn one is found by its price and
# start, unless it was edited again or another professional offered the same terms.
OFFER_SENDERS = """
UPDATE notifications SET sender_id = (
    SELECT min(professional_id) FROM offers
    WHERE request_id = json_extract(notifications.details, '$.request_id')
        AND CASE notifications.kind
            WHEN 'new_offer' THEN offers.created_at = notifications.created_at
            ELSE price_cents = json_extract(notifications.details, '$.price_cents')
                AND datetime(proposed_start)
                    = datetime(json_extract(notifications.details, '$.start'))
        END
    GROUP BY request_id HAVING count(DISTINCT professional_id) = 1
)
WHERE kind IN ('new_offer', 'offer_changed', 'offer_withdrawn')
"""
DECLINE_SENDERS = """
UPDATE notifications SET sender_id = (
    SELECT client_id FROM requests WHERE id = json_extract(notifications.details, '$.request_id')
)
WHERE kind = 'offer_declined'
"""
REVIEW_SENDERS = """
UPDATE notifications SET sender_id = (
    SELECT client_id FROM reviews
    WHERE professional_id = notifications.user_id AND created_at = notifications.created_at
)
WHERE kind = 'new_review'
"""
REPLY_SENDERS = """
UPDATE notifications SET sender_id = json_extract(details, '$.professional_id')
WHERE kind = 'review_reply'
"""
# What a new block deletes. A review's notice stays for a block from an anonymous request, since
# its deletion would identify that request's client.
BLOCKED_SENDER_DELETION = """
DELETE FROM notifications WHERE sender_id IS NOT NULL AND EXISTS (
    SELECT 1 FROM blocks
    WHERE blocker_id = notifications.user_id AND blocked_id = notifications.sender_id
        AND (notifications.kind != 'new_review' OR EXISTS (
            SELECT 1 FROM appointments
            WHERE request_id = blocks.request_id AND professional_id = blocks.blocker_id
        ))
)
"""


def upgrade() -> None:
    with op.batch_alter_table("notifications") as batch_op:
        batch_op.add_column(sa.Column("sender_id", sa.String(), nullable=True))
        batch_op.create_foreign_key("fk_notifications_sender_id", "users", ["sender_id"], ["id"])
    for statement in (OFFER_SENDERS, DECLINE_SENDERS, REVIEW_SENDERS, REPLY_SENDERS):
        op.execute(statement)
    op.execute(BLOCKED_SENDER_DELETION)
