"""Parsers of one non-empty CSV cell. Each raises ValueError with a cause for the editor."""

import re
import unicodedata
from decimal import Decimal

from pydantic import HttpUrl

from hairpin.catalog.models import ALIAS_SEPARATOR
from hairpin.catalog.normalization import build_name_key
from hairpin.catalog.schemas import get_max_model_year
from hairpin.limits import catalog as limits
from hairpin.motorcycle_categories import MotorcycleCategory

KRW_PER_MAN = 10_000
# A lower price was written in another unit, such as 850 for 850만원.
MIN_PRICE_KRW = 100_000

PLAIN_NUMBER = re.compile(r"[0-9]+(\.[0-9]+)?")
GROUPED_NUMBER = re.compile(r"[1-9][0-9]{0,2}([, '][0-9]{3})+(\.[0-9]+)?")
# A single dot, as in 1.234, is a decimal point and never matches this.
DOT_GROUPED_NUMBER = re.compile(r"[1-9][0-9]{0,2}((\.[0-9]{3}){2,}|(\.[0-9]{3})+(?=,))(,[0-9]+)?")
DECIMAL_COMMA_NUMBER = re.compile(r"[0-9]+( [0-9]{3})*,[0-9]+")
# CP949 stores the won sign as a backslash.
CURRENCY_SYMBOLS = re.compile(r"^(₩|\\|krw) ?| ?(원|₩|krw)$")
ALIAS_SEPARATORS = re.compile(r"[;,|]")

KOREAN_CATEGORY_NAMES = {
    "네이키드": MotorcycleCategory.NAKED,
    "스포츠": MotorcycleCategory.SPORT,
    "투어링": MotorcycleCategory.TOURING,
    "투어러": MotorcycleCategory.TOURING,
    "어드벤처": MotorcycleCategory.ADVENTURE,
    "크루저": MotorcycleCategory.CRUISER,
    "스쿠터": MotorcycleCategory.SCOOTER,
    "오프로드": MotorcycleCategory.OFFROAD,
    "클래식": MotorcycleCategory.CLASSIC,
}
CATEGORIES_BY_NAME = {item.value: item for item in MotorcycleCategory} | KOREAN_CATEGORY_NAMES


def parse_name(text: str, *, max_length: int) -> str:
    if "?" in text or "\ufffd" in text:
        raise ValueError("has a character lost in encoding; save the file as CSV UTF-8")
    name_key = build_name_key(text)
    if not name_key:
        raise ValueError("must contain a letter or digit")
    if max(len(text), len(name_key)) > max_length:
        raise ValueError(f"must have at most {max_length} characters")
    return text


def parse_aliases(text: str) -> str | None:
    aliases = [alias.strip() for alias in ALIAS_SEPARATORS.split(text)]
    joined = ALIAS_SEPARATOR.join(dict.fromkeys(filter(build_name_key, aliases)))
    return parse_name(joined, max_length=limits.MAX_MODEL_ALIASES_LENGTH) if joined else None


def parse_category(text: str) -> MotorcycleCategory:
    category = CATEGORIES_BY_NAME.get(build_name_key(text))
    if category is None:
        raise ValueError(f"must be one of {', '.join(MotorcycleCategory)}")
    return category


def parse_decimal(text: str, *, unit: str, minimum: int, maximum: int) -> float:
    number = _parse_number(_fold_number(text).removesuffix(unit))
    _check_range(number, minimum, maximum)
    return float(number)


def parse_integer(text: str, *, unit: str, minimum: int, maximum: int) -> int:
    number = _parse_number(_fold_number(text).removesuffix(unit))
    return _convert_to_integer(number, minimum, maximum)


def parse_year(text: str) -> int:
    return parse_integer(
        text.removesuffix("식"),
        unit="년",
        minimum=limits.MIN_MODEL_YEAR,
        maximum=get_max_model_year(),
    )


def parse_price(text: str) -> int:
    amount = CURRENCY_SYMBOLS.sub("", _fold_number(text))
    multiplier = KRW_PER_MAN if amount.endswith("만") else 1
    price = _parse_number(amount.removesuffix("만")) * multiplier
    return _convert_to_integer(price, MIN_PRICE_KRW, limits.MAX_MODEL_PRICE_KRW)


def parse_url(text: str) -> str:
    try:
        url = HttpUrl(text)
    except ValueError:
        raise ValueError("must be a URL that starts with http:// or https://") from None
    if url.username or url.password:
        raise ValueError("must not contain a user name or password")
    if len(str(url)) > limits.MAX_MODEL_URL_LENGTH:
        raise ValueError(f"must have at most {limits.MAX_MODEL_URL_LENGTH} characters")
    return str(url)


def _fold_number(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()


def _parse_number(text: str) -> Decimal:
    text = text.strip()
    if PLAIN_NUMBER.fullmatch(text) or GROUPED_NUMBER.fullmatch(text):
        return Decimal(re.sub(r"[, ']", "", text))
    if DOT_GROUPED_NUMBER.fullmatch(text) or DECIMAL_COMMA_NUMBER.fullmatch(text):
        return Decimal(re.sub(r"[. ]", "", text).replace(",", "."))
    raise ValueError("must be a positive number in the column's unit, without an exponent")


def _check_range(number: Decimal, minimum: int, maximum: int) -> None:
    if not minimum <= number <= maximum:
        raise ValueError(f"must be between {minimum} and {maximum}")


def _convert_to_integer(number: Decimal, minimum: int, maximum: int) -> int:
    if number != number.to_integral_value():
        raise ValueError("must be a whole number, with thousands written as 1254 or 1,254")
    _check_range(number, minimum, maximum)
    return int(number)
