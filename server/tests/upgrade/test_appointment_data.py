import pytest

from koupe.operations.migration import migrate_database
from tests.support.database import execute_sql
from tests.support.release import unpack_release


def test_appointments_get_their_offers_message(tmp_path):
    settings = unpack_release(tmp_path)
    execute_sql(settings, "UPDATE offers SET message = 'Offer ' || id")

    migrate_database(settings)

    assert execute_sql(
        settings, "SELECT DISTINCT message = 'Offer ' || offer_id FROM appointments"
    ) == [(1,)]


@pytest.mark.parametrize(
    ("role", "reason_code", "released_count", "expected"),
    [
        ("professional", "no_show", 1, 0),
        ("professional", "illness", 1, 1),
        ("professional", None, 1, 1),
        ("client", "no_show", 0, 0),
    ],
)
def test_cancelled_count_omits_reported_no_shows(
    tmp_path, role, reason_code, released_count, expected
):
    settings = unpack_release(tmp_path)
    execute_sql(settings, "UPDATE appointments SET cancelled_by = NULL")
    [(professional_id,)] = execute_sql(
        settings,
        """UPDATE appointments SET status = 'cancelled', cancelled_by = ?,
        cancellation_reason_code = ?
        WHERE id = (SELECT min(id) FROM appointments) RETURNING professional_id""",
        role,
        reason_code,
    )
    execute_sql(settings, "UPDATE professional_profiles SET cancelled_count = ?", released_count)

    migrate_database(settings)

    statement = "SELECT cancelled_count FROM professional_profiles WHERE user_id = ?"
    assert execute_sql(settings, statement, professional_id) == [(expected,)]
