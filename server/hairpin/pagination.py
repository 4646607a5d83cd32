"""Keyset pagination: a page costs the same at any depth, and inserts never shift it."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache, cached_property
from types import GenericAlias
from typing import Any, Generic, TypeVar

from pydantic import ConfigDict, Field, TypeAdapter
from sqlalchemy import ColumnElement, Integer, Row, Select, and_, bindparam, or_
from sqlalchemy.orm import QueryableAttribute, Session

from hairpin.database import fetch_rows
from hairpin.errors import FieldErrorCode, ValidationFailedError
from hairpin.limits.requests import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from hairpin.schemas import ApiModel, Timestamp

ItemT = TypeVar("ItemT")
ConvertedT = TypeVar("ConvertedT")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]
RowSelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]


class PageQuery(ApiModel):
    """Declare as `Annotated[PageQuery, Query()]`; subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageResult(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None

    def to_page(self, convert_item: Callable[[ItemT], ConvertedT]) -> Page[ConvertedT]:
        return Page(items=[convert_item(item) for item in self.items], next_cursor=self.next_cursor)


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    *,
    order_by: Sequence[SortColumn],
    query: PageQuery,
    descending: bool = True,
    index_name: str | None = None,
) -> PageResult[ItemT]:
    """Fetch one page of a statement that selects one entity. See `fetch_row_page`."""
    page = fetch_row_page(
        session,
        statement,
        order_by=order_by,
        query=query,
        descending=descending,
        index_name=index_name,
    )
    return PageResult([row[0] for row in page.items], page.next_cursor)


def fetch_row_page(
    session: Session,
    statement: RowSelect,
    *,
    order_by: Sequence[SortColumn],
    query: PageQuery,
    descending: bool = True,
    index_name: str | None = None,
) -> PageResult[AnyRow]:
    """Fetch one page of rows, each with the `order_by` values appended.

    The `order_by` columns must be non-null and unique together, such as `(created_at, id)`.

    A list that can grow long passes `index_name`: the index of its equality filters followed by
    `order_by`. Left to choose, MariaDB reads such a list from its start to the cursor, and MySQL
    sorts all of it for the first page.
    """
    paginator = Paginator(
        statement, order_by=order_by, descending=descending, index_name=index_name
    )
    return paginator.fetch_page(session, query)


class Paginator:
    """The page statements of one list. A frequent list keeps an instance, to build them once."""

    def __init__(
        self,
        statement: RowSelect,
        *,
        order_by: Sequence[SortColumn],
        descending: bool = True,
        index_name: str | None = None,
    ) -> None:
        if index_name is not None:
            table = order_by[0].expression.table
            statement = statement.with_hint(table, f"FORCE INDEX ({index_name})")
        self._order_by = order_by
        self._descending = descending
        self._cursor_keys = [f"cursor_{index}" for index in range(len(order_by))]
        value_types: tuple[type, ...] = tuple(column.type.python_type for column in order_by)
        self._adapter = _get_cursor_adapter(value_types)
        self._first_page_statement = (
            statement.add_columns(*(column.label(None) for column in order_by))
            .order_by(*(column.desc() if descending else column.asc() for column in order_by))
            .limit(bindparam("page_limit", type_=Integer))
        )

    def fetch_page(self, session: Session, query: PageQuery) -> PageResult[AnyRow]:
        statement, page_parameters = self._prepare_page(query)
        return self._build_page(session.execute(statement, page_parameters).all(), query)

    def fetch_column_page(
        self, session: Session, query: PageQuery, parameters: dict[str, Any]
    ) -> PageResult[AnyRow]:
        """As `fetch_page`, but faster, for a statement with `parameters` that selects no entity."""
        statement, page_parameters = self._prepare_page(query)
        return self._build_page(fetch_rows(session, statement, parameters | page_parameters), query)

    @cached_property
    def _next_page_statement(self) -> RowSelect:
        values = [
            bindparam(key, type_=column.type)
            for key, column in zip(self._cursor_keys, self._order_by, strict=True)
        ]
        condition = build_keyset_condition(self._order_by, values, self._descending)
        return self._first_page_statement.where(condition)

    def _prepare_page(self, query: PageQuery) -> tuple[RowSelect, dict[str, Any]]:
        """Return the statement and its parameters. One extra row shows whether a page follows."""
        parameters = {"page_limit": query.limit + 1}
        if query.cursor is None:
            return self._first_page_statement, parameters
        values = _decode_cursor(query.cursor, self._adapter)
        cursor_parameters = dict(zip(self._cursor_keys, values, strict=True))
        return self._next_page_statement, parameters | cursor_parameters

    def _build_page(self, rows: Sequence[AnyRow], query: PageQuery) -> PageResult[AnyRow]:
        items = list(rows[: query.limit])
        if len(rows) <= query.limit:
            return PageResult(items, None)
        cursor_json = self._adapter.dump_json(tuple(items[-1][-len(self._order_by) :]))
        return PageResult(items, base64.urlsafe_b64encode(cursor_json).decode())


@cache
def _get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    annotations = tuple(Timestamp if item is datetime else item for item in value_types)
    cursor_type: Any = GenericAlias(tuple, annotations)
    return TypeAdapter(cursor_type, config=ConfigDict(allow_inf_nan=False))


def _decode_cursor(cursor: str, adapter: TypeAdapter[tuple[Any, ...]]) -> tuple[Any, ...]:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            "cursor must be a nextCursor of the same list.",
            fields={"cursor": FieldErrorCode.INVALID},
        ) from error


def build_keyset_condition(
    columns: Sequence[SortColumn], values: Sequence[Any], descending: bool
) -> ColumnElement[bool]:
    # Expanded, because MySQL does not use an index range for a row comparison `(a, b) < (x, y)`.
    column, value = columns[0], values[0]
    is_after: ColumnElement[bool] = column < value if descending else column > value
    if len(columns) == 1:
        return is_after
    tie_breaker = build_keyset_condition(columns[1:], values[1:], descending)
    return or_(is_after, and_(column == value, tie_breaker))
