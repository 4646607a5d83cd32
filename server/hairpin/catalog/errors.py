from collections.abc import Sequence
from http import HTTPStatus

from hairpin.catalog.schemas import ImportIssue
from hairpin.errors import ApiError
from hairpin.limits.catalog import MAX_CATALOG_IMPORT_ISSUES


class InvalidCatalogFileError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_catalog_file"

    def __init__(self, issues: Sequence[ImportIssue]) -> None:
        self.issues = list(issues[:MAX_CATALOG_IMPORT_ISSUES])
        message = "The file is invalid, and nothing was imported."
        if len(issues) >= MAX_CATALOG_IMPORT_ISSUES:
            message += f" Only the first {MAX_CATALOG_IMPORT_ISSUES} issues are listed."
        super().__init__(message)
