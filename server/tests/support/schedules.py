"""Builds busy periods and working hours. Times are wall-clock values in Athens in January."""

from tests.support.factories import TOMORROW, read_json


def build_busy_period_body(time_from="10:00", time_to="11:00", *, day=TOMORROW, **overrides):
    return {"start": f"{day}T{time_from}+02:00", "end": f"{day}T{time_to}+02:00", **overrides}


def create_busy_period(professional, *times, **options):
    body = build_busy_period_body(*times, **options)
    return read_json(professional.post("/me/busy-periods", body))


def send_working_hours(professional, *periods):
    """Each period is a (weekday, timeFrom, timeTo) tuple. TOMORROW is weekday 2."""
    keys = ("weekday", "timeFrom", "timeTo")
    body = {"periods": [dict(zip(keys, period, strict=True)) for period in periods]}
    return professional.put("/me/working-hours", body)
