import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hairpin.catalog.csv_reader import read_catalog_file
from hairpin.catalog.errors import InvalidCatalogFileError
from hairpin.limits.catalog import MAX_CATALOG_IMPORT_ISSUES
from tests.catalog.factories import build_csv

HEADER = "brand,name,category,displacement_cc,year"
ROW = "혼다,Gold Wing,touring,1833,2021"
EXPECTED_VALUES = {
    "brand": "혼다",
    "name": "Gold Wing",
    "category": "touring",
    "displacement_cc": 1833,
    "year": 2021,
}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(f"{HEADER}\r\n{ROW}\r\n".encode("cp949"), id="cp949"),
        pytest.param(f"{HEADER}\n{ROW}".encode("utf-8-sig"), id="bom"),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", ";").encode(), id="semicolons"),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", "\t").encode(), id="tabs"),
        pytest.param(f"{HEADER}\n\n,,,,\n{ROW}\n \n".encode(), id="empty_rows"),
        pytest.param(f"Models, by year,,,\n\n{HEADER}\n{ROW}".encode(), id="title"),
        pytest.param(
            "YEAR,Displacement (cc), Name ,Brand,Category\n"
            '2021,"1,833",Gold Wing,혼다,Touring'.encode(),
            id="header_case_and_order",
        ),
        pytest.param(
            "제조사,모델명,분류,배기량,연식\n혼다,Gold Wing,투어링,1833cc,2021년식".encode(),
            id="korean_header",
        ),
    ],
)
def test_reads_files_as_editors_save_them(content):
    file = read_catalog_file(content)

    assert ([row.values for row in file.rows], file.issues) == ([EXPECTED_VALUES], [])


@pytest.mark.parametrize(
    ("column", "cell", "expected_value"),
    [
        ("ref_price_krw", "8,500,000", 8_500_000),
        ("ref_price_krw", "8.500.000", 8_500_000),
        ("ref_price_krw", "8 500 000", 8_500_000),
        ("ref_price_krw", "₩8,500,000", 8_500_000),
        ("ref_price_krw", "\\8,500,000", 8_500_000),
        ("ref_price_krw", "850만원", 8_500_000),
        ("ref_price_krw", "-", None),
        ("fuel_l", "12,5", 12.5),
        ("seat_height_mm", "805.0", 805),
    ],
)
def test_reads_numbers(column, cell, expected_value):
    assert read_catalog_file(build_csv({column: cell})).rows[0].values[column] == expected_value


@pytest.mark.parametrize(
    ("column", "cell", "expected_cause"),
    [
        ("name", "", "is required"),
        ("name", "T?n?r? 700", "lost in encoding"),
        ("displacement_cc", "1.254", "whole number"),
        ("ref_price_krw", "850", "between"),
        ("ref_price_krw", "1.23E+07", "exponent"),
        ("power_hp", "54 kW", "unit"),
        ("power_hp", "0", "between"),
        ("official_url", "javascript:alert(1)", "http://"),
        ("retailer_url", "www.example.com", "http://"),
    ],
)
def test_reports_the_row_column_and_cause(column, cell, expected_cause):
    (issue,) = read_catalog_file(build_csv({column: cell})).issues

    assert (issue.row, issue.column) == (2, column)
    assert expected_cause in issue.cause


def test_reports_an_unquoted_thousands_separator():
    (issue,) = read_catalog_file(f"{HEADER}\n{ROW.replace('1833', '1,833')}".encode()).issues

    assert "needs quotes" in issue.cause


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "no header"),
        (HEADER.encode(), "no model"),
        (HEADER.encode("utf-16"), "not UTF-8 or CP949"),
        (b"brand,name,category,year\n", "is missing"),
        (f"{HEADER},year\n".encode(), "more than once"),
        (f'{HEADER}\n"{ROW}\n{ROW}'.encode(), "quotes are malformed"),
    ],
)
def test_refuses_an_unreadable_file(content, expected_cause):
    with pytest.raises(InvalidCatalogFileError) as error:
        read_catalog_file(content)

    assert expected_cause in error.value.issues[0].cause


def test_lists_ignored_columns():
    assert read_catalog_file(build_csv({"note": "new"})).ignored_columns == ["note"]


def test_stops_at_the_issue_limit():
    rows = [{"year": 1}] * (2 * MAX_CATALOG_IMPORT_ISSUES)

    assert len(read_catalog_file(build_csv(*rows)).issues) == MAX_CATALOG_IMPORT_ISSUES


@settings(derandomize=True, database=None, deadline=None, max_examples=200)
@given(st.text(alphabet=',;"\r\n\x00 .-0159만원eé', max_size=40))
def test_arbitrary_trailing_text_is_read_or_reported(text):
    content = f"{HEADER},ref_price_krw\n{ROW},{text}".encode()

    try:
        file = read_catalog_file(content)
        outcomes = [*file.rows, *file.issues]
    except InvalidCatalogFileError as error:
        outcomes = error.issues

    assert outcomes
