from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.limits.rides import MAX_REPORTED_MISSING_RANGES, RIDE_CROP_RATE, RIDE_WRITE_RATE
from hairpin.pagination import Page
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep
from hairpin.rides import crop, service, track_storage, upload
from hairpin.rides.points import convert_to_points, convert_to_track
from hairpin.rides.schemas import (
    ActiveRideResponse,
    AddPointsRequest,
    CropRideRequest,
    FinishRideRequest,
    FinishRideResponse,
    PointListQuery,
    PointListResponse,
    RideDetailResponse,
    RideListQuery,
    RideResponse,
    SaveRideRequest,
    SeqRange,
    UpdateRideRequest,
)

router = APIRouter(prefix="/rides", tags=["rides"])


@router.get("")
def list_rides(
    query: Annotated[RideListQuery, Query()], user: CurrentUser, session: SessionDep
) -> Page[RideResponse]:
    """Finished rides, newest first."""
    page = service.list_rides(session, owner_id=user.id, query=query)
    return page.to_page(RideResponse.model_validate)


@router.get("/active")
def get_active_ride(user: CurrentUser, session: SessionDep) -> ActiveRideResponse:
    ride = service.find_active_ride(session, owner_id=user.id)
    return ActiveRideResponse(ride=RideResponse.model_validate(ride) if ride else None)


@router.get("/{id}")
def get_ride(ride_id: PathId, user: CurrentUser, session: SessionDep) -> RideDetailResponse:
    ride = service.get_ride(session, owner_id=user.id, ride_id=ride_id)
    return service.build_ride_detail(session, ride)


@router.put("/{id}")
def save_ride(
    ride_id: PathId,
    body: SaveRideRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> RideResponse:
    """Creates the ride or advances its state. A stale request returns the ride unchanged."""
    rate_limiter.consume(RIDE_WRITE_RATE, user.id)
    ride = upload.save_ride(session, owner_id=user.id, ride_id=ride_id, request=body)
    return RideResponse.model_validate(ride)


@router.patch("/{id}")
def update_ride(
    ride_id: PathId, body: UpdateRideRequest, user: CurrentUser, session: SessionDep
) -> RideDetailResponse:
    ride = service.update_ride(session, owner_id=user.id, ride_id=ride_id, request=body)
    return service.build_ride_detail(session, ride)


@router.post("/{id}/points", status_code=HTTPStatus.NO_CONTENT)
def add_ride_points(
    ride_id: PathId, body: AddPointsRequest, user: CurrentUser, session: SessionDep
) -> None:
    """Batches may repeat, overlap and arrive in any order. A stored seq never changes."""
    upload.add_points(
        session, owner_id=user.id, ride_id=ride_id, points=convert_to_track(body.points)
    )


@router.get("/{id}/points")
def list_ride_points(
    ride_id: PathId,
    query: Annotated[PointListQuery, Query()],
    user: CurrentUser,
    session: SessionDep,
) -> PointListResponse:
    ride = service.get_ride(session, owner_id=user.id, ride_id=ride_id)
    track = track_storage.read_track(session, ride=ride, from_seq=query.from_seq, limit=query.limit)
    next_seq = track_storage.find_next_seq(
        session, ride=ride, from_seq=query.from_seq + query.limit
    )
    return PointListResponse(items=convert_to_points(track), next_seq=next_seq)


@router.post("/{id}/finish")
def finish_ride(
    ride_id: PathId, body: FinishRideRequest, user: CurrentUser, session: SessionDep
) -> FinishRideResponse:
    """Stores the final figures. Send the points in `missingRanges`, then repeat the request."""
    ride, missing_ranges = upload.finish_ride(
        session, owner_id=user.id, ride_id=ride_id, request=body
    )
    return FinishRideResponse(
        ride=service.build_ride_detail(session, ride),
        missing_ranges=[
            SeqRange(from_seq=seqs.start, count=len(seqs))
            for seqs in missing_ranges[:MAX_REPORTED_MISSING_RANGES]
        ],
    )


@router.post("/{id}/end")
def end_ride(ride_id: PathId, user: CurrentUser, session: SessionDep) -> RideResponse:
    """Ends a ride that another phone left active. That phone can still complete its upload."""
    return RideResponse.model_validate(upload.end_ride(session, owner_id=user.id, ride_id=ride_id))


@router.put("/{id}/crop")
def crop_ride(
    ride_id: PathId,
    body: CropRideRequest,
    user: CurrentUser,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> RideDetailResponse:
    """Replaces any earlier crop, and deletes no point. The range of all points removes the crop."""
    rate_limiter.consume(RIDE_CROP_RATE, user.id)
    ride = crop.crop_ride(session, owner_id=user.id, ride_id=ride_id, request=body)
    return service.build_ride_detail(session, ride)


@router.delete("/{id}/crop")
def remove_ride_crop(
    ride_id: PathId, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> RideDetailResponse:
    """Restores the recorded times and figures. Also succeeds for a ride without a crop."""
    rate_limiter.consume(RIDE_CROP_RATE, user.id)
    ride = crop.remove_crop(session, owner_id=user.id, ride_id=ride_id)
    return service.build_ride_detail(session, ride)


@router.post("/{id}/mileage")
def confirm_ride_mileage(
    ride_id: PathId, user: CurrentUser, session: SessionDep
) -> RideDetailResponse:
    """Adds the distance to the vehicle's mileage at most once; `mileageStatus` is the outcome."""
    ride = service.confirm_mileage(session, owner_id=user.id, ride_id=ride_id)
    return service.build_ride_detail(session, ride)
