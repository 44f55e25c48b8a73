"""Time intervals and their overlap, in Python and in SQL."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression


@dataclass(frozen=True)
class Interval:
    """Half-open, so an interval that starts at another's `end` does not overlap it."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Interval") -> bool:
        return other.start < self.end and other.end > self.start

    def build_overlap_condition(
        self, start: SQLColumnExpression[datetime], end: SQLColumnExpression[datetime]
    ) -> ColumnElement[bool]:
        """Build the SQL equivalent of `overlaps` for a row's `start` and `end` columns."""
        return (start < self.end) & (end > self.start)
