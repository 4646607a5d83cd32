"""Keyset pagination: a page costs the same at any depth, and inserts never shift it."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from types import GenericAlias
from typing import Any, Generic, TypeVar

from pydantic import ConfigDict, Field, TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, and_, or_
from sqlalchemy.orm import QueryableAttribute, Session

from hairpin.errors import FieldErrorCode, ValidationFailedError
from hairpin.limits.requests import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from hairpin.schemas import ApiModel, Timestamp

ItemT = TypeVar("ItemT")
ConvertedT = TypeVar("ConvertedT")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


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
) -> PageResult[ItemT]:
    """Fetch one page of a statement that selects one entity. See `fetch_row_page`."""
    page = fetch_row_page(session, statement, order_by=order_by, query=query, descending=descending)
    return PageResult([row[0] for row in page.items], page.next_cursor)


def fetch_row_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    *,
    order_by: Sequence[SortColumn],
    query: PageQuery,
    descending: bool = True,
) -> PageResult[Row[*tuple[Any, ...]]]:
    """Fetch one page of rows, each with the `order_by` values appended.

    The `order_by` columns must be non-null and unique together, such as `(created_at, id)`.
    """
    value_types: tuple[type, ...] = tuple(column.type.python_type for column in order_by)
    adapter = _get_cursor_adapter(value_types)
    if query.cursor is not None:
        values = _decode_cursor(query.cursor, adapter)
        statement = statement.where(build_keyset_condition(order_by, values, descending))
    rows = session.execute(
        statement.add_columns(*(column.label(None) for column in order_by))
        .order_by(*(column.desc() if descending else column.asc() for column in order_by))
        .limit(query.limit + 1)
    ).all()
    items = list(rows[: query.limit])
    if len(rows) <= query.limit:
        return PageResult(items, None)
    last_values = tuple(items[-1][-len(order_by) :])
    return PageResult(items, base64.urlsafe_b64encode(adapter.dump_json(last_values)).decode())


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
