from datetime import datetime

from pydantic import Field

from hairpin.languages import Language
from hairpin.schemas import ApiModel
from hairpin.time_zones import TimeZoneName


class CreateExportRequest(ApiModel):
    """timeZone determines the dates in file names. Times inside the files are UTC."""

    time_zone: TimeZoneName
    language: Language = Field(default=Language.KOREAN, description="Of the link's error page.")


class ExportLinkResponse(ApiModel):
    url: str = Field(description="Relative to the server's origin. It needs no other credential.")
    expires_at: datetime
