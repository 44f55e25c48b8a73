"""Stores a professional's verification documents, and submits them for review."""

from collections import defaultdict

from sqlalchemy import delete, select, update

from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.errors import InvalidStateError, ProfileIncompleteError
from koupe.professionals.models import (
    DOCUMENT_RETENTION,
    DocumentKind,
    ProfessionalProfile,
    VerificationDocument,
    VerificationStatus,
)
from koupe.professionals.schemas import Document, VerificationStep
from koupe.uploads import service as uploads
from koupe.uploads.models import Upload, UploadPurpose
from koupe.uploads.schemas import FileLink
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change


def list_documents(transaction: Transaction, professional_id: str) -> list[Document]:
    return get_documents(transaction, [professional_id])[professional_id]


def get_documents(
    transaction: Transaction, professional_ids: list[str]
) -> defaultdict[str, list[Document]]:
    """Return each professional's documents, keyed by professional id."""
    documents: defaultdict[str, list[Document]] = defaultdict(list)
    rows = transaction.session.scalars(
        select(VerificationDocument).where(
            VerificationDocument.professional_id.in_(professional_ids)
        )
    )
    for row in rows:
        documents[row.professional_id].append(_build_document(row))
    return documents


def _build_document(document: VerificationDocument) -> Document:
    return Document(
        id=document.id,
        kind=document.kind,
        file=FileLink.from_upload_id(document.upload_id),
        content_type=document.content_type,
        submitted_at=document.submitted_at,
    )


def list_missing_steps(
    profile: ProfessionalProfile, documents: list[Document]
) -> list[VerificationStep]:
    if profile.is_submitted:
        return []
    document_kinds = {document.kind for document in documents}
    is_complete = {
        VerificationStep.BIO: bool(profile.bio),
        VerificationStep.SERVICES: bool(profile.services),
        VerificationStep.AREA: profile.area_center is not None,
        VerificationStep.ID: DocumentKind.ID in document_kinds,
        VerificationStep.LICENCE: DocumentKind.LICENCE in document_kinds,
    }
    return [step for step in VerificationStep if not is_complete[step]]


def save_document(
    transaction: Transaction, user: User, *, kind: DocumentKind, upload_id: str
) -> None:
    documents = list_documents(transaction, user.id)
    if any(document.kind is kind and document.file.id == upload_id for document in documents):
        return
    delete_document(transaction, user, kind=kind)
    document_id = generate_id()
    upload = uploads.attach_upload(
        transaction,
        user,
        upload_id=upload_id,
        purpose=UploadPurpose.DOCUMENT,
        parent_id=document_id,
        field_name="uploadId",
    )
    transaction.insert(
        VerificationDocument(
            id=document_id,
            professional_id=user.id,
            kind=kind,
            upload_id=upload.id,
            content_type=upload.content_type,
            submitted_at=transaction.now,
            erase_at=transaction.now + DOCUMENT_RETENTION,
        )
    )


def delete_document(transaction: Transaction, user: User, *, kind: DocumentKind) -> None:
    _get_unsubmitted_profile(transaction, user)
    upload_ids = transaction.session.scalars(
        delete(VerificationDocument)
        .where(VerificationDocument.professional_id == user.id, VerificationDocument.kind == kind)
        .returning(VerificationDocument.upload_id)
    ).all()
    uploads.delete_uploads(transaction, Upload.id.in_(upload_ids))


def submit_verification(transaction: Transaction, user: User) -> None:
    profile = _get_unsubmitted_profile(transaction, user)
    if list_missing_steps(profile, list_documents(transaction, user.id)):
        raise ProfileIncompleteError
    profile.verification = VerificationStatus.PENDING
    profile.submitted_at = transaction.now
    profile.rejection_reason_code = profile.rejection_reason = None
    # Clearing `erase_at` retains the documents until the moderator's decision.
    transaction.session.execute(
        update(VerificationDocument)
        .where(VerificationDocument.professional_id == user.id)
        .values(erase_at=None)
    )
    transaction.emit("profile:changed", [user.id], {"professionalId": user.id})
    emit_moderation_change(transaction)


def _get_unsubmitted_profile(transaction: Transaction, user: User) -> ProfessionalProfile:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    if profile.is_submitted:
        raise InvalidStateError(f"verification={profile.verification} does not allow this action.")
    return profile
