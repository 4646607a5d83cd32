from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hairpin.database import Base, PrimaryKey
from hairpin.limits.catalog import (
    MAX_MODEL_ALIASES_LENGTH,
    MAX_MODEL_BRAND_LENGTH,
    MAX_MODEL_NAME_LENGTH,
    MAX_MODEL_URL_LENGTH,
)
from hairpin.motorcycle_categories import MotorcycleCategory

ALIAS_SEPARATOR = ";"
# Keys are already normalized, so MySQL must compare them exactly as Python does.
KEY_COLLATION = "utf8mb4_bin"


class Brand(Base):
    __tablename__ = "catalog_brands"

    key: Mapped[str] = mapped_column(
        String(MAX_MODEL_BRAND_LENGTH, collation=KEY_COLLATION), primary_key=True
    )
    name: Mapped[str] = mapped_column(String(MAX_MODEL_BRAND_LENGTH))
    name_ko: Mapped[str | None] = mapped_column(String(MAX_MODEL_BRAND_LENGTH))
    aliases: Mapped[str | None] = mapped_column(String(MAX_MODEL_ALIASES_LENGTH))

    @property
    def spellings(self) -> list[str]:
        return [self.name, *filter(None, [self.name_ko]), *split_aliases(self.aliases)]


class CatalogModel(Base):
    """Only the import writes this table. It never deletes a row or changes an id."""

    __tablename__ = "catalog_models"
    __table_args__ = (UniqueConstraint("brand_key", "name_key", "year"),)

    id: Mapped[PrimaryKey]
    brand_key: Mapped[str] = mapped_column(ForeignKey(Brand.key))
    name_key: Mapped[str] = mapped_column(String(MAX_MODEL_NAME_LENGTH, collation=KEY_COLLATION))
    year: Mapped[int]

    name: Mapped[str] = mapped_column(String(MAX_MODEL_NAME_LENGTH))
    aliases: Mapped[str | None] = mapped_column(String(MAX_MODEL_ALIASES_LENGTH))
    category: Mapped[MotorcycleCategory]
    displacement_cc: Mapped[int]
    power_hp: Mapped[float | None]
    weight_kg: Mapped[float | None]
    seat_height_mm: Mapped[int | None]
    fuel_l: Mapped[float | None]
    ref_price_krw: Mapped[int | None]
    official_url: Mapped[str | None] = mapped_column(String(MAX_MODEL_URL_LENGTH))
    retailer_url: Mapped[str | None] = mapped_column(String(MAX_MODEL_URL_LENGTH))

    brand_record: Mapped[Brand] = relationship(lazy="joined")

    @property
    def brand(self) -> str:
        return self.brand_record.name

    @property
    def brand_ko(self) -> str | None:
        return self.brand_record.name_ko


class CatalogRevision(Base):
    """One row. Its lock serializes imports, and a new token invalidates every search index."""

    __tablename__ = "catalog_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    token: Mapped[UUID]


def split_aliases(aliases: str | None) -> list[str]:
    return aliases.split(ALIAS_SEPARATOR) if aliases else []
