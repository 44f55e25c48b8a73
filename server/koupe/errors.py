"""The API's error types. The app translates `code`; `message` is for developers."""

from typing import ClassVar, Literal

FieldErrorCode = Literal[
    "required",
    "invalid",
    "too_long",
    "too_low",
    "too_high",
    "not_multiple",
    "invalid_email",
    "mixed_alphabets",
    "undeliverable_email",
    "email_unchanged",
    "email_taken",
    "invalid_phone",
    "wrong_code",
    "expired_code",
    "superseded_code",
    "account_deleted",
    "name_locked",
    "date_out_of_range",
    "time_passed",
    "time_skipped",
    "window_reversed",
    "empty_period",
    "period_too_long",
    "periods_overlap",
    "outside_service_countries",
    "outside_own_country",
    "not_on_request_date",
    "schedule_conflict",
    "start_unchanged",
    "premises_missing",
    "premises_in_use",
    "upload_missing",
    "unsupported_file",
    "too_many_pixels",
]

# Refines a `code` that has several causes.
ErrorReason = Literal["expired"]


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str
    reason: ErrorReason | None = None

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.fields: dict[str, FieldErrorCode] = {}
        super().__init__(self.message)


class InvalidInputError(ApiError):
    status_code, code = 422, "invalid_input"

    def __init__(self, fields: dict[str, FieldErrorCode]) -> None:
        """`fields` maps each camelCase field name to its error code."""
        super().__init__(f"Invalid value for: {', '.join(fields)}.")
        self.fields = fields


class UnauthenticatedError(ApiError):
    status_code, code = 401, "unauthenticated"
    message = "The bearer token is missing, invalid, expired or revoked."


class DeletedAccountTokenError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("The bearer token's account was deleted.")
        self.fields = {"token": "account_deleted"}


class AccountExistsError(ApiError):
    status_code, code = 409, "account_exists"
    message = "The address of signUpToken already has an account."


class SignUpExpiredError(ApiError):
    status_code, code = 409, "sign_up_expired"
    message = "signUpToken is invalid or expired."


class ForbiddenError(ApiError):
    status_code, code = 403, "forbidden"
    message = "The caller's role may not use this operation."


class AccountDeletedError(ApiError):
    status_code, code = 403, "account_deleted"
    message = "This account was deleted. The address can sign up again 30 days after deletion."


class AccountSuspendedError(ApiError):
    status_code, code = 403, "account_suspended"
    message = "This account is suspended."


class NotFoundError(ApiError):
    status_code, code = 404, "not_found"
    message = "The resource does not exist, or the caller may not see it."


class MethodNotAllowedError(ApiError):
    status_code, code = 405, "method_not_allowed"
    message = "The path does not support this HTTP method."


class RequestTimeoutError(ApiError):
    status_code, code = 408, "timeout"
    message = "The request's body did not arrive within the timeout."


class InvalidStateError(ApiError):
    status_code, code = 409, "invalid_state"
    message = "The resource's current state does not allow this action."


class IdempotencyKeyReusedError(ApiError):
    status_code, code = 409, "idempotency_key_reused"
    message = "Idempotency-Key was already used with a different path or body."


class RequestClosedError(ApiError):
    status_code, code = 409, "request_closed"
    message = "This request has already been booked or cancelled."

    def __init__(self, *, has_expired: bool) -> None:
        super().__init__("This request has expired." if has_expired else None)
        self.reason = "expired" if has_expired else None


class RequestChangedError(ApiError):
    status_code, code = 409, "request_changed"
    message = "The request was edited after requestVersion."


class RequestHasOffersError(ApiError):
    status_code, code = 409, "request_has_offers"
    message = "A request with offers accepts only additions to notes and photoIds."


class OfferExistsError(ApiError):
    status_code, code = 409, "offer_exists"
    message = "The professional already has a pending offer on this request."


class OfferChangedError(ApiError):
    status_code, code = 409, "offer_changed"
    message = "The offer was edited after the given version."


class OfferUnavailableError(ApiError):
    status_code, code = 409, "offer_unavailable"
    message = "The offer is no longer pending."


class OfferStartPassedError(ApiError):
    status_code, code = 409, "offer_start_passed"
    message = "The offer's proposedStart is in the past."


class ProfessionalUnavailableError(ApiError):
    status_code, code = 409, "professional_unavailable"
    message = "The professional is not free at the proposed time."


class AlreadyReviewedError(ApiError):
    status_code, code = 409, "already_reviewed"
    message = "The appointment already has a review."


class ConversationClosedError(ApiError):
    status_code, code = 409, "conversation_closed"


class UnansweredMessageLimitError(ApiError):
    status_code, code = 409, "unanswered_message_limit"
    message = "The client must answer or book before the professional can send another message."


class ProfileIncompleteError(ApiError):
    status_code, code = 409, "profile_incomplete"
    message = "Verification needs a bio, services, an area, an identity document and a licence."


class PortfolioLimitError(ApiError):
    status_code, code = 409, "portfolio_limit"


class OpenRequestLimitError(ApiError):
    status_code, code = 409, "open_request_limit"


class BusyPeriodLimitError(ApiError):
    status_code, code = 409, "busy_period_limit"


class StorageLimitError(ApiError):
    status_code, code = 409, "storage_limit"


class BodyTooLargeError(ApiError):
    status_code, code = 413, "body_too_large"


class UnreadableDocumentError(ApiError):
    status_code, code = 422, "unreadable_document"
    message = "The PDF is damaged, needs a password, or exceeds the time or memory limit."


class UpdateRequiredError(ApiError):
    status_code, code = 426, "update_required"


class ResendTooSoonError(ApiError):
    status_code, code = 429, "resend_too_soon"


class SignInLimitError(ApiError):
    status_code, code = 429, "sign_in_limit"


class WrongCodeLimitError(ApiError):
    status_code, code = 429, "wrong_code_limit"


class DailyRequestLimitError(ApiError):
    status_code, code = 429, "daily_request_limit"


class DailyOfferLimitError(ApiError):
    status_code, code = 429, "daily_offer_limit"


class DailyConversationLimitError(ApiError):
    status_code, code = 429, "daily_conversation_limit"


class DailyMessageLimitError(ApiError):
    status_code, code = 429, "daily_message_limit"


class DailyUploadLimitError(ApiError):
    status_code, code = 429, "daily_upload_limit"


class DailyReportLimitError(ApiError):
    status_code, code = 429, "daily_report_limit"


class RescheduleLimitError(ApiError):
    status_code, code = 429, "reschedule_limit"


class AreaChangeLimitError(ApiError):
    status_code, code = 429, "area_change_limit"


class InternalError(ApiError):
    status_code, code = 500, "internal_error"
    message = "The server failed to handle the request."


class EmailUnavailableError(ApiError):
    status_code, code = 503, "email_unavailable"
    message = "The SMTP server did not accept the email."


class StorageUnavailableError(ApiError):
    status_code, code = 503, "storage_unavailable"
    message = "The server could not write to its storage. Nothing was saved."


class OverloadedError(ApiError):
    status_code, code = 503, "overloaded"
    message = "A request queue is full. Nothing was done; repeat the request after Retry-After."
