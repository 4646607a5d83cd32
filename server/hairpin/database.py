"""The declarative base, the connection pool and the per-request transaction."""

from collections.abc import AsyncIterator, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar, TypeVar, TypeVarTuple
from uuid import UUID, uuid4

import anyio
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import Double, Engine, Enum, MetaData, Row, Select, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from hairpin.clock import get_current_time
from hairpin.column_types import BinaryUuid, UtcDateTime
from hairpin.errors import DatabaseUnavailableError

CHARSET = "utf8mb4"
# Unlike the servers' defaults, this collation exists in both MySQL and MariaDB and tells emoji
# apart. Tables inherit it from the database; the first migration sets it there.
COLLATION = "utf8mb4_unicode_520_ci"
CONNECT_TIMEOUT_SECONDS = 3
QUERY_TIMEOUT_SECONDS = 60
POOL_TIMEOUT_SECONDS = 15
# For sessions from `create_session`, which do not queue with the requests.
MAX_POOL_OVERFLOW = 10
# PyMySQL's own DATETIME parser is a regular expression, many times slower.
CONVERSIONS = {**conversions, FIELD_TYPE.DATETIME: datetime.fromisoformat}

ResultT = TypeVar("ResultT")
RowTs = TypeVarTuple("RowTs")

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        UUID: BinaryUuid,
        datetime: UtcDateTime,
        float: Double,
        # VARCHAR, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_pooled_engine(database_url: str, *, pool_size: int, max_overflow: int) -> Engine:
    return create_engine(
        database_url,
        isolation_level="READ COMMITTED",
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Closing a Session or a Connection already rolls back; the reset would add a round trip.
        pool_reset_on_return=None,
        hide_parameters=True,
        connect_args={
            "charset": CHARSET,
            "collation": COLLATION,
            "conv": CONVERSIONS,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": QUERY_TIMEOUT_SECONDS,
            "write_timeout": QUERY_TIMEOUT_SECONDS,
        },
    )


class Database:
    def __init__(self, database_url: str, *, pool_size: int) -> None:
        self.engine = create_pooled_engine(
            database_url, pool_size=pool_size, max_overflow=MAX_POOL_OVERFLOW
        )
        self.create_session = sessionmaker(self.engine, expire_on_commit=False)
        # Callers queue here, on the event loop. Queuing in the pool would occupy the worker
        # threads that the holders of the connections need in order to finish.
        self._semaphore = anyio.Semaphore(pool_size, fast_acquire=True)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Session]:
        """Yield a session for use in worker threads; commit on success, else roll back."""
        async with self._reserve_connection():
            session = self.create_session()
            finish: Callable[[Session], None] = Session.close
            try:
                yield session
                finish = _commit_and_close
            finally:
                if session.in_transaction():
                    with anyio.CancelScope(shield=True):
                        await run_in_threadpool(finish, session)

    async def run_transaction(self, operation: Callable[[Session], ResultT]) -> ResultT:
        """Run `operation` and commit in one worker thread. For sockets, jobs and the feed."""

        def run_operation() -> ResultT:
            with self.create_session.begin() as session:
                return operation(session)

        async with self._reserve_connection():
            return await run_in_threadpool(run_operation)

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        try:
            with anyio.fail_after(POOL_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise DatabaseUnavailableError from error
        try:
            yield
        finally:
            self._semaphore.release()


def fetch_rows(
    session: Session, statement: Select[*RowTs], parameters: Mapping[str, Any]
) -> Sequence[Row[*RowTs]]:
    """Run a frequent statement that selects columns only, without the ORM's result loading."""
    session.flush()
    return session.connection().execute(statement, parameters).all()


def _commit_and_close(session: Session) -> None:
    with session:
        session.commit()


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def get_session(request: Request) -> AsyncIterator[Session]:
    database = await get_database(request)
    async with database.begin_transaction() as session:
        yield session


DatabaseDep = Annotated[Database, Depends(get_database)]
# scope="function" ends the transaction before the response is sent, so services never commit.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
