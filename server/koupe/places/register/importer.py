"""Builds the register's file from the CSV file, and replaces the previous one atomically."""

import os
from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path

from filelock import FileLock, Timeout
from rich.progress import Progress
from sqlalchemy import (
    URL,
    Connection,
    Insert,
    NullPool,
    create_engine,
    func,
    insert,
    select,
    text,
    update,
)

from koupe.places.register import tables
from koupe.places.register.csv_rows import AddressFileError, AddressRow, read_address_rows
from koupe.places.register.keys import split_name
from koupe.places.register.tables import MICRODEGREES_PER_DEGREE

BATCH_SIZE = 10_000

Values = dict[str, object]


class _IdAllocator:
    """Numbers towns, streets and sections in the order of their first row."""

    def __init__(self) -> None:
        self.town_ids: dict[tuple[str, str, str], int] = {}
        self.street_ids: dict[tuple[int, str], int] = {}
        self.section_ids: dict[tuple[int, str], int] = {}

    def allocate_section_id(self, row: AddressRow) -> int:
        town = (row.town, row.municipality, row.province)
        town_id = self.town_ids.setdefault(town, len(self.town_ids))
        street_id = self.street_ids.setdefault((town_id, row.street), len(self.street_ids))
        return self.section_ids.setdefault((street_id, row.postcode), len(self.section_ids))


def import_addresses(source_path: Path, register_path: Path) -> int:
    """Return the number of addresses. After any failure, `register_path` is unchanged."""
    register_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = register_path.with_suffix(".partial")
    try:
        lock = FileLock(register_path.with_suffix(".lock")).acquire(blocking=False)
    except Timeout as error:
        raise AddressFileError(f"Another import into {register_path} is running.") from error
    with lock:
        # A killed import leaves its file behind.
        partial_path.unlink(missing_ok=True)
        try:
            address_count = _build_file(source_path, partial_path)
            with partial_path.open("rb+") as file:
                os.fsync(file.fileno())
            partial_path.replace(register_path)
        finally:
            partial_path.unlink(missing_ok=True)
    return address_count


def _build_file(source_path: Path, output_path: Path) -> int:
    engine = create_engine(
        URL.create("sqlite", database=str(output_path)), poolclass=NullPool, hide_parameters=True
    )
    with (
        Progress() as progress,
        progress.open(source_path, "rb", description="Reading addresses") as file,
        engine.begin() as connection,
    ):
        # A failed import deletes the file, so it needs no rollback journal.
        connection.execute(text("PRAGMA journal_mode=OFF"))
        tables.metadata.create_all(connection)
        for statement in tables.VIRTUAL_TABLE_STATEMENTS:
            connection.execute(text(statement))

        ids = _IdAllocator()
        rows = read_address_rows(file, is_compressed=source_path.suffix.lower() == ".zst")
        address_count = _insert_addresses(connection, rows, ids)
        if address_count == 0:
            raise AddressFileError("The file has a header but no addresses.")
        steps = [_insert_towns, _insert_streets, _insert_sections]
        for step in progress.track(steps, description="Building indexes"):
            step(connection, ids)
    return address_count


def _insert_batches(connection: Connection, statement: Insert, rows: Iterator[Values]) -> int:
    row_count = 0
    while batch := list(islice(rows, BATCH_SIZE)):
        row_count += connection.execute(statement, batch).rowcount
    return row_count


def _insert_addresses(connection: Connection, rows: Iterable[AddressRow], ids: _IdAllocator) -> int:
    values: Iterator[Values] = (
        {
            "section_id": ids.allocate_section_id(row),
            "number": row.number,
            "suffix": row.suffix,
            "lat": round(row.lat * MICRODEGREES_PER_DEGREE),
            "lng": round(row.lng * MICRODEGREES_PER_DEGREE),
        }
        for row in rows
    )
    # The first row of a repeated address wins.
    return _insert_batches(connection, insert(tables.addresses).prefix_with("OR IGNORE"), values)


def _insert_towns(connection: Connection, ids: _IdAllocator) -> None:
    street_counts = Counter(town_id for town_id, _ in ids.street_ids)
    towns = [
        {
            "id": town_id,
            "name": name,
            "municipality": municipality,
            "province": province,
            "street_count": street_counts[town_id],
        }
        for (name, municipality, province), town_id in ids.town_ids.items()
    ]
    connection.execute(insert(tables.towns), towns)


def _insert_streets(connection: Connection, ids: _IdAllocator) -> None:
    items = iter(ids.street_ids.items())
    while batch := list(islice(items, BATCH_SIZE)):
        streets, documents = [], []
        for (town_id, name), street_id in batch:
            words = split_name(name)
            key = "".join(words)
            streets.append({"id": street_id, "town_id": town_id, "name": name, "key": key})
            # The key is a term too, so that a name matches with its spaces omitted or misplaced.
            terms = " ".join(dict.fromkeys([*words, key]))
            documents.append({"rowid": street_id, "words": terms, "town_id": town_id})
        connection.execute(insert(tables.streets), streets)
        connection.execute(insert(tables.street_index), documents)
    connection.execute(insert(tables.street_index).values(street_index="optimize"))
    vocabulary = tables.street_vocabulary.c
    all_terms = select(vocabulary.term).where(vocabulary.col == "words")
    connection.execute(insert(tables.terms).from_select(["term"], all_terms))


def _insert_sections(connection: Connection, ids: _IdAllocator) -> None:
    values: Iterator[Values] = (
        {"id": section_id, "street_id": street_id, "postcode": postcode}
        for (street_id, postcode), section_id in ids.section_ids.items()
    )
    _insert_batches(connection, insert(tables.sections), values)

    address, section, street = tables.addresses.c, tables.sections.c, tables.streets.c
    bounds = select(
        address.section_id,
        *(func.min(address.lat), func.max(address.lat)),
        *(func.min(address.lng), func.max(address.lng)),
    ).group_by(address.section_id)
    connection.execute(
        insert(tables.section_bounds).from_select(list(tables.section_bounds.c), bounds)
    )

    postcodes = select(func.substr(section.postcode, 1, 4), street.town_id).distinct()
    connection.execute(
        insert(tables.town_postcodes).from_select(
            ["digits", "town_id"], postcodes.join_from(tables.sections, tables.streets)
        )
    )

    centers = (
        select(
            section.street_id,
            (func.avg(address.lat) / MICRODEGREES_PER_DEGREE).label("lat"),
            (func.avg(address.lng) / MICRODEGREES_PER_DEGREE).label("lng"),
        )
        .join_from(tables.sections, tables.addresses)
        .group_by(section.street_id)
        .subquery()
    )
    connection.execute(
        update(tables.streets)
        .where(street.id == centers.c.street_id)
        .values(lat=centers.c.lat, lng=centers.c.lng)
    )
