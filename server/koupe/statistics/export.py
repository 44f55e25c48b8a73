"""Writes a professional's completed appointments as CSV, for Greek and Dutch spreadsheets.

Those use a decimal comma and therefore a semicolon delimiter, and Excel needs a byte order mark to
read UTF-8.
"""

import csv
import io
import re
from datetime import timedelta

from sqlalchemy import select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.notifications.rendering import render_service_name
from koupe.translations import MessageCatalog
from koupe.users.models import User

MESSAGES = MessageCatalog("koupe.statistics")

COLUMN_NAMES = ("date", "time", "duration", "service", "client", "place", "locality", "price")
# The start of a formula, in a cell or after a character that another locale reads as a delimiter.
FORMULA_PATTERN = re.compile(r"""(?:^|(?<=[,;\t]))(?=[\s"]*[=+\-@＝＋－＠])""")


def export_earnings(transaction: Transaction, user: User) -> bytes:
    rows = transaction.session.execute(
        select(Appointment, User)
        .join(User, User.id == Appointment.client_id)
        .where(
            Appointment.professional_id == user.id,
            Appointment.status == AppointmentStatus.COMPLETED,
        )
        .order_by(Appointment.start)
    )
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(MESSAGES.translate(f"column_{name}", user.language) for name in COLUMN_NAMES)
    writer.writerows(_build_row(appointment, client, user.language) for appointment, client in rows)
    return output.getvalue().encode("utf-8-sig")


def escape_formula(text: str) -> str:
    return FORMULA_PATTERN.sub("'", text)


def _build_row(appointment: Appointment, client: User, language: Language) -> list[str]:
    start = to_local_time(appointment.start, appointment.country)
    euros, cents = divmod(appointment.price_cents, 100)
    return [
        start.date().isoformat(),
        f"{start:%H:%M}",
        str(appointment.duration // timedelta(minutes=1)),
        render_service_name(appointment.service_type, language),
        escape_formula(client.get_short_name(language)),
        MESSAGES.translate(f"place_{appointment.place_type}", language),
        escape_formula(appointment.locality[language]),
        f"{euros},{cents:02}",
    ]
