"""The text that a listing is found by, and the condition that one typed word puts on it."""

import re
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, or_, true

from hairpin.catalog.normalization import build_search_text, split_search_terms
from hairpin.catalog.search_index import SPELLING_DELIMITER
from hairpin.limits.market import MIN_LISTING_YEAR
from hairpin.market.models import Listing

# A model year as Korean riders write it: 2019년식, 19년식, 19년형 or 19년.
KOREAN_YEAR = re.compile(r"(?<![0-9])([0-9]{4}|[0-9]{2})년[식형]?")


def build_listing_search_text(
    *, brand_names: Sequence[str], model_names: Sequence[str], year: int
) -> str:
    """`model_names` is the model's name followed by its aliases."""
    # Joined, because riders also type both without a space, as in 혼다슈퍼커브.
    spellings = [*model_names, *(name + model_names[0] for name in brand_names)]
    return SPELLING_DELIMITER.join([*map(build_search_text, spellings), str(year)])


def build_word_condition(word: str) -> ColumnElement[bool]:
    terms = split_search_terms(KOREAN_YEAR.sub(_expand_year, word))
    return or_(
        and_(true(), *(Listing.search_text.contains(term, autoescape=True) for term in terms)),
        Listing.description.contains(word, autoescape=True),
        Listing.maintenance_notes.contains(word, autoescape=True),
    )


def _expand_year(match: re.Match[str]) -> str:
    """Return the four-digit year as a word of its own."""
    year = int(match[1])
    if year < 100:
        year = MIN_LISTING_YEAR + (year - MIN_LISTING_YEAR) % 100
    return f" {year} "
