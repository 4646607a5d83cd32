"""The JSON files of an account's archive. A column is exported only if it is named here."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Table, select

from hairpin.accounts.models import User
from hairpin.community.models import Comment, Post, PostPhoto, Reaction, SavedPost
from hairpin.crews.message_model import CrewMessage
from hairpin.crews.models import Attendance, Crew, CrewMember
from hairpin.database import Base
from hairpin.garage.models import Vehicle, VehiclePhoto
from hairpin.maintenance.models import FuelEntry, Reminder, ServiceEntry
from hairpin.market.models import Listing, ListingPhoto
from hairpin.moderation.content import ModeratedContent
from hairpin.moderation.models import Block, Report
from hairpin.photos.models import Photo
from hairpin.rides.models import Ride, RidePhoto, UncroppedRide
from hairpin.sharing.models import SharedRide

PHOTO_LINK_COLUMNS = "parent_id photo_id position"
FIGURE_COLUMNS = "started_at ended_at distance_m moving_seconds max_speed_kmh"


@dataclass(frozen=True)
class ExportedTable:
    model: type[Base]
    # The rider's id: a column of `model`, or of the table that its foreign key refers to.
    owner_column: Any
    # Separated by spaces.
    column_names: str

    @property
    def table(self) -> Table:
        return Base.metadata.tables[self.model.__tablename__]

    def select_rows(self, owner_id: UUID) -> Select[*tuple[Any, ...]]:
        owner_model = self.owner_column.class_
        conditions: list[ColumnElement[bool]] = [self.owner_column == owner_id]
        if issubclass(owner_model, ModeratedContent):
            conditions.append(owner_model.deleted_at.is_(None))
        statement = select(*(self.table.c[name] for name in self.column_names.split()))
        if owner_model is not self.model:
            statement = statement.join_from(self.model, owner_model)
        return statement.where(*conditions)


EXPORTED_TABLES = [
    ExportedTable(
        User,
        User.id,
        "id nickname email phone_number region avatar_photo_id terms_version created_at",
    ),
    ExportedTable(Photo, Photo.owner_id, "id width height created_at"),
    ExportedTable(
        Vehicle,
        Vehicle.owner_id,
        "id kind brand model category year displacement_cc mileage_m mileage_set_at"
        " signature_photo_id created_at",
    ),
    ExportedTable(VehiclePhoto, Vehicle.owner_id, PHOTO_LINK_COLUMNS),
    ExportedTable(
        ServiceEntry,
        Vehicle.owner_id,
        "id vehicle_id occurred_on mileage_km service_type custom_name cost_krw note",
    ),
    ExportedTable(
        FuelEntry,
        Vehicle.owner_id,
        "id vehicle_id occurred_on mileage_km volume_ml cost_krw is_full_tank has_missed_fill",
    ),
    ExportedTable(
        Reminder,
        Vehicle.owner_id,
        "id vehicle_id service_type custom_name interval_km interval_months start_on"
        " start_mileage_km",
    ),
    ExportedTable(
        Ride,
        Ride.owner_id,
        f"id vehicle_id vehicle_name_snapshot state title story {FIGURE_COLUMNS} point_count"
        " visible_from_seq visible_stop_seq mileage_added_m",
    ),
    ExportedTable(UncroppedRide, Ride.owner_id, f"ride_id {FIGURE_COLUMNS}"),
    ExportedTable(RidePhoto, Ride.owner_id, PHOTO_LINK_COLUMNS),
    # A shared route's ends outline a privacy zone, so the route is left out.
    ExportedTable(SharedRide, SharedRide.owner_id, "post_id ride_id show_route created_at"),
    ExportedTable(Post, Post.author_id, "id category title body created_at edited_at"),
    ExportedTable(PostPhoto, Post.author_id, PHOTO_LINK_COLUMNS),
    ExportedTable(Comment, Comment.author_id, "id post_id body created_at"),
    ExportedTable(Reaction, Reaction.user_id, "post_id type"),
    ExportedTable(SavedPost, SavedPost.user_id, "post_id saved_at"),
    ExportedTable(Crew, Crew.leader_id, "id name region style description created_at"),
    ExportedTable(CrewMember, CrewMember.user_id, "crew_id joined_at"),
    ExportedTable(CrewMessage, CrewMessage.author_id, "id crew_id text sent_at"),
    ExportedTable(Attendance, Attendance.user_id, "crew_id schedule_id status created_at"),
    ExportedTable(
        Listing,
        Listing.author_id,
        "id vehicle_id brand model_text year mileage_km price_krw region accident_declaration"
        " accident_history maintenance_notes service_records description created_at updated_at",
    ),
    ExportedTable(ListingPhoto, Listing.author_id, PHOTO_LINK_COLUMNS),
    ExportedTable(Report, Report.reporter_id, "content_type content_id reason created_at"),
    ExportedTable(Block, Block.blocker_id, "blocked_id created_at"),
]
