from http import HTTPStatus

from hairpin.errors import ApiError
from hairpin.limits.maintenance import MAX_LOG_ENTRIES, MAX_REMINDERS_PER_VEHICLE


class VehicleNotOwnedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "vehicle_not_owned"
    message = "Only a vehicle of kind owned has logs and reminders."


class LogFullError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "log_full"
    message = f"A log can have at most {MAX_LOG_ENTRIES} entries."


class TooManyRemindersError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_reminders"
    message = f"A vehicle can have at most {MAX_REMINDERS_PER_VEHICLE} reminders."


class ReminderExistsError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "reminder_exists"
    field = "serviceType"
    message = "The vehicle already has a reminder with this serviceType and customName."


class MileageBelowEarlierEntryError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "mileage_below_earlier_entry"
    field = "mileageKm"
    message = "An entry with an earlier date has a higher mileageKm."


class MileageAboveLaterEntryError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "mileage_above_later_entry"
    field = "mileageKm"
    message = "An entry with a later date has a lower mileageKm."


class MileageJumpError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "mileage_jump"
    field = "mileageKm"
    message = "mileageKm is implausibly far from the nearest mileage; set isJumpConfirmed to save."
