"""Create the model catalogue"""

import sqlalchemy as sa
from alembic import op

revision = "catalog"
down_revision = "photos"


def upgrade() -> None:
    op.create_table(
        "catalog_brands",
        sa.Column("key", sa.String(length=40, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("name_ko", sa.String(length=40), nullable=True),
        sa.Column("aliases", sa.String(length=300), nullable=True),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_table(
        "catalog_models",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("brand_key", sa.String(length=40, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name_key", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("aliases", sa.String(length=300), nullable=True),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("displacement_cc", sa.Integer(), nullable=False),
        sa.Column("power_hp", sa.Double(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("seat_height_mm", sa.Integer(), nullable=True),
        sa.Column("fuel_l", sa.Double(), nullable=True),
        sa.Column("ref_price_krw", sa.Integer(), nullable=True),
        sa.Column("official_url", sa.String(length=500), nullable=True),
        sa.Column("retailer_url", sa.String(length=500), nullable=True),
        sa.ForeignKeyConstraint(
            ["brand_key"], ["catalog_brands.key"], name=op.f("fk_catalog_models_brand_key")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "brand_key", "name_key", "year", name=op.f("uq_catalog_models_brand_key_name_key_year")
        ),
    )
    op.create_table(
        "catalog_revision",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("token", sa.BINARY(16), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
