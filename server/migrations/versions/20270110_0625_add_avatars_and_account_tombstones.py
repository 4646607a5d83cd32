"""Add avatars and account tombstones"""

import sqlalchemy as sa
from alembic import op

revision = "profile"
down_revision = "maintenance"


def upgrade() -> None:
    op.add_column("users", sa.Column("avatar_photo_id", sa.BINARY(16), nullable=True))
    op.create_index(op.f("ix_users_avatar_photo_id"), "users", ["avatar_photo_id"])
    op.create_foreign_key(
        op.f("fk_users_avatar_photo_id"),
        "users",
        "photos",
        ["avatar_photo_id"],
        ["id"],
        ondelete="SET NULL",
    )

    op.create_table(
        "account_tombstones",
        sa.Column("user_id_hash", sa.BINARY(32), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash"),
    )
