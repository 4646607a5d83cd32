"""Merges the brand columns of a catalogue file into the stored brands."""

from collections.abc import Sequence

from hairpin.catalog.brands import map_spellings_to_keys
from hairpin.catalog.csv_reader import CatalogRow
from hairpin.catalog.models import Brand, split_aliases
from hairpin.catalog.normalization import build_name_key
from hairpin.catalog.schemas import ImportIssue

BRAND_COLUMN_NAMES = ("brand", "brand_ko", "brand_aliases")


class BrandMerger:
    """Works on detached copies, so that a dry run writes nothing."""

    def __init__(self, stored_brands: Sequence[Brand]) -> None:
        self.brands = {
            brand.key: Brand(
                key=brand.key, name=brand.name, name_ko=brand.name_ko, aliases=brand.aliases
            )
            for brand in stored_brands
        }
        self.issues: list[ImportIssue] = []
        self._keys_by_spelling = map_spellings_to_keys(stored_brands)
        self._first_rows: dict[tuple[str, str], CatalogRow] = {}

    def merge_rows(self, rows: Sequence[CatalogRow]) -> list[str]:
        """Return each row's brand key."""
        distinct_rows = {_get_brand_cells(row): row for row in reversed(rows)}.values()
        # Rows that declare spellings go first, so that 혼다 in an earlier row is not a new brand.
        for row in sorted(distinct_rows, key=lambda row: (not _list_spellings(row), row.number)):
            self._merge_row(row)
        return [self._keys_by_spelling[build_name_key(row.values["brand"])] for row in rows]

    def _merge_row(self, row: CatalogRow) -> None:
        name = row.values["brand"]
        key = self._keys_by_spelling.setdefault(build_name_key(name), build_name_key(name))
        brand = self.brands.setdefault(key, Brand(key=key, name=name))
        if build_name_key(name) == key and self._first_rows.setdefault((key, "brand"), row) is row:
            brand.name = name
        if name_ko := self._read_consistent_value(row, key, "brand_ko"):
            brand.name_ko = name_ko
        if aliases := self._read_consistent_value(row, key, "brand_aliases"):
            brand.aliases = aliases
        for column_name, spelling in _list_spellings(row):
            owner_key = self._keys_by_spelling.setdefault(build_name_key(spelling), key)
            if owner_key != key:
                cause = f"{spelling!r} already names the brand {self.brands[owner_key].name!r}"
                self.issues.append(ImportIssue(row=row.number, column=column_name, cause=cause))

    def _read_consistent_value(self, row: CatalogRow, key: str, column_name: str) -> str | None:
        """The rows of one brand may leave the cell empty, but must not disagree."""
        value: str | None = row.values.get(column_name)
        if value is not None:
            first_row = self._first_rows.setdefault((key, column_name), row)
            if first_row.values[column_name] != value:
                cause = f"differs from row {first_row.number} of the same brand; got {value!r}"
                self.issues.append(ImportIssue(row=row.number, column=column_name, cause=cause))
        return value


def _get_brand_cells(row: CatalogRow) -> tuple[str | None, ...]:
    return tuple(row.values.get(name) for name in BRAND_COLUMN_NAMES)


def _list_spellings(row: CatalogRow) -> list[tuple[str, str]]:
    return [
        (column_name, spelling)
        for column_name in ("brand_ko", "brand_aliases")
        for spelling in split_aliases(row.values.get(column_name))
    ]
