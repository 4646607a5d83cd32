"""The columns of a catalogue file."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from hairpin.catalog import csv_cells as cells
from hairpin.catalog.normalization import build_name_key
from hairpin.limits import catalog as limits


@dataclass(frozen=True, eq=False)
class Column:
    name: str
    parse: Callable[[str], object]
    other_headers: tuple[str, ...] = ()
    is_required: bool = False


_parse_brand = partial(cells.parse_name, max_length=limits.MAX_MODEL_BRAND_LENGTH)
_parse_model_name = partial(cells.parse_name, max_length=limits.MAX_MODEL_NAME_LENGTH)
# The ranges also catch a value in another unit, or 1.254 meant as 1,254.
_parse_displacement = partial(
    cells.parse_integer, unit="cc", minimum=20, maximum=limits.MAX_MODEL_DISPLACEMENT_CC
)
_parse_power = partial(cells.parse_decimal, unit="hp", minimum=1, maximum=700)
_parse_weight = partial(cells.parse_decimal, unit="kg", minimum=15, maximum=999)
_parse_seat_height = partial(cells.parse_integer, unit="mm", minimum=300, maximum=1200)
_parse_fuel = partial(cells.parse_decimal, unit="l", minimum=1, maximum=99)

COLUMNS = (
    Column("brand", _parse_brand, ("브랜드", "제조사"), is_required=True),
    Column("brand_ko", _parse_brand),
    Column("brand_aliases", cells.parse_aliases),
    Column("name", _parse_model_name, ("model", "모델", "모델명"), is_required=True),
    Column("aliases", cells.parse_aliases, ("aliases_ko", "별칭")),
    Column("category", cells.parse_category, ("장르", "카테고리", "분류"), is_required=True),
    Column("displacement_cc", _parse_displacement, ("cc", "배기량"), is_required=True),
    Column("year", cells.parse_year, ("연식", "연도"), is_required=True),
    Column("power_hp", _parse_power, ("출력",)),
    Column("weight_kg", _parse_weight, ("중량", "무게")),
    Column("seat_height_mm", _parse_seat_height, ("시트고",)),
    Column("fuel_l", _parse_fuel, ("연료탱크",)),
    Column("ref_price_krw", cells.parse_price, ("price", "price_krw", "가격", "참고가격")),
    Column("official_url", cells.parse_url),
    Column("retailer_url", cells.parse_url),
)


def find_column(header: str) -> Column | None:
    """Match regardless of case and separators: `Power (hp)` and `powerHp` are `power_hp`."""
    return _COLUMNS_BY_HEADER_KEY.get(_build_header_key(header))


def _build_header_key(header: str) -> str:
    return build_name_key(header).replace("_", "")


_COLUMNS_BY_HEADER_KEY = {
    _build_header_key(header): column
    for column in COLUMNS
    for header in (column.name, *column.other_headers)
}
