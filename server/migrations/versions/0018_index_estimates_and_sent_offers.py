"""Index estimates and sent offers"""

import sqlalchemy as sa
from alembic import op

revision: str = "0018"
down_revision: str | None = "0017"

# 500 m in degrees of latitude.
GRID_LAT_STEP = "degrees(0.5 / 6371.0088)"
GRID_LAT = f"round(area_lat / {GRID_LAT_STEP}) * {GRID_LAT_STEP}"
GRID_LNG_STEP = f"({GRID_LAT_STEP} / cos(radians({GRID_LAT})))"
GRID_LNG = f"round(area_lng / {GRID_LNG_STEP}) * {GRID_LNG_STEP}"


def upgrade() -> None:
    op.drop_index("ix_professional_profiles_area", "professional_profiles")
    op.add_column("professional_profiles", sa.Column("area_grid_lat", sa.Double()))
    op.add_column("professional_profiles", sa.Column("area_grid_lng", sa.Double()))
    op.execute(
        f"""
        UPDATE professional_profiles
        SET area_grid_lat = round({GRID_LAT}, 5), area_grid_lng = round({GRID_LNG}, 5)
        """
    )
    op.create_index(
        "ix_professional_profiles_area",
        "professional_profiles",
        [
            *("verification", "country", "area_lat", "area_lng", "area_radius_km"),
            *("area_grid_lat", "area_grid_lng", "area_saved_at", "user_id"),
        ],
    )

    op.drop_index("ix_appointments_prices", "appointments")
    op.add_column(
        "appointments", sa.Column("is_for_group", sa.Boolean(), nullable=False, server_default="0")
    )
    op.execute(
        """
        UPDATE appointments SET is_for_group = 1
        WHERE request_id IN (SELECT id FROM requests WHERE person_count > 1)
        """
    )
    op.create_index(
        "ix_appointments_prices",
        "appointments",
        [
            *("country", "service_type", "created_at", "grid_lat", "grid_lng"),
            *("status", "is_for_group", "price_cents", "professional_id"),
        ],
    )

    op.drop_index("ix_offers_professional_id_status", "offers")
    op.create_index(
        "ix_offers_sent",
        "offers",
        ["professional_id", "status", sa.desc("created_at"), sa.desc("id")],
    )
