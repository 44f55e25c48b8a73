"""Serialises every failure as `{code, message, fields}`."""

from collections.abc import Mapping
from typing import Any, get_args

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from koupe.api.schemas import Schema
from koupe.errors import (
    ApiError,
    BodyTooLargeError,
    ErrorReason,
    FieldErrorCode,
    InternalError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTimeoutError,
    StorageUnavailableError,
)

# nginx's status for a request whose client disconnected before the response.
CLIENT_CLOSED_STATUS = 499

FIELD_ERROR_CODES: dict[str, FieldErrorCode] = {
    "missing": "required",
    "string_too_short": "required",
    "too_short": "required",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than_equal": "too_low",
    "less_than_equal": "too_high",
    "multiple_of": "not_multiple",
    # Validators raise PydanticCustomError with a FieldErrorCode as its type.
    **{code: code for code in get_args(FieldErrorCode)},
}


class ErrorResponse(Schema):
    code: str = Field(
        json_schema_extra={"enum": [error.code for error in ApiError.__subclasses__()]}
    )
    message: str
    fields: dict[str, FieldErrorCode]
    reason: ErrorReason | None = Field(
        default=None, description="Present only where it refines `code`."
    )


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "A client error."},
    "5XX": {"model": ErrorResponse, "description": "The server or a service it needs failed."},
}


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, fields=error.fields, reason=error.reason
    )
    return JSONResponse(
        body.model_dump(exclude_none=True), status_code=error.status_code, headers=headers
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        if error.status_code >= 500:
            # RequestLogMiddleware logs it with the request's id.
            request.state.failure = error
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {
            _get_field_name(detail["loc"]): FIELD_ERROR_CODES.get(detail["type"], "invalid")
            for detail in error.errors()
        }
        return build_error_response(InvalidInputError(fields))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
        return Response(status_code=CLIENT_CLOSED_STATUS)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        if isinstance(error.__cause__, ClientDisconnect):
            return await handle_disconnect(request, error.__cause__)
        # A large upload is spooled to a temporary file while it is parsed.
        if isinstance(error.__cause__, OSError):
            return await handle_api_error(request, StorageUnavailableError())
        errors = {
            404: NotFoundError(),
            405: MethodNotAllowedError(),
            408: RequestTimeoutError(),
            413: BodyTooLargeError(error.detail),
        }
        unparsable_body = InvalidInputError({"body": "invalid"})
        return build_error_response(errors.get(error.status_code, unparsable_body), error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(InternalError())


def _get_field_name(location: tuple[str | int, ...]) -> str:
    """Return the innermost name in a location such as `("body", "photoIds", 2)`."""
    return next(part for part in reversed(location) if isinstance(part, str))
