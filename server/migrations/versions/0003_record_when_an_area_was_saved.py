"""Record when a service area was saved"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.add_column("professional_profiles", sa.Column("area_saved_at", sa.DateTime()))
    # An existing area was already compared with the exact pin of every existing request.
    op.execute(
        "UPDATE professional_profiles SET area_saved_at = (SELECT min(created_at) FROM users)"
    )
    with op.batch_alter_table("professional_profiles") as batch_op:
        batch_op.alter_column("area_saved_at", nullable=False)
        batch_op.drop_index("ix_professional_profiles_area")
        batch_op.create_index(
            "ix_professional_profiles_area",
            [
                *("verification", "country", "area_lat", "area_lng", "area_radius_km"),
                *("area_saved_at", "user_id"),
            ],
        )
