"""Link vehicles to catalogue models and photos"""

import sqlalchemy as sa
from alembic import op

revision = "vehicle_links"
down_revision = "catalog"


def upgrade() -> None:
    op.add_column("vehicles", sa.Column("model_id", sa.BINARY(16), nullable=True))
    op.create_index(op.f("ix_vehicles_model_id"), "vehicles", ["model_id"])
    op.create_foreign_key(
        op.f("fk_vehicles_model_id"), "vehicles", "catalog_models", ["model_id"], ["id"]
    )

    op.add_column("vehicles", sa.Column("signature_photo_id", sa.BINARY(16), nullable=True))
    op.create_index(op.f("ix_vehicles_signature_photo_id"), "vehicles", ["signature_photo_id"])
    op.create_foreign_key(
        op.f("fk_vehicles_signature_photo_id"),
        "vehicles",
        "photos",
        ["signature_photo_id"],
        ["id"],
        ondelete="SET NULL",
    )

    op.create_table(
        "vehicle_photos",
        sa.Column("parent_id", sa.BINARY(16), nullable=False),
        sa.Column("photo_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["vehicles.id"],
            name=op.f("fk_vehicle_photos_parent_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_vehicle_photos_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("parent_id", "photo_id"),
    )
    op.create_index(op.f("ix_vehicle_photos_photo_id"), "vehicle_photos", ["photo_id"])
