from tests.support.factories import create_request, read_json


def create_direct_request(client, professional, **overrides):
    return create_request(client, invitedProfessionalId=professional.id, **overrides)


def get_request(actor, request):
    return read_json(actor.get(f"/requests/{request['id']}"))


def list_nearby_ids(professional):
    return [request["id"] for request in professional.list_items("/requests/nearby")]


def send_edit(client, request, **changes):
    return client.patch(f"/requests/{request['id']}", changes)
