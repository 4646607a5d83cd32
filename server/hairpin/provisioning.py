"""Creating, migrating and dropping the database that a URL names."""

from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from hairpin.database import CHARSET, COLLATION, CONNECT_TIMEOUT_SECONDS

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_unique_database_url(database_url: str, *, label: str) -> str:
    """Return the URL of a database with an unused name on the same server."""
    url = make_url(database_url)
    unique_url = url.set(database=f"{url.database}_{label}_{uuid4().hex[:12]}")
    return unique_url.render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    _execute_on_server(
        database_url,
        f"CREATE DATABASE IF NOT EXISTS {{name}} CHARACTER SET {CHARSET} COLLATE {COLLATION}",
    )


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}")


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    if not url.database:
        raise ValueError(f"database_url must name a database, got {url}")
    engine = create_engine(
        url.set(database=""),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name=name))
