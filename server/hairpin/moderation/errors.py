from http import HTTPStatus

from hairpin.errors import ApiError


class OwnContentReportError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "own_content_report"
    message = "contentId is the user's own content."


class SelfBlockError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "self_block"
    message = "id is the user's own id."


class ContentModeratedError(ApiError):
    """Raised on a change to hidden content, so that the operator reviews what was reported."""

    status_code = HTTPStatus.CONFLICT
    code = "content_moderated"
    message = "The content is hidden or removed and can only be deleted."
