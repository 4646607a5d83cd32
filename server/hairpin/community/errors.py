from http import HTTPStatus

from hairpin.errors import ApiError


class ContentIdConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "content_id_conflict"
    message = "id belongs to a deleted post or comment, or to another user's; send a new id."
