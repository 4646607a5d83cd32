import re
from pathlib import Path

from hairpin.openapi import collect_limits

LIMITS_PAGE_PATH = Path(__file__).parents[3] / "docs" / "limits.md"
# Matches the last two cells of "| Title | 80 characters | `MAX_POST_TITLE_LENGTH` |".
ROW_PATTERN = re.compile(r"\| (?P<value>[^|]+?) +\| `(?P<name>\w+)` +\|$", re.MULTILINE)
RATE_PATTERN = re.compile(r"(?P<count>\d+) in (?P<duration>\d+) (?P<unit>\w+)")
SECONDS_BY_UNIT = {"s": 1, "min": 60, "h": 3600}
BYTES_PER_MIB = 1024 * 1024


def parse_value(cell):
    text = cell.replace(",", "")
    if rate := RATE_PATTERN.fullmatch(text):
        window_seconds = int(rate["duration"]) * SECONDS_BY_UNIT[rate["unit"]]
        return {"maxCount": int(rate["count"]), "windowSeconds": window_seconds}
    number, _, unit = text.partition(" ")
    return int(number) * (BYTES_PER_MIB if unit == "MiB" else 1)


def test_limits_page_lists_every_constant_with_its_value():
    rows = ROW_PATTERN.finditer(LIMITS_PAGE_PATH.read_text(encoding="utf-8"))

    assert {row["name"]: parse_value(row["value"]) for row in rows} == collect_limits()
