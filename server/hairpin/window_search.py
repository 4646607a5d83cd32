"""Paginated search by a condition that no index serves, such as a substring.

A request scans one window of an index, which bounds its time at any table size. Its cursor
continues after the window, so a short or empty page can have a next cursor.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy.orm import Session

from hairpin.pagination import (
    AnyRow,
    PageQuery,
    PageResult,
    Paginator,
    RowSelect,
    SortColumn,
    build_keyset_condition,
)


@dataclass(frozen=True)
class WindowSearch:
    """The window is `window_size` rows of `candidates`, which only the index must filter."""

    candidates: RowSelect
    window_size: int
    order_by: Sequence[SortColumn]
    index_name: str
    descending: bool = True

    def fetch_page(
        self, session: Session, matches: RowSelect, query: PageQuery, parameters: dict[str, Any]
    ) -> PageResult[AnyRow]:
        """`matches` selects columns of a subset of the candidates, and takes `parameters`."""
        last_candidate = self._create_paginator(self.candidates.offset(self.window_size - 1))
        window_end = last_candidate.fetch_column_page(
            session, PageQuery(cursor=query.cursor, limit=1), {}
        )
        if window_end.next_cursor is not None:
            last_values = window_end.items[0][-len(self.order_by) :]
            is_after_window = build_keyset_condition(self.order_by, last_values, self.descending)
            matches = matches.where(~is_after_window)
        page = self._create_paginator(matches).fetch_column_page(session, query, parameters)
        return PageResult(page.items, page.next_cursor or window_end.next_cursor)

    def _create_paginator(self, statement: RowSelect) -> Paginator:
        return Paginator(
            statement,
            order_by=self.order_by,
            descending=self.descending,
            index_name=self.index_name,
        )
