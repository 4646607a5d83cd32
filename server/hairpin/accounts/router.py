from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts import sessions
from hairpin.accounts.dependencies import CurrentUser
from hairpin.accounts.schemas import RefreshTokenRequest, SessionResponse, UserResponse
from hairpin.config import SettingsDep
from hairpin.database import SessionDep

router = APIRouter(tags=["accounts"])


@router.post("/auth/refresh")
def refresh_session(
    body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep
) -> SessionResponse:
    tokens = sessions.refresh_session(session, settings, refresh_token=body.refresh_token)
    return SessionResponse.model_validate(tokens)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(body: RefreshTokenRequest, session: SessionDep) -> None:
    sessions.end_session(session, refresh_token=body.refresh_token)


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)
