"""Applies a catalogue file: upserts by brand, name and year, all or nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hairpin.catalog.brand_merging import BrandMerger
from hairpin.catalog.csv_reader import CatalogFile, CatalogRow
from hairpin.catalog.errors import InvalidCatalogFileError
from hairpin.catalog.models import Brand, CatalogModel, CatalogRevision
from hairpin.catalog.normalization import build_name_key
from hairpin.catalog.schemas import ImportIssue, ImportResponse

ModelKey = tuple[str, str, int]
ModelValues = dict[str, Any]

MODEL_COLUMNS = CatalogModel.__table__.columns
IDENTITY_COLUMN_NAMES = {"id", "brand_key", "name_key", "year"}
REVISION_ROW_ID = 1


@dataclass(frozen=True)
class Changes:
    created: list[ModelValues]
    updated: list[ModelValues]
    unchanged_count: int


def import_catalog(session: Session, *, file: CatalogFile, dry_run: bool) -> ImportResponse:
    """Raises InvalidCatalogFileError, on which the caller must roll back."""
    if not dry_run:
        _start_revision(session)
    brands = BrandMerger(session.scalars(select(Brand)).all())
    brand_keys = brands.merge_rows(file.rows)
    rows_by_key, duplicate_issues = _group_rows(file.rows, brand_keys)
    issues = [*file.issues, *brands.issues, *duplicate_issues]
    if issues:
        raise InvalidCatalogFileError(sorted(issues, key=lambda issue: issue.row or 0))

    changes = _compare_with_stored(session, rows_by_key)
    if not dry_run:
        for brand in brands.brands.values():
            session.merge(brand)
        session.flush()
        _upsert_models(session, changes.created + changes.updated)
    return ImportResponse(
        dry_run=dry_run,
        created_count=len(changes.created),
        updated_count=len(changes.updated),
        unchanged_count=changes.unchanged_count,
        ignored_columns=file.ignored_columns,
    )


def _start_revision(session: Session) -> None:
    token = uuid4()
    statement = insert(CatalogRevision).values(id=REVISION_ROW_ID, token=token)
    session.execute(statement.on_duplicate_key_update(token=token))


def _group_rows(
    rows: Sequence[CatalogRow], brand_keys: Sequence[str]
) -> tuple[dict[ModelKey, CatalogRow], list[ImportIssue]]:
    """An exact repetition of a row is harmless; one with other values is an issue."""
    rows_by_key: dict[ModelKey, CatalogRow] = {}
    issues = []
    for row, brand_key in zip(rows, brand_keys, strict=True):
        key = (brand_key, build_name_key(row.values["name"]), row.values["year"])
        first_row = rows_by_key.setdefault(key, row)
        if first_row.values != row.values:
            cause = f"repeats the brand, name and year of row {first_row.number} with other values"
            issues.append(ImportIssue(row=row.number, column="name", cause=cause))
    return rows_by_key, issues


def _compare_with_stored(session: Session, rows_by_key: dict[ModelKey, CatalogRow]) -> Changes:
    stored_by_key = {
        (stored.brand_key, stored.name_key, stored.year): stored
        for stored in session.execute(select(*MODEL_COLUMNS))
    }
    empty_model = dict.fromkeys(MODEL_COLUMNS.keys())
    created, updated = [], []
    for key, row in rows_by_key.items():
        values = {name: value for name, value in row.values.items() if name in empty_model}
        if key not in stored_by_key:
            identity = {"id": uuid4(), "brand_key": key[0], "name_key": key[1]}
            created.append(empty_model | values | identity)
        elif (stored := stored_by_key[key]._asdict()) != stored | values:
            updated.append(stored | values)
    return Changes(created, updated, len(rows_by_key) - len(created) - len(updated))


def _upsert_models(session: Session, models: list[ModelValues]) -> None:
    if not models:
        return
    statement = insert(CatalogModel)
    names = [column.name for column in MODEL_COLUMNS if column.name not in IDENTITY_COLUMN_NAMES]
    statement = statement.on_duplicate_key_update(
        {name: statement.inserted[name] for name in names}
    )
    # Primary key order lets InnoDB fill its pages sequentially.
    session.connection().execute(statement, sorted(models, key=lambda model: model["id"].int))
