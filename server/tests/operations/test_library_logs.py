import json
import logging

import pytest

from koupe.operations.logs import LibraryRateFilter, build_library_formatter

EMAIL = "eleni@example.com"


def format_record(logger_name, message, *arguments, error=None):
    exc_info = (type(error), error, None) if error else None
    record = logging.LogRecord(logger_name, logging.ERROR, "a.py", 1, message, arguments, exc_info)
    return build_library_formatter().format(record)


def test_exception_of_a_job_is_logged_by_its_type():
    line = format_record("apscheduler", "Job raised an exception", error=ValueError(EMAIL))

    assert json.loads(line)["exceptions"] == [{"type": "ValueError", "code": None, "frames": []}]


@pytest.mark.parametrize(
    ("logger_name", "message", "arguments"),
    [("engineio.server", f"Invalid session {EMAIL}", ()), ("uvicorn.error", "Got %s", (EMAIL,))],
)
def test_library_message_contains_no_input(logger_name, message, arguments):
    assert EMAIL not in format_record(logger_name, message, *arguments, error=ValueError(EMAIL))


def test_one_source_line_logs_at_most_10_records_a_minute():
    rate_filter = LibraryRateFilter()
    records = [
        logging.makeLogRecord({"pathname": "a.py", "lineno": line}) for line in [1] * 11 + [2]
    ]

    assert [rate_filter.filter(record) for record in records] == [True] * 10 + [False, True]
