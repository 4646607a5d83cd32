"""Reads a catalogue file into validated rows, without touching the database."""

import csv
import io
import reprlib
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice
from typing import Any

from hairpin.catalog.csv_columns import COLUMNS, Column, find_column
from hairpin.catalog.errors import InvalidCatalogFileError
from hairpin.catalog.schemas import ImportIssue
from hairpin.limits.catalog import MAX_CATALOG_IMPORT_ISSUES, MAX_CATALOG_IMPORT_ROWS
from hairpin.schemas import normalize_single_line_text

DELIMITERS = ",;\t|"
MAX_HEADER_ROW = 50
# Most cells repeat: brands, categories, years and common figures.
CELL_CACHE_SIZE = 16_384
MISSING_VALUE_MARKERS = {"", "-", "\u2013", "\u2014", "n/a", "na", "#n/a", "null", "미정", "없음"}


@dataclass(frozen=True)
class CatalogRow:
    """`values` is keyed by column name, and has no entry for a column that the file lacks."""

    number: int
    values: dict[str, Any]


@dataclass(frozen=True)
class CatalogFile:
    """`rows` holds the valid rows, and `issues` describes the others."""

    rows: list[CatalogRow]
    issues: list[ImportIssue]
    ignored_columns: list[str]


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    titles: list[str]
    columns: list[Column | None]

    @property
    def known_columns(self) -> list[Column]:
        return [column for column in self.columns if column is not None]


def read_catalog_file(content: bytes) -> CatalogFile:
    text = _decode_content(content)
    header = _find_header(text)
    rows: list[CatalogRow] = []
    issues: list[ImportIssue] = []
    for number, cells in _read_data_records(text, header):
        values, row_issues = _parse_record(header, number, cells)
        if not row_issues:
            rows.append(CatalogRow(number, values))
        issues += row_issues
        if len(issues) >= MAX_CATALOG_IMPORT_ISSUES:
            break
        if len(rows) > MAX_CATALOG_IMPORT_ROWS:
            raise _build_error(f"The file has more than {MAX_CATALOG_IMPORT_ROWS} models.", number)
    if not rows and not issues:
        raise _build_error("The file has no model below its header.", header.row_number)
    ignored_columns = [title for title in header.titles if title and not find_column(title)]
    return CatalogFile(rows, issues, ignored_columns)


def _decode_content(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        try:
            return content.decode("cp949")
        except UnicodeDecodeError:
            raise _build_error("The file is not UTF-8 or CP949; save it as CSV UTF-8.") from None


def _find_header(text: str) -> Header:
    """Take the row, split by any delimiter, that names the most columns."""
    lines = islice(io.StringIO(text, newline=""), MAX_HEADER_ROW)
    candidates = [
        Header(number, delimiter, titles, [find_column(title) for title in titles])
        for number, line in enumerate(lines, start=1)
        for delimiter in DELIMITERS
        for titles in [_split_header_line(line, delimiter)]
    ]
    header = max(candidates, key=lambda candidate: len(candidate.known_columns), default=None)
    if header is None or not header.known_columns:
        required = ", ".join(column.name for column in COLUMNS if column.is_required)
        raise _build_error(f"The first {MAX_HEADER_ROW} rows have no header with {required}.")

    issues = []
    for column in COLUMNS:
        count = header.known_columns.count(column)
        if count > 1 or (count == 0 and column.is_required):
            cause = "appears more than once in the header" if count else "is missing in the header"
            issues.append(ImportIssue(row=header.row_number, column=column.name, cause=cause))
    if issues:
        raise InvalidCatalogFileError(issues)
    return header


def _split_header_line(line: str, delimiter: str) -> list[str]:
    reader = csv.reader(
        [line[: csv.field_size_limit()]], delimiter=delimiter, skipinitialspace=True
    )
    return [_normalize_cell(cell) for cell in next(reader, [])]


def _read_data_records(text: str, header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield each row's number and cells, skipping empty rows and repetitions of the header."""
    lines = islice(io.StringIO(text, newline=""), header.row_number, None)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    number = header.row_number
    try:
        for number, record in enumerate(reader, start=header.row_number + 1):
            cells = [_normalize_cell(cell) for cell in record]
            if any(cells) and cells != header.titles:
                yield number, cells
    except csv.Error as error:
        raise _build_error(f"The row's quotes are malformed: {error}.", number + 1) from error


def _parse_record(
    header: Header, number: int, cells: list[str]
) -> tuple[dict[str, Any], list[ImportIssue]]:
    if len(cells) < len(header.titles) or any(cells[len(header.titles) :]):
        cause = (
            f"The row has {len(cells)} cells and the header has {len(header.titles)}."
            f" A value that contains {header.delimiter!r} needs quotes."
        )
        return {}, [ImportIssue(row=number, cause=cause)]

    values, issues = {}, []
    for column, title, cell in zip(header.columns, header.titles, cells, strict=False):
        if column is not None:
            try:
                values[column.name] = _parse_cell(column, cell)
            except ValueError as error:
                cause = f"{error}; got {reprlib.repr(cell)}"
                issues.append(ImportIssue(row=number, column=title, cause=cause))
    return values, issues


@lru_cache(maxsize=CELL_CACHE_SIZE)
def _parse_cell(column: Column, cell: str) -> object:
    if cell.lower() not in MISSING_VALUE_MARKERS:
        return column.parse(cell)
    if column.is_required:
        raise ValueError("is required")
    return None


@lru_cache(maxsize=CELL_CACHE_SIZE)
def _normalize_cell(cell: str) -> str:
    return str(normalize_single_line_text(cell))


def _build_error(cause: str, row_number: int | None = None) -> InvalidCatalogFileError:
    return InvalidCatalogFileError([ImportIssue(row=row_number, cause=cause)])
