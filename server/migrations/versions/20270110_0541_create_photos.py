"""Create photos"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "photos"
down_revision = "rides"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("storage_path", sa.String(64), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("url_key", sa.BINARY(32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("storage_path", name=op.f("uq_photos_storage_path")),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"])
    op.create_table(
        "ride_photos",
        sa.Column("parent_id", sa.BINARY(16), nullable=False),
        sa.Column("photo_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["rides.id"], name=op.f("fk_ride_photos_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_ride_photos_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("parent_id", "photo_id"),
    )
    op.create_index(op.f("ix_ride_photos_photo_id"), "ride_photos", ["photo_id"])
