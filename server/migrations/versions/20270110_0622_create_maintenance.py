"""Create the service log, the fuel log, reminders and a listing's service records"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "maintenance"
down_revision = "market"


def create_record_table(name: str, *items: Any) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.BINARY(16), primary_key=True),
        sa.Column("vehicle_id", sa.BINARY(16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        *items,
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], ondelete="CASCADE"),
    )


def upgrade() -> None:
    create_record_table(
        "service_entries",
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("service_type", sa.String(32), nullable=False),
        sa.Column("custom_name", sa.String(40), nullable=False),
        sa.Column("cost_krw", sa.Integer(), nullable=True),
        sa.Column("note", sa.String(500), nullable=False),
        sa.Index(
            "ix_service_entries_order", "vehicle_id", "occurred_on", "mileage_km", "created_at"
        ),
        sa.Index(
            "ix_service_entries_kind",
            *("vehicle_id", "service_type", "custom_name", "occurred_on", "mileage_km"),
        ),
    )
    create_record_table(
        "fuel_entries",
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("volume_ml", sa.Integer(), nullable=False),
        sa.Column("cost_krw", sa.Integer(), nullable=False),
        sa.Column("is_full_tank", sa.Boolean(), nullable=False),
        sa.Column("has_missed_fill", sa.Boolean(), nullable=False),
        sa.Index("ix_fuel_entries_order", "vehicle_id", "occurred_on", "mileage_km", "created_at"),
        sa.Index("ix_fuel_entries_vehicle_id_mileage_km", "vehicle_id", "mileage_km"),
    )
    create_record_table(
        "service_reminders",
        sa.Column("service_type", sa.String(32), nullable=False),
        sa.Column("custom_name", sa.String(40), nullable=False),
        sa.Column("interval_km", sa.Integer(), nullable=True),
        sa.Column("interval_months", sa.Integer(), nullable=True),
        sa.Column("start_on", sa.Date(), nullable=False),
        sa.Column("start_mileage_km", sa.Integer(), nullable=False),
        sa.UniqueConstraint("vehicle_id", "service_type", "custom_name"),
    )

    op.add_column("listings", sa.Column("service_records", sa.JSON()))
    op.execute("UPDATE listings SET service_records = JSON_ARRAY()")
    op.alter_column("listings", "service_records", existing_type=sa.JSON(), nullable=False)
