"""Filters, sorts and pages the search index."""

import operator
import re
from collections.abc import Callable
from dataclasses import dataclass
from itertools import repeat
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from hairpin.catalog.normalization import build_name_key, split_search_terms
from hairpin.catalog.schemas import ModelSearchQuery, ModelSort
from hairpin.catalog.search_index import (
    CATEGORY_CODES,
    NO_PRICE,
    SPELLING_DELIMITER,
    IntArray,
    SearchIndex,
)
from hairpin.errors import FieldErrorCode, ValidationFailedError
from hairpin.limits.catalog import MAX_MODEL_PRICE_KRW

# The last model's sort value and id.
CURSOR = re.compile(r"(-?[0-9]{1,10})\.([0-9a-f]{32})")
YEAR_TERM = re.compile(r"[0-9]{4}")
DISPLACEMENT_TERM = re.compile(r"([0-9]{2,4})cc?")


@dataclass(frozen=True)
class SearchPage:
    model_ids: list[UUID]
    next_cursor: str | None
    total_count: int


def search_models(index: SearchIndex, query: ModelSearchQuery) -> SearchPage:
    terms = [part for term in split_search_terms(query.q) for part in _split_brand(index, term)]
    positions = np.flatnonzero(_build_filter_mask(index, query))
    # The longest term is usually the most selective.
    for term in sorted(set(terms), key=len, reverse=True):
        positions = positions[_match_term(index, positions, term)]
    total_count = len(positions)

    name_terms = [term for term in terms if term not in index.brand_codes_by_search_text]
    sort_values = _get_sort_values(index, positions, query.sort, "".join(name_terms or terms))
    if query.cursor is not None:
        last_value, last_position = _decode_cursor(index, query.cursor)
        is_after = (sort_values > last_value) | (
            (sort_values == last_value) & (positions > last_position)
        )
        positions, sort_values = positions[is_after], sort_values[is_after]

    # A stable sort leaves ties in the index's own order.
    order = np.argsort(sort_values, kind="stable")[: query.limit]
    model_ids = [index.model_ids[position] for position in positions[order]]
    has_next_page = len(positions) > query.limit
    next_cursor = f"{sort_values[order[-1]]}.{model_ids[-1].hex}" if has_next_page else None
    return SearchPage(model_ids, next_cursor, total_count)


def _split_brand(index: SearchIndex, term: str) -> list[str]:
    """Separate a leading brand, as in 혼다슈퍼커브 or `hondapcx`."""
    brands = [text for text in index.brand_codes_by_search_text if term.startswith(text)]
    brand = max(brands, key=len, default="")
    return [part for part in (brand, term.removeprefix(brand)) if part]


def _build_filter_mask(index: SearchIndex, query: ModelSearchQuery) -> NDArray[np.bool_]:
    mask = np.ones(len(index.model_ids), dtype=np.bool_)
    if query.brand:
        keys = [index.brand_keys_by_spelling.get(build_name_key(name)) for name in query.brand]
        mask &= np.isin(index.brand_codes, [index.brand_codes_by_key[key] for key in keys if key])
    if query.category:
        mask &= np.isin(index.category_codes, [CATEGORY_CODES[item] for item in query.category])
    if query.min_price_krw is not None or query.max_price_krw is not None:
        mask &= index.prices_krw != NO_PRICE
    for values, minimum, maximum in (
        (index.prices_krw, query.min_price_krw, query.max_price_krw),
        (index.displacements_cc, query.min_displacement_cc, query.max_displacement_cc),
        (index.years, query.min_year, query.max_year),
    ):
        if minimum is not None:
            mask &= values >= minimum
        if maximum is not None:
            mask &= values <= maximum
    return mask


def _match_term(index: SearchIndex, positions: IntArray, term: str) -> NDArray[np.bool_]:
    """A term matches part of a name or brand, the year (`2021`) or the displacement (`125cc`)."""
    is_match = _match_brand(index, positions, lambda text: term in text)
    is_match[~is_match] = _match_text(index, positions[~is_match], term)
    if YEAR_TERM.fullmatch(term):
        is_match |= index.years[positions] == int(term)
    if displacement := DISPLACEMENT_TERM.fullmatch(term):
        is_match |= index.displacements_cc[positions] == int(displacement[1])
        is_match |= _match_text(index, positions, displacement[1])
    return is_match


def _match_brand(
    index: SearchIndex, positions: IntArray, is_matching: Callable[[str], bool]
) -> NDArray[np.bool_]:
    codes = [code for text, code in index.brand_codes_by_search_text.items() if is_matching(text)]
    return np.isin(index.brand_codes[positions], codes)


def _match_text(index: SearchIndex, positions: IntArray, text: str) -> NDArray[np.bool_]:
    matches = map(operator.contains, index.search_texts[positions].tolist(), repeat(text))
    return np.fromiter(matches, dtype=np.bool_, count=len(positions))


def _get_sort_values(
    index: SearchIndex, positions: IntArray, sort: ModelSort, phrase: str
) -> IntArray:
    """Return a value per position; the smallest comes first."""
    match sort:
        case ModelSort.RELEVANCE:
            return _rank_matches(index, positions, phrase)
        case ModelSort.PRICE_ASC:
            prices = index.prices_krw[positions]
            return np.where(prices == NO_PRICE, MAX_MODEL_PRICE_KRW + 1, prices)
        case ModelSort.PRICE_DESC:
            # NO_PRICE is below every price, so it is last here too.
            return -index.prices_krw[positions]
        case ModelSort.DISPLACEMENT_ASC:
            return index.displacements_cc[positions]
        case ModelSort.DISPLACEMENT_DESC:
            return -index.displacements_cc[positions]
        case ModelSort.NEWEST:
            return -index.years[positions]


def _rank_matches(index: SearchIndex, positions: IntArray, phrase: str) -> IntArray:
    """Rank a name that equals `phrase` first, then a name or brand that starts with it."""
    ranks = np.zeros(len(positions), dtype=np.int64)
    if phrase:
        ranks[_match_brand(index, positions, lambda text: text.startswith(phrase))] = -1
        prefix = SPELLING_DELIMITER + phrase
        is_prefix = _match_text(index, positions, prefix)
        is_equal = _match_text(index, positions[is_prefix], prefix + SPELLING_DELIMITER)
        ranks[is_prefix] = np.where(is_equal, -2, -1)
    return ranks


def _decode_cursor(index: SearchIndex, cursor: str) -> tuple[int, int]:
    match = CURSOR.fullmatch(cursor)
    if match is None or UUID(match[2]) not in index.positions_by_id:
        raise ValidationFailedError(
            "cursor must be a nextCursor of the same list.",
            fields={"cursor": FieldErrorCode.INVALID},
        )
    return int(match[1]), index.positions_by_id[UUID(match[2])]
