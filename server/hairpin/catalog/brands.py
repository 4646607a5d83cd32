"""Brand normalization, for any domain that stores or filters by a brand as riders type it."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from hairpin.catalog.models import Brand
from hairpin.catalog.normalization import build_name_key


def resolve_brand_key(session: Session, name: str) -> str:
    """Return `honda` for 혼다, honda and Honda. An unknown brand gives its `build_name_key`."""
    name_key = build_name_key(name)
    return map_spellings_to_keys(session.scalars(select(Brand))).get(name_key, name_key)


def map_spellings_to_keys(brands: Iterable[Brand]) -> dict[str, str]:
    """Map the `build_name_key` of every name and alias to its brand's key."""
    return {build_name_key(spelling): brand.key for brand in brands for spelling in brand.spellings}
