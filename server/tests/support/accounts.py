"""Suspends, deletes and exports an account."""

import io
from zipfile import ZipFile

from tests.support.factories import create_moderator
from tests.support.moderation import apply_decision


def suspend_account(actor):
    apply_decision(create_moderator(actor.api), f"accounts/{actor.id}/suspend")


def delete_account(actor):
    assert actor.delete("/me").status_code == 204


def download_export(actor):
    """Return the archive's entries, keyed by name."""
    response = actor.get("/me/export")
    assert response.headers["Content-Type"] == "application/zip"
    with ZipFile(io.BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}
