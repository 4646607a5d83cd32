from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from hairpin.accounts import code_messages, codes, schemas, service, sessions
from hairpin.accounts.errors import MethodUnavailableError
from hairpin.accounts.models import CodePurpose
from hairpin.accounts.schemas import SessionResponse
from hairpin.accounts.sms_codes import SmsCodeSenderDep
from hairpin.accounts.terms import load_privacy_notice, load_terms
from hairpin.config import SettingsDep
from hairpin.database import SessionDep
from hairpin.languages import Language
from hairpin.limits import accounts as limits
from hairpin.messaging import OptionalMailer, OptionalSmsGateway
from hairpin.rate_limiter import ClientAddress, RateLimiterDep

router = APIRouter(tags=["accounts"])


@router.get("/auth/methods")
async def get_auth_methods(
    sms_gateway: OptionalSmsGateway, mailer: OptionalMailer
) -> schemas.AuthMethodsResponse:
    return schemas.AuthMethodsResponse(
        phone=sms_gateway is not None, password_reset=mailer is not None
    )


@router.get("/auth/terms")
async def get_terms(
    settings: SettingsDep, language: Language = Language.KOREAN
) -> schemas.DocumentResponse:
    return load_terms(settings, language)


@router.get("/auth/privacy")
async def get_privacy_notice(
    settings: SettingsDep, language: Language = Language.KOREAN
) -> schemas.DocumentResponse:
    return load_privacy_notice(settings, language)


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
def sign_up(
    body: schemas.SignUpRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
) -> SessionResponse:
    rate_limiter.consume_for_address(limits.SIGN_UP_RATE_PER_ADDRESS, client_address)
    user = service.create_email_user(
        session, settings, email=body.email, password=body.password, nickname=body.nickname
    )
    return SessionResponse.model_validate(sessions.start_session(session, settings, user=user))


@router.post("/auth/login")
def sign_in(
    body: schemas.SignInRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
) -> SessionResponse:
    rate_limiter.consume_for_address(limits.SIGN_IN_RATE_PER_ADDRESS, client_address)
    rate_limiter.consume(limits.SIGN_IN_RATE_PER_EMAIL, body.email)
    user = service.authenticate_by_password(
        session, settings, email=body.email, password=body.password
    )
    rate_limiter.reset(limits.SIGN_IN_RATE_PER_EMAIL, body.email)
    return SessionResponse.model_validate(sessions.start_session(session, settings, user=user))


@router.post("/auth/phone/code", status_code=HTTPStatus.NO_CONTENT)
async def send_phone_code(body: schemas.PhoneCodeRequest, sender: SmsCodeSenderDep) -> None:
    await sender.send_code(
        purpose=CodePurpose.PHONE_SIGN_IN, phone_number=body.phone_number, language=body.language
    )


@router.post("/auth/phone/login")
def sign_in_by_phone(
    body: schemas.PhoneSignInRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
) -> SessionResponse:
    """A new number without `profile` is refused with `profile_required`; its code stays valid."""
    rate_limiter.consume_for_address(limits.SIGN_IN_RATE_PER_ADDRESS, client_address)
    user = service.authenticate_by_phone(
        session,
        settings,
        phone_number=body.phone_number,
        code=body.code,
        nickname=body.profile.nickname if body.profile else None,
    )
    return SessionResponse.model_validate(sessions.start_session(session, settings, user=user))


@router.post("/auth/password-reset/code", status_code=HTTPStatus.NO_CONTENT)
def send_password_reset_code(
    body: schemas.PasswordResetCodeRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
    mailer: OptionalMailer,
    background_tasks: BackgroundTasks,
) -> None:
    """Answers alike for every address. The mail is sent after the response."""
    if mailer is None:
        raise MethodUnavailableError
    codes.enforce_sending_limits(rate_limiter, recipient=body.email, client_address=client_address)
    code = codes.issue_code(
        session, settings, purpose=CodePurpose.PASSWORD_RESET, recipient=body.email
    )
    if service.find_user_by_email(session, email=body.email) is not None:
        background_tasks.add_task(
            code_messages.send_reset_mail,
            mailer,
            email=body.email,
            code=code,
            language=body.language,
        )


@router.post("/auth/password-reset")
def reset_password(
    body: schemas.PasswordResetRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddress,
) -> SessionResponse:
    """Ends the user's other sessions and signs in."""
    rate_limiter.consume_for_address(limits.SIGN_IN_RATE_PER_ADDRESS, client_address)
    user = service.reset_password(
        session, settings, email=body.email, code=body.code, new_password=body.new_password
    )
    rate_limiter.reset(limits.SIGN_IN_RATE_PER_EMAIL, body.email)
    return SessionResponse.model_validate(sessions.start_session(session, settings, user=user))


@router.post("/auth/refresh")
def refresh_session(
    body: schemas.RefreshTokenRequest, session: SessionDep, settings: SettingsDep
) -> SessionResponse:
    tokens = sessions.refresh_session(session, settings, refresh_token=body.refresh_token)
    return SessionResponse.model_validate(tokens)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(body: schemas.RefreshTokenRequest, session: SessionDep) -> None:
    sessions.end_session(session, refresh_token=body.refresh_token)
