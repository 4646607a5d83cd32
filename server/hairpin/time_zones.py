from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

# Listing the zones opens every file of the database.
list_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("must be an IANA time zone, such as Asia/Seoul")
    return name


TimeZoneName = Annotated[
    str, AfterValidator(validate_time_zone), Field(description="An IANA name, such as Asia/Seoul.")
]
