"""Reads and validates the rows of the register's CSV file."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from functools import lru_cache
from itertools import chain
from operator import itemgetter
from typing import BinaryIO, NamedTuple

import pyzstd

COLUMN_NAMES = (
    *("straat", "huisnummer", "huisletter", "huisnummertoevoeging", "postcode"),
    *("woonplaats", "gemeente", "provincie", "lat", "lon"),
)
DELIMITERS = ";,\t"
LATITUDE_RANGE = (50.5, 54.0)
LONGITUDE_RANGE = (3.0, 7.5)
MAX_HOUSE_NUMBER = 99_999
# The published file has 8 decimals, less any trailing zeros.
MIN_FINAL_DECIMAL_COUNT = 4

_POSTCODE = re.compile(r"[1-9][0-9]{3}[A-Z]{2}")
_COMPLETE_LINE_END = re.compile(rf'(?:[\r\n]|[.,][0-9]{{{MIN_FINAL_DECIMAL_COUNT},}}"?\s*)\Z')


class AddressFileError(Exception):
    pass


class AddressRow(NamedTuple):
    street: str
    number: int
    suffix: str
    postcode: str
    town: str
    municipality: str
    province: str
    lat: float
    lng: float


def read_address_rows(file: BinaryIO, *, is_compressed: bool) -> Iterator[AddressRow]:
    try:
        source = pyzstd.ZstdFile(file) if is_compressed else file
        with io.TextIOWrapper(source, encoding="utf-8-sig", newline="") as lines:
            yield from _parse_lines(_check_last_line(lines))
    except EOFError as error:
        raise AddressFileError("The compressed file is truncated. Download it again.") from error
    except pyzstd.ZstdError as error:
        raise AddressFileError(f"The file is not valid Zstandard data: {error}") from error
    except UnicodeDecodeError as error:
        raise AddressFileError(
            "The file is not UTF-8 text. Expected a CSV file in UTF-8, or one named *.zst."
        ) from error
    except csv.Error as error:
        raise AddressFileError(f"The file is not valid CSV: {error}") from error


def _check_last_line(lines: Iterator[str]) -> Iterator[str]:
    """Yield `lines`, but reject a last one that ends before its longitude does."""
    line = next(lines, "")
    for next_line in lines:
        yield line
        line = next_line
    if line.strip() and not _COMPLETE_LINE_END.search(line):
        raise AddressFileError(
            f"The file is truncated: its last line {line[:120]!r} has no line break."
        )
    yield line


def _parse_lines(lines: Iterator[str]) -> Iterator[AddressRow]:
    header_line = next(lines)
    reader = csv.reader(
        chain([header_line], lines), delimiter=max(DELIMITERS, key=header_line.count)
    )
    header = [name.strip().lower() for name in next(reader, [])]
    if missing_names := [name for name in COLUMN_NAMES if name not in header]:
        raise AddressFileError(
            f"Line 1 lacks the columns {', '.join(missing_names)}. "
            f"Expected the header {';'.join(COLUMN_NAMES)}, found {header_line.strip()[:120]!r}."
        )
    select_fields = itemgetter(*map(header.index, COLUMN_NAMES))
    for fields in reader:
        try:
            if len(fields) != len(header):
                raise ValueError(f"expected {len(header)} fields, found {len(fields)}")
            yield _parse_row(map(str.strip, select_fields(fields)))
        except ValueError as error:
            is_blank = not "".join(fields).strip()
            if not is_blank:
                raise AddressFileError(f"Line {reader.line_num}: {error}.") from error


def _parse_row(fields: Iterable[str]) -> AddressRow:
    street, number, letter, addition, postcode, town, municipality, province, lat, lng = fields
    if not (street and town):
        raise ValueError("straat and woonplaats must not be empty")
    if not (number.isdecimal() and int(number) <= MAX_HOUSE_NUMBER):
        raise ValueError(f"huisnummer={number!r} is not an integer up to {MAX_HOUSE_NUMBER}")
    return AddressRow(
        " ".join(street.split()),
        int(number),
        f"{letter}-{addition}" if addition else letter,
        _parse_postcode(postcode),
        " ".join(town.split()),
        municipality,
        province,
        _parse_degrees("lat", lat, LATITUDE_RANGE),
        _parse_degrees("lon", lng, LONGITUDE_RANGE),
    )


@lru_cache(maxsize=1)
def _parse_postcode(text: str) -> str:
    postcode = "".join(text.split()).upper()
    if not _POSTCODE.fullmatch(postcode):
        raise ValueError(f"postcode={text!r} is not four digits and two letters")
    return postcode


def _parse_degrees(column_name: str, text: str, valid_range: tuple[float, float]) -> float:
    try:
        degrees = float(text.replace(",", "."))
    except ValueError:
        raise ValueError(f"{column_name}={text!r} is not a number") from None
    if not valid_range[0] <= degrees <= valid_range[1]:
        raise ValueError(f"{column_name}={text!r} is outside the Netherlands {valid_range}")
    return degrees
