"""The starter catalogue, loaded through the operator's import."""

from pathlib import Path

from sqlalchemy.orm import Session

from hairpin.catalog.csv_reader import read_catalog_file
from hairpin.catalog.importing import import_catalog

STARTER_CATALOG_PATH = Path(__file__).parents[3] / "server" / "data" / "starter_catalog.csv"


def seed_catalog(session: Session) -> None:
    file = read_catalog_file(STARTER_CATALOG_PATH.read_bytes())
    import_catalog(session, file=file, dry_run=False)
