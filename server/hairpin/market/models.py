from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Computed, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.catalog.models import KEY_COLLATION, CatalogModel
from hairpin.database import CreatedAt
from hairpin.garage.models import Vehicle
from hairpin.limits.catalog import MAX_MODEL_BRAND_LENGTH, MAX_MODEL_NAME_LENGTH
from hairpin.moderation.content import ModeratedContent
from hairpin.moderation.models import ContentType
from hairpin.photos.models import PhotoLink
from hairpin.regions import Region

# The sets of columns that Market can filter by equality.
EQUALITY_FILTERS = [(), ("brand_key",), ("region",), ("brand_key", "region")]
# Both orders hold the price and the creation time, so either index filters without the row.
INDEX_ORDERS = {"time": ("created_at", "id", "price_krw"), "price": ("price_krw", "created_at")}


def get_index_name(filter_columns: Sequence[str], order: str) -> str:
    return "_".join(["ix_listings", *filter_columns, order])


class AccidentDeclaration(StrEnum):
    NONE = "none"
    REPAIRED = "repaired"


class ListingPhoto(PhotoLink):
    __tablename__ = "listing_photos"

    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )


class Listing(ModeratedContent):
    """`author_id` is the seller. Deletion sets `deleted_at` and keeps the row."""

    __tablename__ = "listings"
    __table_args__ = (
        Index(None, "author_id", "created_at"),
        *(
            Index(get_index_name(columns, order), "is_listed", *columns, *order_columns)
            for columns in EQUALITY_FILTERS
            for order, order_columns in INDEX_ORDERS.items()
        ),
    )
    content_type = ContentType.LISTING
    photo_link_model = ListingPhoto

    model_id: Mapped[UUID | None] = mapped_column(ForeignKey(CatalogModel.id), index=True)
    # The catalogue's key for a brand that it knows under any spelling.
    brand_key: Mapped[str] = mapped_column(String(MAX_MODEL_BRAND_LENGTH, collation=KEY_COLLATION))
    brand: Mapped[str] = mapped_column(String(MAX_MODEL_BRAND_LENGTH))
    # Entered by the seller, or copied from the catalogue model.
    model_text: Mapped[str] = mapped_column(String(MAX_MODEL_NAME_LENGTH))
    # Every spelling of the brand and the model, and the year, as `build_search_text` folds them.
    search_text: Mapped[str] = mapped_column(Text(collation=KEY_COLLATION))
    # Private: only the seller's own responses name it.
    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Vehicle.id, ondelete="SET NULL"), index=True
    )

    year: Mapped[int]
    mileage_km: Mapped[int]
    price_krw: Mapped[int]
    region: Mapped[Region]
    accident_declaration: Mapped[AccidentDeclaration]
    accident_history: Mapped[str] = mapped_column(Text)
    maintenance_notes: Mapped[str] = mapped_column(Text)
    description: Mapped[str] = mapped_column(Text)
    # The vehicle's `ServiceRecord`s as of the seller's last save, latest first.
    service_records: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)

    # Market's order by time, which no edit changes.
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]
    # Leads the filter indexes, so that deleted and hidden rows cost a page nothing.
    is_listed: Mapped[bool | None] = mapped_column(
        Computed("deleted_at IS NULL AND moderation_state = 'visible'", persisted=True)
    )

    def get_review_text(self) -> str:
        name = f"{self.brand} {self.model_text}, {self.year}, {self.price_krw} KRW"
        texts = [name, self.description, self.accident_history, self.maintenance_notes]
        texts += [record["customName"] for record in self.service_records]
        return "\n\n".join(filter(None, texts))
