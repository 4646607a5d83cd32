"""Finds a page of Market.

The page's ids come from one covering index, and only their rows are read. A listing by a blocked
or suspended seller is dropped after that, so a page can be short and still have a next cursor.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hairpin.catalog.brands import resolve_brand_key
from hairpin.limits.market import MAX_LISTINGS_PER_SEARCH_REQUEST
from hairpin.market.models import Listing, get_index_name
from hairpin.market.reading import load_summaries
from hairpin.market.schemas import ListingListQuery, ListingSort, ListingSummaryResponse
from hairpin.market.search_text import build_word_condition
from hairpin.pagination import Page, Paginator, SortColumn
from hairpin.window_search import WindowSearch

# Newest first within a price range has no index. A range with at most this many listings is sorted;
# a larger one is dense enough that the time index fills a page after about as many entries.
MAX_SORTED_LISTINGS = 1500

TIME_ORDER = [Listing.created_at, Listing.id]
PRICE_ORDER = [Listing.price_krw, Listing.created_at, Listing.id]


def search_listings(
    session: Session, *, viewer_id: UUID | None, query: ListingListQuery
) -> Page[ListingSummaryResponse]:
    equality_filters = _build_equality_filters(session, query)
    statement = select(Listing.id).filter_by(is_listed=True, **equality_filters)
    if query.min_price_krw is not None:
        statement = statement.where(Listing.price_krw >= query.min_price_krw)
    if query.max_price_krw is not None:
        statement = statement.where(Listing.price_krw <= query.max_price_krw)
    index_name = _choose_index(session, statement, list(equality_filters), query)
    order_by: Sequence[SortColumn] = TIME_ORDER if query.sort is ListingSort.NEWEST else PRICE_ORDER
    descending = query.sort is not ListingSort.PRICE_ASC

    if query.q:
        window_search = WindowSearch(
            candidates=statement,
            window_size=MAX_LISTINGS_PER_SEARCH_REQUEST,
            order_by=order_by,
            index_name=index_name,
            descending=descending,
        )
        matches = statement.where(*map(build_word_condition, query.q.split()))
        page = window_search.fetch_page(session, matches, query, {})
    else:
        paginator = Paginator(
            statement, order_by=order_by, descending=descending, index_name=index_name
        )
        page = paginator.fetch_page(session, query)
    items = load_summaries(session, viewer_id=viewer_id, listing_ids=[row.id for row in page.items])
    return Page(items=items, next_cursor=page.next_cursor)


def _build_equality_filters(session: Session, query: ListingListQuery) -> dict[str, str]:
    filters: dict[str, str] = {}
    if query.brand:
        filters["brand_key"] = resolve_brand_key(session, query.brand)
    if query.region:
        filters["region"] = query.region
    return filters


def _choose_index(
    session: Session, statement: Select[UUID], filter_columns: list[str], query: ListingListQuery
) -> str:
    price_index_name = get_index_name(filter_columns, "price")
    if query.sort is not ListingSort.NEWEST:
        return price_index_name
    if query.min_price_krw is not None or query.max_price_krw is not None:
        by_price = statement.with_hint(Listing, f"FORCE INDEX ({price_index_name})")
        if session.scalar(by_price.offset(MAX_SORTED_LISTINGS).limit(1)) is None:
            return price_index_name
    return get_index_name(filter_columns, "time")
