from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import JSONResponse

from hairpin.admin import AdminKeyRequired
from hairpin.catalog import importing
from hairpin.catalog.csv_reader import read_catalog_file
from hairpin.catalog.errors import InvalidCatalogFileError
from hairpin.catalog.schemas import ImportErrorResponse, ImportQuery, ImportResponse
from hairpin.database import DatabaseDep
from hairpin.schemas import ErrorResponse

IMPORT_PATH = "/admin/catalog/import"
CSV_REQUEST_BODY = {
    "required": True,
    "content": {"text/csv": {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(tags=["admin"], dependencies=[AdminKeyRequired])


@router.post(
    IMPORT_PATH,
    response_model=ImportResponse,
    responses={
        InvalidCatalogFileError.status_code.value: {"model": ImportErrorResponse | ErrorResponse}
    },
    openapi_extra={"requestBody": CSV_REQUEST_BODY},
)
async def import_catalog(
    request: Request, query: Annotated[ImportQuery, Query()], database: DatabaseDep
) -> ImportResponse | JSONResponse:
    """Upsert the models of a CSV body by brand, name and year, or change nothing."""
    # A declared body parameter would be read before the admin key is checked.
    content = await request.body()
    try:
        file = await run_in_threadpool(read_catalog_file, content)
        return await database.run_transaction(
            lambda session: importing.import_catalog(session, file=file, dry_run=query.dry_run)
        )
    except InvalidCatalogFileError as error:
        body = ImportErrorResponse(
            code=error.code, message=error.message, fields=error.fields, issues=error.issues
        )
        return JSONResponse(body.model_dump(), error.status_code)
