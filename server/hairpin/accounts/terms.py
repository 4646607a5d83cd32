"""The terms and the privacy notice, which the app and the public pages both show."""

import tomllib
from functools import cache
from pathlib import Path
from string import Template
from typing import Any

from hairpin.accounts.schemas import DocumentResponse, DocumentSection
from hairpin.config import Settings
from hairpin.languages import Language

# The dates on which the texts took effect. Each user's row records the terms they accepted.
TERMS_VERSION = "2027-01-10"
PRIVACY_NOTICE_VERSION = "2027-01-10"
TEXTS_DIRECTORY = Path(__file__).parent / "texts"


def load_terms(settings: Settings, language: Language) -> DocumentResponse:
    return _build_document(settings, f"terms.{language}.toml", version=TERMS_VERSION)


def load_privacy_notice(settings: Settings, language: Language) -> DocumentResponse:
    return _build_document(settings, f"privacy.{language}.toml", version=PRIVACY_NOTICE_VERSION)


@cache
def load_texts(file_name: str) -> dict[str, Any]:
    return tomllib.loads((TEXTS_DIRECTORY / file_name).read_text(encoding="utf-8"))


def _build_document(settings: Settings, file_name: str, *, version: str) -> DocumentResponse:
    texts = load_texts(file_name)
    values = settings.model_dump(include={"operator_name", "operator_contact"})
    sections = [
        DocumentSection(heading=item["heading"], body=Template(item["body"]).substitute(values))
        for item in texts["sections"]
    ]
    return DocumentResponse(version=version, title=texts["title"], sections=sections)
