"""The schema of the register's file. An import creates the whole file, so it has no migrations."""

from sqlalchemy import (
    Column,
    Float,
    ForeignKey,
    Integer,
    MetaData,
    String,
    Table,
    column,
    table,
)

# Addresses store their position as integers, which take 7 bytes where floats take 16.
MICRODEGREES_PER_DEGREE = 1_000_000

metadata = MetaData()

towns = Table(
    "towns",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("name", String, nullable=False),
    Column("municipality", String, nullable=False),
    Column("province", String, nullable=False),
    Column("street_count", Integer, nullable=False),
)

# The four digits of each postcode in a town.
town_postcodes = Table(
    "town_postcodes",
    metadata,
    Column("digits", String, primary_key=True),
    Column("town_id", ForeignKey("towns.id"), primary_key=True),
    sqlite_with_rowid=False,
)

streets = Table(
    "streets",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("town_id", ForeignKey("towns.id"), nullable=False),
    Column("name", String, nullable=False),
    Column("key", String, nullable=False),
    Column("lat", Float),
    Column("lng", Float),
)

# A section is the part of a street that has one postcode.
sections = Table(
    "sections",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("street_id", ForeignKey("streets.id"), nullable=False, index=True),
    Column("postcode", String, nullable=False, index=True),
)

addresses = Table(
    "addresses",
    metadata,
    Column("section_id", ForeignKey("sections.id"), primary_key=True),
    Column("number", Integer, primary_key=True),
    # The letter and the addition as they follow the number: "", "B", "-2" or "D-1".
    Column("suffix", String, primary_key=True),
    Column("lat", Integer, nullable=False),
    Column("lng", Integer, nullable=False),
    sqlite_with_rowid=False,
)

# Every term of `street_index.words`, in which corrections of a typing error are looked up.
terms = Table("terms", metadata, Column("term", String, primary_key=True), sqlite_with_rowid=False)

# In FTS5, the column that has the table's name is the left operand of MATCH.
street_index = table(
    "street_index", column("rowid"), column("words"), column("town_id"), column("street_index")
)
street_vocabulary = table("street_vocabulary", column("term"), column("col"))
section_bounds = table(
    "section_bounds",
    *(column(name, Integer) for name in ("id", "min_lat", "max_lat", "min_lng", "max_lng")),
)

VIRTUAL_TABLE_STATEMENTS = (
    """CREATE VIRTUAL TABLE street_index
       USING fts5(words, town_id, content='', detail=column, columnsize=0, prefix='2 3 4')""",
    "CREATE VIRTUAL TABLE street_vocabulary USING fts5vocab(street_index, col)",
    "CREATE VIRTUAL TABLE section_bounds USING rtree_i32(id, min_lat, max_lat, min_lng, max_lng)",
)
