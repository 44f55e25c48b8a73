"""Record the time zone of a device"""

import sqlalchemy as sa
from alembic import op

revision: str = "0017"
down_revision: str | None = "0016"


def upgrade() -> None:
    op.add_column("device_sessions", sa.Column("time_zone", sa.String()))
