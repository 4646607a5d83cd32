from typing import Any

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from hairpin.accounts.dependencies import CurrentClaims, CurrentUser
from hairpin.clock import get_current_time
from hairpin.config import SettingsDep
from hairpin.database import DatabaseDep, SessionDep
from hairpin.errors import NotFoundError
from hairpin.exports.archive import GPX_RIDE_OPTIONS, generate_archive
from hairpin.exports.file_names import build_download_headers, build_ride_file_stem
from hairpin.exports.gpx import generate_gpx
from hairpin.exports.links import create_link, decode_token
from hairpin.exports.reader import ExportReader
from hairpin.exports.schemas import CreateExportRequest, ExportLinkResponse
from hairpin.limits.exports import (
    ACCOUNT_DOWNLOAD_RATE,
    ACCOUNT_EXPORT_LINK_RATE,
    RIDE_DOWNLOAD_RATE,
    RIDE_EXPORT_LINK_RATE,
)
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep
from hairpin.rides.errors import RideNotUploadedError
from hairpin.rides.models import Ride
from hairpin.rides.service import get_ride
from hairpin.rides.track_storage import get_visible_seqs

RIDE_PATH = "/exports/rides/{id}"
ACCOUNT_PATH = "/exports/account"
GPX_MEDIA_TYPE = "application/gpx+xml"
ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"])


def describe_download(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


@router.post(RIDE_PATH)
def create_ride_export_link(
    ride_id: PathId,
    body: CreateExportRequest,
    user: CurrentUser,
    claims: CurrentClaims,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> ExportLinkResponse:
    rate_limiter.consume(RIDE_EXPORT_LINK_RATE, user.id)
    if not get_ride(session, owner_id=user.id, ride_id=ride_id).is_upload_complete:
        raise RideNotUploadedError
    path = RIDE_PATH.format(id=ride_id)
    return create_link(settings, path=path, claims=claims, request=body)


@router.get(
    RIDE_PATH, response_class=StreamingResponse, responses=describe_download(GPX_MEDIA_TYPE)
)
def download_ride(
    ride_id: PathId,
    token: str,
    database: DatabaseDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> StreamingResponse:
    """GPX 1.1 of the points that remain after the ride's crop."""
    grant = decode_token(settings, path=RIDE_PATH.format(id=ride_id), token=token)
    reader = ExportReader(database, grant.claims)
    with reader.open_session() as session:
        ride = session.get(Ride, ride_id, options=GPX_RIDE_OPTIONS)
    if ride is None or ride.owner_id != grant.claims.user_id:
        raise NotFoundError(f"Ride {ride_id} does not exist.")
    rate_limiter.consume(RIDE_DOWNLOAD_RATE, grant.claims.user_id)
    return StreamingResponse(
        generate_gpx(ride, reader.read_points(ride, get_visible_seqs(ride))),
        media_type=GPX_MEDIA_TYPE,
        headers=build_download_headers(f"{build_ride_file_stem(ride, grant.zone)}.gpx"),
    )


@router.post(ACCOUNT_PATH)
def create_account_export_link(
    body: CreateExportRequest,
    user: CurrentUser,
    claims: CurrentClaims,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> ExportLinkResponse:
    rate_limiter.consume(ACCOUNT_EXPORT_LINK_RATE, user.id)
    return create_link(settings, path=ACCOUNT_PATH, claims=claims, request=body)


@router.get(
    ACCOUNT_PATH, response_class=StreamingResponse, responses=describe_download(ZIP_MEDIA_TYPE)
)
def download_account(
    token: str, database: DatabaseDep, settings: SettingsDep, rate_limiter: RateLimiterDep
) -> StreamingResponse:
    """A zip of the rider's data as JSON, each ride's points as GPX, and the photos."""
    grant = decode_token(settings, path=ACCOUNT_PATH, token=token)
    reader = ExportReader(database, grant.claims)
    # Refuses an ended session while the status code can still say so.
    with reader.open_session():
        rate_limiter.consume(ACCOUNT_DOWNLOAD_RATE, grant.claims.user_id)
    today = get_current_time().astimezone(grant.zone).date()
    return StreamingResponse(
        generate_archive(reader, media_directory=settings.media_directory, zone=grant.zone),
        media_type=ZIP_MEDIA_TYPE,
        headers=build_download_headers(f"hairpin-{today}.zip"),
    )
