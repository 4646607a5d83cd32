from http import HTTPStatus

from hairpin.errors import ApiError
from hairpin.limits.garage import MAX_VEHICLES_PER_USER


class GarageFullError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "garage_full"
    message = f"A user can have at most {MAX_VEHICLES_PER_USER} vehicles."


class VehicleHasActiveRideError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "vehicle_has_active_ride"
    message = "The vehicle has a ride that is recording or paused."
