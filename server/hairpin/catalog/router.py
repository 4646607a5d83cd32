import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query
from sqlalchemy.exc import DBAPIError

from hairpin.catalog import service
from hairpin.catalog.schemas import (
    BrandListResponse,
    ModelListResponse,
    ModelLookupQuery,
    ModelResponse,
    ModelSearchQuery,
    ModelSearchResponse,
)
from hairpin.database import SessionDep
from hairpin.path_parameters import PathId

logger = logging.getLogger(__name__)


@asynccontextmanager
async def preload_search_index(app: FastAPI) -> AsyncIterator[None]:
    """Build the index before the worker accepts requests, so that no search waits for it."""
    try:
        await app.state.database.run_transaction(service.load_search_index)
    except DBAPIError:
        logger.warning("The catalogue is unreadable at startup; the first search builds its index")
    yield


router = APIRouter(tags=["catalog"], lifespan=preload_search_index)


@router.get("/models")
def search_models(
    query: Annotated[ModelSearchQuery, Query()], session: SessionDep
) -> ModelSearchResponse:
    """A price bound excludes models without a price, and a price sort puts them last."""
    return service.search_models(session, query=query)


@router.get("/models/lookup")
def look_up_models(
    query: Annotated[ModelLookupQuery, Query()], session: SessionDep
) -> ModelListResponse:
    """The models of a repeated `id`, in that order. Unknown ids are omitted."""
    models = service.list_models_by_id(session, model_ids=query.id)
    return ModelListResponse(items=[ModelResponse.model_validate(model) for model in models])


@router.get("/models/{id}")
def get_model(model_id: PathId, session: SessionDep) -> ModelResponse:
    return ModelResponse.model_validate(service.get_model(session, model_id=model_id))


@router.get("/brands")
def list_brands(session: SessionDep) -> BrandListResponse:
    """Every brand, those with the most models first."""
    return BrandListResponse(items=service.list_brands(session))
