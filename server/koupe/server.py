"""Serves an application with uvicorn."""

import uvicorn
from fastapi import FastAPI

from koupe.realtime.sockets import MAX_MESSAGE_BYTES


def build_server_config(app: FastAPI, *, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        # Together these two more than halve the memory that a socket takes.
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_MESSAGE_BYTES,
        log_level="warning",
    )


def run_server(app: FastAPI, *, host: str, port: int) -> None:
    uvicorn.Server(build_server_config(app, host=host, port=port)).run()
