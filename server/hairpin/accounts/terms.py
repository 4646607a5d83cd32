import tomllib
from functools import cache
from pathlib import Path

from hairpin.accounts.schemas import TermsResponse
from hairpin.languages import Language

# The date on which the texts took effect. Each user's row records the version they accepted.
TERMS_VERSION = "2027-01-10"
TEXTS_DIRECTORY = Path(__file__).parent / "texts"


@cache
def load_terms(language: Language) -> TermsResponse:
    text = (TEXTS_DIRECTORY / f"terms.{language}.toml").read_text(encoding="utf-8")
    return TermsResponse(version=TERMS_VERSION, **tomllib.loads(text))
