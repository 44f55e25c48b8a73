"""Cover the demand count"""

from alembic import op

revision: str = "0019"
down_revision: str | None = "0018"


def upgrade() -> None:
    op.drop_index("ix_requests_demand", "requests")
    op.create_index(
        "ix_requests_demand",
        "requests",
        ["country", "created_at", "grid_lat", "grid_lng", "hidden", "is_direct"],
    )
