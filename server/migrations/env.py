"""Alembic's entry point. Migrations only go forward: to go back, restore a backup."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum, NullPool, create_engine

import hairpin.main  # noqa: F401 - imports every domain, which registers its tables
from hairpin.column_types import BinaryUuid, UtcDateTime
from hairpin.config import DatabaseSettings
from hairpin.database import CHARSET, Base


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom column types as SQL types, so that a migration imports no application code."""
    if isinstance(item, BinaryUuid):
        return "sa.BINARY(16)"
    if isinstance(item, UtcDateTime):
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url, poolclass=NullPool, connect_args={"charset": CHARSET})
    with engine.connect() as connection:
        context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
