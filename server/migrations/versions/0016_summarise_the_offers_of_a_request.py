"""Summarise the offers of a request"""

import sqlalchemy as sa
from alembic import op

revision: str = "0016"
down_revision: str | None = "0015"


def upgrade() -> None:
    op.drop_index("ix_requests_overview", "requests")
    op.add_column("requests", sa.Column("first_offer_at", sa.DateTime()))
    op.add_column(
        "requests", sa.Column("offerer_ids", sa.JSON(), nullable=False, server_default="[]")
    )
    op.execute(
        """
        UPDATE requests SET (first_offer_at, offerer_ids) = (
            SELECT min(created_at), json_group_array(DISTINCT professional_id)
            FROM offers WHERE request_id = requests.id
        )
        """
    )
    op.drop_index("ix_offers_request_id_created_at_professional_id", "offers")
    op.create_index(
        "ix_requests_overview",
        "requests",
        [
            *("created_at", "country", "locality", "status", "notified_count", "hidden"),
            *("first_offer_at", "offerer_ids"),
        ],
    )
