from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query

from koupe.api.pagination import PageQuery
from koupe.auth.dependencies import ClientOrProfessionalCaller
from koupe.conversations import queries, service
from koupe.conversations.schemas import (
    ConversationDetail,
    ConversationInput,
    ConversationPage,
    MessageDetail,
    MessageInput,
    MessagePage,
    ReadInput,
)
from koupe.idempotency.service import OptionalIdempotencyKey

MAX_SEQUENCE = 2**31

router = APIRouter(tags=["conversations"])


@router.post("/conversations")
async def open_conversation(
    caller: ClientOrProfessionalCaller, body: ConversationInput
) -> ConversationDetail:
    """Return the conversation of the request and the professional, and create it if needed."""
    return await caller.run_write_transaction(service.open_conversation, body=body)


@router.get("/conversations")
async def list_conversations(
    caller: ClientOrProfessionalCaller,
    page: PageQuery,
    request_id: Annotated[str | None, Query(alias="requestId", max_length=36)] = None,
) -> ConversationPage:
    return await caller.run_read_transaction(
        queries.list_conversations, request_id=request_id, page=page
    )


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    caller: ClientOrProfessionalCaller,
    conversation_id: str,
    page: PageQuery,
    after: Annotated[int, Query(ge=0, le=MAX_SEQUENCE)] = 0,
    before: Annotated[int, Query(ge=1, le=MAX_SEQUENCE)] = MAX_SEQUENCE,
) -> MessagePage:
    """List the messages whose `sequence` is between `after` and `before`, newest first."""
    return await caller.run_read_transaction(
        queries.list_messages,
        conversation_id=conversation_id,
        after=after,
        before=before,
        page=page,
    )


@router.post("/conversations/{conversation_id}/messages", status_code=201)
async def send_message(
    caller: ClientOrProfessionalCaller,
    conversation_id: str,
    body: MessageInput,
    key: OptionalIdempotencyKey,
) -> MessageDetail:
    create = partial(
        service.send_message,
        conversation_id=conversation_id,
        body=body,
        idempotency_key=key.value if key else None,
    )
    return await caller.run_idempotent_transaction(key, create=create, load=queries.get_own_message)


@router.post("/conversations/{conversation_id}/read", status_code=204)
async def mark_conversation_read(
    caller: ClientOrProfessionalCaller, conversation_id: str, body: ReadInput | None = None
) -> None:
    await caller.run_write_transaction(
        service.mark_read, conversation_id=conversation_id, sequence=body.sequence if body else None
    )
