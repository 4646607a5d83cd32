"""Index a crew's removals by time"""

from alembic import op

revision = "crew_removal_order"
down_revision = "ride_crops"


def upgrade() -> None:
    op.create_index("ix_crew_removals_order", "crew_removals", ["crew_id", "removed_at", "user_id"])
