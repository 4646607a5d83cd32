"""Finds a page of Market.

The page's ids come from one covering index, and only their rows are read. A listing by a blocked
or suspended seller is dropped after that, so a page can be short and still have a next cursor.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, true
from sqlalchemy.orm import Session

from hairpin.catalog.brands import resolve_brand_key
from hairpin.catalog.normalization import split_search_terms
from hairpin.limits.market import MAX_LISTINGS_PER_SEARCH_REQUEST
from hairpin.market.models import Listing, get_index_name
from hairpin.market.reading import load_summaries
from hairpin.market.schemas import ListingListQuery, ListingSort, ListingSummaryResponse
from hairpin.pagination import (
    Page,
    PageQuery,
    PageResult,
    SortColumn,
    build_keyset_condition,
    fetch_page,
    fetch_row_page,
)

# Newest first within a price range has no index. A range with at most this many listings is sorted;
# a larger one is dense enough that the time index fills a page after about as many entries.
MAX_SORTED_LISTINGS = 1500

TIME_ORDER = [Listing.created_at, Listing.id]
PRICE_ORDER = [Listing.price_krw, Listing.created_at, Listing.id]


def search_listings(
    session: Session, *, viewer_id: UUID | None, query: ListingListQuery
) -> Page[ListingSummaryResponse]:
    statement = _select_filtered_ids(session, query)
    order_by: Sequence[SortColumn] = TIME_ORDER if query.sort is ListingSort.NEWEST else PRICE_ORDER
    descending = query.sort is not ListingSort.PRICE_ASC
    if query.q:
        page = _fetch_text_matches(session, statement, order_by, query, descending=descending)
    else:
        page = fetch_page(session, statement, order_by=order_by, query=query, descending=descending)
    items = load_summaries(session, viewer_id=viewer_id, listing_ids=page.items)
    return Page(items=items, next_cursor=page.next_cursor)


def _select_filtered_ids(session: Session, query: ListingListQuery) -> Select[UUID]:
    equality_filters: dict[str, str] = {}
    if query.brand:
        equality_filters["brand_key"] = resolve_brand_key(session, query.brand)
    if query.region:
        equality_filters["region"] = query.region
    price_filters = []
    if query.min_price_krw is not None:
        price_filters.append(Listing.price_krw >= query.min_price_krw)
    if query.max_price_krw is not None:
        price_filters.append(Listing.price_krw <= query.max_price_krw)

    def select_by_index(order: str) -> Select[UUID]:
        index_name = get_index_name(list(equality_filters), order)
        return (
            select(Listing.id)
            .filter_by(is_listed=True, **equality_filters)
            .where(*price_filters)
            .with_hint(Listing, f"FORCE INDEX ({index_name})")
        )

    by_price = select_by_index("price")
    if query.sort is not ListingSort.NEWEST:
        return by_price
    if price_filters and session.scalar(by_price.offset(MAX_SORTED_LISTINGS).limit(1)) is None:
        return by_price
    return select_by_index("time")


def _fetch_text_matches(
    session: Session,
    statement: Select[UUID],
    order_by: Sequence[SortColumn],
    query: ListingListQuery,
    *,
    descending: bool,
) -> PageResult[UUID]:
    """No index finds a substring, so a request scans one window of the filtered listings."""
    window_end = fetch_row_page(
        session,
        statement.offset(MAX_LISTINGS_PER_SEARCH_REQUEST - 1),
        order_by=order_by,
        query=PageQuery(cursor=query.cursor, limit=1),
        descending=descending,
    )
    if window_end.next_cursor is not None:
        [(_, *last_values)] = window_end.items
        statement = statement.where(~build_keyset_condition(order_by, last_values, descending))
    statement = statement.where(*map(_build_word_condition, query.q.split()))
    page = fetch_page(session, statement, order_by=order_by, query=query, descending=descending)
    return PageResult(page.items, page.next_cursor or window_end.next_cursor)


def _build_word_condition(word: str) -> ColumnElement[bool]:
    name_conditions = (
        Listing.search_text.contains(term, autoescape=True) for term in split_search_terms(word)
    )
    return or_(
        and_(true(), *name_conditions),
        Listing.description.contains(word, autoescape=True),
        Listing.maintenance_notes.contains(word, autoescape=True),
    )
