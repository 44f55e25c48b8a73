"""Reports public text that matches the word list, in the transaction that stores it.

It observes the session's flushes, so every service that assigns a listed column is covered.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator

from sqlalchemy import event, inspect
from sqlalchemy.orm import Session, UOWTransaction

from koupe.db.base import Base
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.moderation.items import find_item
from koupe.moderation.models import Report, ReportTargetType
from koupe.moderation.reports import select_open_reports
from koupe.moderation.word_list import WordList
from koupe.offers.models import Offer
from koupe.professionals.models import PortfolioItem, ProfessionalProfile
from koupe.requests.models import Request
from koupe.reviews.models import Review
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change

# The text columns that strangers can read, and the item that has the row's primary key as its id.
# Messages, addresses and private labels are never listed.
PUBLIC_TEXTS: dict[type[Base], dict[str, ReportTargetType]] = {
    User: {"display_name": ReportTargetType.PERSON},
    ProfessionalProfile: dict.fromkeys(["bio", "salon_name"], ReportTargetType.PERSON),
    PortfolioItem: {"caption": ReportTargetType.PORTFOLIO},
    Request: dict.fromkeys(["description", "notes"], ReportTargetType.REQUEST),
    Offer: {"message": ReportTargetType.OFFER},
    Review: {"text": ReportTargetType.REVIEW, "reply_text": ReportTargetType.REPLY},
}

Target = tuple[ReportTargetType, str]


def screen_transaction(word_list: WordList, transaction: Transaction) -> None:
    matches: defaultdict[Target, list[str]] = defaultdict(list)

    # Only here does a new row have both its id and its attribute history.
    @event.listens_for(transaction.session, "after_flush")
    def collect_matches(session: Session, _context: UOWTransaction) -> None:
        for row in (*session.new, *session.dirty):
            for target, text in _list_changed_texts(row):
                if terms := word_list.find_terms(text):
                    matches[target] += terms

    @event.listens_for(transaction.session, "before_commit")
    def report_matches(session: Session) -> None:
        session.flush()
        for target, terms in matches.items():
            _report_match(transaction, target, terms)


def _list_changed_texts(row: Base) -> Iterator[tuple[Target, str]]:
    for column_name, target_type in PUBLIC_TEXTS.get(type(row), {}).items():
        state = inspect(row)
        history = state.attrs[column_name].history
        for text in _flatten_texts(history.added) - _flatten_texts(history.deleted):
            [target_id] = state.mapper.primary_key_from_instance(row)
            yield (target_type, target_id), text


def _flatten_texts(values: Iterable[str | list[str] | None]) -> set[str]:
    return {
        text
        for value in filter(None, values)
        for text in ([value] if isinstance(value, str) else value)
    }


def _report_match(transaction: Transaction, target: Target, terms: list[str]) -> None:
    """An item has one open automatic report, which keeps its position in the queue."""
    session, (target_type, target_id) = transaction.session, target
    item = find_item(transaction, target_type, target_id)
    if item is None or item.is_hidden:
        return
    if session.get_one(User, item.author_id).role is Role.MODERATOR:
        return
    report = session.scalar(select_open_reports(*target).filter_by(reporter_id=None)) or Report(
        target_type=target_type,
        target_id=target_id,
        author_id=item.author_id,
        created_at=transaction.now,
    )
    report.reason, report.reported_text = ", ".join(dict.fromkeys(terms)), item.text
    session.add(report)
    emit_moderation_change(transaction)
