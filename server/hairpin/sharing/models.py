from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hairpin.database import Base, CreatedAt, PrimaryKey


class PrivacyZone(Base):
    """A circle around a secret centre. It lasts as long as the account, and no response has it."""

    __tablename__ = "privacy_zones"
    __table_args__ = (Index(None, "owner_id", "lat", "lng"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    lat: Mapped[float]
    lng: Mapped[float]


class SharedRide(Base):
    """What a post shows of a ride. Deleting the ride deletes this row and leaves the post."""

    __tablename__ = "shared_rides"
    __table_args__ = (Index(None, "owner_id", "created_at"), Index(None, "is_stale", "created_at"))

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    show_route: Mapped[bool]
    created_at: Mapped[CreatedAt]

    # Public. The routes are empty unless show_route is set, and all four are while is_stale is.
    distance_km: Mapped[int | None] = mapped_column(BigInteger)
    moving_minutes: Mapped[int | None] = mapped_column(BigInteger)
    thumbnail_route: Mapped[list[str]] = mapped_column(JSON)
    route: Mapped[list[str]] = mapped_column(JSON, deferred=True)

    # Private. The track's bounding box selects the posts that a new zone can affect.
    min_lat: Mapped[float]
    max_lat: Mapped[float]
    min_lng: Mapped[float]
    max_lng: Mapped[float]
    is_stale: Mapped[bool]
