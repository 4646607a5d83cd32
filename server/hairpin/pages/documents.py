from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from hairpin.accounts.terms import load_privacy_notice, load_terms
from hairpin.config import SettingsDep
from hairpin.languages import Language
from hairpin.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/terms")
def show_terms(settings: SettingsDep, language: Language = Language.KOREAN) -> HTMLResponse:
    document = load_terms(settings, language)
    return render_page("document.html", settings, language, page="terms", document=document)


@router.get("/privacy")
def show_privacy_notice(
    settings: SettingsDep, language: Language = Language.KOREAN
) -> HTMLResponse:
    document = load_privacy_notice(settings, language)
    return render_page("document.html", settings, language, page="privacy", document=document)
