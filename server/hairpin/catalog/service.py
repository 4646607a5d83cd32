from collections.abc import Sequence
from uuid import UUID

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.catalog import search
from hairpin.catalog.models import Brand, CatalogModel
from hairpin.catalog.schemas import (
    BrandResponse,
    ModelResponse,
    ModelSearchQuery,
    ModelSearchResponse,
)
from hairpin.catalog.search_index import SearchIndexCache
from hairpin.errors import NotFoundError

# Revision tokens are random, so one cache is correct for every database of the process.
_index_cache = SearchIndexCache()


def load_search_index(session: Session) -> None:
    _index_cache.get_index(session)


def search_models(session: Session, *, query: ModelSearchQuery) -> ModelSearchResponse:
    page = search.search_models(_index_cache.get_index(session), query)
    models = list_models_by_id(session, model_ids=page.model_ids)
    return ModelSearchResponse(
        items=[ModelResponse.model_validate(model) for model in models],
        next_cursor=page.next_cursor,
        total_count=page.total_count,
    )


def get_model(session: Session, *, model_id: UUID) -> CatalogModel:
    model = session.get(CatalogModel, model_id)
    if model is None:
        raise NotFoundError(f"Model {model_id} does not exist.")
    return model


def list_models_by_id(session: Session, *, model_ids: Sequence[UUID]) -> list[CatalogModel]:
    """Return the models in the order of `model_ids`, without unknown or repeated ids."""
    statement = select(CatalogModel).where(CatalogModel.id.in_(model_ids))
    models = {model.id: model for model in session.scalars(statement)}
    return [models[model_id] for model_id in dict.fromkeys(model_ids) if model_id in models]


def list_brands(session: Session) -> list[BrandResponse]:
    """Return the brands, those with the most models first."""
    index = _index_cache.get_index(session)
    codes = index.brand_codes_by_key
    model_counts = np.bincount(index.brand_codes, minlength=len(codes))
    brands = [
        BrandResponse(
            key=brand.key,
            name=brand.name,
            name_ko=brand.name_ko,
            model_count=int(model_counts[codes[brand.key]]),
        )
        for brand in session.scalars(select(Brand).where(Brand.key.in_(codes)))
    ]
    return sorted(brands, key=lambda brand: (-brand.model_count, brand.key))
