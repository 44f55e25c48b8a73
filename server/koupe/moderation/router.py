from functools import partial

from fastapi import APIRouter

from koupe.api.pagination import PageQuery
from koupe.api.schemas import Page
from koupe.auth.dependencies import ClientOrProfessionalCaller, ModeratorCaller
from koupe.idempotency.service import OptionalIdempotencyKey
from koupe.moderation import queries, queue, reports, suspensions, verifications
from koupe.moderation.schemas import (
    DecisionInput,
    HiddenItem,
    OpenReport,
    PendingVerification,
    QueueCounts,
    ReportInput,
    ReportReceipt,
    SuspendedAccount,
)

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201)
async def create_report(
    caller: ClientOrProfessionalCaller, body: ReportInput, key: OptionalIdempotencyKey
) -> ReportReceipt:
    return await caller.run_idempotent_transaction(
        key, create=partial(reports.create_report, body=body), load=reports.get_receipt
    )


@router.get("/moderation/counts")
async def get_queue_counts(caller: ModeratorCaller) -> QueueCounts:
    return await caller.run_read_transaction(queue.count_queues)


@router.get("/moderation/verifications")
async def list_pending_verifications(
    caller: ModeratorCaller, page: PageQuery
) -> Page[PendingVerification]:
    return await caller.run_read_transaction(queries.list_pending_verifications, page=page)


@router.post("/moderation/verifications/{professional_id}/approve", status_code=204)
async def approve_verification(
    caller: ModeratorCaller, professional_id: str, key: OptionalIdempotencyKey
) -> None:
    await caller.run_idempotent_action(
        key, verifications.approve_verification, professional_id=professional_id
    )


@router.post("/moderation/verifications/{professional_id}/reject", status_code=204)
async def reject_verification(
    caller: ModeratorCaller, professional_id: str, body: DecisionInput, key: OptionalIdempotencyKey
) -> None:
    """The professional may submit again."""
    await caller.run_idempotent_action(
        key, verifications.reject_verification, professional_id=professional_id, body=body
    )


@router.post("/moderation/verifications/{professional_id}/hide", status_code=204)
async def hide_verification(
    caller: ModeratorCaller, professional_id: str, body: DecisionInput, key: OptionalIdempotencyKey
) -> None:
    """Reject the verification and suspend the account."""
    await caller.run_idempotent_action(
        key, verifications.hide_verification, professional_id=professional_id, body=body
    )


@router.post("/moderation/verifications/{professional_id}/withdraw", status_code=204)
async def withdraw_verification(
    caller: ModeratorCaller, professional_id: str, body: DecisionInput, key: OptionalIdempotencyKey
) -> None:
    """Hides the profile and withdraws pending offers. The professional may submit again."""
    await caller.run_idempotent_action(
        key, verifications.withdraw_verification, professional_id=professional_id, body=body
    )


@router.get("/moderation/reports")
async def list_open_reports(caller: ModeratorCaller, page: PageQuery) -> Page[OpenReport]:
    return await caller.run_read_transaction(queries.list_open_reports, page=page)


@router.post("/moderation/reports/{report_id}/approve", status_code=204)
async def approve_reported_item(
    caller: ModeratorCaller, report_id: str, key: OptionalIdempotencyKey
) -> None:
    """Keep the item and resolve all its reports."""
    await caller.run_idempotent_action(key, reports.approve_reported_item, report_id=report_id)


@router.post("/moderation/reports/{report_id}/reject", status_code=204)
async def reject_report(
    caller: ModeratorCaller, report_id: str, key: OptionalIdempotencyKey
) -> None:
    """Dismiss this report only."""
    await caller.run_idempotent_action(key, reports.dismiss_report, report_id=report_id)


@router.post("/moderation/reports/{report_id}/hide", status_code=204)
async def hide_reported_item(
    caller: ModeratorCaller, report_id: str, body: DecisionInput, key: OptionalIdempotencyKey
) -> None:
    """Hide the item and resolve all its reports."""
    await caller.run_idempotent_action(key, reports.hide_item, report_id=report_id, body=body)


@router.get("/moderation/hidden-items")
async def list_hidden_items(caller: ModeratorCaller, page: PageQuery) -> Page[HiddenItem]:
    return await caller.run_read_transaction(queries.list_hidden_items, page=page)


@router.post("/moderation/hidden-items/{hidden_item_id}/restore", status_code=204)
async def restore_hidden_item(
    caller: ModeratorCaller, hidden_item_id: str, key: OptionalIdempotencyKey
) -> None:
    await caller.run_idempotent_action(key, reports.restore_item, decision_id=hidden_item_id)


@router.get("/moderation/suspended-accounts")
async def list_suspended_accounts(
    caller: ModeratorCaller, page: PageQuery
) -> Page[SuspendedAccount]:
    return await caller.run_read_transaction(queries.list_suspended_accounts, page=page)


@router.post("/moderation/accounts/{user_id}/suspend", status_code=204)
async def suspend_account(
    caller: ModeratorCaller, user_id: str, body: DecisionInput, key: OptionalIdempotencyKey
) -> None:
    """Resolves the reports on the person and their appointments; those on items stay open."""
    await caller.run_idempotent_action(key, suspensions.suspend_account, user_id=user_id, body=body)


@router.post("/moderation/accounts/{user_id}/lift", status_code=204)
async def lift_suspension(
    caller: ModeratorCaller, user_id: str, key: OptionalIdempotencyKey
) -> None:
    await caller.run_idempotent_action(key, suspensions.lift_suspension, user_id=user_id)
