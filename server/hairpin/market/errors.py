from http import HTTPStatus

from hairpin.errors import ApiError
from hairpin.limits.market import MAX_LISTINGS_PER_USER


class ListingIdConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "listing_id_conflict"
    message = "id belongs to a deleted listing or to another user's; send a new id."


class TooManyListingsError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_listings"
    message = f"A user can have at most {MAX_LISTINGS_PER_USER} listings."
