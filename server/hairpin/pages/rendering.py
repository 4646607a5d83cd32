"""The server's HTML pages, which use no script and no cookie."""

from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from hairpin.accounts.terms import load_texts
from hairpin.config import Settings
from hairpin.languages import Language

HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
)


def render_page(
    template_name: str,
    settings: Settings,
    language: Language,
    *,
    status_code: HTTPStatus = HTTPStatus.OK,
    **values: object,
) -> HTMLResponse:
    html = templates.get_template(template_name).render(
        language=language,
        texts=load_texts(f"pages.{language}.toml"),
        operator_name=settings.operator_name,
        operator_contact=settings.operator_contact,
        **values,
    )
    return HTMLResponse(html, status_code, HEADERS)
