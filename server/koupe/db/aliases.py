"""Entity aliases that a module shares between the transaction threads."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from koupe.db.transaction import Model


def create_shared_alias(model: type[Model]) -> type[Model]:
    """Return `aliased(model)` with its columns resolved.

    SQLAlchemy resolves them at the first use, without a lock. If two threads do so at once, the
    cached statement can fail with NoSuchColumnError until the process ends.
    """
    alias = aliased(model)
    select(alias).compile()
    return alias
