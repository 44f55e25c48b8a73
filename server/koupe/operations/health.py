"""`GET /health`, for the operator's monitoring and the app's reachability check."""

import sqlite3

from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from koupe.api.dependencies import Context
from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.uploads.storage import is_disk_space_low
from koupe.users.models import User

router = APIRouter(include_in_schema=False)


@router.api_route("/health", methods=["GET", "HEAD"])
async def get_health(request: Request, context: Context) -> JSONResponse:
    checks = {
        "database": await _is_database_readable(context.database),
        "scheduler": request.app.state.scheduler.is_running,
    }
    states = {name: "ok" if is_healthy else "failed" for name, is_healthy in checks.items()}
    states["disk"] = "low" if is_disk_space_low(context.settings) else "ok"
    # A failing relay does not affect the API, so it does not affect the status code either.
    push_state = "ok" if context.push_gateway.is_healthy else "failed"
    return JSONResponse(
        {**states, "push": push_state},
        status_code=200 if set(states.values()) == {"ok"} else 503,
        headers={"Cache-Control": "no-store"},
    )


async def _is_database_readable(database: Database) -> bool:
    try:
        await database.run_read_transaction(_read_one_row)
    except (SQLAlchemyError, sqlite3.Error):
        return False
    return True


def _read_one_row(transaction: Transaction) -> None:
    transaction.session.scalar(select(User.id).limit(1))
