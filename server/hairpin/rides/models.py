from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    JSON,
    BigInteger,
    Computed,
    ForeignKey,
    Index,
    LargeBinary,
    String,
    Text,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hairpin.database import Base, CreatedAt, PrimaryKey
from hairpin.garage.models import Vehicle, VehicleKind
from hairpin.limits.garage import MAX_VEHICLE_NAME_LENGTH
from hairpin.limits.rides import MAX_RIDE_TITLE_LENGTH
from hairpin.photos.models import PhotoLink


class RideState(StrEnum):
    RECORDING = "recording"
    PAUSED = "paused"
    FINISHED = "finished"


class MileageStatus(StrEnum):
    """Whether a ride's distance is in its vehicle's mileage."""

    AVAILABLE = "available"
    ADDED = "added"
    COVERED = "covered"
    UNAVAILABLE = "unavailable"


class RidePhoto(PhotoLink):
    __tablename__ = "ride_photos"

    parent_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )


class Ride(Base):
    __tablename__ = "rides"
    __table_args__ = (
        UniqueConstraint("owner_id", "active_marker"),
        Index(None, "owner_id", "state", "started_at", "id"),
        Index(None, "vehicle_id", "state", "started_at", "id"),
        Index(None, "vehicle_id", "state", "distance_m"),
        # Covers the statistics, so that they read no row.
        Index(
            "ix_rides_statistics",
            *("owner_id", "state", "started_at", "vehicle_id", "distance_m", "moving_seconds"),
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id", ondelete="SET NULL"))
    vehicle: Mapped[Vehicle | None] = relationship()
    vehicle_name_snapshot: Mapped[str] = mapped_column(String(MAX_VEHICLE_NAME_LENGTH))

    state: Mapped[RideState]
    # NULLs never conflict in a unique index, so only active rides are limited to one per owner.
    active_marker: Mapped[int | None] = mapped_column(
        Computed("CASE WHEN state <> 'finished' THEN 1 END", persisted=True), deferred=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    # On the phone's clock.
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # On the server's clock: when the recording phone first reported the ride as finished.
    finished_at: Mapped[datetime | None]

    distance_m: Mapped[float] = mapped_column(default=0)
    moving_seconds: Mapped[int] = mapped_column(BigInteger, default=0)
    max_speed_kmh: Mapped[float] = mapped_column(default=0)
    # NULL until the recording phone sends its final figures.
    point_count: Mapped[int | None]
    is_upload_complete: Mapped[bool] = mapped_column(default=False)
    # A crop: the seq range that remains, with an exclusive stop. NULL leaves that end whole.
    visible_from_seq: Mapped[int | None]
    visible_stop_seq: Mapped[int | None]
    thumbnail_route: Mapped[list[str]] = mapped_column(JSON, default=list)

    title: Mapped[str | None] = mapped_column(String(MAX_RIDE_TITLE_LENGTH))
    story: Mapped[str | None] = mapped_column(Text, deferred=True)

    is_mileage_confirmed: Mapped[bool] = mapped_column(default=False)
    # What this ride added to its vehicle's mileage_m; NULL when it added nothing.
    mileage_added_m: Mapped[int | None]

    created_at: Mapped[CreatedAt]

    photo_links: Mapped[list[RidePhoto]] = relationship(viewonly=True, order_by=RidePhoto.position)

    @property
    def photo_ids(self) -> list[UUID]:
        return [link.photo_id for link in self.photo_links]

    @property
    def is_cropped(self) -> bool:
        return self.visible_from_seq is not None or self.visible_stop_seq is not None

    @property
    def vehicle_name(self) -> str:
        return self.vehicle.name if self.vehicle else self.vehicle_name_snapshot

    @property
    def is_covered_by_odometer(self) -> bool:
        """Whether the vehicle's latest odometer reading was taken after this ride ended."""
        read_at = self.vehicle.mileage_set_at if self.vehicle else None
        if read_at is None or self.ended_at is None:
            return False
        # finished_at bounds the end of a ride whose phone's clock runs ahead.
        return min(self.ended_at, self.finished_at or self.ended_at) <= read_at

    @property
    def mileage_status(self) -> MileageStatus:
        if self.vehicle is None or self.state != RideState.FINISHED:
            return MileageStatus.UNAVAILABLE
        if self.mileage_added_m is not None:
            return MileageStatus.ADDED
        if self.vehicle.kind != VehicleKind.OWNED:
            return MileageStatus.UNAVAILABLE
        return MileageStatus.COVERED if self.is_covered_by_odometer else MileageStatus.AVAILABLE


class RideOverview(Base):
    """What the detail screen draws. Apart from `rides`, so that lists read small rows."""

    __tablename__ = "ride_overviews"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    route: Mapped[list[str]] = mapped_column(JSON)
    speed_profile_kmh: Mapped[list[int]] = mapped_column(JSON)
    pause_count: Mapped[int]


class UncroppedRide(Base):
    """A cropped ride's times and figures as recorded. The row exists for as long as the crop."""

    __tablename__ = "uncropped_rides"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    distance_m: Mapped[float]
    moving_seconds: Mapped[int] = mapped_column(BigInteger)
    max_speed_kmh: Mapped[float]


class TrackChunk(Base):
    """The packed points whose `seq // POINTS_PER_CHUNK` is chunk_index."""

    __tablename__ = "track_chunks"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    chunk_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    packed_points: Mapped[bytes] = mapped_column(LargeBinary)


class RideTombstone(Base):
    """A deleted ride's id, which a late retry must not create again."""

    __tablename__ = "ride_tombstones"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    ride_id: Mapped[UUID] = mapped_column(primary_key=True)
