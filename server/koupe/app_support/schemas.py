from typing import Annotated

from pydantic import Field

from koupe.api.schemas import Schema
from koupe.settings import APP_VERSION_PATTERN

MAX_FRAME_COUNT = 30

# Neither pattern admits free text, so an error's message cannot reach the log.
ErrorType = Annotated[str, Field(pattern=r"^[A-Za-z_$][A-Za-z0-9_$]{0,59}$")]
StackFrame = Annotated[str, Field(pattern=r"^[A-Za-z0-9_$.?<>]{1,80}@[0-9]{1,8}:[0-9]{1,8}$")]


class AppSupport(Schema):
    contact_email: str
    app_store_url: str | None
    play_store_url: str | None


class AppErrorInput(Schema):
    type: ErrorType
    frames: list[StackFrame] = Field(
        max_length=MAX_FRAME_COUNT,
        description="`function@line:column` in the app's bundle, innermost first.",
    )
    app_version: str | None = Field(None, pattern=APP_VERSION_PATTERN)
    platform: str = Field(pattern=r"^[a-z]{1,10}$")
