import secrets
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.photos.urls import PhotoSize, build_signed_url

URL_KEY_BYTES = 32


class Photo(Base):
    """Kept for as long as any foreign key refers to it; see hairpin.photos.cleanup."""

    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Relative to MEDIA_DIRECTORY. Random, so that two uploads of one id never share a file.
    storage_path: Mapped[str] = mapped_column(String(64), unique=True)
    width: Mapped[int]
    height: Mapped[int]
    url_key: Mapped[bytes] = mapped_column(
        BINARY(URL_KEY_BYTES), default=lambda: secrets.token_bytes(URL_KEY_BYTES)
    )
    created_at: Mapped[CreatedAt]

    @property
    def url(self) -> str:
        return build_signed_url(photo_id=self.id, size=PhotoSize.FULL, key=self.url_key)

    @property
    def thumbnail_url(self) -> str:
        return build_signed_url(photo_id=self.id, size=PhotoSize.THUMBNAIL, key=self.url_key)


class PhotoLink(Base):
    """One entry of an ordered photo list. A subclass declares `parent_id` as a foreign key."""

    __abstract__ = True

    parent_id: Mapped[UUID] = mapped_column(primary_key=True)
    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True, index=True, sort_order=1
    )
    position: Mapped[int] = mapped_column(sort_order=2)
