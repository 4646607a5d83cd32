"""The brands of Market's filter."""

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from hairpin.catalog.brands import map_spellings_to_keys
from hairpin.catalog.models import Brand
from hairpin.catalog.service import list_brands
from hairpin.limits.market import MAX_UNCATALOGUED_BRANDS
from hairpin.market.models import Listing
from hairpin.market.schemas import ListingBrandResponse
from hairpin.market.search_text import build_listing_search_text


def list_listing_brands(session: Session) -> list[ListingBrandResponse]:
    """Return the catalogue's brands, then those that only public listings name."""
    brands = [ListingBrandResponse.model_validate(brand) for brand in list_brands(session)]
    catalog_keys = {brand.key for brand in brands}
    other_keys = [key for key in _list_listed_brand_keys(session) if key not in catalog_keys]
    keys = (
        select(Listing.is_listed, Listing.brand_key)
        .where(Listing.is_listed == true())
        .where(Listing.brand_key.in_(other_keys[:MAX_UNCATALOGUED_BRANDS]))
        .distinct()
        .subquery()
    )
    public_name = (
        select(Listing.brand)
        .where(Listing.is_listed == true(), Listing.brand_key == keys.c.brand_key)
        .where(Listing.build_public_condition())
        .limit(1)
        .scalar_subquery()
    )
    rows = session.execute(select(keys.c.brand_key, public_name).order_by(keys.c.brand_key))
    return brands + [
        ListingBrandResponse(key=key, name=name, name_ko=None) for key, name in rows if name
    ]


def update_brand_keys(session: Session) -> None:
    """Move listings to the brand that a later catalogue import gave their spelling to."""
    brands = {brand.key: brand for brand in session.scalars(select(Brand))}
    keys_by_spelling = map_spellings_to_keys(brands.values())
    for listed_key in _list_listed_brand_keys(session):
        catalog_key = keys_by_spelling.get(listed_key, listed_key)
        if catalog_key != listed_key:
            _move_listings(session, listed_key=listed_key, brand=brands[catalog_key])


def _move_listings(session: Session, *, listed_key: str, brand: Brand) -> None:
    statement = select(Listing).filter_by(is_listed=True, brand_key=listed_key)
    for listing in session.scalars(statement.with_for_update()).all():
        listing.brand_key = brand.key
        listing.brand = brand.name
        # The catalogue lacked the brand, so the listing has no catalogue model and no aliases.
        listing.search_text = build_listing_search_text(
            brand_names=brand.spellings, model_names=[listing.model_text], year=listing.year
        )


def _list_listed_brand_keys(session: Session) -> list[str]:
    # Grouping by the index's own prefix lets MySQL read one entry per brand.
    rows = session.execute(select(Listing.is_listed, Listing.brand_key).distinct())
    return [brand_key for is_listed, brand_key in rows if is_listed]
