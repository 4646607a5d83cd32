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
