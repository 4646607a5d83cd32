from http import HTTPStatus

from hairpin.errors import ApiError


class ActiveRideExistsError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "active_ride_exists"
    message = "Another ride of this user is recording or paused."


class InvalidCropError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_crop"
    message = "[fromSeq, stopSeq) must hold at least two of the ride's points."


class RideDeletedError(ApiError):
    status_code = HTTPStatus.GONE
    code = "ride_deleted"
    message = "The ride was deleted."


class RideNotFinishedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "ride_not_finished"
    message = "The ride's state must be finished."


class RideNotUploadedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "ride_not_uploaded"
    message = "The ride's isUploadComplete must be true."


class VehicleNotFoundError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "vehicle_not_found"
    field = "vehicleId"
    message = "vehicleId must be a vehicle in the user's garage."
