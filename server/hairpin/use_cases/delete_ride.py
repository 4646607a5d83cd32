from http import HTTPStatus

from fastapi import APIRouter

from hairpin.accounts.dependencies import CurrentUser
from hairpin.database import SessionDep
from hairpin.limits.rides import RIDE_WRITE_RATE
from hairpin.path_parameters import PathId
from hairpin.rate_limiter import RateLimiterDep
from hairpin.rides import service as rides

router = APIRouter(tags=["rides"])


@router.delete("/rides/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_ride(
    ride_id: PathId, user: CurrentUser, session: SessionDep, rate_limiter: RateLimiterDep
) -> None:
    """Also succeeds for a deleted or unused id. Later writes to the id answer 410."""
    rate_limiter.consume(RIDE_WRITE_RATE, user.id)
    rides.delete_ride(session, owner_id=user.id, ride_id=ride_id)
