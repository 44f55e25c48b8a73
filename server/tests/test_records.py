import pytest
from sqlalchemy import bindparam, select

from koupe.models import Base
from koupe.records import list_column_names
from koupe.requests.models import Request
from koupe.reviews.models import Review
from koupe.users.models import User
from tests.support.factories import create_client, create_request


@pytest.fixture
def client_id(api):
    return create_client(api).id


def test_record_has_the_values_of_the_orm_object(api):
    create_request(create_client(api))

    def load_both(transaction):
        rows = (
            transaction.fetch_only_value(select(Request)),
            transaction.session.scalar(select(Request)),
        )
        return [[getattr(row, name) for name in list_column_names(Request)] for row in rows]

    record_values, orm_values = api.run_transaction(load_both)

    assert list(map(repr, record_values)) == list(map(repr, orm_values))


@pytest.mark.usefixtures("client_id")
def test_record_is_read_only(api):
    user = api.run_transaction(lambda transaction: transaction.fetch_only_value(select(User)))

    with pytest.raises(AttributeError):
        user.display_name = "Changed"


@pytest.mark.usefixtures("client_id")
def test_unmatched_outer_join_gives_none(api):
    statement = select(User, Review).outerjoin(Review, Review.client_id == User.id)

    [(_, review)] = api.run_transaction(lambda transaction: transaction.fetch_rows(statement))

    assert review is None


def test_first_column_of_every_model_is_in_its_primary_key():
    assert all(table.columns[0].primary_key for table in Base.metadata.tables.values())


def test_missing_parameter_is_an_error(api):
    statement = select(User).where(User.id == bindparam("user_id"))

    with pytest.raises(KeyError, match="user_id"):
        api.run_transaction(lambda transaction: transaction.fetch_rows(statement))


def test_fetch_sees_a_pending_change_of_the_session(api, client_id):
    def rename_and_fetch(transaction):
        transaction.session.get_one(User, client_id).display_name = "Changed"
        return transaction.fetch_only_value(select(User.display_name))

    assert api.run_transaction(rename_and_fetch) == "Changed"


def test_loaded_orm_object_sees_update_row(api, client_id):
    def load_and_rename(transaction):
        user = transaction.session.get_one(User, client_id)
        transaction.update_row(User, client_id, display_name="Changed")
        return user.display_name

    assert api.run_transaction(load_and_rename) == "Changed"
