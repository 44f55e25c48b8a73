"""The limits on upload attempts, on an account's stored bytes and on free disk space."""

from sqlalchemy import func, select

from koupe.db.transaction import Transaction
from koupe.errors import StorageLimitError, StorageUnavailableError
from koupe.quotas import service as quotas
from koupe.uploads import storage
from koupe.uploads.models import Upload
from koupe.users.models import User


def authorize_upload(transaction: Transaction, user: User) -> str:
    """Return the user's id, or raise if a limit already rules out any upload."""
    quotas.check_quota(transaction, quotas.UPLOADS, user.id)
    check_storage(transaction, owner_id=user.id, added_byte_count=1)
    return user.id


def count_upload_attempt(transaction: Transaction, user: User) -> None:
    """An invalid or abandoned upload counts too, since it costs the same work."""
    quotas.consume_quota(transaction, quotas.UPLOADS, user.id)


def check_storage(transaction: Transaction, *, owner_id: str, added_byte_count: int) -> None:
    settings = transaction.settings
    if storage.is_disk_space_low(settings):
        raise StorageUnavailableError(
            f"Free disk space is below min_free_disk_mb={settings.min_free_disk_mb}."
        )
    stored_byte_count = transaction.session.execute(
        select(func.coalesce(func.sum(Upload.byte_count), 0)).where(Upload.owner_id == owner_id)
    ).scalar_one()
    limit = settings.storage_mb_per_account
    if stored_byte_count + added_byte_count > limit * storage.BYTES_PER_MB:
        raise StorageLimitError(f"The limit storage_mb_per_account={limit} is reached.")
