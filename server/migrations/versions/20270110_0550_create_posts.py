"""Create posts, comments, reactions and saved posts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "community"
down_revision = "moderation"


def build_content_items() -> list[SchemaItem]:
    return [
        sa.Column("id", sa.BINARY(16), primary_key=True),
        sa.Column("author_id", sa.BINARY(16), nullable=True),
        sa.Column("moderation_state", sa.String(32), nullable=False),
        sa.Column("moderation_reason", sa.String(32), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="SET NULL"),
    ]


def upgrade() -> None:
    op.create_table(
        "posts",
        *build_content_items(),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("title", sa.String(80), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("ride_on_count", sa.Integer(), nullable=False),
        sa.Column("helpful_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("edited_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Index("ix_posts_created_at", "created_at"),
        sa.Index("ix_posts_category_created_at", "category", "created_at"),
        sa.Index("ix_posts_author_id_created_at", "author_id", "created_at"),
    )
    op.create_table(
        "post_photos",
        sa.Column("parent_id", sa.BINARY(16), nullable=False),
        sa.Column("photo_id", sa.BINARY(16), nullable=False, index=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["parent_id"], ["posts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("parent_id", "photo_id"),
    )
    op.create_table(
        "comments",
        *build_content_items(),
        sa.Column("post_id", sa.BINARY(16), nullable=False),
        sa.Column("body", sa.String(1000), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], ondelete="CASCADE"),
        sa.Index("ix_comments_post_id_created_at", "post_id", "created_at"),
        sa.Index("ix_comments_author_id_post_id", "author_id", "post_id"),
    )
    op.create_table(
        "reactions",
        sa.Column("id", sa.BINARY(16), primary_key=True),
        sa.Column("post_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True, index=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.UniqueConstraint("post_id", "user_id", "type"),
    )
    op.create_table(
        "saved_posts",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("post_id", sa.BINARY(16), nullable=False, index=True),
        sa.Column("saved_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "post_id"),
        sa.Index("ix_saved_posts_user_id_saved_at", "user_id", "saved_at", "post_id"),
    )
