"""Account deletion from the app and by the operator. See also `hairpin.pages.deletion`."""

from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts import codes, profile, schemas, service
from hairpin.accounts.dependencies import CurrentClaims, CurrentUser
from hairpin.accounts.errors import MethodUnavailableError
from hairpin.accounts.models import CodePurpose
from hairpin.accounts.sessions import authenticate_user
from hairpin.accounts.sms_codes import SmsCodeSenderDep
from hairpin.admin import AdminKeyRequired
from hairpin.config import SettingsDep
from hairpin.database import DatabaseDep, SessionDep
from hairpin.errors import NotFoundError
from hairpin.rate_limiter import RateLimiterDep
from hairpin.use_cases.erase_account import erase_account

router = APIRouter(tags=["accounts"])


@router.post("/me/deletion/code", status_code=HTTPStatus.NO_CONTENT)
async def send_deletion_code(
    body: schemas.DeletionCodeRequest,
    claims: CurrentClaims,
    database: DatabaseDep,
    sender: SmsCodeSenderDep,
) -> None:
    user = await database.run_transaction(lambda session: authenticate_user(session, claims=claims))
    if user.phone_number is None:
        raise MethodUnavailableError("The account has no phone number; send its password instead.")
    await sender.send_code(
        purpose=CodePurpose.ACCOUNT_DELETION, phone_number=user.phone_number, language=body.language
    )


@router.post("/me/deletion", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    body: schemas.DeleteAccountRequest,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> None:
    """After a lost response, `GET /accounts/{id}/status` tells whether the account was deleted."""
    if user.phone_number is None:
        profile.confirm_password(settings, rate_limiter, user=user, password=body.password or "")
    else:
        codes.consume_code(
            session,
            settings,
            purpose=CodePurpose.ACCOUNT_DELETION,
            recipient=user.phone_number,
            code=body.code or "",
        )
    erase_account(session, settings, user_id=user.id, deletes_posts=body.deletes_posts)


@router.post(
    "/admin/account-deletions", status_code=HTTPStatus.NO_CONTENT, dependencies=[AdminKeyRequired]
)
def delete_account_by_email(
    body: schemas.OperatorDeletionRequest, session: SessionDep, settings: SettingsDep
) -> None:
    """For a rider without the app or their password. Confirm first that they own the address."""
    user = service.find_user_by_email(session, email=body.email)
    if user is None:
        raise NotFoundError("email has no account.")
    erase_account(session, settings, user_id=user.id, deletes_posts=body.deletes_posts)
