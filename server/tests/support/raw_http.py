"""Sends requests on a plain socket, so that a test can stall or abandon them."""

import json
import socket
from http.client import HTTPResponse

from tests.support.live_server import TIMEOUT_SECONDS

MULTIPART = "Content-Type: multipart/form-data; boundary=b"
CHUNKED = "Transfer-Encoding: chunked"


def build_bearer_header(actor):
    return f"Authorization: Bearer {actor.token}"


def open_request(api, method, path, *headers, body=b""):
    url = api.client.base_url
    head = "\r\n".join([f"{method} {path} HTTP/1.1", "Host: localhost", *headers, "", ""])
    connection = socket.create_connection((url.host, url.port), TIMEOUT_SECONDS)
    connection.sendall(head.encode() + body)
    return connection


def read_error_response(connection):
    """Return the status and the error code."""
    with HTTPResponse(connection) as response:
        response.begin()
        return response.status, json.load(response)["code"]
