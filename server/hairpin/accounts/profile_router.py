from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts import profile, schemas
from hairpin.accounts.dependencies import CurrentClaims, CurrentUser
from hairpin.accounts.tombstones import has_tombstone
from hairpin.config import SettingsDep
from hairpin.database import SessionDep
from hairpin.limits.accounts import PROFILE_UPDATE_RATE
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep

router = APIRouter(tags=["accounts"])


@router.get("/me")
def get_me(user: CurrentUser) -> schemas.UserResponse:
    return schemas.UserResponse.model_validate(user)


@router.put("/me")
def update_profile(
    body: schemas.UpdateProfileRequest,
    claims: CurrentClaims,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> schemas.UserResponse:
    user = profile.lock_current_user(session, claims=claims)
    rate_limiter.consume(PROFILE_UPDATE_RATE, user.id)
    profile.update_profile(session, user, request=body)
    return schemas.UserResponse.model_validate(user)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: schemas.ChangePasswordRequest,
    claims: CurrentClaims,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> None:
    """Ends the user's other sessions, and with them their sockets."""
    user = profile.lock_current_user(session, claims=claims)
    profile.confirm_password(settings, rate_limiter, user=user, password=body.password)
    profile.change_password(
        session,
        settings,
        user=user,
        new_password=body.new_password,
        auth_session_id=claims.auth_session_id,
    )


@router.get("/accounts/{id}/status")
def get_account_status(user_id: PathId, session: SessionDep) -> schemas.AccountStatusResponse:
    """Needs no token, since deletion revokes them. An unknown id counts as not deleted."""
    return schemas.AccountStatusResponse(is_deleted=has_tombstone(session, user_id=user_id))
