from collections.abc import Mapping
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hairpin.limits.requests import MAX_REQUEST_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's own middleware answers in plain text, not with the API's error body.
    """

    def __init__(self, app: ASGIApp, *, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self._max_bytes_by_path.get(path, MAX_REQUEST_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        # FastAPI converts any other exception raised while it reads a body to a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body must be <= {max_bytes} bytes."
        )
