"""Authentication for routes. A route's `caller` annotation states the roles that may call it."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerHour

from koupe.auth.service import authenticate_session
from koupe.auth.tokens import decode_session_token
from koupe.database import Parameters, Result
from koupe.dependencies import AppContext, Context, get_app_context
from koupe.enums import Role
from koupe.errors import ForbiddenError, SignInLimitError, UnauthenticatedError
from koupe.idempotency import IdempotencyKey, create_resource_once
from koupe.transaction import Transaction
from koupe.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Caller:
    """Runs a service function as the token's user.

    The session is looked up inside that transaction, so a revocation cannot race with the work.
    """

    context: AppContext
    session_id: str
    role: Role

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

    def _get_user(self, transaction: Transaction) -> User:
        return authenticate_session(transaction, session_id=self.session_id)


def require_role(*roles: Role) -> Callable[[Request, BearerCredentials], Awaitable[Caller]]:
    async def get_caller(request: Request, credentials: BearerCredentials) -> Caller:
        if credentials is None:
            raise UnauthenticatedError
        context = await get_app_context(request)
        claims = decode_session_token(context.settings, credentials.credentials)
        if claims.role not in roles:
            raise ForbiddenError
        return Caller(context, claims.session_id, claims.role)

    return get_caller


AnyCaller = Annotated[Caller, Depends(require_role(*Role))]
ClientCaller = Annotated[Caller, Depends(require_role(Role.CLIENT))]
ProfessionalCaller = Annotated[Caller, Depends(require_role(Role.PROFESSIONAL))]
ClientOrProfessionalCaller = Annotated[
    Caller, Depends(require_role(Role.CLIENT, Role.PROFESSIONAL))
]
ModeratorCaller = Annotated[Caller, Depends(require_role(Role.MODERATOR))]


async def limit_sign_in_calls(request: Request, context: Context) -> None:
    limit = context.settings.sign_in_calls_per_ip_per_hour
    ip_address = request.client.host if request.client else ""
    if not context.rate_limiter.hit(RateLimitItemPerHour(limit), ip_address):
        raise SignInLimitError(f"The limit sign_in_calls_per_ip_per_hour={limit} is reached.")
