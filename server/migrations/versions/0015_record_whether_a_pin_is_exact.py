"""Record whether a pin is exact"""

import sqlalchemy as sa
from alembic import op

revision: str = "0015"
down_revision: str | None = "0014"


def upgrade() -> None:
    op.add_column("requests", sa.Column("is_pin_exact", sa.Boolean()))
    op.add_column("appointments", sa.Column("is_pin_exact", sa.Boolean()))
    op.add_column("professional_profiles", sa.Column("is_premises_pin_exact", sa.Boolean()))
