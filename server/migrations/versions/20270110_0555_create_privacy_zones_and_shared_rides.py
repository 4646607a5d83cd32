"""Create privacy zones and shared rides"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "sharing"
down_revision = "community"


def upgrade() -> None:
    op.add_column("rides", sa.Column("visible_from_seq", sa.Integer(), nullable=True))
    op.add_column("rides", sa.Column("visible_stop_seq", sa.Integer(), nullable=True))
    op.create_table(
        "privacy_zones",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_privacy_zones_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_privacy_zones_owner_id_lat_lng", "owner_id", "lat", "lng"),
    )
    op.create_table(
        "shared_rides",
        sa.Column("post_id", sa.BINARY(16), nullable=False),
        sa.Column("ride_id", sa.BINARY(16), nullable=False),
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("show_route", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("distance_km", sa.BigInteger(), nullable=True),
        sa.Column("moving_minutes", sa.BigInteger(), nullable=True),
        sa.Column("thumbnail_route", sa.JSON(), nullable=False),
        sa.Column("route", sa.JSON(), nullable=False),
        sa.Column("min_lat", sa.Double(), nullable=False),
        sa.Column("max_lat", sa.Double(), nullable=False),
        sa.Column("min_lng", sa.Double(), nullable=False),
        sa.Column("max_lng", sa.Double(), nullable=False),
        sa.Column("is_stale", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_shared_rides_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_shared_rides_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_shared_rides_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id"),
        sa.UniqueConstraint("ride_id", name=op.f("uq_shared_rides_ride_id")),
        sa.Index("ix_shared_rides_owner_id_created_at", "owner_id", "created_at"),
        sa.Index("ix_shared_rides_is_stale_created_at", "is_stale", "created_at"),
    )
