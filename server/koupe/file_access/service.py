"""Authorises a download by the visibility rule of the file's parent resource."""

from sqlalchemy import select

from koupe.conversations.access import get_visible_message
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import NotFoundError
from koupe.moderation.access import get_visible_item
from koupe.moderation.messages import is_message_under_review
from koupe.moderation.models import ReportTargetType
from koupe.moderation.reports import select_open_reports
from koupe.professionals.queries import get_visible_professional
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request
from koupe.uploads.models import Upload, UploadPurpose
from koupe.users.models import User


def get_visible_upload(transaction: Transaction, user: User, upload_id: str) -> Upload:
    upload = transaction.session.get(Upload, upload_id)
    if upload is None:
        raise NotFoundError
    if upload.parent_id is None:
        _check_owner(user, upload)
    elif user.role is Role.MODERATOR:
        _check_moderator_access(transaction, upload.purpose, upload.parent_id)
    else:
        _check_parent_visible(transaction, user, upload, upload.parent_id)
    return upload


def _check_owner(user: User, upload: Upload) -> None:
    if upload.owner_id != user.id:
        raise NotFoundError


def _check_moderator_access(
    transaction: Transaction, purpose: UploadPurpose, parent_id: str
) -> None:
    """Allow all profile files, and the photos of a request or message that is under review."""
    if purpose is UploadPurpose.MESSAGE and not is_message_under_review(transaction, parent_id):
        raise NotFoundError
    if purpose is not UploadPurpose.REQUEST:
        return
    is_reported = select_open_reports(ReportTargetType.REQUEST, parent_id).exists()
    statement = select(Request.hidden | is_reported).where(Request.id == parent_id)
    if not transaction.session.scalar(statement):
        raise NotFoundError


def _check_parent_visible(
    transaction: Transaction, user: User, upload: Upload, parent_id: str
) -> None:
    match upload.purpose:
        case UploadPurpose.REQUEST:
            get_visible_request(transaction, user, parent_id)
        case UploadPurpose.PORTFOLIO:
            get_visible_item(transaction, user, ReportTargetType.PORTFOLIO, parent_id)
        case UploadPurpose.AVATAR:
            get_visible_professional(transaction, user, parent_id)
        case UploadPurpose.MESSAGE:
            get_visible_message(transaction, user, parent_id)
        case UploadPurpose.DOCUMENT:
            _check_owner(user, upload)
