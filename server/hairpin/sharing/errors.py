from http import HTTPStatus

from hairpin.errors import ApiError


class RideAlreadySharedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "ride_already_shared"
    message = "Another post has this rideId."
