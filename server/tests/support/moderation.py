"""Builds reportable items, reports and verification submissions through the HTTP API."""

from dataclasses import dataclass

from tests.support.factories import (
    Actor,
    create_client,
    create_offer,
    create_professional,
    create_request,
    create_review,
    create_upload,
    read_json,
)

TARGET_TYPES = ["request", "offer", "portfolio", "review", "reply"]
ITEM_TEXT = "Call me outside the app."
DECISION = {"reason": "Against the rules."}


@dataclass
class ReportableItem:
    target_type: str
    id: str
    author: Actor
    viewer: Actor
    # The path, for `viewer`, of the list or profile that shows the item.
    path: str
    image: dict | None = None

    def is_visible(self):
        return ITEM_TEXT in self.viewer.get(self.path).text


def create_item(api, target_type):
    client, professional = create_client(api), create_professional(api)
    profile_path = f"/professionals/{professional.id}"
    if target_type == "request":
        image = create_upload(client)
        request = create_request(client, description=ITEM_TEXT, photoIds=[image["id"]])
        return ReportableItem(
            target_type, request["id"], client, professional, f"/requests/{request['id']}", image
        )
    if target_type == "offer":
        offer = create_offer(professional, create_request(client), message=ITEM_TEXT)
        path = f"/requests/{offer['requestId']}/offers"
        return ReportableItem(target_type, offer["id"], professional, client, path)
    if target_type == "portfolio":
        entry = add_portfolio_image(professional, caption=ITEM_TEXT)
        return ReportableItem(
            target_type, entry["id"], professional, client, profile_path, entry["image"]
        )
    path = f"{profile_path}/reviews"
    if target_type == "review":
        review = create_review(client, professional, stars=4, text=ITEM_TEXT)
        return ReportableItem(target_type, review["id"], client, professional, path)
    review = create_review(client, professional)
    read_json(professional.post(f"/reviews/{review['id']}/reply", {"text": ITEM_TEXT}))
    return ReportableItem(target_type, review["id"], professional, client, path)


def add_portfolio_image(professional, caption=None):
    body = {"uploadId": create_upload(professional, "portfolio")["id"], "caption": caption}
    return read_json(professional.post("/me/portfolio", body))


def send_report(reporter, target_type, target_id, *, reason="Spam.", **kwargs):
    body = {"targetType": target_type, "targetId": target_id, "reason": reason}
    return reporter.post("/reports", body, **kwargs)


def report_item(item, reporter=None):
    return read_json(send_report(reporter or item.viewer, item.target_type, item.id))


def send_decision(moderator, path, body=DECISION):
    return moderator.post(f"/moderation/{path}", body)


def apply_decision(moderator, path, body=DECISION):
    response = send_decision(moderator, path, body)
    assert response.status_code == 204, response.text


def hide_item(moderator, item, body=DECISION):
    apply_decision(moderator, f"reports/{report_item(item)['id']}/hide", body)


def restore_item(moderator):
    """Restore the only hidden item."""
    [hidden_item] = moderator.list_items("/moderation/hidden-items")
    apply_decision(moderator, f"hidden-items/{hidden_item['id']}/restore")


def create_applicant(api, **options):
    """Return a professional who has submitted both documents for verification."""
    professional = create_professional(api, verification="unsubmitted", **options)
    for kind in ("id", "licence"):
        body = {"uploadId": create_upload(professional, "document")["id"]}
        professional.put(f"/me/verification/documents/{kind}", body)
    assert professional.post("/me/verification").status_code == 204
    return professional


def list_reports(moderator):
    return moderator.list_items("/moderation/reports")
