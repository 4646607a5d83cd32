"""Create vehicles and rides"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "rides"
down_revision = "accounts"


def upgrade() -> None:
    op.create_table(
        "ride_tombstones",
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("ride_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_ride_tombstones_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "ride_id"),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("brand", sa.String(length=40), nullable=False),
        sa.Column("model", sa.String(length=80), nullable=False),
        sa.Column("category", sa.String(32), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("displacement_cc", sa.Integer(), nullable=True),
        sa.Column("mileage_m", sa.BigInteger(), nullable=False),
        sa.Column("mileage_set_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("ride_count", sa.Integer(), nullable=False),
        sa.Column("recorded_distance_m", sa.Double(), nullable=False),
        sa.Column("longest_ride_m", sa.Double(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_vehicles_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_vehicles_owner_id"), "vehicles", ["owner_id"], unique=False)
    op.create_table(
        "rides",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("vehicle_id", sa.BINARY(16), nullable=True),
        sa.Column("vehicle_name_snapshot", sa.String(length=121), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column(
            "active_marker",
            sa.Integer(),
            sa.Computed("CASE WHEN state <> 'finished' THEN 1 END", persisted=True),
            nullable=True,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("moving_seconds", sa.BigInteger(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=True),
        sa.Column("is_upload_complete", sa.Boolean(), nullable=False),
        sa.Column("thumbnail_route", sa.JSON(), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=True),
        sa.Column("story", sa.Text(), nullable=True),
        sa.Column("is_mileage_confirmed", sa.Boolean(), nullable=False),
        sa.Column("mileage_added_m", sa.Integer(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_rides_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_rides_vehicle_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "owner_id", "active_marker", name=op.f("uq_rides_owner_id_active_marker")
        ),
    )
    op.create_index(
        op.f("ix_rides_owner_id_state_started_at_id"),
        "rides",
        ["owner_id", "state", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_vehicle_id_state_distance_m"),
        "rides",
        ["vehicle_id", "state", "distance_m"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_vehicle_id_state_started_at_id"),
        "rides",
        ["vehicle_id", "state", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "ride_overviews",
        sa.Column("ride_id", sa.BINARY(16), nullable=False),
        sa.Column("route", sa.JSON(), nullable=False),
        sa.Column("speed_profile_kmh", sa.JSON(), nullable=False),
        sa.Column("pause_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_ride_overviews_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id"),
    )
    op.create_table(
        "track_chunks",
        sa.Column("ride_id", sa.BINARY(16), nullable=False),
        sa.Column("chunk_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("packed_points", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_track_chunks_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", "chunk_index"),
    )
