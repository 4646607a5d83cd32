from http import HTTPStatus

from hairpin.errors import ApiError


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"
    message = "The access token is missing, expired or revoked."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class InvalidRefreshTokenError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_refresh_token"
    message = "refreshToken is unknown, expired or revoked."


class InvalidCredentialsError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"
    message = "email and password match no account."


class AccountSuspendedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "account_suspended"
    message = "The operator suspended this account."


class EmailTakenError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "email_taken"
    field = "email"
    message = "email already has an account."


class IncorrectPasswordError(ApiError):
    """Not a 401, which would make the app refresh a session that is valid."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "incorrect_password"
    field = "password"
    message = "password is not the account's password, or the account has none."


class IncorrectCodeError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "incorrect_code"
    field = "code"
    message = "code differs from the latest code sent."


class ExpiredCodeError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "expired_code"
    field = "code"
    message = "code is expired, used or out of attempts; request a new one."


class ProfileRequiredError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "profile_required"
    message = "phoneNumber has no account; repeat the request with the same code and a profile."


class MethodUnavailableError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "method_unavailable"
    message = "The server has no SMS gateway or mailer for this method; see GET /auth/methods."


class SmsDeliveryFailedError(ApiError):
    status_code = HTTPStatus.FAILED_DEPENDENCY
    code = "sms_delivery_failed"
    message = "The SMS gateway did not accept the message."
