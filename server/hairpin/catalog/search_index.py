"""The searchable columns of the catalogue, cached in each worker.

No MySQL index serves a substring match combined with ranges, a count and six sort orders, so
every search would scan the table twice. The catalogue changes only by import, which lets a worker
keep these columns as arrays and check one token per request.
"""

import re
import threading
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.catalog.brands import map_spellings_to_keys
from hairpin.catalog.models import Brand, CatalogModel, CatalogRevision, split_aliases
from hairpin.catalog.normalization import build_search_text
from hairpin.motorcycle_categories import MotorcycleCategory

IntArray = NDArray[np.int64]

NO_PRICE = -1
# Encloses each spelling in a model's search text, so that no term matches across two of them.
SPELLING_DELIMITER = "\n"
CATEGORY_CODES = {category: code for code, category in enumerate(MotorcycleCategory)}
DIGIT_RUNS = re.compile(r"\d+")
SORTED_NUMBER_WIDTH = 6


@dataclass(frozen=True)
class SearchIndex:
    """Parallel columns, one position per model, ordered by brand, name and newest year."""

    model_ids: list[UUID]
    positions_by_id: dict[UUID, int]
    search_texts: NDArray[np.object_]
    brand_keys_by_spelling: dict[str, str]
    brand_codes_by_key: dict[str, int]
    brand_codes_by_search_text: dict[str, int]
    brand_codes: IntArray
    category_codes: IntArray
    displacements_cc: IntArray
    years: IntArray
    prices_krw: IntArray


class SearchIndexCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._is_rebuilding = False
        self._token: UUID | None = None
        self._index: SearchIndex | None = None

    def get_index(self, session: Session) -> SearchIndex:
        """Return the index, rebuilt first if any worker has imported since it was built.

        While another thread rebuilds it, return the previous index. Waiting would hold a database
        connection, and enough waiting searches would stall every other request.
        """
        token = session.scalar(select(CatalogRevision.token))
        if self._index is not None and self._is_rebuilding:
            return self._index
        with self._lock:
            if self._index is None or token != self._token:
                self._is_rebuilding = True
                try:
                    self._index = build_search_index(session)
                    self._token = token
                finally:
                    self._is_rebuilding = False
            return self._index


def build_search_index(session: Session) -> SearchIndex:
    statement = select(
        CatalogModel.id,
        CatalogModel.brand_key,
        CatalogModel.name_key,
        CatalogModel.aliases,
        CatalogModel.category,
        CatalogModel.displacement_cc,
        CatalogModel.year,
        CatalogModel.ref_price_krw,
    )
    rows = sorted(
        session.execute(statement),
        key=lambda row: (row.brand_key, _pad_numbers(row.name_key), row.name_key, -row.year),
    )
    # Read after the models, so that a concurrent import cannot leave a model without its brand.
    brands = {brand.key: brand for brand in session.scalars(select(Brand))}
    brand_codes = {key: code for code, key in enumerate(brands)}
    # The years of one model share their text.
    build_model_text = cache(_build_model_text)

    return SearchIndex(
        model_ids=[row.id for row in rows],
        positions_by_id={row.id: position for position, row in enumerate(rows)},
        search_texts=np.array(
            [build_model_text(row.name_key, row.aliases) for row in rows], np.object_
        ),
        brand_keys_by_spelling=map_spellings_to_keys(brands.values()),
        brand_codes_by_key=brand_codes,
        brand_codes_by_search_text={
            build_search_text(spelling): brand_codes[key]
            for key, brand in brands.items()
            for spelling in brand.spellings
        },
        brand_codes=np.array([brand_codes[row.brand_key] for row in rows], np.int64),
        category_codes=np.array([CATEGORY_CODES[row.category] for row in rows], np.int64),
        displacements_cc=np.array([row.displacement_cc for row in rows], np.int64),
        years=np.array([row.year for row in rows], np.int64),
        prices_krw=np.array([row.ref_price_krw or NO_PRICE for row in rows], np.int64),
    )


def _build_model_text(name_key: str, aliases: str | None) -> str:
    spellings = [build_search_text(name) for name in (name_key, *split_aliases(aliases))]
    return SPELLING_DELIMITER.join(["", *spellings, ""])


def _pad_numbers(name: str) -> str:
    """Make CB650 sort before CB1000."""
    return DIGIT_RUNS.sub(lambda match: match[0].zfill(SORTED_NUMBER_WIDTH), name)
