"""The board's Socket.IO server. docs/crews.md lists its events."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError
from sqlalchemy import event, select
from sqlalchemy.orm import Session
from starlette.routing import WebSocketRoute

from hairpin.accounts.access_tokens import AccessClaims, decode_access_token
from hairpin.accounts.models import AuthSession
from hairpin.accounts.sessions import authenticate_user
from hairpin.clock import get_current_time
from hairpin.config import Settings
from hairpin.crews import access, messages
from hairpin.crews.broadcasts import build_room_name, take_broadcasts
from hairpin.crews.schemas import JoinBoardRequest, MessageResponse, SendMessageRequest
from hairpin.database import Database
from hairpin.error_handlers import build_error_body, convert_exception, convert_validation_errors
from hairpin.errors import BadRequestError, InternalError
from hairpin.limits.crews import MAX_SOCKET_PAYLOAD_LENGTH
from hairpin.rate_limiter import RateLimiter

logger = logging.getLogger(__name__)

REVOCATION_CHECK_SECONDS = 5.0
REDIS_CONNECT_TIMEOUT_SECONDS = 2

Acknowledgement = dict[str, Any]


@dataclass(frozen=True)
class Connection:
    claims: AccessClaims
    expiry_timer: asyncio.TimerHandle


class SocketServer:
    def __init__(self, settings: Settings, database: Database, rate_limiter: RateLimiter) -> None:
        self._settings = settings
        self._database = database
        self._rate_limiter = rate_limiter
        self._connections: dict[str, Connection] = {}
        self._handlers: dict[str, Callable[[str, object], Awaitable[Acknowledgement]]] = {
            "crew:join": self._join_board,
            "message:send": self._send_message,
        }
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=_create_client_manager(settings.redis_url),
            # Long polling would need sticky sessions across workers.
            transports=["websocket"],
            # The credential is a token, not a cookie, so the origin grants nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_SOCKET_PAYLOAD_LENGTH,
            # One event at a time per connection keeps a sender's order and bounds its load.
            async_handlers=False,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._server.on("*", self._handle_event)
        self.route = WebSocketRoute(
            "/socket.io/", socketio.ASGIApp(self._server, socketio_path=None)
        )

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Emit the broadcasts of each committed transaction, and close revoked connections."""
        loop = asyncio.get_running_loop()

        def emit_broadcasts(session: Session) -> None:
            for item in take_broadcasts(session):
                emission = self._server.emit(item.event.value, item.payload, to=item.rooms)
                asyncio.run_coroutine_threadsafe(emission, loop)

        event.listen(self._database.create_session, "after_commit", emit_broadcasts)
        revocation_task = asyncio.create_task(self._run_revocation_loop())
        try:
            yield
        finally:
            revocation_task.cancel()
            event.remove(self._database.create_session, "after_commit", emit_broadcasts)
            await self._server.shutdown()

    async def _handle_connect(self, sid: str, environ: object, auth: object) -> None:
        # python-socketio also routes a client's event named "connect" or "disconnect" here.
        if sid in self._connections:
            return
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            claims = decode_access_token(self._settings, str(token))
            await self._database.run_transaction(
                lambda session: authenticate_user(session, claims=claims)
            )
        except Exception as exception:
            body = _build_error_body(exception)
            raise socketio.exceptions.ConnectionRefusedError(body["message"], body) from exception
        expiry_timer = asyncio.get_running_loop().call_later(
            (claims.expires_at - get_current_time()).total_seconds(),
            self._server.start_background_task,
            self._disconnect,
            sid,
        )
        self._connections[sid] = Connection(claims, expiry_timer)

    async def _handle_disconnect(self, sid: str, reason: object) -> None:
        if not self._server.manager.is_connected(sid, "/") and sid in self._connections:
            self._connections.pop(sid).expiry_timer.cancel()

    async def _handle_event(self, name: str, sid: str, *arguments: object) -> Acknowledgement:
        """Always returns, because python-socketio sends no acknowledgement after an exception."""
        try:
            if name not in self._handlers or len(arguments) != 1:
                raise BadRequestError(f"Expected one argument and one of {list(self._handlers)}.")
            return await self._handlers[name](sid, arguments[0])
        except Exception as exception:
            return {"error": _build_error_body(exception)}

    async def _join_board(self, sid: str, payload: object) -> Acknowledgement:
        crew_id = JoinBoardRequest.model_validate(payload).crew_id
        claims = self._connections[sid].claims
        room = build_room_name(crew_id=crew_id, auth_session_id=claims.auth_session_id)

        def get_last_seq(session: Session) -> int:
            user = authenticate_user(session, claims=claims)
            return access.get_joined_crew(session, crew_id=crew_id, user_id=user.id).last_seq

        # Entered before lastSeq is read, so that every later message is delivered.
        await self._server.enter_room(sid, room)
        try:
            last_seq = await self._database.run_transaction(get_last_seq)
        except Exception:
            await self._server.leave_room(sid, room)
            raise
        return {"crewId": str(crew_id), "lastSeq": last_seq}

    async def _send_message(self, sid: str, payload: object) -> Acknowledgement:
        request = SendMessageRequest.model_validate(payload)
        claims = self._connections[sid].claims

        def send_message(session: Session) -> MessageResponse:
            user = authenticate_user(session, claims=claims)
            return messages.send_message(
                session, self._rate_limiter, author_id=user.id, request=request
            )

        return (await self._database.run_transaction(send_message)).model_dump(mode="json")

    async def _run_revocation_loop(self) -> None:
        while True:
            await asyncio.sleep(REVOCATION_CHECK_SECONDS)
            try:
                await self._disconnect_revoked_sessions()
            except Exception:
                logger.exception("The revocation check failed; it runs again at the next interval")

    async def _disconnect_revoked_sessions(self) -> None:
        """Delivery to these connections stopped when their session's row was deleted."""
        session_ids = {sid: item.claims.auth_session_id for sid, item in self._connections.items()}
        if not session_ids:
            return
        statement = select(AuthSession.id).where(AuthSession.id.in_(set(session_ids.values())))
        active_ids: set[UUID] = await self._database.run_transaction(
            lambda session: set(session.scalars(statement))
        )
        for sid, auth_session_id in session_ids.items():
            if auth_session_id not in active_ids:
                await self._disconnect(sid)

    async def _disconnect(self, sid: str) -> None:
        await self._server.disconnect(sid, ignore_queue=True)


def _create_client_manager(redis_url: str | None) -> Any:
    if redis_url is None:
        return socketio.AsyncManager()
    options = {"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS}
    return socketio.AsyncRedisManager(redis_url, channel="hairpin", redis_options=options)


def _build_error_body(exception: Exception) -> dict[str, Any]:
    if isinstance(exception, ValidationError):
        error = convert_validation_errors(exception.errors())
    else:
        error = convert_exception(exception)
    if isinstance(error, InternalError):
        logger.error("A socket handler failed", exc_info=exception)
    return {"status": error.status_code.value, **build_error_body(error)}
