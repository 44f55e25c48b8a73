"""Renders the web pages from `templates/` and each language's text in `content/`."""

import base64
import hashlib
import tomllib
from importlib import resources
from typing import Annotated

from fastapi import Depends
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from koupe.enums import Language
from koupe.settings import Settings

PACKAGE_FILES = resources.files("koupe.legal")
CONTENT = {
    language: tomllib.loads((PACKAGE_FILES / f"content/{language}.toml").read_text("utf-8"))
    for language in Language
}
LANGUAGE_NAMES = {language: CONTENT[language]["language_name"] for language in Language}

STYLESHEET = (PACKAGE_FILES / "templates/style.css").read_text("utf-8")
STYLESHEET_HASH = base64.b64encode(hashlib.sha256(STYLESHEET.encode()).digest()).decode()
HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{STYLESHEET_HASH}'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

ENVIRONMENT = Environment(
    loader=PackageLoader("koupe.legal"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


async def _parse_language(language: str = Language.EN) -> Language:
    """An unknown language falls back to English, because a browser cannot show a JSON error."""
    return Language(language) if language in CONTENT else Language.EN


PageLanguage = Annotated[Language, Depends(_parse_language)]


def render_page(
    settings: Settings,
    language: Language,
    *,
    template_name: str,
    page_name: str,
    status_code: int = 200,
    **values: object,
) -> HTMLResponse:
    """`page_name` is the table of the content file that holds the page's text."""
    html = ENVIRONMENT.get_template(template_name).render(
        language=language,
        language_names=LANGUAGE_NAMES,
        content=CONTENT[language],
        page_name=page_name,
        page=CONTENT[language][page_name],
        stylesheet=STYLESHEET,
        operator_name=settings.operator_name,
        operator_address=settings.operator_address,
        operator_email=settings.operator_email,
        **values,
    )
    return HTMLResponse(html, status_code, HEADERS)
