from koupe.operations.migration import migrate_database
from tests.support.database import execute_sql
from tests.support.release import unpack_release


def test_requests_get_the_time_of_their_first_offer(tmp_path):
    settings = unpack_release(tmp_path)

    migrate_database(settings)

    assert execute_sql(
        settings, "SELECT id, first_offer_at FROM requests WHERE first_offer_at NOTNULL ORDER BY 1"
    ) == execute_sql(settings, "SELECT request_id, min(created_at) FROM offers GROUP BY 1")


def test_requests_get_the_professionals_of_their_offers(tmp_path):
    settings = unpack_release(tmp_path)

    migrate_database(settings)

    assert execute_sql(
        settings, "SELECT requests.id, value FROM requests, json_each(offerer_ids) ORDER BY 1, 2"
    ) == execute_sql(
        settings, "SELECT DISTINCT request_id, professional_id FROM offers ORDER BY 1, 2"
    )
