from alembic import command

from koupe.geometry import Position, snap_to_grid
from koupe.operations.migration import build_alembic_config, migrate_database
from tests.support.database import execute_sql
from tests.support.release import unpack_release


def test_areas_get_their_grid_position(tmp_path):
    settings = unpack_release(tmp_path)
    areas = "FROM professional_profiles WHERE area_lat NOTNULL ORDER BY user_id"
    centers = execute_sql(settings, f"SELECT area_lat, area_lng {areas}")

    migrate_database(settings)

    assert centers
    assert execute_sql(settings, f"SELECT area_grid_lat, area_grid_lng {areas}") == [
        snap_to_grid(Position(*center)) for center in centers
    ]


def test_only_appointments_for_several_people_are_marked_as_groups(tmp_path):
    settings = unpack_release(tmp_path)
    command.upgrade(build_alembic_config(settings), "0017")
    [(request_id,)] = execute_sql(settings, "SELECT min(request_id) FROM appointments")
    execute_sql(settings, "UPDATE requests SET person_count = 1 + (id = ?)", request_id)

    migrate_database(settings)

    assert execute_sql(settings, "SELECT request_id FROM appointments WHERE is_for_group") == [
        (request_id,)
    ]
