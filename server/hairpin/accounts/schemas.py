from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from hairpin.accounts.fields import Code, Email, NewPassword, Nickname, Password, PhoneNumber
from hairpin.languages import Language
from hairpin.limits.accounts import MAX_REFRESH_TOKEN_LENGTH
from hairpin.photos.schemas import PhotoResponse
from hairpin.regions import Region
from hairpin.schemas import ApiModel


class UserResponse(ApiModel):
    """The signed-in user's own account. Never sent to another user."""

    id: UUID
    nickname: str
    email: str | None
    phone_number: str | None
    region: Region | None
    avatar: PhotoResponse | None
    avatar_url: str | None
    created_at: datetime


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(max_length=MAX_REFRESH_TOKEN_LENGTH)


class AuthMethodsResponse(ApiModel):
    """The optional methods that this server is configured for."""

    phone: bool
    password_reset: bool


class NewProfile(ApiModel):
    nickname: Nickname
    accepts_terms: Literal[True]


class SignUpRequest(NewProfile):
    email: Email
    password: NewPassword


class SignInRequest(ApiModel):
    email: Email
    password: Password


class PhoneCodeRequest(ApiModel):
    phone_number: PhoneNumber
    language: Language = Language.KOREAN


class PhoneSignInRequest(ApiModel):
    phone_number: PhoneNumber
    code: Code
    profile: NewProfile | None = None


class PasswordResetCodeRequest(ApiModel):
    email: Email
    language: Language = Language.KOREAN


class PasswordResetRequest(ApiModel):
    email: Email
    code: Code
    new_password: NewPassword


class UpdateProfileRequest(ApiModel):
    nickname: Nickname
    region: Region | None
    avatar_photo_id: UUID | None


class ChangePasswordRequest(ApiModel):
    password: Password
    new_password: NewPassword


class DeletionCodeRequest(ApiModel):
    language: Language = Language.KOREAN


class DeleteAccountRequest(ApiModel):
    """An e-mail account sends `password`, and a phone account `code`."""

    password: Password | None = None
    code: Code | None = None
    deletes_posts: bool = Field(description="Delete posts and comments instead of anonymizing.")


class OperatorDeletionRequest(ApiModel):
    email: Email
    deletes_posts: bool


class AccountStatusResponse(ApiModel):
    is_deleted: bool


class DocumentSection(ApiModel):
    heading: str
    body: str


class DocumentResponse(ApiModel):
    version: str
    title: str
    sections: list[DocumentSection]
