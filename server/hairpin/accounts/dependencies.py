"""Who is calling: declare `user: CurrentUser`, or `viewer: OptionalUser` to admit guests."""

from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hairpin.accounts.access_tokens import AccessClaims, decode_access_token
from hairpin.accounts.errors import UnauthenticatedError
from hairpin.accounts.models import User
from hairpin.accounts.sessions import authenticate_user
from hairpin.config import SettingsDep
from hairpin.database import SessionDep

bearer_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_access_claims(settings: SettingsDep, credentials: Credentials) -> AccessClaims:
    if credentials is None:
        raise UnauthenticatedError
    return decode_access_token(settings, credentials.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]


def get_current_user(claims: CurrentClaims, session: SessionDep) -> User:
    return authenticate_user(session, claims=claims)


async def get_optional_user(
    settings: SettingsDep, credentials: Credentials, session: SessionDep
) -> User | None:
    """Return None for a guest. An expired token is still a 401, so that the app refreshes it."""
    if credentials is None:
        return None
    claims = decode_access_token(settings, credentials.credentials)
    return await run_in_threadpool(authenticate_user, session, claims=claims)


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]
