"""Create crews"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "crews"
down_revision = "sharing"


def upgrade() -> None:
    op.create_table(
        "crews",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(30), nullable=False),
        sa.Column("region", sa.String(32), nullable=False),
        sa.Column("style", sa.String(32), nullable=False),
        sa.Column("description", sa.String(1000), nullable=False),
        sa.Column("leader_id", sa.BINARY(16), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("last_seq", sa.Integer(), nullable=False),
        sa.Column("last_sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_crews_created_at_id_name"), "crews", ["created_at", "id", "name"])
    op.create_index(op.f("ix_crews_region_created_at"), "crews", ["region", "created_at"])
    op.create_index(op.f("ix_crews_style_created_at"), "crews", ["style", "created_at"])
    op.create_table(
        "crew_members",
        sa.Column("crew_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("last_read_seq", sa.Integer(), nullable=False),
        sa.Column("joined_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["crews.id"], name=op.f("fk_crew_members_crew_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_crew_members_user_id")),
        sa.PrimaryKeyConstraint("crew_id", "user_id"),
    )
    op.create_index(op.f("ix_crew_members_user_id"), "crew_members", ["user_id"])
    op.create_table(
        "crew_messages",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("author_id", sa.BINARY(16), nullable=True),
        sa.Column("crew_id", sa.BINARY(16), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(2000), nullable=False),
        sa.Column("notice", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("moderation_state", sa.String(32), nullable=False),
        sa.Column("moderation_reason", sa.String(32), nullable=True),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_crew_messages_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["crews.id"], name=op.f("fk_crew_messages_crew_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("crew_id", "seq", name=op.f("uq_crew_messages_crew_id_seq")),
    )
    op.create_index(
        op.f("ix_crew_messages_author_id_crew_id"),
        "crew_messages",
        ["author_id", "crew_id"],
    )
    op.create_table(
        "crew_removals",
        sa.Column("crew_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("removed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["crews.id"], name=op.f("fk_crew_removals_crew_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_crew_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("crew_id", "user_id"),
    )
    op.create_index(op.f("ix_crew_removals_user_id"), "crew_removals", ["user_id"])
    op.create_table(
        "schedules",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("crew_id", sa.BINARY(16), nullable=False),
        sa.Column("title", sa.String(60), nullable=False),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("meet_point", sa.String(100), nullable=False),
        sa.Column("note", sa.String(1000), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["crews.id"], name=op.f("fk_schedules_crew_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_schedules_crew_id_starts_at"), "schedules", ["crew_id", "starts_at"])
    op.create_table(
        "attendances",
        sa.Column("schedule_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("crew_id", sa.BINARY(16), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id", "user_id"],
            ["crew_members.crew_id", "crew_members.user_id"],
            name=op.f("fk_attendances_crew_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["schedule_id"],
            ["schedules.id"],
            name=op.f("fk_attendances_schedule_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("schedule_id", "user_id"),
    )
    op.create_index(op.f("ix_attendances_crew_id_user_id"), "attendances", ["crew_id", "user_id"])
