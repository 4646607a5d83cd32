from uuid import UUID

from pydantic import Field

from hairpin.schemas import ApiModel


class PublicFigures(ApiModel):
    """Of the part outside the author's privacy zones. Both are null when it is under 1 km."""

    distance_km: int | None
    moving_minutes: int | None


class PostRideResponse(PublicFigures):
    show_route: bool
    thumbnail_route: list[str] = Field(description="Encoded polylines; empty unless showRoute.")


class PostRouteResponse(ApiModel):
    route: list[str] = Field(description="Encoded polylines, precision 5.")


class SharePreviewResponse(PublicFigures):
    route: list[str] = Field(description="What showRoute publishes; empty if too little remains.")


class ShareStatusResponse(ApiModel):
    post_id: UUID | None = Field(description="Null while the ride is private.")
    show_route: bool
