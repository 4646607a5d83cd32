"""Reads listings as one viewer sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from hairpin.accounts.authors import load_authors
from hairpin.catalog.models import Brand, CatalogModel
from hairpin.errors import NotFoundError
from hairpin.market.models import Listing, ListingPhoto
from hairpin.market.schemas import ListingResponse, ListingSummaryResponse
from hairpin.pagination import Page, PageQuery, fetch_page
from hairpin.photos.links import list_photos, load_photos_by_parent

SELECT_SUMMARY = select(
    Listing.id,
    Listing.author_id.label("seller_id"),
    Listing.brand,
    Brand.name_ko.label("brand_ko"),
    Listing.model_text,
    Listing.year,
    Listing.mileage_km,
    Listing.price_krw,
    Listing.region,
    Listing.accident_declaration,
    func.json_length(Listing.service_records).label("service_record_count"),
    Listing.moderation_state,
    Listing.moderation_reason,
    Listing.created_at,
).outerjoin(Brand, Brand.key == Listing.brand_key)

SELECT_DETAIL = SELECT_SUMMARY.add_columns(
    Listing.model_id,
    Listing.vehicle_id,
    Listing.accident_history,
    Listing.maintenance_notes,
    Listing.description,
    Listing.service_records,
    Listing.updated_at,
)


def get_listing(session: Session, *, viewer_id: UUID | None, listing_id: UUID) -> ListingResponse:
    statement = SELECT_DETAIL.where(Listing.id == listing_id, _build_visible_condition(viewer_id))
    row = session.execute(statement).one_or_none()
    seller = row and load_authors(session, user_ids=[row.seller_id]).get(row.seller_id)
    if not row or not seller:
        raise NotFoundError(f"The listing {listing_id} does not exist.")
    photos = list_photos(session, ListingPhoto, parent_id=row.id)
    return ListingResponse.model_validate(
        {
            **row._asdict(),
            "seller": seller,
            "vehicle_id": row.vehicle_id if row.seller_id == viewer_id else None,
            "catalog_model": row.model_id and session.get(CatalogModel, row.model_id),
            "photo_ids": [photo.id for photo in photos],
            "photos": photos,
        }
    )


def list_own_listings(
    session: Session, *, seller_id: UUID, query: PageQuery
) -> Page[ListingSummaryResponse]:
    statement = select(Listing.id).filter_by(author_id=seller_id, deleted_at=None)
    page = fetch_page(session, statement, order_by=[Listing.created_at, Listing.id], query=query)
    items = load_summaries(session, viewer_id=seller_id, listing_ids=page.items)
    return Page(items=items, next_cursor=page.next_cursor)


def load_summaries(
    session: Session, *, viewer_id: UUID | None, listing_ids: Sequence[UUID]
) -> list[ListingSummaryResponse]:
    """Return the listings that the viewer may see, in the order of `listing_ids`."""
    statement = SELECT_SUMMARY.where(
        Listing.id.in_(listing_ids), _build_visible_condition(viewer_id)
    )
    rows = sorted(session.execute(statement), key=lambda row: listing_ids.index(row.id))
    photos = load_photos_by_parent(session, ListingPhoto, parent_ids=(row.id for row in rows))
    return [
        ListingSummaryResponse.model_validate(
            {
                **row._asdict(),
                "cover_photo": next(iter(photos[row.id]), None),
                "photo_count": len(photos[row.id]),
            }
        )
        for row in rows
    ]


def _build_visible_condition(viewer_id: UUID | None) -> ColumnElement[bool]:
    """Unlike a post, a listing is never shown without its author."""
    return Listing.author_id.is_not(None) & Listing.build_visible_condition(viewer_id)
