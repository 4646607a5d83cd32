from http import HTTPStatus

from hairpin.errors import ApiError


class ExportLinkExpiredError(ApiError):
    status_code = HTTPStatus.GONE
    code = "export_link_expired"
    message = "The export link is invalid or has expired. Start the export again in the app."
