from http import HTTPStatus

from hairpin.errors import ApiError


class RideNotUploadedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "ride_not_uploaded"
    message = "The ride's isUploadComplete must be true."


class RideAlreadySharedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "ride_already_shared"
    message = "Another post has this rideId."
