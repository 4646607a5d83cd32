"""Account deletion without the app. It shares the rate limits of sign-in."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session

from hairpin.accounts import codes, service
from hairpin.accounts.errors import InvalidCredentialsError
from hairpin.accounts.models import CodePurpose, User
from hairpin.accounts.passwords import verify_password
from hairpin.accounts.schemas import PhoneCodeRequest, PhoneSignInRequest, SignInRequest
from hairpin.accounts.sms_codes import SmsCodeSenderDep
from hairpin.config import SettingsDep
from hairpin.database import DatabaseDep
from hairpin.errors import ApiError, NotFoundError
from hairpin.languages import Language
from hairpin.limits import accounts as limits
from hairpin.messaging import OptionalSmsGateway
from hairpin.pages.rendering import render_page
from hairpin.rate_limiter import ClientAddress, RateLimiterDep
from hairpin.use_cases.erase_account import erase_account

router = APIRouter(include_in_schema=False)

Step = Literal["email", "phone", "code", "done"]


class DeletionForm(BaseModel):
    """The fields as typed, so that a refused form can be shown again with its values."""

    step: Literal["email", "phone", "code"] = "email"
    email: str = ""
    password: str = ""
    phone_number: str = ""
    code: str = ""
    deletes_posts: bool = False


@dataclass(frozen=True)
class IdentityChecker:
    settings: SettingsDep
    rate_limiter: RateLimiterDep
    client_address: ClientAddress

    def confirm_user(self, session: Session, form: DeletionForm) -> User:
        self.rate_limiter.consume_for_address(limits.SIGN_IN_RATE_PER_ADDRESS, self.client_address)
        if form.step == "email":
            return self._confirm_password(session, SignInRequest.model_validate(form))
        return self._confirm_code(session, PhoneSignInRequest.model_validate(form))

    def _confirm_password(self, session: Session, request: SignInRequest) -> User:
        self.rate_limiter.consume(limits.SIGN_IN_RATE_PER_EMAIL, request.email)
        # Without the shared lock of a sign-in, which would deadlock a form submitted twice.
        user = service.find_user_by_email(session, email=request.email)
        password_hash = user.password_hash if user else None
        if not verify_password(self.settings, request.password, password_hash) or user is None:
            raise InvalidCredentialsError
        return user

    def _confirm_code(self, session: Session, request: PhoneSignInRequest) -> User:
        codes.consume_code(
            session,
            self.settings,
            purpose=CodePurpose.ACCOUNT_DELETION,
            recipient=request.phone_number,
            code=request.code,
        )
        # Only the holder of the phone gets this far, so the answer reveals nothing to others.
        user = service.find_user_by_phone_number(session, phone_number=request.phone_number)
        if user is None:
            raise NotFoundError("phone_number has no account.")
        return user


@dataclass(frozen=True)
class DeletionPage:
    settings: SettingsDep
    sms_gateway: OptionalSmsGateway
    language: Language = Language.KOREAN

    def render(
        self,
        step: Step,
        form: DeletionForm,
        *,
        error_code: str | None = None,
        status_code: HTTPStatus = HTTPStatus.OK,
    ) -> HTMLResponse:
        return render_page(
            "deletion.html",
            self.settings,
            self.language,
            status_code=status_code,
            page="account-deletion",
            step=step,
            form=form,
            error_code=error_code,
            has_sms_gateway=self.sms_gateway is not None,
        )


@router.get("/account-deletion")
def show_deletion_form(
    page: Annotated[DeletionPage, Depends()], step: Literal["email", "phone"] = "email"
) -> HTMLResponse:
    return page.render(step, DeletionForm())


@router.post("/account-deletion")
async def submit_deletion_form(
    form: Annotated[DeletionForm, Form()],
    page: Annotated[DeletionPage, Depends()],
    identity_checker: Annotated[IdentityChecker, Depends()],
    sender: SmsCodeSenderDep,
    database: DatabaseDep,
    settings: SettingsDep,
) -> HTMLResponse:
    def delete_account(session: Session) -> None:
        user = identity_checker.confirm_user(session, form)
        erase_account(session, settings, user_id=user.id, deletes_posts=form.deletes_posts)

    try:
        if form.step == "phone":
            await sender.send_code(
                purpose=CodePurpose.ACCOUNT_DELETION,
                phone_number=PhoneCodeRequest.model_validate(form).phone_number,
                language=page.language,
            )
            return page.render("code", form)
        await database.run_transaction(delete_account)
        return page.render("done", form)
    except ValidationError:
        error_code, status_code = f"invalid_{form.step}", HTTPStatus.UNPROCESSABLE_ENTITY
    except ApiError as error:
        error_code, status_code = error.code, error.status_code
    return page.render(form.step, form, error_code=error_code, status_code=status_code)
