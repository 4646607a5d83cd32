"""Create reports and blocks"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "moderation"
down_revision = "vehicle_links"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("content_type", sa.String(32), nullable=False),
        sa.Column("content_id", sa.BINARY(16), nullable=False),
        sa.Column("reporter_id", sa.BINARY(16), nullable=False, index=True),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False, index=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("content_type", "content_id", "reporter_id"),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.BINARY(16), nullable=False),
        sa.Column("blocked_id", sa.BINARY(16), nullable=False, index=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id"),
        sa.Index("ix_blocks_blocker_id_created_at", "blocker_id", "created_at"),
    )
