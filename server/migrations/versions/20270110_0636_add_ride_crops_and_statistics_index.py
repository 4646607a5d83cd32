"""Add ride crops and the statistics index"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "ride_crops"
down_revision = "profile"


def upgrade() -> None:
    op.create_table(
        "uncropped_rides",
        sa.Column("ride_id", sa.BINARY(16), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("moving_seconds", sa.BigInteger(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_uncropped_rides_ride_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id"),
    )
    op.create_index(
        "ix_rides_statistics",
        "rides",
        ["owner_id", "state", "started_at", "vehicle_id", "distance_m", "moving_seconds"],
    )
