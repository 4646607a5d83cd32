"""What a browser shows in place of the error body, such as for an expired export link."""

from fastapi import Request
from fastapi.responses import HTMLResponse

from hairpin.errors import ApiError
from hairpin.languages import Language
from hairpin.pages.rendering import render_page


def is_browser_navigation(request: Request) -> bool:
    """The app's requests, and a browser's image and fetch requests, do not name text/html."""
    return "text/html" in request.headers.get("Accept", "")


def render_error_page(request: Request, error: ApiError) -> HTMLResponse:
    """In the language that the `language` query parameter names, or else in Korean."""
    is_english = request.query_params.get("language") == Language.ENGLISH
    response = render_page(
        "error.html",
        request.app.state.settings,
        Language.ENGLISH if is_english else Language.KOREAN,
        status_code=error.status_code,
        error_code=error.code,
    )
    response.headers.update(error.headers)
    return response
