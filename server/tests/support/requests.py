"""Creates, reads and changes a request."""

from tests.support.factories import build_request_body, create_request, read_json


def create_direct_request(client, professional, **overrides):
    return create_request(client, invitedProfessionalId=professional.id, **overrides)


def get_request(actor, request):
    return read_json(actor.get(f"/requests/{request['id']}"))


def list_nearby_ids(professional):
    return [request["id"] for request in professional.list_items("/requests/nearby")]


def send_edit(client, request, **changes):
    return client.patch(f"/requests/{request['id']}", changes)


def send_request(client, **overrides):
    return client.post("/requests", build_request_body(**overrides))


def cancel_request(client, request):
    return read_json(client.post(f"/requests/{request['id']}/cancel"))


def publish_request(client, request):
    return read_json(client.post(f"/requests/{request['id']}/publish"))
