"""Who is calling: declare `user: CurrentUser`, or `viewer_id: OptionalUserId` for guests too."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hairpin.accounts.access_tokens import AccessClaims, decode_access_token
from hairpin.accounts.errors import UnauthenticatedError
from hairpin.accounts.models import User
from hairpin.accounts.sessions import authenticate_user
from hairpin.config import get_settings
from hairpin.database import SessionDep

bearer_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_optional_claims(request: Request, credentials: Credentials) -> AccessClaims | None:
    """Return None for a guest. An expired token is still a 401, so that the app refreshes it."""
    if credentials is None:
        return None
    return decode_access_token(await get_settings(request), credentials.credentials)


async def get_access_claims(request: Request, credentials: Credentials) -> AccessClaims:
    claims = await get_optional_claims(request, credentials)
    if claims is None:
        raise UnauthenticatedError
    return claims


# Claims can be revoked: pass them to `authenticate_user` or `authenticate_viewer` before use.
CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]
OptionalClaims = Annotated[AccessClaims | None, Depends(get_optional_claims)]


def get_current_user(claims: CurrentClaims, session: SessionDep) -> User:
    return authenticate_user(session, claims=claims)


async def get_optional_user_id(claims: OptionalClaims, session: SessionDep) -> UUID | None:
    """Return None for a guest."""
    if claims is None:
        return None
    return (await run_in_threadpool(authenticate_user, session, claims=claims)).id


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUserId = Annotated[UUID | None, Depends(get_optional_user_id)]
