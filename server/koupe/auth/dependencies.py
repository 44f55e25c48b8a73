"""Authentication for routes. A route's `caller` annotation states the roles that may call it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from fastapi.security.base import SecurityBase
from limits import RateLimitItemPerHour

from koupe.api.dependencies import AppContext, Context, get_app_context
from koupe.auth.app_versions import require_supported_version
from koupe.auth.send_limits import get_network
from koupe.auth.service import authenticate_session
from koupe.auth.tokens import decode_session_token
from koupe.db.database import Parameters, Result
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import ForbiddenError, SignInLimitError, UnauthenticatedError
from koupe.idempotency.service import IdempotencyKey, create_resource_once
from koupe.users.models import User

BEARER = HTTPBearer(auto_error=False)
NO_RESOURCE_ID = ""


@dataclass(frozen=True)
class Caller:
    """Runs a service function as the token's user.

    The session is looked up inside that transaction, so a revocation cannot race with the work.
    """

    context: AppContext
    session_id: str
    role: Role
    user_id: str | None

    async def run_read_transaction(
        self,
        function: Callable[Concatenate[Transaction, User, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await self.context.database.run_read_transaction(
            lambda transaction: function(transaction, self._get_user(transaction), *args, **kwargs)
        )

    async def run_write_transaction(
        self,
        function: Callable[Concatenate[Transaction, User, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        return await self.context.database.run_write_transaction(
            lambda transaction: function(transaction, self._get_user(transaction), *args, **kwargs)
        )

    async def run_idempotent_transaction(
        self,
        key: IdempotencyKey | None,
        *,
        create: Callable[[Transaction, User], str],
        load: Callable[[Transaction, User, str], Result],
    ) -> Result:
        """Call `create` unless `key` was seen before, then `load` the resource by its id."""

        def create_and_load(transaction: Transaction, user: User) -> Result:
            resource_id = create_resource_once(
                transaction, user_id=user.id, key=key, create=lambda: create(transaction, user)
            )
            return load(transaction, user, resource_id)

        return await self.run_write_transaction(create_and_load)

    async def run_idempotent_action(
        self,
        key: IdempotencyKey | None,
        function: Callable[Concatenate[Transaction, User, Parameters], None],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> None:
        """Call `function` unless `key` was seen before, for a route without a response body."""

        def apply_action(transaction: Transaction, user: User) -> str:
            function(transaction, user, *args, **kwargs)
            return NO_RESOURCE_ID

        await self.run_idempotent_transaction(key, create=apply_action, load=lambda *_: None)

    def _get_user(self, transaction: Transaction) -> User:
        return authenticate_session(transaction, session_id=self.session_id, user_id=self.user_id)


class RoleBearer(SecurityBase):
    """Declares the bearer scheme and checks the role in one dependency, to save CPU time."""

    def __init__(self, *roles: Role) -> None:
        self.model, self.scheme_name = BEARER.model, BEARER.scheme_name
        self._roles = roles

    async def __call__(self, request: Request) -> Caller:
        context = await get_app_context(request)
        require_supported_version(request, context.settings)
        credentials = await BEARER(request)
        if credentials is None:
            raise UnauthenticatedError
        claims = decode_session_token(context.settings, credentials.credentials)
        if claims.role not in self._roles:
            raise ForbiddenError
        return Caller(context, claims.session_id, claims.role, claims.user_id)


AnyCaller = Annotated[Caller, Depends(RoleBearer(*Role))]
ClientCaller = Annotated[Caller, Depends(RoleBearer(Role.CLIENT))]
ProfessionalCaller = Annotated[Caller, Depends(RoleBearer(Role.PROFESSIONAL))]
ClientOrProfessionalCaller = Annotated[Caller, Depends(RoleBearer(Role.CLIENT, Role.PROFESSIONAL))]
ModeratorCaller = Annotated[Caller, Depends(RoleBearer(Role.MODERATOR))]


def get_caller_network(request: Request) -> str:
    return get_network(request.client.host if request.client else "")


async def check_sign_in_call(request: Request, context: Context) -> None:
    require_supported_version(request, context.settings)
    limit = context.settings.sign_in_calls_per_ip_per_hour
    if not context.rate_limiter.hit(RateLimitItemPerHour(limit), get_caller_network(request)):
        raise SignInLimitError(f"The limit sign_in_calls_per_ip_per_hour={limit} is reached.")
