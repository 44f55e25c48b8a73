import pytest

from koupe.enums import Role
from tests.support.factories import (
    create_actor,
    create_professional,
    create_upload,
    list_stored_upload_ids,
    read_error,
    read_json,
)


def send_document(professional, kind):
    body = {"uploadId": create_upload(professional, "document")["id"]}
    return professional.put(f"/me/verification/documents/{kind}", body)


def test_new_professional_has_all_steps_missing(api):
    profile = read_json(create_actor(api, Role.PROFESSIONAL).get("/me/profile"))

    assert profile["missingSteps"] == ["bio", "services", "area", "id", "licence"]


def test_submission_without_a_licence_is_rejected(api):
    professional = create_professional(api, verification="unsubmitted")
    send_document(professional, "id")

    assert read_error(professional.post("/me/verification")) == (409, "profile_incomplete")


@pytest.mark.parametrize("verification", ["unsubmitted", "rejected"])
def test_complete_submission_becomes_pending(api, verification):
    professional = create_professional(api, verification=verification)
    for kind in ("id", "licence"):
        send_document(professional, kind)

    professional.post("/me/verification")

    assert read_json(professional.get("/me/profile"))["verification"] == "pending"


@pytest.mark.parametrize("verification", ["pending", "verified"])
def test_documents_are_read_only_once_submitted(api, verification):
    professional = create_professional(api, verification=verification)

    assert read_error(send_document(professional, "id")) == (409, "invalid_state")


def test_replacing_a_document_deletes_the_old_file(api):
    professional = create_professional(api, verification="unsubmitted")

    for _ in range(2):
        send_document(professional, "id")

    [document] = read_json(professional.get("/me/profile"))["documents"]
    assert list_stored_upload_ids(api) == {document["file"]["id"]}
