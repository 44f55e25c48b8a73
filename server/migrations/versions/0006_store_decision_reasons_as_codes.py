"""Store a decision's listed reason as a code"""

import json

import sqlalchemy as sa
from alembic import op

revision: str = "0006"
down_revision: str | None = "0005"

# The app stored one of these labels as the first line of the reason, in the recipient's language.
LABELS = {
    "spam": (
        "Spam or a scam",
        "Σπαμ ή απάτη",
        "Spam of oplichting",
    ),
    "offensive": (
        "Offensive or sexual content",
        "Προσβλητικό ή σεξουαλικό περιεχόμενο",
        "Kwetsende of seksuele inhoud",
    ),
    "off_topic": (
        "Not about hair care",
        "Δεν αφορά περιποίηση μαλλιών",
        "Gaat niet over haarverzorging",
    ),
    "misleading": (
        "False or misleading",
        "Ψευδές ή παραπλανητικό",
        "Onjuist of misleidend",
    ),
    "copied": (
        "Someone else’s work",
        "Δουλειά άλλου ατόμου",
        "Werk van iemand anders",
    ),
    "personal_data": (
        "Shows personal details",
        "Δείχνει προσωπικά στοιχεία",
        "Bevat persoonsgegevens",
    ),
    "repeated": (
        "Repeatedly breaking the rules",
        "Επανειλημμένη παραβίαση των κανόνων",
        "Herhaald overtreden van de regels",
    ),
    "forged": (
        "Forged or stolen documents",
        "Πλαστά ή κλεμμένα έγγραφα",
        "Vervalste of gestolen documenten",
    ),
    "unreadable": (
        "A document is hard to read",
        "Ένα έγγραφο δεν διαβάζεται καλά",
        "Een document is slecht leesbaar",
    ),
    "name_mismatch": (
        "The name doesn’t match the documents",
        "Το όνομα δεν ταιριάζει με τα έγγραφα",
        "De naam klopt niet met de documenten",
    ),
    "invalid_licence": (
        "The licence isn’t valid",
        "Η άδεια δεν είναι έγκυρη",
        "Het diploma of de vergunning is niet geldig",
    ),
}
CODES_BY_LABEL = {label: code for code, labels in LABELS.items() for label in labels}


def upgrade() -> None:
    _add_code_column("decisions", key="id", text_column="note", code_column="reason_code")
    _add_code_column(
        "professional_profiles",
        key="user_id",
        text_column="rejection_reason",
        code_column="rejection_reason_code",
    )
    _convert_notifications()
    op.execute("UPDATE decisions SET kind = 'approve_reported_item' WHERE kind = 'keep_item'")


def _split_reason(text: str) -> tuple[str | None, str | None]:
    """Return the code of the first line and the remaining text, or no code and all the text."""
    first_line, _, note = text.partition("\n")
    code = CODES_BY_LABEL.get(first_line)
    return (code, note or None) if code else (None, text)


def _add_code_column(table_name: str, *, key: str, text_column: str, code_column: str) -> None:
    code_type = sa.Enum(*LABELS, name="decisionreason", native_enum=False, length=40)
    op.add_column(table_name, sa.Column(code_column, code_type, nullable=True))
    table = sa.table(table_name, sa.column(key), sa.column(text_column), sa.column(code_column))
    connection = op.get_bind()
    rows = connection.execute(
        sa.select(table.c[key], table.c[text_column]).where(table.c[text_column].is_not(None))
    ).all()
    for row_id, text in rows:
        code, note = _split_reason(text)
        values = {code_column: code, text_column: note}
        connection.execute(table.update().where(table.c[key] == row_id).values(values))


def _convert_notifications() -> None:
    connection = op.get_bind()
    rows = connection.execute(
        sa.text("SELECT id, details FROM notifications WHERE details LIKE '%moderator_note%'")
    ).all()
    for row_id, details_json in rows:
        details = json.loads(details_json)
        code, note = _split_reason(details["moderator_note"])
        if code:
            details |= {"reason_code": code, "moderator_note": note}
            connection.execute(
                sa.text("UPDATE notifications SET details = :details WHERE id = :id"),
                {"details": json.dumps(details), "id": row_id},
            )
