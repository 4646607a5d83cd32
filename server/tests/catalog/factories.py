import csv
import io

from sqlalchemy import select

from hairpin.catalog.csv_reader import read_catalog_file
from hairpin.catalog.importing import import_catalog
from hairpin.catalog.models import CatalogModel

DEFAULT_ROW = {
    "brand": "Yamaha",
    "name": "MT-07",
    "category": "naked",
    "displacement_cc": 689,
    "year": 2021,
}


def build_csv(*rows):
    """Each row overrides DEFAULT_ROW, by column name."""
    full_rows = [DEFAULT_ROW | row for row in rows]
    output = io.StringIO()
    writer = csv.DictWriter(output, list(dict.fromkeys(name for row in full_rows for name in row)))
    writer.writeheader()
    writer.writerows(full_rows)
    return output.getvalue().encode()


def import_models(session, *rows):
    import_catalog(session, file=read_catalog_file(build_csv(*rows)), dry_run=False)
    session.commit()


def create_model(session, **columns):
    import_models(session, columns)
    row = DEFAULT_ROW | columns
    return session.scalars(select(CatalogModel).filter_by(name=row["name"], year=row["year"])).one()
