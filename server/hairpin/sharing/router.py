"""`POST /posts` with a rideId shares a ride; these endpoints surround it."""

from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts.dependencies import CurrentUser, OptionalUserId
from hairpin.community.posts import lock_own_post
from hairpin.database import SessionDep
from hairpin.limits.sharing import SHARE_PREVIEW_RATE
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep
from hairpin.sharing import service
from hairpin.sharing.schemas import PostRouteResponse, SharePreviewResponse, ShareStatusResponse

router = APIRouter(tags=["sharing"])


@router.get("/rides/{id}/share")
def get_share_status(
    ride_id: PathId, user: CurrentUser, session: SessionDep
) -> ShareStatusResponse:
    """`postId` is also null for an id that is not one of the user's rides."""
    shared_ride = service.find_shared_ride(session, owner_id=user.id, ride_id=ride_id)
    if shared_ride is None:
        return ShareStatusResponse(post_id=None, show_route=False)
    return ShareStatusResponse.model_validate(shared_ride)


@router.get("/rides/{id}/share/preview")
def get_share_preview(
    ride_id: PathId, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> SharePreviewResponse:
    """The figures and the route that a post of this ride would show."""
    rate_limiter.consume(SHARE_PREVIEW_RATE, user.id)
    public_ride = service.preview_ride(session, owner_id=user.id, ride_id=ride_id)
    return SharePreviewResponse.model_validate(public_ride)


@router.get("/posts/{id}/route")
def get_post_route(
    post_id: PathId, viewer_id: OptionalUserId, session: SessionDep
) -> PostRouteResponse:
    route = service.get_post_route(session, viewer_id=viewer_id, post_id=post_id)
    return PostRouteResponse(route=route)


@router.delete("/posts/{id}/route", status_code=HTTPStatus.NO_CONTENT)
def withdraw_post_route(post_id: PathId, user: CurrentUser, session: SessionDep) -> None:
    """Leaves the figures. Also succeeds for the user's post that has no route."""
    lock_own_post(session, author_id=user.id, post_id=post_id)
    service.withdraw_route(session, post_id=post_id)
