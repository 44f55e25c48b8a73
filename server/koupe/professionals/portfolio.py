"""A professional's portfolio images."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import func, select

from koupe.api.schemas import Page
from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.errors import NotFoundError, PortfolioLimitError
from koupe.professionals.models import PortfolioItem
from koupe.professionals.schemas import CaptionInput, PortfolioImage, PortfolioInput
from koupe.uploads import service as uploads
from koupe.uploads.models import Upload, UploadPurpose
from koupe.uploads.schemas import FileLink
from koupe.users.models import User

MAX_IMAGE_COUNT = 30
PREVIEW_IMAGE_COUNT = 3


def list_images(transaction: Transaction, professional_id: str) -> list[PortfolioImage]:
    return get_images(transaction, [professional_id])[professional_id]


def get_images(
    transaction: Transaction, professional_ids: Collection[str], *, max_count: int | None = None
) -> defaultdict[str, list[PortfolioImage]]:
    """Return each professional's newest `max_count` images, or all, keyed by professional id."""
    items = transaction.session.scalars(
        select(PortfolioItem)
        .where(PortfolioItem.professional_id.in_(professional_ids), ~PortfolioItem.hidden)
        .order_by(PortfolioItem.created_at.desc())
    )
    images: defaultdict[str, list[PortfolioImage]] = defaultdict(list)
    for item in items:
        if max_count is None or len(images[item.professional_id]) < max_count:
            images[item.professional_id].append(_build_image(item))
    return images


def list_own_images(transaction: Transaction, user: User) -> Page[PortfolioImage]:
    return Page[PortfolioImage](items=list_images(transaction, user.id), next_cursor=None)


def count_images(transaction: Transaction, professional_id: str) -> int:
    return transaction.session.scalars(
        select(func.count()).where(
            PortfolioItem.professional_id == professional_id, ~PortfolioItem.hidden
        )
    ).one()


def get_previews(
    transaction: Transaction, professional_ids: Collection[str]
) -> defaultdict[str, list[PortfolioImage]]:
    return get_images(transaction, professional_ids, max_count=PREVIEW_IMAGE_COUNT)


def get_own_image(transaction: Transaction, user: User, item_id: str) -> PortfolioImage:
    return _build_image(_get_own_item(transaction, user, item_id))


def add_image(transaction: Transaction, user: User, *, body: PortfolioInput) -> str:
    if count_images(transaction, user.id) >= MAX_IMAGE_COUNT:
        raise PortfolioLimitError(f"A portfolio holds at most {MAX_IMAGE_COUNT} images.")
    item_id = generate_id()
    upload = uploads.attach_upload(
        transaction,
        user,
        upload_id=body.upload_id,
        purpose=UploadPurpose.PORTFOLIO,
        parent_id=item_id,
        field_name="uploadId",
    )
    item = PortfolioItem(
        id=item_id,
        professional_id=user.id,
        upload_id=upload.id,
        caption=body.caption or None,
        created_at=transaction.now,
    )
    return transaction.insert(item).id


def update_caption(
    transaction: Transaction, user: User, *, item_id: str, body: CaptionInput
) -> PortfolioImage:
    item = _get_own_item(transaction, user, item_id)
    item.caption = body.caption or None
    return _build_image(item)


def delete_image(transaction: Transaction, user: User, *, item_id: str) -> None:
    item = _get_own_item(transaction, user, item_id)
    uploads.delete_uploads(transaction, Upload.id == item.upload_id)
    transaction.session.delete(item)


def _get_own_item(transaction: Transaction, user: User, item_id: str) -> PortfolioItem:
    item = transaction.session.get(PortfolioItem, item_id)
    if item is None or item.professional_id != user.id or item.hidden:
        raise NotFoundError
    return item


def _build_image(item: PortfolioItem) -> PortfolioImage:
    return PortfolioImage(
        id=item.id,
        image=FileLink.from_upload_id(item.upload_id),
        caption=item.caption,
        created_at=item.created_at,
    )
