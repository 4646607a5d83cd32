"""Create listings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "market"
down_revision = "crews"

EQUALITY_FILTERS = [(), ("brand_key",), ("region",), ("brand_key", "region")]
INDEX_ORDERS = {"time": ("created_at", "id", "price_krw"), "price": ("price_krw", "created_at")}


def upgrade() -> None:
    op.create_table(
        "listings",
        sa.Column("id", sa.BINARY(16), primary_key=True),
        sa.Column("author_id", sa.BINARY(16), nullable=True),
        sa.Column("model_id", sa.BINARY(16), nullable=True, index=True),
        sa.Column("brand_key", sa.String(40, collation="utf8mb4_bin"), nullable=False),
        sa.Column("brand", sa.String(40), nullable=False),
        sa.Column("model_text", sa.String(80), nullable=False),
        sa.Column("search_text", sa.Text(collation="utf8mb4_bin"), nullable=False),
        sa.Column("vehicle_id", sa.BINARY(16), nullable=True, index=True),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("price_krw", sa.Integer(), nullable=False),
        sa.Column("region", sa.String(32), nullable=False),
        sa.Column("accident_declaration", sa.String(32), nullable=False),
        sa.Column("accident_history", sa.Text(), nullable=False),
        sa.Column("maintenance_notes", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("moderation_state", sa.String(32), nullable=False),
        sa.Column("moderation_reason", sa.String(32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "is_listed",
            sa.Boolean(),
            sa.Computed("deleted_at IS NULL AND moderation_state = 'visible'", persisted=True),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["model_id"], ["catalog_models.id"]),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], ondelete="SET NULL"),
        sa.Index("ix_listings_author_id_created_at", "author_id", "created_at"),
        *(
            sa.Index(
                "_".join(["ix_listings", *columns, order]), "is_listed", *columns, *order_columns
            )
            for columns in EQUALITY_FILTERS
            for order, order_columns in INDEX_ORDERS.items()
        ),
    )
    op.create_table(
        "listing_photos",
        sa.Column("parent_id", sa.BINARY(16), nullable=False),
        sa.Column("photo_id", sa.BINARY(16), nullable=False, index=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["parent_id"], ["listings.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("parent_id", "photo_id"),
    )
