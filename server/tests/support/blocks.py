"""Blocks between two users."""

from koupe.users.models import Block
from tests.support.factories import read_json


def send_block(actor, target_type, target_id, **kwargs):
    return actor.post("/me/blocks", {"targetType": target_type, "targetId": target_id}, **kwargs)


def create_block(actor, target_type, target_id):
    return read_json(send_block(actor, target_type, target_id))


def insert_block(blocker, blocked):
    """Store the row only, without the effects of the route on offers and notifications."""
    blocker.api.run_transaction(
        lambda transaction: transaction.insert(
            Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=transaction.now)
        )
    )
