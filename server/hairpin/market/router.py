from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from hairpin.accounts.dependencies import CurrentUser, OptionalUserId
from hairpin.database import SessionDep
from hairpin.limits.market import LISTING_CREATE_RATE, LISTING_SEARCH_RATE, LISTING_UPDATE_RATE
from hairpin.market import brands, reading, search, service
from hairpin.market.schemas import (
    CreateListingRequest,
    ListingBrandListResponse,
    ListingListQuery,
    ListingResponse,
    ListingSummaryResponse,
    UpdateListingRequest,
)
from hairpin.pagination import Page, PageQuery
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import ClientAddress, RateLimiterDep

router = APIRouter(tags=["market"])


@router.get("/listings")
def list_listings(
    viewer_id: OptionalUserId,
    session: SessionDep,
    query: Annotated[ListingListQuery, Query()],
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
) -> Page[ListingSummaryResponse]:
    """A short or empty page can have a `nextCursor`."""
    if query.q:
        rate_limiter.consume_for_address(LISTING_SEARCH_RATE, client_address)
    return search.search_listings(session, viewer_id=viewer_id, query=query)


@router.get("/listings/brands")
def list_listing_brands(session: SessionDep) -> ListingBrandListResponse:
    """The catalogue's brands, then those that only listings name."""
    return ListingBrandListResponse(items=brands.list_listing_brands(session))


@router.get("/listings/mine")
def list_own_listings(
    user: CurrentUser, session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[ListingSummaryResponse]:
    """Newest first, including those that moderation hides."""
    return reading.list_own_listings(session, seller_id=user.id, query=query)


@router.get("/listings/{id}")
def get_listing(
    listing_id: PathId, viewer_id: OptionalUserId, session: SessionDep
) -> ListingResponse:
    return reading.get_listing(session, viewer_id=viewer_id, listing_id=listing_id)


@router.post("/listings", status_code=HTTPStatus.CREATED)
def create_listing(
    body: CreateListingRequest, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> ListingResponse:
    """A repeated `id` updates that listing instead of creating a second one."""
    rate_limiter.consume(LISTING_CREATE_RATE, user.id)
    service.create_listing(session, seller_id=user.id, request=body)
    return reading.get_listing(session, viewer_id=user.id, listing_id=body.id)


@router.put("/listings/{id}")
def update_listing(
    listing_id: PathId,
    body: UpdateListingRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> ListingResponse:
    """The listing keeps its position in the newest-first order."""
    rate_limiter.consume(LISTING_UPDATE_RATE, user.id)
    service.update_listing(session, seller_id=user.id, listing_id=listing_id, request=body)
    return reading.get_listing(session, viewer_id=user.id, listing_id=listing_id)


@router.delete("/listings/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_listing(listing_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    service.delete_listing(session, seller_id=user.id, listing_id=listing_id)
