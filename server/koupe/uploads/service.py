from sqlalchemy import ColumnElement, delete

from koupe.db.transaction import Transaction
from koupe.errors import InvalidInputError
from koupe.uploads import storage
from koupe.uploads.encoding import EncodedFile
from koupe.uploads.limits import check_storage
from koupe.uploads.models import Upload, UploadPurpose
from koupe.users.models import User


def create_upload(
    transaction: Transaction,
    user: User,
    *,
    upload_id: str,
    purpose: UploadPurpose,
    encoded: EncodedFile,
) -> str:
    """Record the files that are already stored under `upload_id`."""
    check_storage(transaction, owner_id=user.id, added_byte_count=encoded.byte_count)
    upload = Upload(
        id=upload_id,
        owner_id=user.id,
        purpose=purpose,
        content_type=encoded.content_type,
        byte_count=encoded.byte_count,
        created_at=transaction.now,
    )
    return transaction.insert(upload).id


def get_own_upload(
    transaction: Transaction, user: User, upload_id: str, *, purpose: UploadPurpose, field_name: str
) -> Upload:
    upload = transaction.session.get(Upload, upload_id)
    if upload is None or upload.owner_id != user.id or upload.purpose is not purpose:
        raise InvalidInputError({field_name: "upload_missing"})
    return upload


def attach_upload(
    transaction: Transaction,
    user: User,
    *,
    upload_id: str,
    purpose: UploadPurpose,
    parent_id: str,
    field_name: str,
) -> Upload:
    """Attach the user's upload to `parent_id`, or raise a field error for `field_name`.

    A request photo that is already in use is copied, so that each request erases its own files.
    """
    upload = get_own_upload(transaction, user, upload_id, purpose=purpose, field_name=field_name)
    if upload.parent_id is not None:
        if purpose is not UploadPurpose.REQUEST:
            raise InvalidInputError({field_name: "upload_missing"})
        upload = _copy_upload(transaction, upload)
    upload.parent_id = parent_id
    return upload


def delete_uploads(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files after the commit."""
    upload_ids = transaction.session.scalars(
        delete(Upload).where(*conditions).returning(Upload.id)
    ).all()
    transaction.commit_callbacks.append(
        lambda: storage.delete_files(transaction.settings, upload_ids)
    )


def _copy_upload(transaction: Transaction, source: Upload) -> Upload:
    check_storage(transaction, owner_id=source.owner_id, added_byte_count=source.byte_count)
    copy = transaction.insert(
        Upload(
            owner_id=source.owner_id,
            purpose=source.purpose,
            content_type=source.content_type,
            byte_count=source.byte_count,
            created_at=transaction.now,
        )
    )
    storage.copy_image_files(transaction.settings, source_id=source.id, target_id=copy.id)
    return copy
