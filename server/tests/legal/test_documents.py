import base64
import hashlib
import re

import pytest

from koupe.legal.pages import CONTENT
from tests.support.api import start_test_api

DOCUMENT_PATHS = ["/legal/terms", "/legal/privacy", "/legal/contact"]


def replace_text_with_type(value):
    if isinstance(value, dict):
        return {key: replace_text_with_type(child) for key, child in value.items()}
    if isinstance(value, list):
        return [replace_text_with_type(child) for child in value]
    return type(value)


@pytest.mark.parametrize("language", ["el", "nl"])
def test_translation_has_structure_of_english(language):
    assert replace_text_with_type(CONTENT[language]) == replace_text_with_type(CONTENT["en"])


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [
        ("en", "Privacy notice"),
        ("el", "Δήλωση απορρήτου"),
        ("nl", "Privacyverklaring"),
        ("de", "Privacy notice"),
    ],
)
def test_page_is_in_requested_language_or_english(api, language, expected_title):
    response = api.client.get("/legal/privacy", params={"language": language})

    assert f"<h1>{expected_title}</h1>" in response.text


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
def test_document_names_operator(api, path):
    settings, html = api.context.settings, api.client.get(path).text

    details = (settings.operator_name, settings.operator_address, settings.operator_email)
    assert [detail for detail in details if detail not in html] == []


def test_operator_name_is_escaped(tmp_path):
    with start_test_api(tmp_path, operator_name="<b>Cut & Co</b>") as api:
        html = api.client.get("/legal/contact").text

    assert "&lt;b&gt;Cut &amp; Co&lt;/b&gt;" in html


def test_content_security_policy_allows_only_inline_stylesheet(api):
    response = api.client.get("/legal/terms")

    [stylesheet] = re.findall("<style>(.*)</style>", response.text, re.DOTALL)
    digest = base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    policy = response.headers["Content-Security-Policy"]
    assert policy.startswith(f"default-src 'none'; style-src 'sha256-{digest}';")


def test_unknown_document_is_not_found(api):
    assert api.client.get("/legal/deletion").status_code == 404


def test_pages_are_outside_openapi_document(api):
    paths = api.app.openapi()["paths"]

    assert [path for path in paths if path.startswith(("/legal", "/account"))] == []
