"""What a moderator may read of a conversation: a reported message and the few before it."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import and_, exists, select

from koupe.appointments.models import Appointment
from koupe.conversations.models import Conversation, Message
from koupe.conversations.schemas import MessageDetail
from koupe.conversations.views import build_message
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.enums import Role
from koupe.moderation.models import Report, ReportStatus, ReportTargetType

EARLIER_MESSAGE_COUNT = 4

ReportedMessage = create_shared_alias(Message)

IS_IN_REPORTED_RANGE = and_(
    Message.conversation_id == ReportedMessage.conversation_id,
    Message.sequence.between(
        ReportedMessage.sequence - EARLIER_MESSAGE_COUNT, ReportedMessage.sequence
    ),
)


def get_earlier_messages(
    transaction: Transaction, reports: Sequence[Report]
) -> defaultdict[str, list[MessageDetail]]:
    """Map the id of each reported message to the messages before it, newest first."""
    reported_ids = [
        report.target_id for report in reports if report.target_type is ReportTargetType.MESSAGE
    ]
    rows = transaction.session.execute(
        select(ReportedMessage.id, Message)
        .join_from(ReportedMessage, Message, IS_IN_REPORTED_RANGE)
        .where(ReportedMessage.id.in_(reported_ids), Message.id != ReportedMessage.id)
        .order_by(Message.sequence.desc())
    )
    earlier_messages = defaultdict(list)
    for reported_id, message in rows:
        earlier_messages[reported_id].append(build_message(message, Role.MODERATOR))
    return earlier_messages


def is_message_under_review(transaction: Transaction, message_id: str) -> bool:
    """Whether it is hidden, shown with an open report, or part of an open dispute."""
    is_reported = exists().where(
        IS_IN_REPORTED_RANGE,
        Report.target_id == ReportedMessage.id,
        Report.target_type == ReportTargetType.MESSAGE,
        Report.status == ReportStatus.OPEN,
    )
    is_disputed = exists().where(
        Conversation.id == Message.conversation_id,
        Appointment.request_id == Conversation.request_id,
        Appointment.professional_id == Conversation.professional_id,
        Dispute.appointment_id == Appointment.id,
        Dispute.outcome.is_(None),
    )
    statement = select(Message.hidden | is_reported | is_disputed).where(Message.id == message_id)
    return bool(transaction.session.scalar(statement))
