from datetime import datetime
from uuid import UUID

from pydantic import Field

from hairpin.limits.accounts import MAX_REFRESH_TOKEN_LENGTH
from hairpin.regions import Region
from hairpin.schemas import ApiModel


class UserResponse(ApiModel):
    """The signed-in user's own account. Never sent to another user."""

    id: UUID
    nickname: str
    email: str | None
    phone_number: str | None
    region: Region | None
    created_at: datetime


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(max_length=MAX_REFRESH_TOKEN_LENGTH)
